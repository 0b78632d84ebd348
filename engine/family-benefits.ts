import { familyBenefitsTable } from '@/rates/family-benefits';

import {
  addCents,
  type Cents,
  divideCents,
  floorToCents,
  getExcess,
  minCents,
  multiplyCents,
  subtractCents,
  toCents,
  ZERO_CENTS,
} from './money';
import { MONTHS_PER_YEAR } from './periods';

/** `amount` is `fixedAmount + rate × excessIncome`, limited to `limit`. */
export interface IncomeTest {
  threshold: Cents;
  excessIncome: Cents;
  rate: number;
  fixedAmount: Cents;
  variableAmount: Cents;
  limit: Cents;
  amount: Cents;
}

/** In dollars, as the rate table stores it. */
interface IncomeScale {
  threshold: number;
  rate: number;
  fixedAmount?: number;
}

interface Family {
  /** Both spouses' net income for the table's `incomeYear`. */
  familyNetIncome: Cents;
  /** True when custody of every child is shared. */
  sharedCustody?: boolean;
}

export interface ChildBenefitFamily extends Family {
  childrenUnder6: number;
  children6To17: number;
  /** Children approved for the disability tax credit. */
  disabledChildCount?: number;
}

export interface GroceriesBenefitFamily extends Family {
  hasSpouse: boolean;
  childCount: number;
}

export interface FamilyAllowanceFamily extends GroceriesBenefitFamily {
  schoolAgeChildCount?: number;
  /** Children approved by Retraite Québec, whose criteria differ from the federal ones. */
  handicappedChildCount?: number;
}

export type ChildBenefit = ReturnType<typeof calculateChildBenefit>;
export type GroceriesBenefit = ReturnType<typeof calculateGroceriesBenefit>;
export type FamilyAllowance = ReturnType<typeof calculateFamilyAllowance>;

function applyIncomeTest(income: Cents, scale: IncomeScale, limit: Cents): IncomeTest {
  const threshold = toCents(scale.threshold);
  const fixedAmount = toCents(scale.fixedAmount ?? 0);
  const excessIncome = getExcess(income, threshold);
  // The CRA's worked examples truncate this product rather than round it.
  const variableAmount = floorToCents(excessIncome * scale.rate);
  const amount = minCents(limit, addCents(fixedAmount, variableAmount));
  return { threshold, excessIncome, rate: scale.rate, fixedAmount, variableAmount, limit, amount };
}

function getOtherParentShare(amountForChildren: Cents, { sharedCustody }: Family, ownShare: number): Cents {
  return sharedCustody ? subtractCents(amountForChildren, multiplyCents(amountForChildren, ownShare)) : ZERO_CENTS;
}

function getChildBenefitScale(familyNetIncome: Cents, childCount: number): IncomeScale {
  const { firstThreshold, secondThreshold, reductions } = familyBenefitsTable.childBenefit;
  const row = reductions.filter(({ minChildCount }) => childCount >= minChildCount).pop();
  if (row && familyNetIncome > toCents(secondThreshold)) {
    return { threshold: secondThreshold, rate: row.secondRate, fixedAmount: row.atSecondThreshold };
  }
  return { threshold: firstThreshold, rate: row?.firstRate ?? 0 };
}

/** The Canada Child Benefit with the child disability benefit, for the table's payment period. */
export function calculateChildBenefit(family: ChildBenefitFamily) {
  const { childBenefit, childDisabilityBenefit: disability, childBenefitPayments: payments } = familyBenefitsTable;
  const { familyNetIncome, childrenUnder6, children6To17, disabledChildCount = 0 } = family;

  const amountUnder6 = toCents(childBenefit.perChildUnder6 * childrenUnder6);
  const amount6To17 = toCents(childBenefit.perChild6To17 * children6To17);
  const scale = getChildBenefitScale(familyNetIncome, childrenUnder6 + children6To17);
  const reduction = applyIncomeTest(familyNetIncome, scale, addCents(amountUnder6, amount6To17));

  const disabilityAmount = toCents(disability.perChild * disabledChildCount);
  const rate = disabledChildCount > 1 ? disability.rateSeveralChildren : disability.rateOneChild;
  const disabilityReduction = applyIncomeTest(
    familyNetIncome,
    { threshold: disability.threshold, rate },
    disabilityAmount,
  );

  const maximum = addCents(amountUnder6, amount6To17, disabilityAmount);
  const fullBenefit = subtractCents(maximum, reduction.amount, disabilityReduction.amount);
  const sharedCustodyReduction = getOtherParentShare(fullBenefit, family, payments.sharedCustodyShare);
  const yearly = subtractCents(fullBenefit, sharedCustodyReduction);
  return {
    amountUnder6,
    amount6To17,
    reduction,
    disabilityAmount,
    disabilityReduction,
    sharedCustodyReduction,
    yearly,
    monthly: divideCents(yearly, MONTHS_PER_YEAR),
    isLumpSum: yearly > 0 && yearly < toCents(payments.lumpSumIfYearlyUnder),
  };
}

