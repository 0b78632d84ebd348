import { eiBenefitsTable } from '@/rates/ei-benefits';
import { qpipBenefitsTable } from '@/rates/qpip-benefits';

import { getCalendarYear, type IsoDate } from '../dates';
import { type Cents, divideCents, minCents, multiplyCents, sumCents, toCents, ZERO_CENTS } from '../money';
import { sumBy } from '../numbers';
import { QPIP_RATES } from '../payroll';
import { WEEKS_PER_YEAR } from '../periods';
import { calculateEiWeeklyBenefit, type WeeklyBenefit } from './ei-claim';

/** The first parent is the one who gives birth or, in an adoption, takes leave first. */
export type Parent = 'first' | 'second';
type LeaveKind = 'maternity' | 'paternity' | 'parental' | 'adoption' | 'extra';

export interface Family {
  annualEarnings: Readonly<Record<Parent, Cents>>;
  arrival: 'birth' | 'multipleBirth' | 'adoption';
  isSoleParent: boolean;
  /** Shareable weeks for the second parent. Null takes only those that the first parent cannot use. */
  secondParentWeeks: number | null;
}

interface Allotment {
  parent: Parent;
  kind: LeaveKind;
  weeks: number;
  rate: number;
}

export interface LeaveBlock extends Omit<Allotment, 'rate'> {
  weekly: WeeklyBenefit;
  total: Cents;
}

export interface LeavePlan {
  blocks: LeaveBlock[];
  weeks: number;
  total: Cents;
}

function sumWeeks(blocks: readonly { weeks: number }[]): number {
  return sumBy(blocks, ({ weeks }) => weeks);
}

function createPlan(
  allotments: readonly Allotment[],
  calculateWeekly: (parent: Parent, rate: number) => WeeklyBenefit,
): LeavePlan {
  const blocks = allotments
    .map(({ rate, ...block }) => {
      const weekly = calculateWeekly(block.parent, rate);
      return { ...block, weekly, total: multiplyCents(weekly.amount, block.weeks) };
    })
    .filter(({ total }) => total > 0);
  return { blocks, weeks: sumWeeks(blocks), total: sumCents(blocks.map(({ total }) => total)) };
}

export function listWeeklyPayments({ blocks }: LeavePlan): { parent: Parent; amount: Cents }[] {
  return blocks.flatMap(({ parent, weeks, weekly }) =>
    Array.from({ length: weeks }, () => ({ parent, amount: weekly.amount })),
  );
}

export function planEiLeave(family: Family, option: 'standard' | 'extended', startDate: IsoDate): LeavePlan {
  const { special, rates } = eiBenefitsTable;
  const { oneParentWeeks, sharedWeeks } = option === 'standard' ? special.standardParental : special.extendedParental;
  const rate = option === 'standard' ? rates.standard : rates.extendedParental;
  const secondWeeks = Math.min(family.secondParentWeeks ?? sharedWeeks - oneParentWeeks, oneParentWeeks);
  const maternityWeeks = family.arrival === 'adoption' ? 0 : special.maternityWeeks;

  return createPlan(
    [
      { parent: 'first', kind: 'maternity', weeks: maternityWeeks, rate: rates.standard },
      { parent: 'first', kind: 'parental', weeks: Math.min(oneParentWeeks, sharedWeeks - secondWeeks), rate },
      { parent: 'second', kind: 'parental', weeks: secondWeeks, rate },
    ],
    (parent, blockRate) =>
      calculateEiWeeklyBenefit(family.annualEarnings[parent] / WEEKS_PER_YEAR, startDate, blockRate),
  );
}

type QpipOption = 'basic' | 'special';

function getQpipCeiling(year: number): Cents {
  const { taxYear, nextYear } = qpipBenefitsTable;
  if (year === taxYear) return QPIP_RATES.employee.ceiling;
  if (year === taxYear + 1) return toCents(nextYear.maxInsurable);
  throw new RangeError(`no table has the QPIP maximum insurable earnings for year ${year}`);
}

