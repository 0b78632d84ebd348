import {
  createOptions,
  defineInputs,
  type Notice,
  provinceInput,
  type Section,
  type Table,
  type ValuesOf,
} from '@/calculators/model';
import { getCalendarYear } from '@/engine/dates';
import type { Jurisdiction } from '@/engine/employment-standards/jurisdiction';
import { countDays, type DateRange, listBoundaryYearHolidays } from '@/engine/everyday/business-days';
import { asDate, asNumber } from '@/lib/figure';
import { dateMessages } from '@/locales/calculators/everyday/dates';
import { holidayNames } from '@/locales/calculators/everyday/holidays';
import { holidayTable } from '@/rates/holidays';

export const holidayInputs = defineInputs({
  holidayCalendar: {
    type: 'choice',
    label: dateMessages.holidaysToSkip,
    control: 'picker',
    options: createOptions(['provincial', 'federal', 'none'], dateMessages),
    default: 'provincial',
    group: dateMessages.holidays,
  },
  province: { ...provinceInput, showWhen: { holidayCalendar: 'provincial' }, group: dateMessages.holidays },
});

export function getHolidayJurisdiction({
  holidayCalendar,
  province,
}: ValuesOf<typeof holidayInputs>): Jurisdiction | null {
  if (holidayCalendar === 'none') return null;
  return holidayCalendar === 'federal' ? 'FED' : province;
}

/** The parts of a report that account for the business days of `range`. */
export function describeBusinessDays(range: DateRange, jurisdiction: Jurisdiction | null) {
  const counts = countDays(range, jurisdiction);
  const year = holidayTable.taxYear;
  const figure = { key: 'businessDays', label: dateMessages.businessDays, figure: asNumber(counts.businessDays) };
  const section: Section = {
    title: dateMessages.businessDays,
    lines: [
      { key: 'days', label: dateMessages.calendarDays, figure: asNumber(counts.days) },
      { key: 'weekendDays', label: dateMessages.weekendDays, figure: asNumber(counts.weekendDays), role: 'subtract' },
      { key: 'holidays', label: dateMessages.holidays, figure: asNumber(counts.holidays), role: 'subtract' },
      { ...figure, role: 'total' },
    ],
  };
  const notices = jurisdiction ? listHolidayYearNotices(range) : [];
  const assumptions = [
    ...(jurisdiction ? [dateMessages.holidayAssumption({ year })] : []),
    dateMessages.monthEndAssumption,
    dateMessages.deadlineAssumption,
  ];
  return { dayCount: counts.days, figure, section, notices, assumptions };
}

/** The year after the table's gets no notice, because a table is still in use then. */
function listHolidayYearNotices({ first, last }: DateRange): Notice[] {
  const year = holidayTable.taxYear;
  const notices: Notice[] = [];
  if (getCalendarYear(first) < year)
    notices.push({ tone: 'info', message: dateMessages.earlierHolidaysNotice({ year }) });
  if (getCalendarYear(last) > year + 1)
    notices.push({ tone: 'info', message: dateMessages.laterHolidaysNotice({ year }) });
  return notices;
}

/** Empty for a range that touches more than two calendar years. */
export function createHolidayTables(range: DateRange, jurisdiction: Jurisdiction | null): Table[] {
  if (!jurisdiction || getCalendarYear(range.last) - getCalendarYear(range.first) > 1) return [];
  const rows = listBoundaryYearHolidays(range, jurisdiction).map(({ id, observedDate }) => ({
    label: holidayNames[id],
    cells: [asDate(observedDate, 'short')],
  }));
  if (rows.length === 0) return [];
  return [{ title: dateMessages.skippedHolidays, headings: [dateMessages.holiday, dateMessages.dayOff], rows }];
}