function calculateFullGroceriesBenefit({ familyNetIncome, hasSpouse, childCount }: GroceriesBenefitFamily) {
  const {
    perAdult,
    perChild,
    singleSupplement: supplement,
    threshold,
    reductionRate,
  } = familyBenefitsTable.groceriesBenefit;
  const isSingleParent = !hasSpouse && childCount > 0;

  const adultAmount = toCents(perAdult * (hasSpouse ? 2 : 1));
  // A single parent's first child earns the adult amount, and the supplement is not phased in.
  const childAmount = toCents(isSingleParent ? perAdult + perChild * (childCount - 1) : perChild * childCount);
  const maxSupplement = hasSpouse ? ZERO_CENTS : toCents(supplement.max);
  const supplementPhaseIn = isSingleParent ? null : applyIncomeTest(familyNetIncome, supplement, maxSupplement);
  const singleSupplement = supplementPhaseIn?.amount ?? maxSupplement;

  const maximum = addCents(adultAmount, childAmount, singleSupplement);
  const reduction = applyIncomeTest(familyNetIncome, { threshold, rate: reductionRate }, maximum);
  const yearly = subtractCents(maximum, reduction.amount);
  return { adultAmount, childAmount, singleSupplement, supplementPhaseIn, reduction, yearly };
}

/** The Canada Groceries and Essentials Benefit (formerly the GST/HST credit), for the table's payment period. */
export function calculateGroceriesBenefit(family: GroceriesBenefitFamily) {
  const { groceriesBenefitPayments: payments, proposedGroceriesSupplement } = familyBenefitsTable;
  const fullBenefit = calculateFullGroceriesBenefit(family);
  const amountForChildren = subtractCents(
    fullBenefit.yearly,
    calculateFullGroceriesBenefit({ ...family, childCount: 0 }).yearly,
  );
  const sharedCustodyReduction = getOtherParentShare(amountForChildren, family, payments.sharedCustodyShare);
  const yearly = subtractCents(fullBenefit.yearly, sharedCustodyReduction);
  const quarterly = divideCents(yearly, payments.months.length);
  return {
    ...fullBenefit,
    sharedCustodyReduction,
    yearly,
    quarterly,
    isLumpSum: yearly > 0 && quarterly < toCents(payments.lumpSumIfQuarterlyUnder),
    /** Not enacted, so it is outside `yearly`. */
    proposedSupplement: multiplyCents(yearly, proposedGroceriesSupplement.shareOfYearlyAmount),
  };
}

/** Quebec's Family Allowance with its supplements. `familyNetIncome` is from the Quebec returns. */
export function calculateFamilyAllowance(family: FamilyAllowanceFamily) {
  const {
    quebecFamilyAllowance: allowance,
    quebecHandicappedChildSupplement,
    quebecSharedCustody,
  } = familyBenefitsTable;
  const { familyNetIncome, hasSpouse, childCount, schoolAgeChildCount = 0, handicappedChildCount = 0 } = family;
  const singleParentRange = !hasSpouse && childCount > 0 ? allowance.singleParent : { min: 0, max: 0 };

  const childAmount = toCents(allowance.perChild.max * childCount);
  const singleParentAmount = toCents(singleParentRange.max);
  const maximum = addCents(childAmount, singleParentAmount);
  const minimum = toCents(allowance.perChild.min * childCount + singleParentRange.min);
  const scale = {
    threshold: hasSpouse ? allowance.thresholdCouple : allowance.thresholdSingle,
    rate: allowance.reductionRate,
  };
  const reduction = applyIncomeTest(familyNetIncome, scale, subtractCents(maximum, minimum));

  const schoolSupplies = toCents(allowance.schoolSupplies.perChild * schoolAgeChildCount);
  const handicappedChildSupplement = toCents(
    quebecHandicappedChildSupplement.monthly * MONTHS_PER_YEAR * handicappedChildCount,
  );
  const fullAllowance = subtractCents(addCents(maximum, schoolSupplies, handicappedChildSupplement), reduction.amount);
  const sharedCustodyReduction = getOtherParentShare(fullAllowance, family, quebecSharedCustody.share);
  const yearly = subtractCents(fullAllowance, sharedCustodyReduction);
  return {
    childAmount,
    singleParentAmount,
    reduction,
    schoolSupplies,
    handicappedChildSupplement,
    sharedCustodyReduction,
    yearly,
    monthly: divideCents(yearly, MONTHS_PER_YEAR),
  };
}
