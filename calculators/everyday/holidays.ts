import { defineCalculator, provinceInput, type TimelineChart } from '@/calculators/model';
import { countDaysBetween, createIsoDate, getCalendarYear } from '@/engine/dates';
import type { Jurisdiction } from '@/engine/employment-standards/jurisdiction';
import { getNextHoliday, type Holiday, listHolidays } from '@/engine/everyday/holidays';
import { asDate, asNumber } from '@/lib/figure';
import { dateMessages } from '@/locales/calculators/everyday/dates';
import { holidayNames, messages } from '@/locales/calculators/everyday/holidays';
import type { Message } from '@/locales/message';
import { holidayTable } from '@/rates/holidays';

import { describeBusinessDays } from './shared/business-days';
import { asDays } from './shared/durations';

const JURISDICTION_NOTES: Partial<Record<Jurisdiction, Message[]>> = {
  MB: [messages.orangeShirtNote, messages.remembranceNote],
  NS: [messages.remembranceNote],
  QC: [messages.easterMondayNote],
};

export const holidays = defineCalculator({
  id: 'holidays',
  inputs: {
    federallyRegulated: { type: 'switch', label: messages.federallyRegulated, help: messages.federallyRegulatedHelp },
    province: { ...provinceInput, showWhen: { federallyRegulated: false } },
    year: {
      type: 'integer',
      unit: 'calendarYear',
      label: messages.year,
      placeholder: messages.thisYear,
      nullable: true,
      min: holidayTable.taxYear,
      max: 2099,
      quickValues: [0, 1, 2, 3].map((offset) => holidayTable.taxYear + offset),
    },
  },
  compute(values, { today }) {
    const jurisdiction = values.federallyRegulated ? 'FED' : values.province;
    const year = values.year ?? getCalendarYear(today);
    const yearHolidays = listHolidays(jurisdiction, year);
    const next = getNextHoliday(jurisdiction, today);
    const businessDays = describeBusinessDays(
      { first: createIsoDate(year, 1, 1), last: createIsoDate(year, 12, 31) },
      jurisdiction,
    );

    return {
      headline: { key: 'nextHoliday', label: messages.nextHoliday, figure: asDate(next.date) },
      summary: describeHoliday(next),
      badge: messages.badge({ year: holidayTable.taxYear }),
      sideFigures: [
        { key: 'daysToHoliday', label: dateMessages.daysToGo, figure: asDays(countDaysBetween(today, next.date)) },
        { key: 'holidays', label: messages.holidayCount({ year }), figure: asNumber(yearHolidays.length) },
      ],
      notices: businessDays.notices,
      sections: [{ ...businessDays.section, title: messages.businessDaysIn({ year }) }],
      links: [
        {
          calculatorId: 'holiday-pay',
          values: { province: values.province, federallyRegulated: values.federallyRegulated },
        },
      ],
      assumptions: [
        messages.minimumAssumption,
        ...(JURISDICTION_NOTES[jurisdiction] ?? []),
        dateMessages.holidayAssumption({ year: holidayTable.taxYear }),
      ],
      buildCharts: () => [
        {
          type: 'timeline',
          title: messages.holidaysIn({ year }),
          events: yearHolidays.map((holiday) => createHolidayEvent(holiday, next)),
          today: year === getCalendarYear(today) ? today : undefined,
        },
      ],
    };
  },
});

function describeHoliday({ id, date, observedDate }: Holiday): Message {
  const params = { name: holidayNames[id], date: asDate(date, 'weekday') };
  if (observedDate === date) return messages.summary(params);
  return messages.weekendSummary({ ...params, observedDate: asDate(observedDate, 'weekday') });
}

function createHolidayEvent({ id, date, observedDate }: Holiday, next: Holiday): TimelineChart['events'][number] {
  return {
    date,
    label: holidayNames[id],
    detail: observedDate === date ? undefined : messages.observedOn({ date: asDate(observedDate, 'weekday') }),
    highlighted: date === next.date,
  };
}
