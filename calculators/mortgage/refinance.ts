import { defineCalculator, type Line, type LineChart, rejectInput } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { addCents } from '@/engine/money';
import { compareRefinance, type RefinanceComparison } from '@/engine/mortgage/refinance';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { asDuration, asMoney, asRate } from '@/lib/figure';
import { messages } from '@/locales/calculators/mortgage/refinance';
import { repaymentMessages } from '@/locales/calculators/mortgage/repayment';

import { createLink } from './shared/links';
import { amortizationLeftInput, balanceInput, monthsLeftInput, rateInput } from './shared/loan-inputs';

export const refinance = defineCalculator({
  id: 'refinance',
  inputs: {
    balance: balanceInput,
    rate: { ...rateInput, label: repaymentMessages.currentRate },
    newRate: { ...rateInput, label: repaymentMessages.newRate, example: 4 },
    monthsLeft: monthsLeftInput,
    amortizationYears: amortizationLeftInput,
    penalty: { type: 'money', label: messages.penalty, example: 5000, halfWidth: true },
    fees: { type: 'money', label: messages.fees, halfWidth: true },
  },
  compute(values) {
    const { balance, rate, newRate, monthsLeft, amortizationYears, penalty, fees } = values;
    if (monthsLeft > Math.round(amortizationYears * MONTHS_PER_YEAR))
      return rejectInput('monthsLeft', messages.termTooLong);

    const comparison = compareRefinance(
      { principal: balance, rate, amortizationYears },
      newRate,
      monthsLeft,
      addCents(penalty, fees),
    );
    const breakEven = comparison.breakEvenMonth === null ? null : asDuration(comparison.breakEvenMonth, 'months');
    const savingsLine = createMoneyLine(messages, 'netSavings', comparison.netSavings, { role: 'total' });
    const lines: Line[] = [
      {
        key: 'currentInterest',
        label: messages.interestAtRate({ rate: asRate(rate) }),
        figure: asMoney(comparison.currentInterest),
      },
      {
        key: 'newInterest',
        label: messages.interestAtRate({ rate: asRate(newRate) }),
        figure: asMoney(comparison.newInterest),
        role: 'subtract',
      },
      createMoneyLine(messages, 'penalty', penalty, { role: 'subtract' }),
      createMoneyLine(messages, 'fees', fees, { role: 'subtract', hideWhenZero: true }),
      savingsLine,
      ...(breakEven ? [{ key: 'breakEvenMonths', label: messages.breakEven, figure: breakEven }] : []),
    ];
    return {
      headline: savingsLine,
      summary: breakEven
        ? messages.worthwhileSummary({ breakEven, remaining: asDuration(monthsLeft, 'months') })
        : messages.unprofitableSummary,
      sideFigures: [
        createMoneyLine(repaymentMessages, 'currentPayment', comparison.currentPayment),
        createMoneyLine(repaymentMessages, 'newPayment', comparison.newPayment),
      ],
      badge: null,
      sections: [{ title: messages.restOfTerm, lines }],
      links: [
        createLink('mortgage-penalty', values),
        createLink(
          'stress-test',
          { rate: newRate },
          { purpose: 'refinance', loanAmount: balance, amortizationYears: Math.round(amortizationYears) },
        ),
      ],
      assumptions: [messages.assumption, repaymentMessages.fixedRateAssumption],
      buildCharts: () => [createSavingsChart(comparison)],
    };
  },
});

function createSavingsChart({ netSavingsByMonth, breakEvenMonth }: RefinanceComparison): LineChart {
  return {
    type: 'line',
    title: messages.savingsByMonth,
    xAxis: { unit: 'number', label: messages.month },
    yUnit: 'money',
    xValues: netSavingsByMonth.map((_, month) => month),
    series: [{ label: messages.netSavings, values: netSavingsByMonth }],
    marker: breakEvenMonth === null ? undefined : { x: breakEvenMonth, label: messages.breakEven },
  };
}
