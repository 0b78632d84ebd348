import { type Cents, getExcess, minCents } from '../money';
import { HOURS_PER_WEEK } from '../periods';
import { createRatedAmount, type RatedAmount } from '../rated-amount';

interface WorkSpace {
  workArea: number;
  homeArea: number;
  isShared: boolean;
  weeklyHours: number;
  /** From the job or business, before this deduction. */
  income: Cents;
}

interface HomeOfficeClaim {
  workShare: RatedAmount;
  deduction: Cents;
  carriedForward: Cents;
}

/** The deduction cannot create a loss; the excess carries forward. */
export function calculateHomeOfficeClaim(
  { workArea, homeArea, isShared, weeklyHours, income }: WorkSpace,
  homeCosts: Cents,
): HomeOfficeClaim {
  const timeShare = isShared ? weeklyHours / HOURS_PER_WEEK : 1;
  const workShare = createRatedAmount((workArea / homeArea) * timeShare, homeCosts);
  return {
    workShare,
    deduction: minCents(workShare.amount, income),
    carriedForward: getExcess(workShare.amount, income),
  };
}
