import { createOptions, defineCalculator, type Notice, rejectInput } from '@/calculators/model';
import { getDateRange } from '@/calculators/model/limits';
import { addCalendarDays, addCalendarMonths, getCalendarYear, type IsoDate } from '@/engine/dates';
import type { Jurisdiction } from '@/engine/employment-standards/jurisdiction';
import { addBusinessDays, countDays, getTraversedRange } from '@/engine/everyday/business-days';
import { addCalendarYears } from '@/engine/everyday/calendar-span';
import { DAYS_PER_WEEK } from '@/engine/periods';
import { asDate } from '@/lib/figure';
import { dateMessages } from '@/locales/calculators/everyday/dates';

import {
  createHolidayTables,
  describeBusinessDays,
  getHolidayJurisdiction,
  holidayInputs,
} from './shared/business-days';
import { asDays, asWeeksAndDays } from './shared/durations';

const UNITS = ['days', 'businessDays', 'weeks', 'months', 'years'] as const;

type AddUnits = (date: IsoDate, count: number, jurisdiction: Jurisdiction | null) => IsoDate;

const ADD_FUNCTIONS: Record<(typeof UNITS)[number], AddUnits> = {
  days: addCalendarDays,
  businessDays: addBusinessDays,
  weeks: (date, count) => addCalendarDays(date, DAYS_PER_WEEK * count),
  months: addCalendarMonths,
  years: addCalendarYears,
};

const startDateInput = {
  type: 'date',
  label: dateMessages.startDate,
  default: { daysFromToday: 0 },
  todayShortcut: true,
} as const;
const MIN_YEAR = getCalendarYear(getDateRange(startDateInput).min);
const MAX_YEAR = getCalendarYear(getDateRange(startDateInput).max);

export const dateAdd = defineCalculator({
  id: 'date-add',
  inputs: {
    startDate: startDateInput,
    operation: {
      type: 'choice',
      label: dateMessages.operation,
      options: createOptions(['add', 'subtract'], dateMessages),
      default: 'add',
    },
    amount: {
      type: 'integer',
      label: dateMessages.amount,
      example: 90,
      max: 50_000,
      step: 1,
      quickValues: [5, 10, 30, 60, 90],
    },
    unit: { type: 'choice', label: dateMessages.unit, options: createOptions(UNITS, dateMessages), default: 'days' },
    ...holidayInputs,
  },
  compute(values) {
    const { startDate, operation, amount, unit } = values;
    const jurisdiction = getHolidayJurisdiction(values);
    const date = ADD_FUNCTIONS[unit](startDate, operation === 'add' ? amount : -amount, jurisdiction);
    // Not getCalendarYear: a year out of range may be negative or have five digits.
    const year = Number.parseInt(date, 10);
    if (year < MIN_YEAR || year > MAX_YEAR)
      return rejectInput('amount', dateMessages.resultOutOfRange({ min: MIN_YEAR, max: MAX_YEAR }));

    const range = getTraversedRange(startDate, date);
    const businessDays = describeBusinessDays(range, jurisdiction);
    const summarize = operation === 'add' ? dateMessages.laterSummary : dateMessages.earlierSummary;
    return {
      headline: { key: 'date', label: dateMessages.resultDate, figure: asDate(date) },
      summary: summarize({
        date: asDate(date, 'weekday'),
        days: asDays(businessDays.dayCount),
        start: asDate(startDate),
      }),
      badge: null,
      sideFigures: [
        { key: 'weeks', label: dateMessages.inWeeks, figure: asWeeksAndDays(businessDays.dayCount) },
        businessDays.figure,
      ],
      notices: [...listNonBusinessDayNotices(date, jurisdiction), ...businessDays.notices],
      sections: [businessDays.section],
      assumptions: businessDays.assumptions,
      buildTables: () => createHolidayTables(range, jurisdiction),
    };
  },
});

function listNonBusinessDayNotices(date: IsoDate, jurisdiction: Jurisdiction | null): Notice[] {
  if (countDays({ first: date, last: date }, jurisdiction).businessDays === 1) return [];
  const nextBusinessDay = addBusinessDays(date, 1, jurisdiction);
  return [{ tone: 'info', message: dateMessages.notBusinessDay({ date: asDate(nextBusinessDay, 'weekday') }) }];
}
