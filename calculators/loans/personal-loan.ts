import { defineCalculator, type Section } from '@/calculators/model';
import { calculateTermLoan, type TermLoan } from '@/engine/loans/term-loan';
import { subtractCents } from '@/engine/money';
import { asMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/loans/personal-loan';
import { loanMessages } from '@/locales/calculators/loans/shared';

import { amountBorrowedInput, frequencyInput, interestRateInput, termInput } from './shared/loan-inputs';
import {
  createCostSection,
  createCriminalRateNotices,
  createLedgerReport,
  createPaymentFigure,
  createPayoffTimeFigure,
} from './shared/loan-report';

export const personalLoan = defineCalculator({
  id: 'personal-loan',
  inputs: {
    amount: amountBorrowedInput,
    rate: { ...interestRateInput, example: 9.5 },
    termMonths: termInput,
    frequency: frequencyInput,
    extraPayment: { type: 'money', label: messages.extraPayment },
  },
  compute({ amount, rate, termMonths, frequency, extraPayment }) {
    const terms = { principal: amount, annualRate: rate, termMonths, frequency };
    const loan = calculateTermLoan({ ...terms, extraPayment });
    return {
      ...createLedgerReport(loan, loan.periodsPerYear),
      headline: createPaymentFigure(loan.payment, frequency),
      badge: null,
      notices: createCriminalRateNotices(rate),
      sections: [
        createCostSection(loan),
        ...(extraPayment > 0 ? [createSavingsSection(loan, calculateTermLoan(terms))] : []),
      ],
      links: [{ calculatorId: 'loan-comparison', values: { amount, rateA: rate, termMonthsA: termMonths } }],
      assumptions: [loanMessages.fixedRateAssumption, messages.feesAssumption],
    };
  },
});

function createSavingsSection(loan: TermLoan, loanWithoutExtra: TermLoan): Section {
  const interestSaved = subtractCents(loanWithoutExtra.totalInterest, loan.totalInterest);
  return {
    title: messages.extraPaymentEffect,
    lines: [
      {
        key: 'requiredPayment',
        label: messages.requiredPayment,
        figure: asMoney(loanWithoutExtra.payment),
        role: 'info',
      },
      { key: 'interestSaved', label: messages.interestSaved, figure: asMoney(interestSaved), role: 'info' },
      { ...createPayoffTimeFigure(loan, loan.periodsPerYear), role: 'info' },
    ],
  };
}
