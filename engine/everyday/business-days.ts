// A null jurisdiction has no holidays: every weekday is a business day.
import { addBusinessDays as addWeekdays } from 'date-fns/addBusinessDays';
import { differenceInBusinessDays as differenceInWeekdays } from 'date-fns/differenceInBusinessDays';

import { addCalendarDays, countDaysBetween, getCalendarYear, type IsoDate, toIsoDate, toUtcDate } from '../dates';
import type { Jurisdiction } from '../employment-standards/jurisdiction';
import { type Holiday, listHolidayIds, listHolidays } from './holidays';

/** Includes both ends. It is empty when `last` is the day before `first`. */
export interface DateRange {
  first: IsoDate;
  last: IsoDate;
}

interface DayCounts {
  days: number;
  weekendDays: number;
  holidays: number;
  businessDays: number;
}

/** The days passed on the way from `origin` to `destination`, in either direction. `origin` is excluded. */
export function getTraversedRange(origin: IsoDate, destination: IsoDate): DateRange {
  return destination >= origin
    ? { first: addCalendarDays(origin, 1), last: destination }
    : { first: destination, last: addCalendarDays(origin, -1) };
}

/** The holidays observed within the range, in its first and last calendar years only. */
export function listBoundaryYearHolidays({ first, last }: DateRange, jurisdiction: Jurisdiction): Holiday[] {
  return [...new Set([getCalendarYear(first), getCalendarYear(last)])]
    .flatMap((year) => listHolidays(jurisdiction, year))
    .filter(({ observedDate }) => observedDate >= first && observedDate <= last);
}

/** Runs in constant time, because every whole year observes the same number of holidays. */
function countHolidays(range: DateRange, jurisdiction: Jurisdiction): number {
  const innerYearCount = Math.max(0, getCalendarYear(range.last) - getCalendarYear(range.first) - 1);
  return listBoundaryYearHolidays(range, jurisdiction).length + innerYearCount * listHolidayIds(jurisdiction).length;
}

export function countDays(range: DateRange, jurisdiction: Jurisdiction | null): DayCounts {
  const exclusiveEnd = addCalendarDays(range.last, 1);
  const days = countDaysBetween(range.first, exclusiveEnd);
  const weekdays = differenceInWeekdays(toUtcDate(exclusiveEnd), toUtcDate(range.first));
  const holidays = jurisdiction ? countHolidays(range, jurisdiction) : 0;
  return { days, weekendDays: days - weekdays, holidays, businessDays: weekdays - holidays };
}

/** Moves by weekdays, then makes up for the holidays that were passed. A negative `dayCount` goes back. */
export function addBusinessDays(start: IsoDate, dayCount: number, jurisdiction: Jurisdiction | null): IsoDate {
  let date = start;
  let remainingCount = Math.abs(dayCount);
  while (remainingCount > 0) {
    const nextDate = toIsoDate(addWeekdays(toUtcDate(date), Math.sign(dayCount) * remainingCount));
    remainingCount = countDays(getTraversedRange(date, nextDate), jurisdiction).holidays;
    date = nextDate;
  }
  return date;
}
