import type { Schedule, ScheduleRow } from '@/calculators/model';
import { groupScheduleByYear, SCHEDULE_COLUMNS } from '@/calculators/model/schedule';
import { toDollars } from '@/engine/money';
import { asNumber } from '@/lib/figure';
import type { Formatter } from '@/lib/formatter';
import { scheduleMessages } from '@/locales/screens/schedule';

import { estimateTextWidth } from '../ui/text-width';

const FONT_SIZE = { min: 10, preferred: 14 };
const COLUMN_GAP = 6;

export type ScheduleView = 'byPayment' | 'byYear';

export interface ScheduleItem {
  type: 'row' | 'yearTotal';
  /** The payment's number, or the year's. */
  number: number;
  amounts: ScheduleRow;
}

export interface ColumnLayout {
  fontSize: number;
  /** Relative widths: the number column, then each of SCHEDULE_COLUMNS. */
  weights: readonly number[];
  /** The width below which the table has to scroll sideways. */
  minWidth: number;
}

export function listScheduleItems(schedule: Schedule, view: ScheduleView): ScheduleItem[] {
  return groupScheduleByYear(schedule).flatMap(({ year, firstNumber, rows, totals }): ScheduleItem[] => {
    if (view === 'byYear') return [{ type: 'row', number: year, amounts: totals }];
    const payments = rows.map((amounts, index): ScheduleItem => ({
      type: 'row',
      number: firstNumber + index,
      amounts,
    }));
    return [...payments, { type: 'yearTotal', number: year, amounts: totals }];
  });
}

export function formatAmount(cents: number, { formatFigure }: Formatter): string {
  return formatFigure(asNumber(toDollars(cents), { decimals: 2 }));
}

/** Sizes each column for its widest cell, and shrinks the text within a limit to fit `availableWidth`. */
export function getColumnLayout(
  items: readonly ScheduleItem[],
  availableWidth: number,
  fontScale: number,
  formatter: Formatter,
): ColumnLayout {
  const measureText = (text: string) => estimateTextWidth(text, FONT_SIZE.preferred) + COLUMN_GAP;
  const amountWeights = SCHEDULE_COLUMNS.map((column) => {
    const largest = items.reduce((max, { amounts }) => Math.max(max, amounts[column]), 0);
    return Math.max(
      measureText(formatAmount(largest, formatter)),
      measureText(formatter.formatMessage(scheduleMessages[column])),
    );
  });
  const weights = [measureText('0000') - COLUMN_GAP, ...amountWeights];
  const widthPerPoint = weights.reduce((total, weight) => total + weight, 0) / FONT_SIZE.preferred;
  const fontSize = Math.max(
    FONT_SIZE.min * fontScale,
    Math.min(FONT_SIZE.preferred * fontScale, availableWidth / widthPerPoint),
  );
  return { fontSize, weights, minWidth: Math.floor(fontSize * widthPerPoint) };
}
