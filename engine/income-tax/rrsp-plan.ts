import { federalTaxTable } from '@/rates/federal-tax';

import { splitIntoBrackets } from '../brackets';
import {
  type Cents,
  getExcess,
  minCents,
  negateCents,
  roundToCents,
  subtractCents,
  toCents,
  toDollars,
  ZERO_CENTS,
} from '../money';
import { findSmallestInteger } from '../solver';
import { calculateReturn } from './calculate-return';
import { addAmounts, compareReturns } from './compare-returns';
import type { Household } from './household';
import { getProvincialRates } from './marginal-rates';
import type { HouseholdReturn, TaxReturn } from './tax-return';

const MAX_SCAN_STEP_COUNT = 20;
/** Large enough that rounding to the cent cannot hide a saving. */
const DEDUCTION_STEP = toCents(10);

/**
 * The smallest whole-dollar deduction that leaves the household owing nothing. Null when nothing is owed, or when
 * the balance holds amounts that no deduction removes, such as CPP on self-employment.
 */
export function findClearingContribution(household: Household, current: HouseholdReturn): Cents | null {
  const { balanceOwing } = current.household;
  if (balanceOwing <= 0) return null;
  const clearsBalance = (dollars: number) =>
    calculateReturn(addAmounts(household, { rrspDeduction: toCents(dollars) })).household.balanceOwing <= 0;

  // The territories' credits grow with net income, so the balance can rise again once tax is zero.
  // Scanning upwards finds the first range that clears it.
  const maxDollars = Math.ceil(toDollars(Math.max(current.person.netIncome, current.person.provincialNetIncome)));
  const step = Math.ceil(Math.max(toDollars(balanceOwing), maxDollars / MAX_SCAN_STEP_COUNT));
  for (let lowerBound = 0; lowerBound < maxDollars; lowerBound += step) {
    const dollars = findSmallestInteger(lowerBound + 1, Math.min(lowerBound + step, maxDollars), clearsBalance);
    if (dollars !== null) return toCents(dollars);
  }
  return null;
}

/** The deduction that brings taxable income down to the nearest federal or provincial bracket threshold. */
function findNextBracketContribution({ province, taxableIncome, quebec }: TaxReturn): Cents | null {
  const amountsInTopBracket = [
    splitIntoBrackets(taxableIncome, federalTaxTable.tax.brackets),
    splitIntoBrackets(quebec?.income.taxable.total ?? taxableIncome, getProvincialRates(province).tax.brackets),
  ].flatMap((slices) => (slices.length > 1 ? slices.slice(-1).map(({ base }) => base) : []));
  return amountsInTopBracket.length > 0 ? roundToCents(Math.min(...amountsInTopBracket)) : null;
}

/** True when the last `DEDUCTION_STEP` of `deduction` saves nothing. */
function hasIneffectiveDeduction(household: Household, deduction: Cents, after: HouseholdReturn): boolean {
  if (deduction < DEDUCTION_STEP) return false;
  const smaller = calculateReturn(addAmounts(household, { rrspDeduction: subtractCents(deduction, DEDUCTION_STEP) }));
  return smaller.household.netCharges <= after.household.netCharges;
}

export type RrspPlan = ReturnType<typeof planRrspContribution>;

/** The effect of `contribution` on top of the person's existing deduction. A null `deductionLimit` is not checked. */
export function planRrspContribution(household: Household, contribution: Cents, deductionLimit: Cents | null) {
  const room = deductionLimit === null ? null : getExcess(deductionLimit, household.person.rrspDeduction ?? ZERO_CENTS);
  const deduction = minCents(contribution, room ?? contribution);
  const comparison = compareReturns(household, addAmounts(household, { rrspDeduction: deduction }));
  return {
    household,
    room,
    deduction,
    excess: subtractCents(contribution, deduction),
    comparison,
    taxSaved: negateCents(comparison.change.netCharges),
    hasIneffectiveDeduction: hasIneffectiveDeduction(household, deduction, comparison.after),
    clearingContribution: findClearingContribution(household, comparison.before),
    nextBracketContribution: findNextBracketContribution(comparison.before.person),
  };
}
