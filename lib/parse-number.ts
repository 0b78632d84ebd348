import { inputErrors } from '@/locales/input-errors';

import { asNumber } from './figure';
import type { NumberFormat } from './format-number';
import type { ParseResult } from './parse-result';

export type NumberKind = 'money' | 'percent' | 'integer' | 'decimal';

const NUMBER_PATTERN = /^([+-]?) ?([\d., ]*\d[.,]?) ?([km]?)$/;
const DOLLAR_SIGN_PATTERN = /^([+-]? ?)(?:(?:cad? ?|c)?\$|cad)|(?:\$(?: ?cad?)?|cad)$/g;
const PERCENT_SIGN_PATTERN = /^([+-]? ?)%|%$/;
const GROUPED_DIGITS_PATTERN = /^(\d*|[1-9]\d{0,2}(,\d{3})+|[1-9]\d{0,2}(\.\d{3})+|[1-9]\d{0,2}( \d{3})+)$/;
/** One mark before exactly three digits: either a group separator or a decimal mark. */
const TWO_READINGS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const EXPONENT_BY_SUFFIX: Record<string, number> = { k: 3, m: 6 };
const EXAMPLES: Record<NumberKind, number> = { money: 1234.56, percent: 4.79, integer: 12, decimal: 1234.5 };

/** Reads a typed number, as written: dollars for `money`, percentage points for `percent`. */
export function parseNumber(text: string, kind: NumberKind, format: NumberFormat): ParseResult<number> {
  const normalized = text
    .replace(/\s+/g, ' ')
    .replace(/[\u2010-\u2014\u2212]/g, '-')
    .trim()
    .toLowerCase();
  if (kind !== 'percent' && normalized.includes('%')) return { error: inputErrors.unexpectedPercent };
  if (kind !== 'money' && kind !== 'decimal' && normalized.includes('$')) {
    return { error: inputErrors.unexpectedDollars };
  }

  const bare = normalized.replace(DOLLAR_SIGN_PATTERN, '$1').replace(PERCENT_SIGN_PATTERN, '$1').trim();
  const [, sign, digits, suffix = ''] = NUMBER_PATTERN.exec(bare) ?? [];
  // Outside money, "m" more likely means metres or months than millions.
  const isSuffixAllowed = suffix === '' || kind === 'money' || (suffix === 'k' && kind !== 'percent');
  if (digits === undefined || !isSuffixAllowed) {
    return { error: inputErrors.notANumber({ example: asNumber(EXAMPLES[kind]) }) };
  }

  // A scaled amount such as 1.234M may have any number of decimals.
  const literal = toDecimalLiteral(digits, suffix ? 'decimal' : kind, format);
  if (literal.error) return literal;
  const magnitude = Number(`${literal.value}e${EXPONENT_BY_SUFFIX[suffix] ?? 0}`);
  return { value: sign === '-' && magnitude > 0 ? -magnitude : magnitude };
}

/** Removes group separators and makes the decimal mark a point. */
function toDecimalLiteral(digits: string, kind: NumberKind, format: NumberFormat): ParseResult<string> {
  if (TWO_READINGS_PATTERN.test(digits)) return resolveTwoReadings(digits, kind, format);

  const markIndex = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const isDecimalMark = markIndex >= 0 && digits.indexOf(digits.charAt(markIndex)) === markIndex;
  const integerPart = isDecimalMark ? digits.slice(0, markIndex) : digits;
  const fractionPart = isDecimalMark ? digits.slice(markIndex + 1) : '';
  if (!GROUPED_DIGITS_PATTERN.test(integerPart) || /\D/.test(fractionPart)) {
    return { error: inputErrors.misplacedSeparator({ example: asNumber(EXAMPLES[kind]) }) };
  }
  return { value: `0${integerPart.replace(/\D/g, '')}.${fractionPart}0` };
}

function resolveTwoReadings(digits: string, kind: NumberKind, format: NumberFormat): ParseResult<string> {
  const grouped = digits.replace(/[.,]/, '');
  const decimal = digits.replace(',', '.');
  // No percentage reaches the thousands.
  if (kind === 'percent') return { value: decimal };
  if (format === 'en' && digits.includes(',')) return { value: grouped };
  if (kind === 'decimal') return { value: decimal };
  return {
    error: inputErrors.ambiguousNumber({ grouped: asNumber(Number(grouped)), decimal: asNumber(Number(decimal)) }),
  };
}
