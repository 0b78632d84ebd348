import { rrifTable } from '@/rates/rrif';

import { type GrowthProjection, projectGrowth } from '../growth';
import { type Cents, maxCents, multiplyCents } from '../money';

const { earlyFactorAge, factors } = rrifTable.minimum;

export interface RrifPlan {
  /** On January 1 of the first year. */
  balance: Cents;
  /** The age on January 1 of the first year that sets the factor: the holder's, or a spouse's if so elected. */
  factorAge: number;
  isOpeningYear: boolean;
  /** Withdrawn in each year when it exceeds the minimum. */
  plannedWithdrawal: Cents;
  annualRate: number;
}

/** The share of the January 1 balance to withdraw in a year of `plan`. The opening year has no minimum. */
export function getRrifFactor({ factorAge, isOpeningYear }: RrifPlan, yearIndex: number): number {
  if (isOpeningYear && yearIndex === 0) return 0;
  const age = factorAge + yearIndex;
  return factors.filter((row) => row.age <= age).at(-1)?.factor ?? 1 / (earlyFactorAge - age);
}

export function calculateRrifMinimum(plan: RrifPlan, yearIndex: number, yearOpeningBalance: Cents): Cents {
  return multiplyCents(yearOpeningBalance, getRrifFactor(plan, yearIndex));
}

/** Each year's withdrawal is made at its end. */
export function projectRrif(plan: RrifPlan, yearCount: number): GrowthProjection {
  return projectGrowth({
    openingBalance: plan.balance,
    annualRate: plan.annualRate,
    periodsPerYear: 1,
    periodCount: yearCount,
    cashFlow: ({ yearIndex, yearOpeningBalance }) => ({
      withdrawal: maxCents(calculateRrifMinimum(plan, yearIndex, yearOpeningBalance), plan.plannedWithdrawal),
    }),
  });
}
