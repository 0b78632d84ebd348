import { type BarChart, defineInputs, type Rejection, rejectInput, type WorkingStep } from '@/calculators/model';
import { IN_QUEBEC } from '@/calculators/shared/province-conditions';
import type { Cents } from '@/engine/money';
import { getLatestStartAge, type PensionPlanId } from '@/engine/retirement/pension-timing';
import { asDuration, asMoney, asRate } from '@/lib/figure';
import { retirementMessages } from '@/locales/calculators/retirement/shared';
import { reportMessages } from '@/locales/report';
import { publicPensionsTable } from '@/rates/public-pensions';

const { cppTiming, qpp, averageCpp } = publicPensionsTable;
const age = cppTiming.normalAge;

export const pensionInputs = defineInputs({
  monthlyAt65: {
    type: 'money',
    label: retirementMessages.pensionAt65({ age }),
    help: retirementMessages.cppStatementHelp,
    variants: [
      {
        when: IN_QUEBEC,
        label: retirementMessages.qppPensionAt65({ age }),
        help: retirementMessages.qppStatementHelp,
      },
    ],
    example: averageCpp.monthlyAt65,
    min: 1,
    // Above the fully enhanced pension, and low enough to catch a yearly amount.
    max: 3000,
  },
  startAge: {
    type: 'integer',
    label: retirementMessages.startAge,
    min: cppTiming.earliestAge,
    max: qpp.latestAge,
    default: age,
    step: 1,
  },
  lifespan: { type: 'integer', label: retirementMessages.lifespan, min: 61, max: 110, default: 90, step: 1 },
});

/** The field's own maximum is QPP's, which is later than CPP's. */
export function validateStartAge(key: string, startAge: number, plan: PensionPlanId): Rejection | null {
  const latestAge = getLatestStartAge(plan);
  if (startAge <= latestAge) return null;
  return rejectInput(key, retirementMessages.startAgeTooLate({ age: latestAge }), {
    label: retirementMessages.startAt({ age: latestAge }),
    value: latestAge,
  });
}

/** "60 months × 0.7% × $1,000.00". */
export function createMonthlyAdjustmentStep(monthCount: number, monthlyRate: number, pension: Cents): WorkingStep {
  const totalRate = reportMessages.product({ left: asDuration(monthCount, 'months'), right: asRate(monthlyRate) });
  return { label: reportMessages.product({ left: totalRate, right: asMoney(pension) }) };
}

export function createStartAgeChart(
  pensions: readonly { startAge: number; monthly: Cents }[],
  chosenAge: number,
): BarChart {
  const bars = pensions.map(({ startAge, monthly }) => ({
    label: retirementMessages.startAt({ age: startAge }),
    figure: asMoney(monthly),
    highlighted: startAge === chosenAge,
  }));
  return { type: 'bars', title: retirementMessages.byStartAge, bars };
}
