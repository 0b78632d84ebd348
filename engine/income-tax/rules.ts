// Single rules of the return that calculators also use on their own.
import { federalTaxTable } from '@/rates/federal-tax';
import { oldAgeSecurityTable } from '@/rates/old-age-security';
import type { CreditRates } from '@/rates/provincial-tax';

import { applyMaximum, applyRate, applyRateAbove, createTerm, type Derivation, type Rounder } from '../derivation';
import { type Cents, floorToCents, roundToCents, sumCents, toCents } from '../money';
import type { Child, Taxpayer } from './household';

type DividendKind = 'eligible' | 'nonEligible';

export function isSenior({ age }: Taxpayer): boolean {
  return (age ?? 0) >= federalTaxTable.ages.senior;
}

export function isAdult({ age }: Taxpayer): boolean {
  return (age ?? Infinity) >= federalTaxTable.ages.adult;
}

/** Employment income plus business profit. A business loss counts as zero. */
export function getWorkIncome(taxpayer: Taxpayer): number {
  return (taxpayer.employmentIncome ?? 0) + Math.max(0, taxpayer.selfEmploymentIncome ?? 0);
}

/** The taxable amount of a cash dividend. */
export function grossUpDividend(kind: DividendKind, cashDividend = 0): Derivation {
  return applyRate(1 + federalTaxTable.dividendGrossUp[kind], cashDividend);
}

export function applyInclusionRate(capitalGain = 0): Derivation {
  return applyRate(federalTaxTable.capitalGains.inclusionRate, capitalGain);
}

/** `income` is line 23400 less any EI repayment. */
export function calculateOasRepayment(income: number, benefitsReceived: number): Derivation {
  return applyMaximum(applyRateAbove(income, oldAgeSecurityTable.recoveryTax), benefitsReceived);
}

/** `income` is line 23400. */
export function calculateEiRepayment(income: number, regularBenefits: number): Derivation {
  const rule = federalTaxTable.eiRepayment;
  return applyMaximum(applyRateAbove(income, rule), rule.rate * regularBenefits);
}

export function getEligiblePensionIncome(taxpayer: Taxpayer): number {
  return (taxpayer.pensionIncome ?? 0) + (isSenior(taxpayer) ? (taxpayer.rrifIncome ?? 0) : 0);
}

export function getMaxPensionSplit(taxpayer: Taxpayer): Cents {
  return floorToCents(getEligiblePensionIncome(taxpayer) * federalTaxTable.pensionSplitting.maxShare);
}

/** Only medical expenses above this amount earn a credit. */
export function getMedicalThreshold(
  rule: CreditRates['medical'],
  netIncome: Cents,
  round: Rounder = roundToCents,
): Cents {
  return round(Math.min(netIncome * rule.netIncomeRate, toCents(rule.thresholdCap)));
}

/** The per-child limits on child care expenses, added together. */
export function getChildCareLimit(
  children: readonly Child[],
  limits: Pick<typeof federalTaxTable.childCare, 'limitsByAge' | 'disabilityLimit'> = federalTaxTable.childCare,
): Cents {
  const getLimit = ({ age, hasDisability }: Child) =>
    hasDisability ? limits.disabilityLimit : (limits.limitsByAge.find(({ maxAge }) => age <= maxAge)?.limit ?? 0);
  return sumCents(children.map((child) => toCents(getLimit(child))));
}

export function getChildCareIncomeLimit(earnedIncome: number): number {
  const { numerator, denominator } = federalTaxTable.childCare.earnedIncomeShare;
  return (earnedIncome * numerator) / denominator;
}

export function calculateChildCareDeduction(
  expenses: Cents,
  children: readonly Child[],
  earnedIncome: number,
): Derivation {
  return applyMaximum(
    createTerm('expenses', expenses),
    Math.min(getChildCareLimit(children), getChildCareIncomeLimit(earnedIncome)),
  );
}
