import { addCalendarDays, countDaysBetween, createIsoDate, getCalendarYear, type IsoDate } from '../dates';
import { MONTHS_PER_YEAR, PERIODS_PER_YEAR } from '../periods';

export const PAY_FREQUENCIES = ['weekly', 'biweekly', 'semiMonthly', 'monthly'] as const;

type PayFrequency = (typeof PAY_FREQUENCIES)[number];

const DAYS_BETWEEN_PAY_DATES: Readonly<Record<number, number>> = { 13: 28, 26: 14, 27: 14, 52: 7, 53: 7 };
const FREQUENCIES_BY_PERIOD_COUNT: Readonly<Record<number, PayFrequency>> = {
  12: 'monthly',
  24: 'semiMonthly',
  26: 'biweekly',
  27: 'biweekly',
  52: 'weekly',
  53: 'weekly',
};
const ALTERNATE_PERIOD_COUNTS: Readonly<Record<number, number>> = { 26: 27, 27: 26, 52: 53, 53: 52 };
const MID_MONTH_DAY = 15;

/** Undefined for a schedule such as ten pays a year. */
export function findPayFrequency(periodsPerYear: number): PayFrequency | undefined {
  return FREQUENCIES_BY_PERIOD_COUNT[periodsPerYear];
}

/** The other number of pay dates that a year can hold on the same weekly or biweekly schedule. */
export function findAlternatePeriodCount(periodsPerYear: number): number | undefined {
  return ALTERNATE_PERIOD_COUNTS[periodsPerYear];
}

export function countDaysInYear(year: number): number {
  return countDaysBetween(createIsoDate(year, 1, 1), createIsoDate(year + 1, 1, 1));
}

/**
 * Weekly and biweekly dates are counted from `knownPayDate`, which may be in any year. The others fall on the 15th
 * and the last day of the month.
 */
export function listPayDates(year: number, frequency: PayFrequency, knownPayDate: IsoDate): IsoDate[] {
  const interval = DAYS_BETWEEN_PAY_DATES[PERIODS_PER_YEAR[frequency]];
  if (interval === undefined) {
    return Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) => {
      const monthEnd = createIsoDate(year, monthIndex + 2, 0);
      return frequency === 'monthly' ? [monthEnd] : [createIsoDate(year, monthIndex + 1, MID_MONTH_DAY), monthEnd];
    }).flat();
  }
  const yearStart = createIsoDate(year, 1, 1);
  const firstOffset = ((countDaysBetween(yearStart, knownPayDate) % interval) + interval) % interval;
  const length = Math.ceil((countDaysInYear(year) - firstOffset) / interval);
  return Array.from({ length }, (_, index) => addCalendarDays(yearStart, firstOffset + index * interval));
}

/** How many of the year's cheques precede the one dated `payDate`. Irregular schedules are taken as evenly spaced. */
export function countEarlierCheques(payDate: IsoDate, periodsPerYear: number): number {
  const monthIndex = Number(payDate.slice(5, 7)) - 1;
  if (periodsPerYear === PERIODS_PER_YEAR.monthly) return monthIndex;
  if (periodsPerYear === PERIODS_PER_YEAR.semiMonthly) {
    return 2 * monthIndex + (Number(payDate.slice(8)) > MID_MONTH_DAY ? 1 : 0);
  }
  const year = getCalendarYear(payDate);
  const interval = DAYS_BETWEEN_PAY_DATES[periodsPerYear] ?? countDaysInYear(year) / periodsPerYear;
  return Math.floor(countDaysBetween(createIsoDate(year, 1, 1), payDate) / interval);
}
