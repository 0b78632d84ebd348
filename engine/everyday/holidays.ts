import { isWeekend } from 'date-fns/isWeekend';
import { nextMonday } from 'date-fns/nextMonday';

import { holidayTable } from '@/rates/holidays';

import { addCalendarDays, createIsoDate, getCalendarYear, type IsoDate, toIsoDate, toUtcDate } from '../dates';
import type { Jurisdiction } from '../employment-standards/jurisdiction';

const { fixed, mondayOnOrAfter } = holidayTable.dates;

type HolidayId = keyof typeof fixed | keyof typeof mondayOnOrAfter | 'goodFriday';

export interface Holiday {
  id: HolidayId;
  date: IsoDate;
  /** The weekday taken off: `date` itself, or the first free weekday after a holiday on a weekend. */
  observedDate: IsoDate;
}

/** The anonymous Gregorian computus (Meeus, Jones and Butcher). */
function getEasterSunday(year: number): IsoDate {
  const lunarCycleIndex = year % 19;
  const century = Math.floor(year / 100);
  const yearOfCentury = year % 100;
  const lunarCorrection = Math.floor((century - Math.floor((century + 8) / 25) + 1) / 3);
  const daysToFullMoon = (19 * lunarCycleIndex + century - Math.floor(century / 4) - lunarCorrection + 15) % 30;
  const daysToSunday =
    (32 + 2 * (century % 4) + 2 * Math.floor(yearOfCentury / 4) - daysToFullMoon - (yearOfCentury % 4)) % 7;
  const weekCorrection = Math.floor((lunarCycleIndex + 11 * daysToFullMoon + 22 * daysToSunday) / 451);
  return createIsoDate(year, 3, 22 + daysToFullMoon + daysToSunday - 7 * weekCorrection);
}

function hasFixedDate(id: HolidayId): id is keyof typeof fixed {
  return id in fixed;
}

function getHolidayDate(id: HolidayId, year: number): IsoDate {
  if (id === 'goodFriday') return addCalendarDays(getEasterSunday(year), -2);
  if (hasFixedDate(id)) return createIsoDate(year, fixed[id].month, fixed[id].day);
  const { month, day } = mondayOnOrAfter[id];
  return toIsoDate(nextMonday(toUtcDate(createIsoDate(year, month, day - 1))));
}

function isWeekendDate(date: IsoDate): boolean {
  return isWeekend(toUtcDate(date));
}

export function listHolidayIds(jurisdiction: Jurisdiction): readonly HolidayId[] {
  // JSON imports widen string literals.
  return holidayTable.paidHolidays.byJurisdiction[jurisdiction] as HolidayId[];
}

/** In date order. Each holiday is observed on a different weekday of the same year. */
export function listHolidays(jurisdiction: Jurisdiction, year: number): Holiday[] {
  const holidays = listHolidayIds(jurisdiction).map((id) => ({ id, date: getHolidayDate(id, year) }));
  const takenDates = new Set(holidays.map(({ date }) => date));
  return holidays.map(({ id, date }) => {
    if (!isWeekendDate(date)) return { id, date, observedDate: date };
    let observedDate = date;
    while (isWeekendDate(observedDate) || takenDates.has(observedDate)) observedDate = addCalendarDays(observedDate, 1);
    takenDates.add(observedDate);
    return { id, date, observedDate };
  });
}

/** The first holiday on or after `date`. */
export function getNextHoliday(jurisdiction: Jurisdiction, date: IsoDate): Holiday {
  const year = getCalendarYear(date);
  return (
    listHolidays(jurisdiction, year).find((holiday) => holiday.date >= date) ??
    getNextHoliday(jurisdiction, createIsoDate(year + 1, 1, 1))
  );
}
