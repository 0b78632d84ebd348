import { sumCents, ZERO_CENTS } from '@/engine/money';

import type { Schedule, ScheduleRow } from './report';

export const SCHEDULE_COLUMNS = ['payment', 'interest', 'principal', 'balance'] as const;

export interface ScheduleYear {
  year: number;
  /** The number of the year's first payment, counted from 1. */
  firstNumber: number;
  rows: readonly ScheduleRow[];
  totals: ScheduleRow;
}

/** The sums of the rows, with the balance after the last. */
export function sumScheduleRows(rows: readonly ScheduleRow[]): ScheduleRow {
  return {
    payment: sumCents(rows.map((row) => row.payment)),
    interest: sumCents(rows.map((row) => row.interest)),
    principal: sumCents(rows.map((row) => row.principal)),
    balance: rows.at(-1)?.balance ?? ZERO_CENTS,
  };
}

export function groupScheduleByYear({ rows, periodsPerYear }: Schedule): ScheduleYear[] {
  return Array.from({ length: Math.ceil(rows.length / periodsPerYear) }, (_, index) => {
    const start = index * periodsPerYear;
    const yearRows = rows.slice(start, start + periodsPerYear);
    return { year: index + 1, firstNumber: start + 1, rows: yearRows, totals: sumScheduleRows(yearRows) };
  });
}
