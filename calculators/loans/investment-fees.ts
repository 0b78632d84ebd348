import { defineCalculator } from '@/calculators/model';
import { createGrowthChart, createTodaysDollarsLine, inflationInput } from '@/calculators/shared/growth-report';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { projectGrowth } from '@/engine/growth';
import { getMagnitude, subtractCents } from '@/engine/money';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { asDuration, asMoney, asRate } from '@/lib/figure';
import { growthMessages } from '@/locales/calculators/growth';
import { investingMessages } from '@/locales/calculators/loans/investing';
import { messages } from '@/locales/calculators/loans/investment-fees';
import { reportMessages } from '@/locales/report';

import { amountInvestedInput, yearsInput } from './shared/investing-inputs';

export const investmentFees = defineCalculator({
  id: 'investment-fees',
  inputs: {
    amount: { ...amountInvestedInput, example: 100_000 },
    monthlyDeposit: { type: 'money', label: messages.monthlyDeposit },
    fee: {
      type: 'percent',
      label: messages.fee,
      help: messages.feeHelp,
      example: 2,
      quickValues: [0.5, 1, 1.5, 2, 2.5],
    },
    otherFee: { type: 'percent', label: messages.otherFee, default: 0.25 },
    annualReturn: { type: 'percent', label: messages.grossReturn, default: 6 },
    years: yearsInput,
    inflation: inflationInput,
  },
  compute({ amount, monthlyDeposit, fee, otherFee, annualReturn, years, inflation }) {
    const projectWithFee = (feeRate: number) => ({
      label: messages.atFee({ fee: asRate(feeRate) }),
      ...projectGrowth({
        openingBalance: amount,
        // A fee is a share of the whole balance, the year's growth included.
        annualRate: (1 + annualReturn) * (1 - feeRate) - 1,
        periodsPerYear: MONTHS_PER_YEAR,
        periodCount: years * MONTHS_PER_YEAR,
        cashFlow: { deposit: monthlyDeposit },
      }),
    });
    const withoutFee = projectWithFee(0);
    const withFee = projectWithFee(fee);
    const withOtherFee = projectWithFee(otherFee);
    const feeCost = subtractCents(withoutFee.closingBalance, withFee.closingBalance);
    const headline = createMoneyLine(messages, 'feeCost', feeCost, { role: 'total', note: messages.feeCostNote });
    const summaryParams = {
      fee: asRate(otherFee),
      difference: asMoney(getMagnitude(withOtherFee.closingBalance - withFee.closingBalance)),
      years: asDuration(years, 'years'),
    };

    return {
      headline,
      summary: otherFee <= fee ? messages.lowerFeeSummary(summaryParams) : messages.higherFeeSummary(summaryParams),
      sideFigures: [
        { key: 'balanceWithFee', label: withFee.label, figure: asMoney(withFee.closingBalance) },
        { key: 'balanceWithOtherFee', label: withOtherFee.label, figure: asMoney(withOtherFee.closingBalance) },
      ],
      badge: null,
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [
            createMoneyLine(messages, 'balanceWithoutFee', withoutFee.closingBalance),
            createMoneyLine(messages, 'balanceWithFee', withFee.closingBalance, { role: 'subtract' }),
            headline,
            createTodaysDollarsLine(feeCost, inflation, years),
          ],
        },
      ],
      assumptions: [growthMessages.futureDollarsAssumption, investingMessages.beforeTaxAssumption],
      buildCharts: () => [
        {
          ...createGrowthChart(withFee),
          series: [withFee, withOtherFee].map((projection) => ({
            label: projection.label,
            values: [amount, ...projection.years.map((year) => year.closingBalance)],
          })),
        },
      ],
    };
  },
});
