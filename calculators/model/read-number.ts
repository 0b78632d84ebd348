import { roundToCents } from '@/engine/money';
import { asRate } from '@/lib/figure';
import { type NumberFormat, shiftDecimalPoint } from '@/lib/format-number';
import { parseNumber } from '@/lib/parse-number';
import type { ParseResult } from '@/lib/parse-result';
import { inputErrors } from '@/locales/input-errors';
import type { Message } from '@/locales/message';

import { type DraftEntry, isRowList, isTypedText } from './draft';
import type { AmountMode, AmountOrPercent, AmountOrPercentInput, NumberInput } from './inputs';
import { getNumberRange } from './limits';
import { toDeclaredUnits, toInputFigure, toNumberInput, toValueUnits } from './number-units';

/** Text such as "50,000", which in an amount-or-percent field is more likely dollars than a three-decimal percentage. */
const GROUPED_DOLLARS_PATTERNS = { en: /^[1-9]\d{0,2},\d{3}$/, fr: /^[1-9]\d{0,2},\d{2}0$/ };

function findRangeError(input: NumberInput, declared: number): Message | null {
  const range = getNumberRange(input);
  if (declared >= range.min && declared <= range.max) return null;
  if (declared < 0 && range.min >= 0) return inputErrors.negative;

  const min = toInputFigure(input, toValueUnits(range.min, input.type));
  const max = toInputFigure(input, toValueUnits(range.max, input.type));
  if (range.min !== 0 && input.max !== undefined) return inputErrors.outOfRange({ min, max });
  return declared < range.min ? inputErrors.belowMinimum({ min }) : inputErrors.aboveMaximum({ max });
}

function findPrecisionError(input: NumberInput, declared: number): Message | null {
  if (input.type === 'integer' && !Number.isInteger(declared)) return inputErrors.notWholeNumber;
  if (input.type === 'money' && !Number.isInteger(shiftDecimalPoint(declared, 2))) return inputErrors.fractionOfCent;
  return null;
}

function parseEntry(input: NumberInput, entry: DraftEntry, format: NumberFormat): ParseResult<number> {
  if (isTypedText(entry)) return parseNumber(entry.text, input.type, format);
  if (typeof entry !== 'number' || !Number.isFinite(entry)) return { error: inputErrors.required };
  return { value: toDeclaredUnits(entry, input.type) };
}

export function readNumber(input: NumberInput, entry: DraftEntry, format: NumberFormat): ParseResult<number> {
  const declared = parseEntry(input, entry, format);
  if (declared.error) return declared;
  const error = findRangeError(input, declared.value) ?? findPrecisionError(input, declared.value);
  return error ? { error } : { value: toValueUnits(declared.value, input.type) };
}

/** A typed $ or % sign overrides the field's switch. */
export function getAmountMode(input: AmountOrPercentInput, entry: DraftEntry | undefined): AmountMode {
  if (isTypedText(entry) && entry.text.includes('%')) return 'percent';
  if (isTypedText(entry) && /[$km]/i.test(entry.text)) return 'amount';
  const entryMode = typeof entry === 'object' && entry !== null && !isRowList(entry) ? entry.mode : undefined;
  return entryMode ?? (input.example ?? input.default)?.mode ?? 'amount';
}

export function readAmountOrPercent(
  input: AmountOrPercentInput,
  entry: DraftEntry,
  format: NumberFormat,
): ParseResult<AmountOrPercent> {
  if (typeof entry !== 'object' || entry === null || isRowList(entry)) return { error: inputErrors.required };
  const mode = getAmountMode(input, entry);
  const numberInput = toNumberInput(input, mode);
  const numberEntry = isTypedText(entry) ? entry : entry.value;

  const declared = parseEntry(numberInput, numberEntry, format).value ?? 0;
  const looksLikeDollars = isTypedText(entry) && GROUPED_DOLLARS_PATTERNS[format].test(entry.text.trim());
  if (mode === 'percent' && (declared > getNumberRange(numberInput).max || looksLikeDollars)) {
    return { error: inputErrors.percentAboveMaximum({ max: asRate(1) }) };
  }

  const result = readNumber(numberInput, numberEntry, format);
  if (result.error) return result;
  return { value: mode === 'amount' ? { mode, value: roundToCents(result.value) } : { mode, value: result.value } };
}
