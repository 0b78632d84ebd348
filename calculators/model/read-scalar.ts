import { isProvinceCode } from '@/constants/provinces';
import type { IsoDate } from '@/engine/dates';
import { ZERO_CENTS } from '@/engine/money';
import { asDate } from '@/lib/figure';
import type { NumberFormat } from '@/lib/format-number';
import { parseDate } from '@/lib/parse-date';
import type { ParseResult } from '@/lib/parse-result';
import { inputErrors } from '@/locales/input-errors';

import { type DraftEntry, isBlankEntry, isTypedText } from './draft';
import { isRequired } from './initial-values';
import type { DateInput, ScalarInput, ScalarValue } from './inputs';
import { getDateRange, MAX_TEXT_LENGTH } from './limits';
import { readAmountOrPercent, readNumber } from './read-number';

/** What an optional input reads as when nothing is entered. */
export function getBlankValue(input: ScalarInput): ScalarValue {
  switch (input.type) {
    case 'money':
    case 'percent':
    case 'integer':
    case 'decimal':
      return input.nullable ? null : 0;
    case 'amountOrPercent':
      return { mode: 'amount', value: ZERO_CENTS };
    case 'switch':
      return false;
    case 'text':
      return '';
    default:
      return null;
  }
}

function getEntryText(entry: DraftEntry): string {
  if (isTypedText(entry)) return entry.text;
  return typeof entry === 'string' ? entry : '';
}

function readDate(input: DateInput, text: string): ParseResult<IsoDate> {
  const date = parseDate(text);
  const { min, max } = getDateRange(input);
  if (date.error || (date.value >= min && date.value <= max)) return date;
  return { error: inputErrors.dateOutOfRange({ date: asDate(date.value), min: asDate(min), max: asDate(max) }) };
}

/** Parses typed text, or validates a stored value, against one declaration. */
export function readScalar(input: ScalarInput, entry: DraftEntry, format: NumberFormat): ParseResult<ScalarValue> {
  const text = getEntryText(entry);
  if (text.length > MAX_TEXT_LENGTH) return { error: inputErrors.tooLong({ max: MAX_TEXT_LENGTH }) };
  if (isBlankEntry(entry)) {
    if (!isRequired(input)) return { value: getBlankValue(input) };
    return { error: input.type === 'date' ? inputErrors.requiredDate : inputErrors.required };
  }

  switch (input.type) {
    case 'amountOrPercent':
      return readAmountOrPercent(input, entry, format);
    case 'date':
      return readDate(input, text);
    case 'choice':
      return input.options.some(({ value }) => value === text) ? { value: text } : { error: inputErrors.unknownChoice };
    case 'province':
      return isProvinceCode(text) ? { value: text } : { error: inputErrors.unknownChoice };
    case 'switch':
      return typeof entry === 'boolean' ? { value: entry } : { error: inputErrors.unknownChoice };
    case 'text':
      return { value: text.trim() };
    default:
      return readNumber(input, entry, format);
  }
}
