import { createIsoDate, type IsoDate } from '@/engine/dates';
import { MONTH_NAMES, WEEKDAY_NAMES } from '@/locales/calendar-names';
import { inputErrors } from '@/locales/input-errors';

import { asDate } from './figure';
import { foldText } from './fold-text';
import type { ParseResult } from './parse-result';

const FOLDED_MONTH_NAMES = [...MONTH_NAMES.en, ...MONTH_NAMES.fr].map(foldText);
const FOLDED_WEEKDAY_NAMES = [...WEEKDAY_NAMES.en, ...WEEKDAY_NAMES.fr].map(foldText);
const FILLER_WORDS = ['er', 'st', 'nd', 'rd', 'th', 'le', 'the', 'of'];
const MIN_ABBREVIATION_LENGTH = 3;

/** Reads a typed date in either language. The year needs four digits; day and month order is never guessed. */
export function parseDate(text: string): ParseResult<IsoDate> {
  const folded = foldText(text.trim()).replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3');
  if (/[^a-z\d\s.,/\u2010-\u2014-]/.test(folded)) return { error: inputErrors.notADate };

  const numbers: string[] = folded.match(/\d+/g) ?? [];
  const words = (folded.match(/[a-z]+/g) ?? []).filter((word) => !isIgnoredWord(word));
  const yearIndex = numbers.findIndex((digits) => digits.length === 4);
  const otherNumbers = numbers.filter((_digits, index) => index !== yearIndex);
  if (yearIndex < 0 || otherNumbers.some((digits) => digits.length > 2)) return { error: inputErrors.notADate };

  const year = Number(numbers[yearIndex]);
  const [first = 0, second = 0] = otherNumbers.map(Number);
  if (words.length === 1 && otherNumbers.length === 1) {
    const month = findMonth(words[0] ?? '');
    return month === null ? { error: inputErrors.notADate } : validateDate(year, month, first);
  }
  if (words.length > 0 || otherNumbers.length !== 2 || yearIndex === 1) return { error: inputErrors.notADate };
  return yearIndex === 0 ? validateDate(year, first, second) : resolveYearLastDate(year, first, second);
}

function isAbbreviationOf(word: string, name: string): boolean {
  return word.length >= MIN_ABBREVIATION_LENGTH && name.startsWith(word);
}

function isIgnoredWord(word: string): boolean {
  if (FILLER_WORDS.includes(word)) return true;
  // "mar" abbreviates both March and mardi; the month wins.
  return findMonth(word) === null && FOLDED_WEEKDAY_NAMES.some((name) => isAbbreviationOf(word, name));
}

/** The month (1 to 12) that `word` names, or null when it names none or several ("jui"). */
function findMonth(word: string): number | null {
  const months = FOLDED_MONTH_NAMES.flatMap((name, index) => (isAbbreviationOf(word, name) ? [(index % 12) + 1] : []));
  return new Set(months).size === 1 ? (months[0] ?? null) : null;
}

function validateDate(year: number, month: number, day: number): ParseResult<IsoDate> {
  const expected = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  return createIsoDate(year, month, day) === expected ? { value: expected } : { error: inputErrors.nonexistentDate };
}

function resolveYearLastDate(year: number, first: number, second: number): ParseResult<IsoDate> {
  const monthFirst = validateDate(year, first, second);
  const dayFirst = validateDate(year, second, first);
  if (monthFirst.error || first === second) return dayFirst;
  if (dayFirst.error) return monthFirst;
  return {
    error: inputErrors.ambiguousDate({ monthFirst: asDate(monthFirst.value), dayFirst: asDate(dayFirst.value) }),
  };
}
