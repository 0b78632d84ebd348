import { federalTaxTable } from '@/rates/federal-tax';
import type { ProvincialRates } from '@/rates/provincial-tax';

import {
  applyBrackets,
  applyMaximum,
  applyRate,
  applyRateAbove,
  createTerm,
  type Derivation,
  sumDerivations,
} from '../derivation';
import { toCents } from '../money';
import { sumBy } from '../numbers';
import { countChildrenUnder, type Family, type Filer } from './family';
import { Ledger } from './ledger';
import { isAdult } from './rules';

/** Adjusted income on Schedule ON479-A: net income before child care and benefit repayments. */
function getCareIncome({ netIncome, childCareDeduction, eiRepayment, oasRepayment }: Filer): number {
  return netIncome + childCareDeduction + eiRepayment.amount + oasRepayment.amount;
}

/** Ontario's CARE rate drops by a fixed amount for each step of family income, or part of a step. */
function getCareRate(rule: NonNullable<ProvincialRates['careCredit']>, familyIncome: number): number {
  if (familyIncome > toCents(rule.maxIncome)) return 0;
  const band = rule.bands.filter(({ threshold }) => familyIncome > toCents(threshold)).pop();
  if (!band) return rule.maxRate;
  const stepCount = Math.ceil((familyIncome - toCents(band.threshold)) / toCents(band.step));
  return band.rate - rule.dropPerStep * stepCount;
}

function calculateCostOfLivingCredit(
  rule: NonNullable<ProvincialRates['costOfLivingCredit']>,
  family: Family,
  filer: Filer,
): Derivation {
  const getIncome = (adult: Filer) => adult.netIncome - adult.exemptBenefits;
  const calculateBase = (adult: Filer) =>
    applyMaximum(applyBrackets(getIncome(adult), rule.brackets), toCents(rule.max));
  const parts = [calculateBase(filer)];

  const adults = family.filers.filter(({ taxpayer }) => isAdult(taxpayer));
  if (filer === adults[0]) {
    // The minimum applies to a couple together, and one of them claims the top-up.
    const shortfall = sumBy(
      adults,
      (adult) => toCents(rule.minimumPerAdult) - family.round(calculateBase(adult).amount),
    );
    parts.push(createTerm('topUp', Math.max(0, shortfall)));
  }
  if (rule.singleParent && family.filers.length === 1 && countChildrenUnder(family, federalTaxTable.ages.adult) > 0) {
    parts.push(applyRateAbove(getIncome(filer), rule.singleParent));
  }
  return sumDerivations(parts);
}

export function createProvincialRefundable(
  { careCredit, costOfLivingCredit }: ProvincialRates,
  family: Family,
  filer: Filer,
): Ledger {
  const refundable = new Ledger(family.round);
  if (careCredit && filer.childCareDeduction > 0) {
    const rate = getCareRate(careCredit, sumBy(family.filers, getCareIncome));
    refundable.add('careCredit', applyRate(rate, filer.childCareDeduction));
  }
  if (costOfLivingCredit) {
    refundable.add('costOfLivingCredit', calculateCostOfLivingCredit(costOfLivingCredit, family, filer));
  }
  return refundable;
}
