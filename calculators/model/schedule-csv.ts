import { toDollars } from '@/engine/money';
import type { Formatter } from '@/lib/formatter';
import { reportMessages } from '@/locales/report';
import { scheduleMessages } from '@/locales/screens/schedule';

import type { Schedule } from './report';
import { groupScheduleByYear, SCHEDULE_COLUMNS } from './schedule';

/** Excel needs it to read accented headings as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** A spreadsheet that uses the decimal comma expects semicolons between cells. */
const DIALECTS = { en: { delimiter: ',', decimalMark: '.' }, fr: { delimiter: ';', decimalMark: ',' } };

/** Cells hold only fixed headings, ISO dates and ungrouped numbers, so none needs quoting. */
export function buildScheduleCsv(schedule: Schedule, { formatMessage, numberFormat }: Formatter): string {
  const { delimiter, decimalMark } = DIALECTS[numberFormat];
  const hasDates = schedule.rows.some((row) => row.date !== undefined);
  const headings = [
    scheduleMessages.number,
    reportMessages.year,
    ...(hasDates ? [scheduleMessages.date] : []),
    ...SCHEDULE_COLUMNS.map((column) => scheduleMessages[column]),
  ].map(formatMessage);
  const records = groupScheduleByYear(schedule).flatMap(({ year, firstNumber, rows }) =>
    rows.map((row, index) => [
      firstNumber + index,
      year,
      ...(hasDates ? [row.date] : []),
      ...SCHEDULE_COLUMNS.map((column) => toDollars(row[column]).toFixed(2).replace('.', decimalMark)),
    ]),
  );
  return BYTE_ORDER_MARK + [headings, ...records].map((cells) => `${cells.join(delimiter)}\r\n`).join('');
}
