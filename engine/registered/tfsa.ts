import { registeredAccountsTable } from '@/rates/registered-accounts';

import {
  addCents,
  type Cents,
  getExcess,
  multiplyCents,
  subtractCents,
  sumAmounts,
  toCents,
  ZERO_CENTS,
} from '../money';

const { tfsa } = registeredAccountsTable;

export const LATEST_TFSA_LIMIT = tfsa.limits.reduce((latest, limit) => (limit.year > latest.year ? limit : latest));

interface TfsaHistory {
  year: number;
  birthYear: number;
  /** Null for someone who was already a resident at the age when room starts. */
  firstResidentYear: number | null;
  contributions: Cents;
  /** Made before `year`. A withdrawal restores room only on the next January 1. */
  pastWithdrawals: Cents;
}

export interface TfsaRoom {
  /** The first year in which the person is both old enough and a resident. */
  firstYear: number;
  limits: { year: number; amount: Cents }[];
  totalLimits: Cents;
  /** Negative after an over-contribution. */
  room: Cents;
  excess: Cents;
  monthlyTax: Cents;
}

export function calculateTfsaRoom(history: TfsaHistory): TfsaRoom {
  const firstYear = Math.max(history.birthYear + tfsa.firstAge, history.firstResidentYear ?? 0);
  const limits = tfsa.limits
    .filter(({ year }) => year >= firstYear && year <= history.year)
    .map(({ year, amount }) => ({ year, amount: toCents(amount) }));
  const totalLimits = sumAmounts(limits);
  const room = subtractCents(addCents(totalLimits, history.pastWithdrawals), history.contributions);
  const excess = getExcess(ZERO_CENTS, room);
  return { firstYear, limits, totalLimits, room, excess, monthlyTax: multiplyCents(excess, tfsa.excessMonthlyTaxRate) };
}
