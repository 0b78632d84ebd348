import {
  type LabelledFigure,
  type LineChart,
  type Notice,
  type Rejection,
  rejectInput,
  type Report,
  type Section,
} from '@/calculators/model';
import type { Ledger, Payoff } from '@/engine/amortization';
import type { PaymentFrequency } from '@/engine/loans/term-loan';
import { type Cents, subtractCents } from '@/engine/money';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { asMoney, asRate, asYearsAndMonths } from '@/lib/figure';
import { loanMessages, paymentLabels } from '@/locales/calculators/loans/shared';
import { loansTable } from '@/rates/loans';

const MAX_CHART_STEP_COUNT = 48;

function getPrincipal({ totalPaid, totalInterest }: Ledger): Cents {
  return subtractCents(totalPaid, totalInterest);
}

export function createPaymentFigure(payment: Cents, frequency: PaymentFrequency = 'monthly'): LabelledFigure {
  return { key: 'payment', label: paymentLabels[frequency], figure: asMoney(payment) };
}

export function createPayoffTimeFigure({ rows }: Ledger, periodsPerYear = MONTHS_PER_YEAR): LabelledFigure {
  return {
    key: 'months',
    label: loanMessages.paidOffIn,
    figure: asYearsAndMonths(Math.ceil((rows.length * MONTHS_PER_YEAR) / periodsPerYear)),
  };
}

function createTotalFigures(ledger: Ledger): [interest: LabelledFigure, paid: LabelledFigure] {
  return [
    { key: 'totalInterest', label: loanMessages.interest, figure: asMoney(ledger.totalInterest) },
    { key: 'totalPaid', label: loanMessages.totalPaid, figure: asMoney(ledger.totalPaid) },
  ];
}

export function createCostSection(ledger: Ledger): Section {
  const [interestLine, paidLine] = createTotalFigures(ledger);
  return {
    title: loanMessages.repayment,
    lines: [
      { key: 'principal', label: loanMessages.principal, figure: asMoney(getPrincipal(ledger)) },
      interestLine,
      { ...paidLine, role: 'total' },
    ],
  };
}

function createBalanceChart(ledger: Ledger): LineChart {
  const { rows } = ledger;
  const stepSize = Math.max(1, Math.ceil(rows.length / MAX_CHART_STEP_COUNT));
  const paymentNumbers = Array.from({ length: Math.ceil(rows.length / stepSize) + 1 }, (_, index) =>
    Math.min(rows.length, index * stepSize),
  );
  const principal = getPrincipal(ledger);
  return {
    type: 'line',
    title: loanMessages.balanceOwing,
    xAxis: { unit: 'number', label: loanMessages.payment },
    yUnit: 'money',
    xValues: paymentNumbers,
    series: [
      {
        label: loanMessages.balanceOwing,
        values: paymentNumbers.map((number) => rows[number - 1]?.balance ?? principal),
      },
    ],
  };
}

/** Everything but the headline, for a report on one ledger. */
export function createLedgerReport(ledger: Ledger, periodsPerYear = MONTHS_PER_YEAR): Omit<Report, 'headline'> {
  const { rows, totalInterest } = ledger;
  return {
    summary: loanMessages.summary({ count: rows.length, interest: asMoney(totalInterest) }),
    sideFigures: createTotalFigures(ledger),
    sections: [createCostSection(ledger)],
    buildCharts: () => [createBalanceChart(ledger)],
    buildSchedule: () => ({ periodsPerYear, rows }),
  };
}

export function createCriminalRateNotices(apr: number): Notice[] {
  const { maxApr } = loansTable.criminalRate;
  return apr > maxApr ? [{ tone: 'danger', message: loanMessages.criminalRate({ rate: asRate(maxApr) }) }] : [];
}

export function rejectPayment(payoff: Exclude<Payoff, { outcome: 'paidOff' }>): Rejection {
  return rejectInput(
    'payment',
    payoff.outcome === 'neverPaidOff'
      ? loanMessages.neverPaidOff({ interest: asMoney(payoff.firstInterest) })
      : loanMessages.payoffTooLong({ years: payoff.maxYears }),
  );
}
