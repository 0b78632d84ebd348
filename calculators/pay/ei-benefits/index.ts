import { createRateStep, defineCalculator, type Line, type LineChart, type Notice } from '@/calculators/model';
import {
  createMoneyStep,
  createProductStep,
  createWorkingOption,
  OPTIONAL_DEDUCTION,
} from '@/calculators/pay/shared/lines';
import { asHours } from '@/calculators/pay/shared/standards';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { getCalendarYear } from '@/engine/dates';
import {
  calculateClaimDuration,
  calculateEarningsDeduction,
  calculateEiWeeklyBenefit,
  type ClaimDuration,
  type EarningsDeduction,
  type WeeklyBenefit,
} from '@/engine/employment-benefits/ei-claim';
import { multiplyCents, subtractCents, ZERO_CENTS } from '@/engine/money';
import { WEEKS_PER_YEAR } from '@/engine/periods';
import { asDate, asDuration, asMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/pay/ei-benefits';
import { eiBenefitsTable } from '@/rates/ei-benefits';

import { eiBenefitInputs, type EiBenefitValues } from './inputs';
import { createTaxSection } from './tax-section';

export const eiBenefits = defineCalculator({
  id: 'ei-benefits',
  inputs: eiBenefitInputs,
  compute(values) {
    const duration = getDuration(values);
    const { hoursRequired, waitingWeeks } = duration;
    const weeks = duration.baseWeeks + duration.extraWeeks;
    const badge = messages.badge({ year: getCalendarYear(values.claimDate) });
    const hoursLine: Line = { key: 'hoursRequired', label: messages.hoursRequired, figure: asHours(hoursRequired) };
    const weeksLine: Line = { key: 'weeks', label: messages.weeks, figure: asDuration(weeks, 'weeks') };
    if (weeks === 0) {
      return {
        headline: createMoneyLine(messages, 'weeklyBenefit', ZERO_CENTS),
        summary: messages.ineligibleSummary({ missing: asHours(hoursRequired - values.insurableHours) }),
        badge,
        sections: [{ title: messages.durationSection, lines: [hoursLine, weeksLine] }],
      };
    }

    const usualWeeklyEarnings = values.earningsVary ? values.weeklyEarnings : values.salary / WEEKS_PER_YEAR;
    const benefit = calculateEiWeeklyBenefit(usualWeeklyEarnings, values.claimDate);
    const deduction = calculateEarningsDeduction(benefit, values.earningsOnClaim);
    const weeklyPayment = subtractCents(benefit.amount, deduction.amount);
    const total = multiplyCents(weeklyPayment, weeks);
    const tax = createTaxSection(values, { weeklyPayment, weeks, waitingWeeks, usualWeeklyEarnings });

    const weeklyLine = createMoneyLine(messages, 'weeklyBenefit', weeklyPayment, { role: 'total' });
    const totalLine = createMoneyLine(
      messages,
      'total',
      total,
      createWorkingOption(createProductStep(weeksLine.figure, weeklyPayment, total)),
    );
    const waitingLine: Line = {
      key: 'waitingWeeks',
      label: messages.waitingWeeks,
      figure: asDuration(waitingWeeks, 'weeks'),
      note: messages.waitingWaiver({ date: asDate(eiBenefitsTable.waitingWeekWaiver.lastClaimDate) }),
    };
    return {
      headline: weeklyLine,
      summary: (benefit.isCapped ? messages.cappedSummary : messages.summary)({ weeks: weeksLine.figure }),
      sideFigures: [weeksLine, totalLine],
      badge,
      notices: createTenureNotices(values, duration),
      sections: [
        { title: messages.weeklySection, lines: [...createBenefitLines(benefit, deduction), weeklyLine] },
        { title: messages.durationSection, lines: [hoursLine, waitingLine, weeksLine, totalLine] },
        tax.section,
      ],
      assumptions: [
        ...(values.earningsVary ? [messages.bestWeeksAssumption({ weeks: duration.bestWeeks })] : []),
        values.kind === 'regular' ? messages.regularAssumption : messages.sicknessAssumption,
        messages.supplementAssumption,
      ],
      estimatedInputs: { otherIncome: asMoney(tax.otherIncome) },
      buildCharts: () => (values.kind === 'regular' ? [createWeeksChart(values)] : []),
    };
  },
});

function getDuration({
  kind,
  claimDate,
  insurableHours,
  unemploymentRate,
  longTenured,
}: EiBenefitValues): ClaimDuration {
  return calculateClaimDuration({
    kind,
    startDate: claimDate,
    insurableHours,
    unemploymentRate,
    isLongTenured: longTenured,
  });
}

function createTenureNotices({ longTenured }: EiBenefitValues, { extraWeeks }: ClaimDuration): Notice[] {
  if (!longTenured) return [];
  const date = asDate(eiBenefitsTable.temporaryMeasures.lastClaimDate);
  return [
    {
      tone: 'info',
      message: extraWeeks > 0 ? messages.extraWeeksIncluded({ weeks: extraWeeks }) : messages.extraWeeksEnded({ date }),
    },
  ];
}

function createBenefitLines(
  { insuredEarnings, isCapped, rate, amount }: WeeklyBenefit,
  deduction: EarningsDeduction,
): Line[] {
  return [
    createMoneyLine(messages, 'insuredEarnings', insuredEarnings, {
      role: 'info',
      note: isCapped ? messages.atMaximum : undefined,
    }),
    createMoneyLine(messages, 'fullBenefit', amount, {
      working: {
        steps: [createRateStep(rate, insuredEarnings, amount), { label: messages.roundedToDollar }],
        rateGroup: 'employmentInsurance',
      },
    }),
    createMoneyLine(messages, 'earningsDeduction', deduction.amount, {
      ...OPTIONAL_DEDUCTION,
      ...createWorkingOption(
        createRateStep(deduction.rate, deduction.earningsUpToThreshold, deduction.partialDeduction),
        createMoneyStep(messages.deductedInFull, deduction.earningsAboveThreshold),
      ),
    }),
  ];
}

function createWeeksChart(values: EiBenefitValues): LineChart {
  const { hourSteps } = eiBenefitsTable.regular;
  const durations = hourSteps.map((insurableHours) => getDuration({ ...values, insurableHours }));
  return {
    type: 'line',
    title: messages.weeksChart,
    xAxis: { unit: 'number', label: messages.insurableHours },
    yUnit: 'number',
    xValues: hourSteps,
    series: [
      { label: messages.weeksOfBenefits, values: durations.map(({ baseWeeks, extraWeeks }) => baseWeeks + extraWeeks) },
    ],
    stepped: true,
    marker: { x: Math.min(values.insurableHours, Math.max(...hourSteps)), label: messages.yourHours },
  };
}
