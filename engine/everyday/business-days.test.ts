import fc from 'fast-check';
import { expect, test } from 'vitest';

import { PROVINCE_CODES } from '@/constants/provinces';

import { addCalendarDays, getCalendarYear, type IsoDate } from '../dates';
import type { Jurisdiction } from '../employment-standards/jurisdiction';
import { addBusinessDays, countDays, getTraversedRange } from './business-days';
import { listHolidays } from './holidays';

const jurisdictionArbitrary = fc.constantFrom<Jurisdiction>(...PROVINCE_CODES, 'FED');
const dateArbitrary = fc.nat(20_000).map((dayCount) => addCalendarDays('2000-01-01', dayCount));

function listObservedDates(jurisdiction: Jurisdiction, firstYear: number, yearCount: number): Set<IsoDate> {
  const holidays = Array.from({ length: yearCount }, (_, index) => listHolidays(jurisdiction, firstYear + index));
  return new Set(holidays.flat().map(({ observedDate }) => observedDate));
}

function isWeekday(date: IsoDate): boolean {
  return ![0, 6].includes(new Date(date).getUTCDay());
}

test('lists the federal holidays of 2026', () => {
  expect(
    listHolidays('FED', 2026)
      .map(({ date }) => date.slice(5))
      .join(' '),
  ).toBe('01-01 04-03 05-18 07-01 09-07 09-30 10-12 11-11 12-25 12-26');
});

test.each(['2008-03-21', '2024-03-29', '2027-03-26', '2038-04-23'])('%s is Good Friday', (date) => {
  expect(listHolidays('FED', getCalendarYear(date))).toContainEqual({ id: 'goodFriday', date, observedDate: date });
});

test.each([
  { year: 2027, expected: ['2027-12-27', '2027-12-28'] },
  { year: 2033, expected: ['2033-12-27', '2033-12-26'] },
])('observes Christmas and Boxing Day of $year on separate weekdays', ({ year, expected }) => {
  expect(
    listHolidays('ON', year)
      .slice(-2)
      .map(({ observedDate }) => observedDate),
  ).toEqual(expected);
});

test('lists holidays in date order, with no date twice', () => {
  fc.assert(
    fc.property(jurisdictionArbitrary, fc.integer({ min: 1900, max: 2199 }), (jurisdiction, year) => {
      const dates = listHolidays(jurisdiction, year).map(({ date }) => date);
      expect(dates).toEqual([...new Set(dates)].sort());
    }),
  );
});

test('the business-day count equals a day-by-day count', () => {
  fc.assert(
    fc.property(dateArbitrary, fc.nat(1400), jurisdictionArbitrary, (start, dayCount, jurisdiction) => {
      const holidayDates = listObservedDates(jurisdiction, getCalendarYear(start), 5);
      const dates = Array.from({ length: dayCount }, (_, index) => addCalendarDays(start, index + 1));
      const expected = dates.filter((date) => isWeekday(date) && !holidayDates.has(date)).length;
      const range = getTraversedRange(start, addCalendarDays(start, dayCount));
      expect(countDays(range, jurisdiction).businessDays).toBe(expected);
    }),
  );
});

test('adding business days passes that many and ends on one', () => {
  const dayCountArbitrary = fc.integer({ min: -5000, max: 5000 }).filter((dayCount) => dayCount !== 0);
  fc.assert(
    fc.property(dateArbitrary, dayCountArbitrary, jurisdictionArbitrary, (start, dayCount, jurisdiction) => {
      const end = addBusinessDays(start, dayCount, jurisdiction);
      expect(countDays(getTraversedRange(start, end), jurisdiction).businessDays).toBe(Math.abs(dayCount));
      expect(countDays({ first: end, last: end }, jurisdiction).businessDays).toBe(1);
    }),
    { numRuns: 300 },
  );
});
