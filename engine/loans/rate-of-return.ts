import { countDaysBetween, type IsoDate } from '../dates';
import type { Cents } from '../money';
import { DAYS_PER_YEAR } from '../periods';
import { findSmallestRate } from './rate-search';

export interface DatedFlow {
  date: IsoDate;
  kind: 'deposit' | 'withdrawal';
  amount: Cents;
}

export function countYearsBetween(start: IsoDate, end: IsoDate): number {
  return countDaysBetween(start, end) / DAYS_PER_YEAR;
}

/** The yearly rate that grows `flows` to `endValue`, as a spreadsheet's XIRR does, or null if it is out of range. */
export function calculateMoneyWeightedReturn(
  flows: readonly DatedFlow[],
  endValue: Cents,
  endDate: IsoDate,
): number | null {
  const signedFlows = flows.map(({ date, kind, amount }) => ({
    amount: kind === 'deposit' ? amount : -amount,
    yearCount: countYearsBetween(date, endDate),
  }));
  signedFlows.push({ amount: -endValue, yearCount: 0 });
  const totalYearCount = Math.max(...signedFlows.map(({ yearCount }) => yearCount));

  return findSmallestRate(-1, (rate) => {
    // Valuing at the first date for a gain and at the last for a loss keeps every power from overflowing.
    const yearOffset = rate > 0 ? totalYearCount : 0;
    return (
      signedFlows.reduce((value, flow) => value + flow.amount * (1 + rate) ** (flow.yearCount - yearOffset), 0) >= 0
    );
  });
}
