import { type ColumnChart, defineCalculator } from '@/calculators/model';
import { groupScheduleByYear } from '@/calculators/model/schedule';
import { sumLedgerRows } from '@/engine/amortization';
import { amortizeMortgage, type Repayment } from '@/engine/mortgage/repayment';
import { asDate, asMoney, asText } from '@/lib/figure';
import { messages } from '@/locales/calculators/mortgage/amortization';
import { repaymentMessages } from '@/locales/calculators/mortgage/repayment';

import { createLink } from './shared/links';
import {
  amortizationLeftInput,
  balanceInput,
  frequencyInput,
  getCompounding,
  rateInput,
  standaloneRateTypeInputs,
} from './shared/loan-inputs';
import { createSchedule } from './shared/repayment-details';
import {
  createLifetimeSection,
  createPaymentLine,
  createPaymentsSection,
  createPayoffTimeLine,
  createTotalInterestFigure,
} from './shared/repayment-report';

export const amortization = defineCalculator({
  id: 'amortization',
  inputs: {
    balance: balanceInput,
    rate: rateInput,
    amortizationYears: amortizationLeftInput,
    frequency: frequencyInput,
    startDate: { type: 'date', label: repaymentMessages.startDate, help: repaymentMessages.startDateHelp },
    ...standaloneRateTypeInputs,
  },
  compute(values, { today }) {
    const repayment = amortizeMortgage({ ...values, principal: values.balance, compounding: getCompounding(values) });
    const firstPayment = sumLedgerRows(repayment.rows.slice(0, 1));
    return {
      headline: createPaymentLine(repayment),
      summary: messages.summary({
        interest: asMoney(firstPayment.interest),
        principal: asMoney(firstPayment.principal),
      }),
      sideFigures: [
        createTotalInterestFigure(repayment),
        { ...createPayoffTimeLine(repayment), label: messages.duration },
      ],
      badge: null,
      sections: [createPaymentsSection(repayment, values.startDate ?? today), createLifetimeSection(repayment)],
      links: [createLink('mortgage-prepayment', values), createLink('mortgage-renewal', values)],
      assumptions: [repaymentMessages.constantRateAssumption],
      estimatedInputs: { startDate: asDate(today) },
      buildCharts: () => [createYearlySplitChart(repayment)],
      buildSchedule: () => createSchedule(repayment, values.startDate),
    };
  },
});

function createYearlySplitChart(repayment: Repayment): ColumnChart {
  const years = groupScheduleByYear(repayment);
  return {
    type: 'columns',
    title: messages.yearlySplit,
    yUnit: 'money',
    columnLabels: years.map(({ year }) => asText(String(year), messages.shortYear({ year }))),
    series: [
      { label: repaymentMessages.principalRepaid, values: years.map(({ totals }) => totals.principal) },
      { label: repaymentMessages.interest, values: years.map(({ totals }) => totals.interest) },
    ],
  };
}
