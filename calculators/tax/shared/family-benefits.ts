import { computeChildBenefit, computeFamilyAllowance, computeGroceriesBenefit } from '@/engine/family-benefits';
import type { Child, Household, ReturnTotals } from '@/engine/income-tax';
import { ZERO_CENTS } from '@/engine/money';
import { federalTaxTable } from '@/rates/federal-tax';

/** Counts minor children in the age groups that the benefit functions take. */
export function countBenefitChildren(children: readonly Child[]) {
  const minors = children.filter(({ age }) => age < federalTaxTable.ages.adult);
  const childrenUnder6 = minors.filter(({ age }) => age < 6).length;
  return {
    childCount: minors.length,
    childrenUnder6,
    children6To17: minors.length - childrenUnder6,
    disabledChildCount: minors.filter(({ hasDisability }) => hasDisability).length,
  };
}

/** The yearly benefits that the net incomes in `totals` earn. */
export function calculateFamilyBenefits({ province, spouse, children = [] }: Household, totals: ReturnTotals) {
  const family = { ...countBenefitChildren(children), hasSpouse: Boolean(spouse), familyNetIncome: totals.netIncome };
  return {
    childBenefit: computeChildBenefit(family).yearly,
    groceriesBenefit: computeGroceriesBenefit(family).yearly,
    familyAllowance:
      province === 'QC'
        ? computeFamilyAllowance({ ...family, familyNetIncome: totals.provincialNetIncome }).yearly
        : ZERO_CENTS,
  };
}
