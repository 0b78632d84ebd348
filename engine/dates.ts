import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

/** A calendar date as `YYYY-MM-DD`. String comparison orders these chronologically. */
export type IsoDate = string;

/** Converts for use with date-fns. UTC keeps results independent of the device's time zone. */
export function toUtcDate(date: IsoDate): Date {
  return new UTCDateMini(date);
}

export function toIsoDate(date: Date): IsoDate {
  return formatISO(date, { representation: 'date' });
}

/** `month` is 1 to 12. A day or month out of range rolls over, as in `Date`. */
export function createIsoDate(year: number, month: number, day: number): IsoDate {
  return toIsoDate(new UTCDateMini(year, month - 1, day));
}

export function getCalendarYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

export function addCalendarDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(toUtcDate(date), dayCount));
}

/** Clamps to the last day of a shorter month. */
export function addCalendarMonths(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonths(toUtcDate(date), monthCount));
}

/** Negative when `end` precedes `start`. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return differenceInCalendarDays(toUtcDate(end), toUtcDate(start));
}

export function clampDate(date: IsoDate, min: IsoDate, max: IsoDate): IsoDate {
  if (date < min) return min;
  return date > max ? max : date;
}
