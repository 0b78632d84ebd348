import { addCents, type Cents, subtractCents, ZERO_CENTS } from '../money';
import { calculateReturn } from './calculate-return';
import type { Household, Taxpayer } from './household';
import type { HouseholdReturn, ReturnTotals } from './tax-return';
import { mapTotals } from './totals';

export type AmountKey = {
  [Key in keyof Taxpayer]-?: Required<Taxpayer>[Key] extends Cents ? Key : never;
}[keyof Taxpayer];

export interface ReturnComparison {
  before: HouseholdReturn;
  after: HouseholdReturn;
  /** `after − before`, for the whole household. */
  change: ReturnTotals;
}

/** A copy of `household` with `amounts` added to those of its `person`. */
export function addAmounts(household: Household, amounts: Partial<Record<AmountKey, Cents>>): Household {
  const person = { ...household.person };
  for (const key of Object.keys(amounts) as AmountKey[]) {
    person[key] = addCents(person[key] ?? ZERO_CENTS, amounts[key] ?? ZERO_CENTS);
  }
  return { ...household, person };
}

export function compareReturns(householdBefore: Household, householdAfter: Household): ReturnComparison {
  const before = calculateReturn(householdBefore);
  const after = calculateReturn(householdAfter);
  return { before, after, change: mapTotals((key) => subtractCents(after.household[key], before.household[key])) };
}
