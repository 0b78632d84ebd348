import { calculateChildBenefit, calculateFamilyAllowance, calculateGroceriesBenefit } from '@/engine/family-benefits';
import type { Child, Household, ReturnTotals } from '@/engine/income-tax';
import { type Cents, sumCents, ZERO_CENTS } from '@/engine/money';
import { familyBenefitsTable } from '@/rates/family-benefits';
import { federalTaxTable } from '@/rates/federal-tax';

/** The age at which a child moves to the lower child benefit amount. */
export const OLDER_CHILD_AGE = 6;
export const BENEFIT_KEYS = ['childBenefit', 'groceriesBenefit', 'familyAllowance'] as const;

/** A return sets the benefits paid from July to June. Halfway through that period each child is one year older. */
function listChildrenUnder(children: readonly Child[], ageLimit: number): Child[] {
  return children.filter(({ age }) => age + 1 < ageLimit);
}

function countBenefitChildren(children: readonly Child[]) {
  const minors = listChildrenUnder(children, federalTaxTable.ages.adult);
  const childrenUnder6 = listChildrenUnder(children, OLDER_CHILD_AGE).length;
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
  const groceriesChildren = listChildrenUnder(children, familyBenefitsTable.groceriesBenefit.childUnderAge);
  return {
    childBenefit: calculateChildBenefit(family).yearly,
    groceriesBenefit: calculateGroceriesBenefit({ ...family, childCount: groceriesChildren.length }).yearly,
    familyAllowance:
      province === 'QC'
        ? calculateFamilyAllowance({ ...family, familyNetIncome: totals.provincialNetIncome }).yearly
        : ZERO_CENTS,
  };
}

export function sumFamilyBenefits(household: Household, totals: ReturnTotals): Cents {
  return sumCents(Object.values(calculateFamilyBenefits(household, totals)));
}
