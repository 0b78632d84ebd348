// The first pass over a household: each adult's federal income, which every credit of either spouse depends on.
import { federalTaxTable } from '@/rates/federal-tax';

import { calculateContributions, type Contributions } from '../contributions';
import { applyMaximum, createAmount, type Derivation, roundDerivation, type Rounder } from '../derivation';
import { type Cents, ZERO_CENTS } from '../money';
import { sumBy } from '../numbers';
import type { Child, Household, Taxpayer } from './household';
import {
  createTaxableIncome,
  createTotalIncome,
  getPensionSplit,
  openNetIncome,
  postCommonDeductions,
} from './income-lines';
import { calculateChildCareDeduction, calculateEiRepayment, calculateOasRepayment, getWorkIncome } from './rules';
import type { IncomeParts } from './tax-return';

/** One value per adult: the person first, then the spouse. */
export type Adults<Value> = readonly [Value] | readonly [Value, Value];

export interface Filer {
  taxpayer: Taxpayer;
  contributions: Contributions;
  income: IncomeParts;
  netIncome: Cents;
  taxableIncome: Cents;
  /** GIS, social assistance and workers' compensation: in net income, but not taxed. */
  exemptBenefits: number;
  /** Line 21400 in full. Provincial credits use all of it, even the part that net income is too low to absorb. */
  childCareDeduction: Cents;
  eiRepayment: Derivation<Cents>;
  oasRepayment: Derivation<Cents>;
  medicalExpenses: number;
}

export interface Family<Member extends Filer = Filer> {
  household: Household;
  filers: Adults<Member>;
  children: readonly Child[];
  /** Both spouses' federal net incomes. */
  netIncome: number;
  round: Rounder;
}

type FamilyType = 'single' | 'singleParent' | 'couple' | 'coupleWithChildren';

export function mapAdults<Value, Result>(
  adults: Adults<Value>,
  transform: (own: Value, spouse: Value | undefined) => Result,
): Adults<Result> {
  if (adults.length === 1) return [transform(adults[0], undefined)];
  return [transform(adults[0], adults[1]), transform(adults[1], adults[0])];
}

/** The adult with the highest score. The person wins a tie. */
export function selectAdult<Value>(adults: Adults<Value>, getScore: (adult: Value) => number): Value {
  return adults.length === 2 && getScore(adults[1]) > getScore(adults[0]) ? adults[1] : adults[0];
}

export function findSpouse({ filers }: Family, filer: Filer): Filer | undefined {
  return filers[0] === filer ? filers[1] : filers[0];
}

export function countChildrenUnder({ children }: Family, ageLimit: number): number {
  return children.filter(({ age }) => age < ageLimit).length;
}

export function countDisabledChildren({ children }: Family): number {
  return children.filter(({ hasDisability }) => hasDisability).length;
}

/** A single parent claims one child, assumed to have no income, in place of a spouse. */
export function hasEligibleDependant({ filers, children }: Family): boolean {
  return (
    filers.length === 1 && children.some(({ age, hasDisability }) => age < federalTaxTable.ages.adult || hasDisability)
  );
}

/** Children under `ageLimit`, less the one claimed as an eligible dependant. */
export function countOtherChildren(family: Family, ageLimit: number): number {
  return Math.max(0, countChildrenUnder(family, ageLimit) - (hasEligibleDependant(family) ? 1 : 0));
}

export function getFamilyType(adultCount: number, hasChildren: boolean): FamilyType {
  if (adultCount > 1) return hasChildren ? 'coupleWithChildren' : 'couple';
  return hasChildren ? 'singleParent' : 'single';
}

function createIncomeLedgers(household: Household, taxpayer: Taxpayer, spouse: Taxpayer | undefined, round: Rounder) {
  const contributions = calculateContributions(household.province, taxpayer, round);
  const total = createTotalIncome(taxpayer, getPensionSplit(spouse), round);
  const net = openNetIncome(total, round);
  postCommonDeductions(net, taxpayer, contributions);
  if (spouse) net.deduct('splitPensionGiven', getPensionSplit(taxpayer));
  net.deduct('unionDues', taxpayer.unionDues);
  return { taxpayer, contributions, total, net, childCareDeduction: ZERO_CENTS };
}

function completeIncome(
  { taxpayer, contributions, total, net, childCareDeduction }: ReturnType<typeof createIncomeLedgers>,
  round: Rounder,
): Filer {
  const {
    oasPension = 0,
    gisBenefits = 0,
    socialBenefits = 0,
    eiRegularBenefits = 0,
    northernDeduction = 0,
  } = taxpayer;
  const eiRepayment = roundDerivation(calculateEiRepayment(net.total, eiRegularBenefits), round);
  const oasRepayment = roundDerivation(
    calculateOasRepayment(net.total - eiRepayment.amount, oasPension + gisBenefits),
    round,
  );
  net.deduct('repaymentDeduction', eiRepayment.amount + oasRepayment.amount);

  const gisRepaid = Math.max(0, oasRepayment.amount - oasPension);
  const exemptBenefits = gisBenefits - gisRepaid + socialBenefits;
  const taxable = createTaxableIncome(taxpayer, { total, net }, exemptBenefits, round);
  const northernLimit = net.total * federalTaxTable.northernResidentsLimit.netIncomeShare;
  taxable.deduct('northernDeduction', applyMaximum(createAmount(northernDeduction), northernLimit));

  return {
    taxpayer,
    contributions,
    income: { total, net, taxable },
    netIncome: net.total,
    taxableIncome: taxable.total,
    exemptBenefits,
    childCareDeduction,
    eiRepayment,
    oasRepayment,
    medicalExpenses: taxpayer.medicalExpenses ?? 0,
  };
}

export function createFamily(household: Household, round: Rounder): Family {
  const { person, spouse, children = [], childCareExpenses } = household;
  const drafts = mapAdults(spouse ? [person, spouse] : [person], (own, other) =>
    createIncomeLedgers(household, own, other, round),
  );
  if (childCareExpenses) {
    const claimant = selectAdult(drafts, (draft) => -draft.net.total);
    const deduction = calculateChildCareDeduction(childCareExpenses, children, getWorkIncome(claimant.taxpayer));
    claimant.net.deduct('childCareDeduction', deduction);
    claimant.childCareDeduction = round(deduction.amount);
  }
  const filers = mapAdults(drafts, (draft) => completeIncome(draft, round));
  return { household, filers, children, netIncome: sumBy(filers, (filer) => filer.netIncome), round };
}
