import { eiBenefitsTable } from '@/rates/ei-benefits';

import { countDaysBetween, createIsoDate, getCalendarYear, type IsoDate } from '../dates';
import { type Cents, getExcess, minCents, multiplyCents, roundToCents, toCents } from '../money';
import { getMaxInsurableEarnings } from '../payroll';
import { DAYS_PER_WEEK, WEEKS_PER_YEAR } from '../periods';

export interface WeeklyBenefit {
  /** Average weekly earnings, up to the insurable maximum. */
  insuredEarnings: Cents;
  isCapped: boolean;
  rate: number;
  amount: Cents;
}

interface Claim {
  kind: 'regular' | 'sickness';
  startDate: IsoDate;
  insurableHours: number;
  unemploymentRate: number;
  isLongTenured: boolean;
}

export interface ClaimDuration {
  hoursRequired: number;
  /** The number of highest-paid weeks that earnings are averaged over. */
  bestWeeks: number;
  /** Zero when the hours fall short. */
  baseWeeks: number;
  extraWeeks: number;
  waitingWeeks: number;
}

/** EI amounts are rounded to the nearest dollar. */
function roundToDollar(fractionalCents: number): Cents {
  return toCents(roundToCents(fractionalCents / 100));
}

/** `weeklyEarnings` is in unrounded cents. The year in which the claim starts fixes the ceiling. */
export function calculateEiWeeklyBenefit(
  weeklyEarnings: number,
  startDate: IsoDate,
  rate = eiBenefitsTable.rates.standard,
): WeeklyBenefit {
  const ceiling = getMaxInsurableEarnings(getCalendarYear(startDate)) / WEEKS_PER_YEAR;
  const insuredEarnings = Math.min(weeklyEarnings, ceiling);
  return {
    insuredEarnings: roundToCents(insuredEarnings),
    isCapped: weeklyEarnings >= ceiling,
    rate,
    amount: roundToDollar(insuredEarnings * rate),
  };
}

export function countWeeksLeftInYear(startDate: IsoDate): number {
  return Math.floor(countDaysBetween(startDate, createIsoDate(getCalendarYear(startDate) + 1, 1, 1)) / DAYS_PER_WEEK);
}

function getWaitingWeeks(startDate: IsoDate): number {
  const { waitingWeekWaiver, claim } = eiBenefitsTable;
  return startDate <= waitingWeekWaiver.lastClaimDate ? 0 : claim.waitingWeeks;
}

export function calculateClaimDuration(claim: Claim): ClaimDuration {
  const { regular, special, temporaryMeasures } = eiBenefitsTable;
  const region = regular.regions.find(
    ({ unemploymentUpTo }) => claim.unemploymentRate <= (unemploymentUpTo ?? Infinity),
  );
  if (!region) throw new RangeError(`no region covers unemploymentRate ${claim.unemploymentRate}`);
  const common = { bestWeeks: region.bestWeeks, waitingWeeks: getWaitingWeeks(claim.startDate) };

  if (claim.kind === 'sickness') {
    const baseWeeks = claim.insurableHours >= special.hoursRequired ? special.sicknessWeeks : 0;
    return { ...common, hoursRequired: special.hoursRequired, baseWeeks, extraWeeks: 0 };
  }
  const stepsReached = regular.hourSteps.filter((hours) => hours <= claim.insurableHours).length;
  const baseWeeks = region.weeksByHourStep[stepsReached - 1] ?? 0;
  const hasExtraWeeks = baseWeeks > 0 && claim.isLongTenured && claim.startDate <= temporaryMeasures.lastClaimDate;
  const extraWeeks = hasExtraWeeks ? temporaryMeasures.longTenuredExtraWeeks : 0;
  return { ...common, hoursRequired: region.hoursRequired, baseWeeks, extraWeeks };
}

export interface EarningsDeduction {
  rate: number;
  earningsUpToThreshold: Cents;
  partialDeduction: Cents;
  /** Deducted in full. */
  earningsAboveThreshold: Cents;
  amount: Cents;
}

/** What a week's earnings while on claim take off the benefit. */
export function calculateEarningsDeduction(benefit: WeeklyBenefit, earnings: Cents): EarningsDeduction {
  const { earningsDeductionRate: rate, earningsThresholdRate } = eiBenefitsTable.claim;
  const threshold = multiplyCents(benefit.insuredEarnings, earningsThresholdRate);
  const earningsUpToThreshold = minCents(earnings, threshold);
  const earningsAboveThreshold = getExcess(earnings, threshold);
  const partialDeduction = multiplyCents(earningsUpToThreshold, rate);
  const amount = minCents(benefit.amount, roundToDollar(partialDeduction + earningsAboveThreshold));
  return { rate, earningsUpToThreshold, partialDeduction, earningsAboveThreshold, amount };
}
