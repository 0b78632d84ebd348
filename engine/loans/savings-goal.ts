import { type GrowthPlan, projectGrowth } from '../growth';
import { ceilToCents, type Cents, getExcess, ZERO_CENTS } from '../money';
import { findSmallestInteger } from '../solver';

/** The smallest regular deposit that reaches `goal`. `plan.annualRate` must not be negative. */
export function findRequiredDeposit(plan: Omit<GrowthPlan, 'cashFlow'>, goal: Cents): Cents {
  const depositWithoutGrowth = ceilToCents(getExcess(goal, plan.openingBalance) / plan.periodCount);
  const reachesGoal = (deposit: Cents) => projectGrowth({ ...plan, cashFlow: { deposit } }).closingBalance >= goal;
  return findSmallestInteger(ZERO_CENTS, depositWithoutGrowth, reachesGoal) ?? depositWithoutGrowth;
}
