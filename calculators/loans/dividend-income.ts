import { defineCalculator } from '@/calculators/model';
import { createGrowthLines, createTodaysDollarsLine, inflationInput } from '@/calculators/shared/growth-report';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { projectGrowth } from '@/engine/growth';
import { divideCents, multiplyCents, sumCents, ZERO_CENTS } from '@/engine/money';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { asDuration, asMoney } from '@/lib/figure';
import { growthMessages } from '@/locales/calculators/growth';
import { messages } from '@/locales/calculators/loans/dividend-income';
import { investingMessages } from '@/locales/calculators/loans/investing';
import { loanMessages } from '@/locales/calculators/loans/shared';
import { reportMessages } from '@/locales/report';

import { amountInvestedInput, yearsInput } from './shared/investing-inputs';

export const dividendIncome = defineCalculator({
  id: 'dividend-income',
  inputs: {
    amount: { ...amountInvestedInput, example: 100_000 },
    dividendYield: {
      type: 'percent',
      label: messages.dividendYield,
      help: messages.dividendYieldHelp,
      default: 4,
      quickValues: [2, 3, 4, 5, 6],
    },
    dividendGrowth: { type: 'percent', label: messages.dividendGrowth, default: 3 },
    years: yearsInput,
    reinvest: { type: 'switch', label: messages.reinvest },
    inflation: inflationInput,
  },
  compute({ amount, dividendYield, dividendGrowth, years, reinvest, inflation }) {
    const projection = projectGrowth({
      openingBalance: amount,
      annualRate: dividendYield + dividendGrowth,
      periodsPerYear: 1,
      periodCount: years,
      cashFlow: ({ yearOpeningBalance }) =>
        reinvest ? {} : { withdrawal: multiplyCents(yearOpeningBalance, dividendYield) },
    });
    const dividends = projection.years.map((year) => multiplyCents(year.openingBalance, dividendYield));
    const firstYearDividends = dividends[0] ?? ZERO_CENTS;

    return {
      headline: createMoneyLine(messages, 'firstYearDividends', firstYearDividends),
      summary: messages.summary({ total: asMoney(sumCents(dividends)), years: asDuration(years, 'years') }),
      sideFigures: [
        createMoneyLine(loanMessages, 'perMonth', divideCents(firstYearDividends, MONTHS_PER_YEAR)),
        {
          key: 'lastYearDividends',
          label: investingMessages.numberedYear({ year: years }),
          figure: asMoney(dividends.at(-1) ?? ZERO_CENTS),
        },
      ],
      badge: null,
      sections: [
        {
          title: messages.portfolio,
          lines: [
            ...createGrowthLines(projection, { withdrawalsLabel: messages.dividendsPaidOut }),
            createTodaysDollarsLine(projection.closingBalance, inflation, years),
          ],
        },
      ],
      links: [{ calculatorId: 'dividend-tax', values: { eligibleDividends: firstYearDividends } }],
      assumptions: [
        messages.steadyYieldAssumption,
        growthMessages.futureDollarsAssumption,
        investingMessages.beforeTaxAssumption,
      ],
      buildCharts: () => [
        {
          type: 'line',
          title: messages.dividendsByYear,
          xAxis: { unit: 'number', label: reportMessages.year },
          yUnit: 'money',
          xValues: dividends.map((_, index) => index + 1),
          series: [{ label: messages.dividends, values: dividends }],
        },
      ],
    };
  },
});
