import { defineCalculator, type Notice, provinceInput, type Table } from '@/calculators/model';
import { calculatePayoff } from '@/engine/amortization';
import { calculateTermLoan } from '@/engine/loans/term-loan';
import { type Cents, maxCents, multiplyCents, toCents } from '@/engine/money';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { asMoney, asRate, asShortMoney, asYearsAndMonths } from '@/lib/figure';
import { messages } from '@/locales/calculators/loans/credit-card-payoff';
import { loanMessages } from '@/locales/calculators/loans/shared';
import { loansTable } from '@/rates/loans';

import { balanceInput, interestRateInput } from './shared/loan-inputs';
import {
  createCriminalRateNotices,
  createLedgerReport,
  createPayoffTimeFigure,
  rejectPayment,
} from './shared/loan-report';

const PAYMENT_FLOOR = toCents(loansTable.cardPaymentFloor.amount);
const TARGET_MONTH_COUNTS = [6, 12, 24, 36];

export const creditCardPayoff = defineCalculator({
  id: 'credit-card-payoff',
  inputs: {
    balance: { ...balanceInput, example: 5000, quickValues: [1000, 2500, 5000, 10_000] },
    rate: { ...interestRateInput, default: 20.99, quickValues: [12.99, 19.99, 20.99, 22.99] },
    payment: {
      type: 'amountOrPercent',
      label: messages.payment,
      help: messages.paymentHelp({ floor: asShortMoney(PAYMENT_FLOOR) }),
      percentOf: 'balance',
      example: { mode: 'amount', value: 250 },
      quickPercents: [2, 3, 5, 10],
    },
    province: provinceInput,
  },
  compute({ balance, rate, payment, province }) {
    const getPayment = (openingBalance: Cents) =>
      payment.mode === 'amount' ? payment.value : maxCents(PAYMENT_FLOOR, multiplyCents(openingBalance, payment.value));
    const payoff = calculatePayoff(
      { principal: balance, periodicRate: rate / MONTHS_PER_YEAR, payment: getPayment },
      MONTHS_PER_YEAR,
    );
    if (payoff.outcome !== 'paidOff') return rejectPayment(payoff);

    const firstPayment = getPayment(balance);
    return {
      ...createLedgerReport(payoff),
      headline: createPayoffTimeFigure(payoff),
      badge: null,
      notices: [
        ...createCriminalRateNotices(rate),
        ...(province === 'QC' ? createQuebecNotices(balance, firstPayment) : []),
      ],
      links: [{ calculatorId: 'debt-payoff', values: { debts: [{ balance, rate, minimumPayment: firstPayment }] } }],
      assumptions: [messages.noPurchasesAssumption, loanMessages.monthlyInterestAssumption],
      buildTables: () => [createTargetTable(balance, rate)],
    };
  },
});

function createQuebecNotices(balance: Cents, firstPayment: Cents): Notice[] {
  const { shareOfBalance } = loansTable.quebecCardMinimum;
  const minimum = multiplyCents(balance, shareOfBalance);
  if (firstPayment >= minimum) return [];
  return [
    { tone: 'warning', message: messages.quebecMinimum({ rate: asRate(shareOfBalance), minimum: asMoney(minimum) }) },
  ];
}

function createTargetTable(principal: Cents, annualRate: number): Table {
  return {
    title: messages.targetTable,
    headings: [loanMessages.term, loanMessages.perMonth, loanMessages.interest],
    rows: TARGET_MONTH_COUNTS.map((termMonths) => {
      const { payment, totalInterest } = calculateTermLoan({ principal, annualRate, termMonths });
      return { label: asYearsAndMonths(termMonths), cells: [asMoney(payment), asMoney(totalInterest)] };
    }),
  };
}