function calculateQpipWeeklyBenefit(annualEarnings: Cents, startDate: IsoDate, rate: number): WeeklyBenefit {
  const ceiling = getQpipCeiling(getCalendarYear(startDate));
  const isEligible = annualEarnings >= toCents(qpipBenefitsTable.plans.minEarnings);
  const insuredEarnings = isEligible ? minCents(annualEarnings, ceiling) : ZERO_CENTS;
  return {
    insuredEarnings: divideCents(insuredEarnings, WEEKS_PER_YEAR),
    isCapped: annualEarnings >= ceiling,
    rate,
    amount: multiplyCents(insuredEarnings, rate / WEEKS_PER_YEAR),
  };
}

/** The first parent takes the earliest shareable weeks, which pay the higher rate, and any bonus for sharing. */
function allotQpipParentalWeeks({ secondParentWeeks }: Family, option: QpipOption): Allotment[] {
  const { parental, sharingBonus } = qpipBenefitsTable.plans[option];
  const secondWeeks = Math.min(secondParentWeeks ?? 0, sumWeeks(parental));
  const firstWeeks = sumWeeks(parental) - secondWeeks;
  const allotments = parental.flatMap(({ weeks, rate }, index): Allotment[] => {
    const weeksTakenFirst = Math.min(weeks, Math.max(0, firstWeeks - sumWeeks(parental.slice(0, index))));
    return [
      { parent: 'first', kind: 'parental', weeks: weeksTakenFirst, rate },
      { parent: 'second', kind: 'parental', weeks: weeks - weeksTakenFirst, rate },
    ];
  });
  const bonusWeeks = Math.min(firstWeeks, secondWeeks) >= sharingBonus.minWeeksEach ? sharingBonus.weeks : 0;
  const bonusRate = qpipBenefitsTable.sharingBonusRates[option];
  return [...allotments, { parent: 'first', kind: 'extra', weeks: bonusWeeks, rate: bonusRate }];
}

function allotQpipExclusiveWeeks({ arrival, isSoleParent }: Family, option: QpipOption): Allotment[] {
  const { maternity, paternity } = qpipBenefitsTable.plans[option];
  const { rate, ...extra } = qpipBenefitsTable.extraWeeks[option];
  const multipleBirthWeeks = arrival === 'multipleBirth' ? extra.multipleBirthWeeks : 0;
  const arrivalWeeks: Allotment[] =
    arrival === 'adoption'
      ? [
          { parent: 'first', kind: 'adoption', weeks: extra.adoptionWeeks + extra.adoptionWelcomeWeeks, rate },
          { parent: 'second', kind: 'adoption', weeks: extra.adoptionWeeks, rate },
        ]
      : [
          { parent: 'first', kind: 'maternity', ...maternity },
          { parent: 'second', kind: 'paternity', ...paternity },
        ];
  return [
    ...arrivalWeeks,
    { parent: 'first', kind: 'extra', weeks: multipleBirthWeeks + (isSoleParent ? extra.soleParentWeeks : 0), rate },
    { parent: 'second', kind: 'extra', weeks: multipleBirthWeeks, rate },
  ];
}

export function planQpipLeave(family: Family, option: QpipOption, startDate: IsoDate): LeavePlan {
  return createPlan(
    [...allotQpipExclusiveWeeks(family, option), ...allotQpipParentalWeeks(family, option)],
    (parent, rate) => calculateQpipWeeklyBenefit(family.annualEarnings[parent], startDate, rate),
  );
}

/** The most parental weeks that one parent can take under the longer option. */
export function getMaxShareableWeeks(program: 'ei' | 'qpip'): number {
  return program === 'ei'
    ? eiBenefitsTable.special.extendedParental.oneParentWeeks
    : sumWeeks(qpipBenefitsTable.plans.basic.parental);
}
