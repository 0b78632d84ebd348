import type { ProvinceCode } from '@/constants/provinces';
import { publicPensionsTable } from '@/rates/public-pensions';

import { getPensionPlan } from '../contributions';
import { addCents, type Cents, roundToCents, toCents, toDollars } from '../money';
import { MONTHS_PER_YEAR } from '../periods';
import { getPensionPlanId, type PensionEntitlement } from './pension-timing';

const { cppFormula, cppTiming, qpp } = publicPensionsTable;
const { firstEnhancement, secondEnhancement } = cppFormula;

/** Level earnings over `yearsWorked` consecutive years that end at `retirementAge`. */
interface Career {
  province: ProvinceCode;
  birthYear: number;
  /** Yearly, in today's dollars. */
  earnings: Cents;
  yearsWorked: number;
  retirementAge: number;
}

/** `amount` is `rate` × `averageEarnings`, both monthly. */
interface PensionPart {
  rate: number;
  averageEarnings: Cents;
  amount: Cents;
}

export interface PensionEstimate extends PensionEntitlement {
  parts: Record<'base' | 'firstEnhancement' | 'secondEnhancement', PensionPart>;
}

/** The monthly pension earned by `startAge`, before the adjustment for an early or late start. */
export function estimatePension(career: Career, startAge: number): PensionEstimate {
  const plan = getPensionPlanId(career.province);
  const ceilings = getPensionPlan(career.province);
  const earningsRatio = career.earnings > toCents(ceilings.exemption) ? toDollars(career.earnings) / ceilings.ympe : 0;
  const baseRatio = Math.min(1, earningsRatio);

  const years = listContributionYears(career, startAge);
  const keptMonths = countKeptMonths(startAge, plan === 'qpp' ? qpp.dropOutRate : cppFormula.dropOutRate);
  const parts = {
    base: createPart(cppFormula.baseRate, baseRatio * Math.min(1, (years.length * MONTHS_PER_YEAR) / keptMonths)),
    firstEnhancement: createPart(
      firstEnhancement.rate,
      averageBestYears(years.map((year) => baseRatio * getPhaseInShare(year))),
    ),
    secondEnhancement: createPart(
      secondEnhancement.rate,
      averageBestYears(years.map((year) => Math.min(earningsRatio - baseRatio, getSecondTierWidth(year, ceilings)))),
    ),
  };
  const total = addCents(parts.base.amount, parts.firstEnhancement.amount, parts.secondEnhancement.amount);
  return { plan, total, base: parts.base.amount, parts };
}

/** Birthdays are taken to fall in December, so each year of age is one calendar year. */
function listContributionYears({ birthYear, yearsWorked, retirementAge }: Career, startAge: number): number[] {
  const firstAge = retirementAge - yearsWorked;
  const yearCount = Math.max(0, Math.min(retirementAge, startAge) - firstAge);
  return Array.from({ length: yearCount }, (_, index) => birthYear + firstAge + 1 + index);
}

/** The months that base earnings are averaged over. Months after the normal age replace earlier ones. */
function countKeptMonths(startAge: number, dropOutRate: number): number {
  const monthCount = (Math.min(startAge, cppTiming.normalAge) - cppFormula.firstAge) * MONTHS_PER_YEAR;
  return monthCount - Math.ceil(dropOutRate * monthCount);
}

/** `ratios` are in calendar order and never decrease, so the best years are the last. */
function averageBestYears(ratios: readonly number[]): number {
  const yearCount = cppFormula.enhancementMonths / MONTHS_PER_YEAR;
  return ratios.slice(-yearCount).reduce((total, ratio) => total + ratio, 0) / yearCount;
}

function getPhaseInShare(year: number): number {
  return firstEnhancement.phaseIn.filter(({ fromYear }) => fromYear <= year).at(-1)?.share ?? 0;
}

/** The band between the two ceilings, as a share of the first. It is zero before the second tier began. */
function getSecondTierWidth(year: number, currentCeilings: { ympe: number; yampe: number }): number {
  const { pastCeilings } = secondEnhancement;
  if (pastCeilings.every((ceilings) => year < ceilings.year)) return 0;
  const { ympe, yampe } = pastCeilings.find((ceilings) => ceilings.year === year) ?? currentCeilings;
  return (yampe - ympe) / ympe;
}

function createPart(rate: number, averageRatio: number): PensionPart {
  const averageEarnings = (averageRatio * toCents(cppFormula.averageEarningsCeiling)) / MONTHS_PER_YEAR;
  return { rate, averageEarnings: roundToCents(averageEarnings), amount: roundToCents(rate * averageEarnings) };
}
