import { defineCalculator, type Line } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { type Cents, multiplyCents, subtractCents } from '@/engine/money';
import { amortizeMortgage, calculatePaymentPlan } from '@/engine/mortgage/repayment';
import { asMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/mortgage/mortgage-renewal';
import { repaymentMessages } from '@/locales/calculators/mortgage/repayment';
import type { Message } from '@/locales/message';

import { createLink } from './shared/links';
import {
  amortizationLeftInput,
  balanceInput,
  frequencyInput,
  getCompounding,
  rateInput,
  rateTypeInputs,
  termInput,
} from './shared/loan-inputs';
import { createNearbyRatesTable, createSchedule } from './shared/repayment-details';
import { createPaymentLine, createTermSection } from './shared/repayment-report';

export const mortgageRenewal = defineCalculator({
  id: 'mortgage-renewal',
  inputs: {
    balance: { ...balanceInput, label: messages.balance },
    rate: { ...rateInput, label: repaymentMessages.currentRate, example: 2.5 },
    newRate: { ...rateInput, label: repaymentMessages.newRate, example: 4.5 },
    amortizationYears: amortizationLeftInput,
    currentPayment: {
      type: 'money',
      label: repaymentMessages.currentPayment,
      help: messages.currentPaymentHelp,
      nullable: true,
    },
    frequency: { ...frequencyInput, group: repaymentMessages.termsGroup },
    termYears: termInput,
    ...rateTypeInputs,
  },
  compute(values) {
    const terms = { ...values, principal: values.balance, rate: values.newRate, compounding: getCompounding(values) };
    const renewed = amortizeMortgage(terms);
    const estimatedPayment = calculatePaymentPlan({ ...terms, rate: values.rate }).payment;
    const currentPayment = values.currentPayment ?? estimatedPayment;
    const change = subtractCents(renewed.payment, currentPayment);

    const newLine: Line = { ...createPaymentLine(renewed), label: repaymentMessages.newPayment, role: undefined };
    const currentLine = createMoneyLine(repaymentMessages, 'currentPayment', currentPayment, { role: 'subtract' });
    const changeLine: Line = {
      key: 'change',
      label: repaymentMessages.change,
      figure: asMoney(change, { signed: true }),
      role: 'total',
    };
    const yearlyChange = asMoney(multiplyCents(change, renewed.periodsPerYear), { signed: true });
    return {
      headline: newLine,
      summary: describeChange(change),
      sideFigures: [currentLine, { key: 'yearlyChange', label: messages.yearlyChange, figure: yearlyChange }],
      badge: null,
      sections: [
        { title: repaymentMessages.paymentCount, lines: [newLine, currentLine, changeLine] },
        createTermSection(renewed, Math.min(values.termYears, Math.ceil(values.amortizationYears))),
      ],
      links: [createLink('mortgage-prepayment', values, { rate: values.newRate })],
      assumptions: [messages.stressTestAssumption, repaymentMessages.constantRateAssumption],
      estimatedInputs: { currentPayment: asMoney(estimatedPayment) },
      buildTables: () => [createNearbyRatesTable(terms, renewed.payment)],
      buildSchedule: () => createSchedule(renewed),
    };
  },
});

function describeChange(change: Cents): Message {
  if (change === 0) return messages.unchanged;
  return change > 0
    ? messages.higher({ amount: asMoney(change) })
    : messages.lower({ amount: asMoney(multiplyCents(change, -1)) });
}
