import { createOptions, defineCalculator, type LabelledFigure, type Report } from '@/calculators/model';
import { primeRateInput } from '@/calculators/shared/prime-rate';
import { calculatePayoff, type Ledger } from '@/engine/amortization';
import { calculateMonthlyInterest } from '@/engine/loans/debt-payoff';
import { calculateTermLoan } from '@/engine/loans/term-loan';
import type { Cents } from '@/engine/money';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { asMoney, asRate } from '@/lib/figure';
import { messages } from '@/locales/calculators/loans/line-of-credit';
import { loanMessages, paymentLabels } from '@/locales/calculators/loans/shared';

import { balanceInput, termInput } from './shared/loan-inputs';
import {
  createCostSection,
  createCriminalRateNotices,
  createLedgerReport,
  createPaymentFigure,
  createPayoffTimeFigure,
  rejectPayment,
} from './shared/loan-report';

export const lineOfCredit = defineCalculator({
  id: 'line-of-credit',
  inputs: {
    balance: { ...balanceInput, example: 15_000, quickValues: [5000, 10_000, 15_000, 25_000] },
    plan: {
      type: 'choice',
      label: messages.plan,
      options: createOptions(['byPayment', 'byTerm'], messages),
      default: 'byPayment',
    },
    payment: { type: 'money', label: paymentLabels.monthly, example: 400, showWhen: { plan: 'byPayment' } },
    termMonths: { ...termInput, showWhen: { plan: 'byTerm' } },
    primeRate: primeRateInput,
    margin: {
      type: 'percent',
      label: messages.margin,
      help: messages.marginHelp,
      example: 3,
      quickValues: [0.5, 1, 2, 3, 5],
    },
  },
  compute({ balance, plan, payment, termMonths, primeRate, margin }) {
    const annualRate = primeRate + margin;
    if (plan === 'byTerm') {
      const loan = calculateTermLoan({ principal: balance, annualRate, termMonths });
      return createReport(createPaymentFigure(loan.payment), loan, balance, annualRate);
    }
    const payoff = calculatePayoff(
      { principal: balance, periodicRate: annualRate / MONTHS_PER_YEAR, payment },
      MONTHS_PER_YEAR,
    );
    if (payoff.outcome !== 'paidOff') return rejectPayment(payoff);
    return createReport(createPayoffTimeFigure(payoff), payoff, balance, annualRate);
  },
});

function createReport(headline: LabelledFigure, ledger: Ledger, balance: Cents, annualRate: number): Report {
  return {
    ...createLedgerReport(ledger),
    headline,
    badge: null,
    notices: createCriminalRateNotices(annualRate),
    sections: [
      {
        title: messages.thisMonth,
        lines: [
          { key: 'rate', label: loanMessages.interestRate, figure: asRate(annualRate) },
          {
            key: 'interestOnlyPayment',
            label: messages.interestOnlyPayment,
            figure: asMoney(calculateMonthlyInterest(balance, annualRate)),
            note: messages.interestOnlyNote,
          },
        ],
      },
      createCostSection(ledger),
    ],
    assumptions: [messages.steadyPrimeAssumption, loanMessages.monthlyInterestAssumption],
  };
}
