import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import { addCalendarMonths, countDaysBetween, type IsoDate, toUtcDate } from '../dates';
import { MONTHS_PER_YEAR } from '../periods';

export interface CalendarSpan {
  /** Completed months, those of whole years included. */
  months: number;
  days: number;
}

/** `end` must not precede `start`. Adding the months and then the days to `start` gives `end`. */
export function getCalendarSpan(start: IsoDate, end: IsoDate): CalendarSpan {
  const calendarMonths = differenceInCalendarMonths(toUtcDate(end), toUtcDate(start));
  const months = addCalendarMonths(start, calendarMonths) > end ? calendarMonths - 1 : calendarMonths;
  return { months, days: countDaysBetween(addCalendarMonths(start, months), end) };
}

/** February 29 becomes February 28 in a common year. */
export function addCalendarYears(date: IsoDate, yearCount: number): IsoDate {
  return addCalendarMonths(date, MONTHS_PER_YEAR * yearCount);
}
