import type { Draft, DraftEntry } from '@/calculators/model/draft';
import type { Input, Inputs } from '@/calculators/model/inputs';
import { getCellKey } from '@/calculators/model/read-inputs';
import type { Cents } from '@/engine/money';
import { shiftDecimalPoint } from '@/lib/format-number';

export type RequestInputs = Readonly<Record<string, unknown>>;

function toRows(value: unknown): RequestInputs[] {
  return [value ?? []].flat().map((row) => Object(row) as RequestInputs);
}

/** Converts units without rounding, so that the reader still rejects a fraction of a cent. */
function toNumberEntry(input: Input, value: number): DraftEntry {
  switch (input.type) {
    case 'money':
      return shiftDecimalPoint(value, 2);
    case 'amountOrPercent':
      return { mode: 'amount', value: shiftDecimalPoint(value, 2) as Cents };
    case 'percent':
      return shiftDecimalPoint(value, -2);
    case 'integer':
    case 'decimal':
      return value;
    default:
      return { text: String(value) };
  }
}

function toEntry(input: Input, value: unknown): DraftEntry {
  if (input.type === 'list') return toRows(value).map((row) => toDraft(input.columns, row));
  if (typeof value === 'number') return toNumberEntry(input, value);
  return value === null || typeof value === 'boolean' ? value : { text: String(value) };
}

/** A string is typed text, and a JSON number is that number in dollars or percentage points. */
export function toDraft(inputs: Inputs, requestInputs: RequestInputs): Draft {
  return Object.fromEntries(
    Object.entries(inputs)
      .filter(([key]) => requestInputs[key] !== undefined)
      .map(([key, input]) => [key, toEntry(input, requestInputs[key])]),
  );
}

export function findUnknownKeys(inputs: Inputs, requestInputs: RequestInputs): string[] {
  return Object.entries(requestInputs).flatMap(([key, value]) => {
    const input = Object.hasOwn(inputs, key) ? inputs[key] : undefined;
    if (!input) return [key];
    if (input.type !== 'list') return [];
    return toRows(value).flatMap((row, rowIndex) =>
      findUnknownKeys(input.columns, row).map((columnKey) => getCellKey(key, rowIndex, columnKey)),
    );
  });
}
