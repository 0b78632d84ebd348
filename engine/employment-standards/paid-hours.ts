import { type Cents, roundToCents } from '../money';
import { sumBy } from '../numbers';

export interface PaidHours {
  hours: number;
  baseRate: Cents;
  multiplier: number;
  amount: Cents;
}

export function calculatePaidHours(hours: number, baseRate: Cents, multiplier = 1): PaidHours {
  return { hours, baseRate, multiplier, amount: roundToCents(hours * baseRate * multiplier) };
}

/** Removes the binary noise that sums and differences of decimal hours pick up. */
export function roundHours(hours: number): number {
  return Math.round(hours * 1e6) / 1e6;
}

export function sumHoursAbove(hoursByDay: readonly number[], threshold: number): number {
  return roundHours(sumBy(hoursByDay, (hours) => Math.max(0, hours - threshold)));
}
