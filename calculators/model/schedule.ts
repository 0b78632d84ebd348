import { sumLedgerRows } from '@/engine/amortization';

import type { Schedule, ScheduleRow } from './report';

export const SCHEDULE_COLUMNS = ['payment', 'interest', 'principal', 'balance'] as const;

interface ScheduleYear {
  year: number;
  /** The number of the year's first payment, counted from 1. */
  firstNumber: number;
  rows: readonly ScheduleRow[];
  totals: ScheduleRow;
}

export function groupScheduleByYear({ rows, periodsPerYear }: Schedule): ScheduleYear[] {
  return Array.from({ length: Math.ceil(rows.length / periodsPerYear) }, (_, index) => {
    const start = index * periodsPerYear;
    const yearRows = rows.slice(start, start + periodsPerYear);
    return { year: index + 1, firstNumber: start + 1, rows: yearRows, totals: sumLedgerRows(yearRows) };
  });
}
