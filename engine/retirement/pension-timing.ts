import type { ProvinceCode } from '@/constants/provinces';
import { publicPensionsTable } from '@/rates/public-pensions';

import { calculatePresentValue, getPeriodicRate } from '../amortization';
import { type Cents, multiplyCents, subtractCents, toCents, ZERO_CENTS } from '../money';
import { MONTHS_PER_YEAR } from '../periods';
import { findSmallestInteger } from '../solver';

const { cppTiming, qpp } = publicPensionsTable;

/** A break-even point later than this age is treated as never reached. */
const MAX_BREAK_EVEN_AGE = 120;

export type PensionPlanId = 'cpp' | 'qpp';

/** Monthly amounts for a start at the normal age. */
export interface PensionEntitlement {
  plan: PensionPlanId;
  total: Cents;
  /** Without the enhancement. */
  base: Cents;
}

export interface TimedPension {
  startAge: number;
  /** Months between the start and the normal age, in either direction. */
  monthCount: number;
  monthlyRate: number;
  unadjusted: Cents;
  /** Negative for an early start. */
  adjustment: Cents;
  monthly: Cents;
}

export function getPensionPlanId(province: ProvinceCode): PensionPlanId {
  return province === 'QC' ? 'qpp' : 'cpp';
}

/** A statement gives only the total, which then stands in for the base pension. */
export function createStatedEntitlement(plan: PensionPlanId, total: Cents): PensionEntitlement {
  return { plan, total, base: total };
}

export function getLatestStartAge(plan: PensionPlanId): number {
  return plan === 'qpp' ? qpp.latestAge : cppTiming.latestAge;
}

/** QPP's reduction slides with the size of the base pension. */
function getEarlyMonthlyRate({ plan, base }: PensionEntitlement): number {
  if (plan === 'cpp') return cppTiming.earlyMonthlyRate;
  const shareOfMaximum = Math.min(1, base / toCents(qpp.maxBaseMonthlyAt65));
  return qpp.minEarlyMonthlyRate + (qpp.maxEarlyMonthlyRate - qpp.minEarlyMonthlyRate) * shareOfMaximum;
}

/** The monthly rates add up; they do not compound. */
export function adjustForStartAge(entitlement: PensionEntitlement, startAge: number): TimedPension {
  const monthsLate = (startAge - cppTiming.normalAge) * MONTHS_PER_YEAR;
  const { lateMonthlyRate } = entitlement.plan === 'qpp' ? qpp : cppTiming;
  const monthlyRate = monthsLate < 0 ? getEarlyMonthlyRate(entitlement) : lateMonthlyRate;
  const monthly = multiplyCents(entitlement.total, 1 + monthlyRate * monthsLate);
  const adjustment = subtractCents(monthly, entitlement.total);
  return {
    startAge,
    monthCount: Math.abs(monthsLate),
    monthlyRate,
    unadjusted: entitlement.total,
    adjustment,
    monthly,
  };
}

export function listStartAges(plan: PensionPlanId): number[] {
  const ageCount = getLatestStartAge(plan) - cppTiming.earliestAge + 1;
  return Array.from({ length: ageCount }, (_, index) => cppTiming.earliestAge + index);
}

/** The payments received by `ageInMonths`, discounted at `realRate` to the earliest start age. */
export function calculateCumulativeValue(pension: TimedPension, ageInMonths: number, realRate: number): Cents {
  const paymentCount = ageInMonths - pension.startAge * MONTHS_PER_YEAR;
  if (paymentCount <= 0) return ZERO_CENTS;
  const valueAtStart = calculatePresentValue(
    pension.monthly,
    getPeriodicRate(realRate, 1, MONTHS_PER_YEAR),
    paymentCount,
  );
  return multiplyCents(valueAtStart, (1 + realRate) ** (cppTiming.earliestAge - pension.startAge));
}

/** The age in months at which the later start has paid as much as the earlier one, or null if it never does. */
export function findBreakEvenAge(earlier: TimedPension, later: TimedPension, realRate: number): number | null {
  return findSmallestInteger(
    later.startAge * MONTHS_PER_YEAR,
    MAX_BREAK_EVEN_AGE * MONTHS_PER_YEAR,
    (age) => calculateCumulativeValue(later, age, realRate) >= calculateCumulativeValue(earlier, age, realRate),
  );
}
