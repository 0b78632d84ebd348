import { defineCalculator } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { amortizeMortgage, countMonthsToPayoff } from '@/engine/mortgage/repayment';
import { asYearsAndMonths } from '@/lib/figure';
import { messages } from '@/locales/calculators/mortgage/mortgage-prepayment';
import { repaymentMessages } from '@/locales/calculators/mortgage/repayment';

import {
  amortizationLeftInput,
  balanceInput,
  frequencyInput,
  getCompounding,
  rateInput,
  rateTypeInputs,
} from './shared/loan-inputs';
import { createBalanceChart, createSchedule } from './shared/repayment-details';
import {
  calculateSavings,
  createLifetimeSection,
  createPaymentLine,
  createPaymentsSection,
  createSavingsSection,
} from './shared/repayment-report';

export const mortgagePrepayment = defineCalculator({
  id: 'mortgage-prepayment',
  inputs: {
    balance: balanceInput,
    rate: rateInput,
    amortizationYears: amortizationLeftInput,
    extraPerPayment: {
      type: 'money',
      label: repaymentMessages.extraPerPayment,
      example: 200,
      quickValues: [0, 50, 100, 200, 500],
    },
    annualLumpSum: { type: 'money', label: repaymentMessages.annualLumpSum },
    lumpSum: { type: 'money', label: repaymentMessages.lumpSum, help: messages.lumpSumHelp },
    frequency: { ...frequencyInput, group: repaymentMessages.termsGroup },
    ...rateTypeInputs,
  },
  compute(values, { today }) {
    const terms = { ...values, principal: values.balance, compounding: getCompounding(values) };
    const baseline = amortizeMortgage(terms);
    const repayment = amortizeMortgage({ ...terms, prepayments: { ...values, lumpSumYear: 0 } });
    const { interestSaved, monthsSaved } = calculateSavings(repayment, baseline);
    const before = asYearsAndMonths(countMonthsToPayoff(baseline));
    const after = asYearsAndMonths(countMonthsToPayoff(repayment));
    return {
      headline: createMoneyLine(repaymentMessages, 'interestSaved', interestSaved),
      summary: monthsSaved > 0 ? messages.summary({ after, before }) : messages.sameEndSummary({ duration: before }),
      sideFigures: [
        { key: 'monthsSaved', label: repaymentMessages.timeSaved, figure: asYearsAndMonths(monthsSaved) },
        { ...createPaymentLine(repayment), label: messages.regularPayment },
      ],
      badge: null,
      sections: [
        createSavingsSection(repayment, baseline),
        createPaymentsSection(repayment, today),
        createLifetimeSection(repayment),
      ],
      assumptions: [repaymentMessages.constantRateAssumption, repaymentMessages.prepaymentAssumption],
      buildCharts: () => [createBalanceChart(repayment, baseline)],
      buildSchedule: () => createSchedule(repayment),
    };
  },
});
