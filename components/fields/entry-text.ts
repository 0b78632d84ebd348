import { type DraftEntry, isTypedText } from '@/calculators/model/draft';
import { isRequired } from '@/calculators/model/initial-values';
import type { NumberInput } from '@/calculators/model/inputs';
import { toDeclaredUnits } from '@/calculators/model/number-units';
import { formatMagnitude, MINUS_SIGN, type NumberFormat } from '@/lib/format-number';

const MAX_DECIMALS = 10;

/** A value as its field shows it: grouped, without the unit. */
export function formatInputNumber(input: NumberInput, value: number, format: NumberFormat): string {
  if ('unit' in input && input.unit === 'calendarYear') return String(value);
  const declared = toDeclaredUnits(value, input.type);
  const minDecimals = input.type === 'money' && !Number.isInteger(declared) ? 2 : 0;
  return (declared < 0 ? MINUS_SIGN : '') + formatMagnitude(declared, format, minDecimals, MAX_DECIMALS);
}

export function getNumberEntryText(input: NumberInput, entry: DraftEntry, format: NumberFormat): string {
  if (isTypedText(entry)) return entry.text;
  const isSameAsBlank = entry === 0 && !isRequired(input) && !input.nullable;
  return typeof entry === 'number' && !isSameAsBlank ? formatInputNumber(input, entry, format) : '';
}

export function toggleSign(text: string): string {
  const unsigned = text.replace(/^\s*[-\u2212]/, '');
  return unsigned === text ? `${MINUS_SIGN}${text}` : unsigned;
}
