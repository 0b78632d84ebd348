import type { Schedule, ScheduleRow } from '@/calculators/model';
import { groupScheduleByYear, SCHEDULE_COLUMNS } from '@/calculators/model/schedule';
import { toDollars } from '@/engine/money';
import { asNumber } from '@/lib/figure';
import type { Formatter } from '@/lib/formatter';
import type { Message } from '@/locales/message';
import { scheduleMessages } from '@/locales/screens/schedule';

import { estimateTextWidth } from '../ui/text-width';

const FONT_SIZE = { min: 10, minWithNumberColumn: 12, preferred: 14 };
/** Well above the width of a space, because French groups digits with spaces. */
const COLUMN_GAP = 12;

export type ScheduleView = 'byPayment' | 'byYear';

export interface ScheduleItem {
  type: 'paymentRow' | 'yearRow' | 'yearTotal';
  /** The payment's number, or the year's. */
  number: number;
  amounts: ScheduleRow;
}

export interface ColumnLayout {
  fontSize: number;
  /** Null when each row has its number in a caption instead of a column. */
  numberHeading: Message | null;
  /** Relative widths: the number column, if any, then each of SCHEDULE_COLUMNS. */
  weights: readonly number[];
  /** The width below which the table has to scroll sideways. */
  minWidth: number;
}

export function listScheduleItems(schedule: Schedule, view: ScheduleView): ScheduleItem[] {
  return groupScheduleByYear(schedule).flatMap(({ year, firstNumber, rows, totals }): ScheduleItem[] => {
    if (view === 'byYear') return [{ type: 'yearRow', number: year, amounts: totals }];
    const payments = rows.map((amounts, index): ScheduleItem => ({
      type: 'paymentRow',
      number: firstNumber + index,
      amounts,
    }));
    return [...payments, { type: 'yearTotal', number: year, amounts: totals }];
  });
}

export function formatAmount(cents: number, { formatFigure }: Formatter): string {
  return formatFigure(asNumber(toDollars(cents), { decimals: 2 }));
}

function measureWidestText(...texts: string[]): number {
  return Math.max(...texts.map((text) => estimateTextWidth(text, FONT_SIZE.preferred)));
}

/** Sizes each column for its widest cell. To fit `availableWidth`, drops the number column and then shrinks the text. */
export function getColumnLayout(
  items: readonly ScheduleItem[],
  availableWidth: number,
  fontScale: number,
  formatter: Formatter,
): ColumnLayout {
  function fitColumns(weights: readonly number[], numberHeading: Message | null): ColumnLayout {
    const widthPerPoint = weights.reduce((total, weight) => total + weight, 0) / FONT_SIZE.preferred;
    const fittingSize = Math.min(FONT_SIZE.preferred * fontScale, availableWidth / widthPerPoint);
    const fontSize = Math.max(FONT_SIZE.min * fontScale, fittingSize);
    return { fontSize, numberHeading, weights, minWidth: Math.floor(fontSize * widthPerPoint) };
  }

  const amountWeights = SCHEDULE_COLUMNS.map((column, index) => {
    const largest = items.reduce((max, { amounts }) => Math.max(max, amounts[column]), 0);
    const width = measureWidestText(
      formatAmount(largest, formatter),
      formatter.formatMessage(scheduleMessages[column]),
    );
    return index === 0 ? width : width + COLUMN_GAP;
  });
  const numberHeading = items[0]?.type === 'yearRow' ? scheduleMessages.shortYear : scheduleMessages.number;
  const numberWeight = measureWidestText(String(items.length), formatter.formatMessage(numberHeading)) + COLUMN_GAP;
  const numberedLayout = fitColumns([numberWeight, ...amountWeights], numberHeading);
  // A dated row needs a caption anyway.
  const hasDates = items[0]?.amounts.date !== undefined;
  return hasDates || numberedLayout.fontSize < FONT_SIZE.minWithNumberColumn * fontScale
    ? fitColumns(amountWeights, null)
    : numberedLayout;
}
