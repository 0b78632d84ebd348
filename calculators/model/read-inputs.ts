import type { NumberFormat } from '@/lib/format-number';
import { inputErrors } from '@/locales/input-errors';
import type { Message } from '@/locales/message';

import { getVisibleOptions, isConditionMet, type ValueLookup } from './conditions';
import { type Draft, type DraftEntry, isRowList } from './draft';
import { getInitialEntry, hasExample, type InitialValueContext } from './initial-values';
import type { ChoiceInput, Input, Inputs, InputValue, InputValues, ListInput, ScalarValue } from './inputs';
import { MAX_LIST_ROWS } from './limits';
import { getBlankValue, readScalar } from './read-scalar';

export interface ReadContext extends InitialValueContext {
  numberFormat: NumberFormat;
}

/** Messages by input key. A cell of a list has the key that `getCellKey` returns. */
export type InputErrors = Readonly<Record<string, Message>>;

export interface InputReading {
  /** Has a value for every input. An invalid one holds its neutral value, so that conditions can still be tested. */
  values: InputValues;
  errors: InputErrors;
}

export function getCellKey(listKey: string, rowIndex: number, columnKey: string): string {
  return `${listKey}.${rowIndex}.${columnKey}`;
}

/** The value of a hidden or invalid input. An example amount is never used, so it cannot move a result unseen. */
function getNeutralValue(input: Input, context: ReadContext): InputValue {
  if (input.type === 'list') return [];
  if (hasExample(input) && input.type !== 'date') return getBlankValue(input);
  return readScalar(input, getInitialEntry(input, context), context.numberFormat).value ?? null;
}

function replaceHiddenOption(input: ChoiceInput, chosen: ScalarValue, getValue: ValueLookup): ScalarValue {
  const visibleValues = getVisibleOptions(input, getValue).map((option) => option.value);
  return (
    [chosen, input.default, ...visibleValues].find((value) => visibleValues.some((visible) => visible === value)) ??
    input.default
  );
}

export function readInputs(inputs: Inputs, draft: Draft, context: ReadContext): InputReading {
  const values: Record<string, InputValue> = {};
  const errors: Record<string, Message> = {};

  // Values are read on demand, so a condition may name an input that is declared later.
  function getValue(key: string): InputValue | undefined {
    const input = inputs[key];
    if (input && values[key] === undefined) values[key] = readValue(key, input);
    return values[key];
  }

  function readValue(key: string, input: Input): InputValue {
    if (!isConditionMet(input.showWhen, getValue)) return getNeutralValue(input, context);
    const draftEntry = draft[key];
    const entry = draftEntry === undefined ? getInitialEntry(input, context) : draftEntry;
    if (input.type === 'list') return readRows(key, input, entry);

    const { value, error } = readScalar(input, entry, context.numberFormat);
    if (error) {
      errors[key] = error;
      return getNeutralValue(input, context);
    }
    return input.type === 'choice' ? replaceHiddenOption(input, value, getValue) : value;
  }

  function readRows(key: string, input: ListInput, entry: DraftEntry): InputValue {
    const rows = isRowList(entry) ? entry : [];
    const { minRows = 0, maxRows = MAX_LIST_ROWS } = input;
    if (rows.length > maxRows) {
      errors[key] = inputErrors.tooManyRows({ max: maxRows });
      return [];
    }
    if (rows.length < minRows) errors[key] = inputErrors.tooFewRows({ count: minRows });

    return rows.map((row, rowIndex) => {
      const reading = readInputs(input.columns, row, context);
      for (const [columnKey, error] of Object.entries(reading.errors)) {
        errors[getCellKey(key, rowIndex, columnKey)] = error;
      }
      // Columns are scalar inputs, so a row holds no nested list.
      return reading.values as Record<string, ScalarValue>;
    });
  }

  Object.keys(inputs).forEach(getValue);
  return { values, errors };
}
