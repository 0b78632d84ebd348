import { createOptions, defineCalculator } from '@/calculators/model';
import {
  createGrowthChart,
  createGrowthLines,
  createGrowthTable,
  createTodaysDollarsLine,
  inflationInput,
} from '@/calculators/shared/growth-report';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { getEffectiveAnnualRate, projectGrowth } from '@/engine/growth';
import { PERIODS_PER_YEAR } from '@/engine/periods';
import { asDuration, asMoney, asPercent } from '@/lib/figure';
import { growthMessages } from '@/locales/calculators/growth';
import { messages } from '@/locales/calculators/loans/compound-interest';
import { investingMessages } from '@/locales/calculators/loans/investing';
import { loanMessages } from '@/locales/calculators/loans/shared';
import { reportMessages } from '@/locales/report';

import { amountInvestedInput, yearsInput } from './shared/investing-inputs';
import { interestRateInput } from './shared/loan-inputs';

const frequencyNames = { ...loanMessages, ...messages };

export const compoundInterest = defineCalculator({
  id: 'compound-interest',
  inputs: {
    amount: { ...amountInvestedInput, label: growthMessages.openingBalance },
    deposit: { type: 'money', label: messages.deposit, example: 250, quickValues: [0, 100, 250, 500] },
    frequency: {
      type: 'choice',
      label: messages.depositFrequency,
      options: createOptions(['weekly', 'biweekly', 'monthly', 'yearly'], frequencyNames),
      default: 'monthly',
      showWhen: { deposit: { atLeast: 1 } },
    },
    rate: { ...interestRateInput, default: 5, quickValues: [2, 3, 5, 7, 10] },
    years: yearsInput,
    compounding: {
      type: 'choice',
      label: messages.compounding,
      options: createOptions(['yearly', 'semiAnnually', 'quarterly', 'monthly', 'daily'], frequencyNames),
      default: 'yearly',
    },
    inflation: inflationInput,
    depositAtStart: { type: 'switch', label: messages.depositAtStart, showWhen: { deposit: { atLeast: 1 } } },
  },
  compute({ amount, deposit, frequency, rate, years, compounding, inflation, depositAtStart }) {
    const compoundingsPerYear = PERIODS_PER_YEAR[compounding];
    const periodsPerYear = PERIODS_PER_YEAR[frequency];
    const projection = projectGrowth({
      openingBalance: amount,
      annualRate: rate,
      compoundingsPerYear,
      periodsPerYear,
      periodCount: years * periodsPerYear,
      timing: depositAtStart ? 'start' : 'end',
      cashFlow: { deposit },
    });
    const todaysDollarsLine = createTodaysDollarsLine(projection.closingBalance, inflation, years);

    return {
      headline: createMoneyLine(growthMessages, 'finalBalance', projection.closingBalance),
      summary: messages.summary({ years: asDuration(years, 'years'), todaysDollars: todaysDollarsLine.figure }),
      sideFigures: [
        { key: 'totalGrowth', label: growthMessages.growth, figure: asMoney(projection.growth) },
        {
          key: 'effectiveRate',
          label: messages.effectiveRate,
          figure: asPercent(getEffectiveAnnualRate(rate, compoundingsPerYear)),
        },
      ],
      badge: null,
      sections: [{ title: reportMessages.breakdown, lines: [...createGrowthLines(projection), todaysDollarsLine] }],
      assumptions: [growthMessages.futureDollarsAssumption, investingMessages.beforeTaxAssumption],
      buildCharts: () => [createGrowthChart(projection)],
      buildTables: () => [createGrowthTable(projection)],
    };
  },
});
