import { defineCalculator, type Notice } from '@/calculators/model';
import { addCalendarDays } from '@/engine/dates';
import { getTraversedRange } from '@/engine/everyday/business-days';
import { getCalendarSpan } from '@/engine/everyday/calendar-span';
import { asDate } from '@/lib/figure';
import { dateMessages } from '@/locales/calculators/everyday/dates';

import {
  createHolidayTables,
  describeBusinessDays,
  getHolidayJurisdiction,
  holidayInputs,
} from './shared/business-days';
import { asCalendarSpan, asDays, asWeeksAndDays } from './shared/durations';

const REVERSED_NOTICE: Notice = { tone: 'info', message: dateMessages.reversedNotice };

export const dateDifference = defineCalculator({
  id: 'date-difference',
  inputs: {
    startDate: { type: 'date', label: dateMessages.startDate, default: { daysFromToday: 0 }, todayShortcut: true },
    endDate: { type: 'date', label: dateMessages.endDate, example: { daysFromToday: 100 }, todayShortcut: true },
    includeBothDays: { type: 'switch', label: dateMessages.includeBothDays },
    ...holidayInputs,
  },
  compute(values) {
    const { startDate, endDate, includeBothDays } = values;
    const isReversed = endDate < startDate;
    const [first, last] = isReversed ? [endDate, startDate] : [startDate, endDate];
    const range = includeBothDays ? { first, last } : getTraversedRange(first, last);
    const jurisdiction = getHolidayJurisdiction(values);
    const businessDays = describeBusinessDays(range, jurisdiction);
    const span = asCalendarSpan(getCalendarSpan(first, addCalendarDays(first, businessDays.dayCount)));
    const weeksLine = { key: 'weeks', label: dateMessages.inWeeks, figure: asWeeksAndDays(businessDays.dayCount) };

    return {
      headline: { key: 'days', label: dateMessages.difference, figure: asDays(businessDays.dayCount) },
      summary: dateMessages.differenceSummary({ start: asDate(first), end: asDate(last), span }),
      badge: null,
      sideFigures: [weeksLine, businessDays.figure],
      notices: [...(isReversed ? [REVERSED_NOTICE] : []), ...businessDays.notices],
      sections: [
        {
          title: dateMessages.otherUnits,
          lines: [{ key: 'span', label: dateMessages.calendarSpan, figure: span }, weeksLine],
        },
        businessDays.section,
      ],
      assumptions: businessDays.assumptions,
      buildTables: () => createHolidayTables(range, jurisdiction),
    };
  },
});
