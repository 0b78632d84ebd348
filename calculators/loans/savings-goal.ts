import { defineCalculator } from '@/calculators/model';
import { annualReturnInput, createGrowthLines, createGrowthTable } from '@/calculators/shared/growth-report';
import { projectGrowth, toFutureDollars } from '@/engine/growth';
import { findRequiredDeposit } from '@/engine/loans/savings-goal';
import { countPeriods } from '@/engine/loans/term-loan';
import { MONTHS_PER_YEAR, PERIODS_PER_YEAR } from '@/engine/periods';
import { asMoney, asShortMoney, asYearsAndMonths } from '@/lib/figure';
import { growthMessages } from '@/locales/calculators/growth';
import { investingMessages } from '@/locales/calculators/loans/investing';
import { messages } from '@/locales/calculators/loans/savings-goal';
import { reportMessages } from '@/locales/report';

import { savedInput } from './shared/investing-inputs';
import { frequencyInput, termInput } from './shared/loan-inputs';

export const savingsGoal = defineCalculator({
  id: 'savings-goal',
  inputs: {
    goal: { type: 'money', label: messages.goal, example: 25_000, min: 1, quickValues: [5000, 10_000, 25_000, 50_000] },
    saved: savedInput,
    months: { ...termInput, label: messages.months, default: 36, max: 600, quickValues: [12, 24, 36, 60] },
    frequency: frequencyInput,
    annualReturn: { ...annualReturnInput, default: 3, quickValues: [0, 2, 3, 5, 7] },
    inflation: { type: 'percent', label: growthMessages.inflation, help: messages.inflationHelp },
  },
  compute({ goal, saved, months, frequency, annualReturn, inflation }) {
    const futureGoal = toFutureDollars(goal, inflation, months / MONTHS_PER_YEAR);
    const plan = {
      openingBalance: saved,
      annualRate: annualReturn,
      periodsPerYear: PERIODS_PER_YEAR[frequency],
      periodCount: countPeriods(months, frequency),
    };
    const deposit = findRequiredDeposit(plan, futureGoal);
    const projection = projectGrowth({ ...plan, cashFlow: { deposit } });
    const summaryParams = { goal: asShortMoney(futureGoal), time: asYearsAndMonths(months) };

    return {
      headline: { key: 'deposit', label: messages[frequency], figure: asMoney(deposit) },
      summary: deposit === 0 ? messages.alreadyOnTrack(summaryParams) : messages.summary(summaryParams),
      sideFigures: [
        { key: 'totalDeposits', label: growthMessages.deposits, figure: asMoney(projection.deposits) },
        { key: 'totalGrowth', label: growthMessages.growth, figure: asMoney(projection.growth) },
      ],
      badge: null,
      sections: [{ title: reportMessages.breakdown, lines: createGrowthLines(projection) }],
      assumptions: [
        investingMessages.endOfPeriodAssumption,
        growthMessages.futureDollarsAssumption,
        investingMessages.beforeTaxAssumption,
      ],
      buildTables: () => [createGrowthTable(projection)],
    };
  },
});
