import { type Cents, floorToCents, roundToCents, ZERO_CENTS } from './money';

const MAX_PAYOFF_YEARS = 100;

export interface LedgerRow {
  /** Interest plus principal, any prepayment included. */
  payment: Cents;
  interest: Cents;
  principal: Cents;
  balance: Cents;
}

export interface Ledger {
  rows: readonly LedgerRow[];
  totalInterest: Cents;
  totalPaid: Cents;
}

interface LedgerTerms {
  principal: Cents;
  periodicRate: number;
  /** A fixed amount, or a function of the period's opening balance and interest. */
  payment: Cents | ((openingBalance: Cents, interest: Cents) => Cents);
  /** The amount paid on top of payment `paymentNumber`, counted from 1. */
  getPrepayment?: (paymentNumber: number) => Cents;
}

/** The rate per period equivalent to `annualRate` compounded `compoundingsPerYear` times. */
export function getPeriodicRate(annualRate: number, compoundingsPerYear: number, periodsPerYear: number): number {
  if (compoundingsPerYear === periodsPerYear) return annualRate / periodsPerYear;
  return Math.expm1(Math.log1p(annualRate / compoundingsPerYear) * (compoundingsPerYear / periodsPerYear));
}

/** Inverts `getPeriodicRate`. */
export function getAnnualRate(periodicRate: number, compoundingsPerYear: number, periodsPerYear: number): number {
  return compoundingsPerYear * Math.expm1(Math.log1p(periodicRate) * (periodsPerYear / compoundingsPerYear));
}

/** (1 − (1 + i)^−n) / i. `expm1` and `log1p` keep it accurate for rates near zero. */
function getAnnuityFactor(periodicRate: number, periodCount: number): number {
  return periodicRate === 0 ? periodCount : -Math.expm1(-periodCount * Math.log1p(periodicRate)) / periodicRate;
}

/** The level payment, due at the end of each period, that repays `principal`. */
export function calculatePayment(principal: Cents, periodicRate: number, periodCount: number): Cents {
  return roundToCents(principal / getAnnuityFactor(periodicRate, periodCount));
}

/** The largest principal that `periodCount` payments repay. */
export function calculatePresentValue(payment: Cents, periodicRate: number, periodCount: number): Cents {
  return floorToCents(payment * getAnnuityFactor(periodicRate, periodCount));
}

/** Runs until the balance is zero. Payment number `periodCount`, if reached, clears whatever is left. */
export function buildLedger(terms: LedgerTerms, periodCount: number): Ledger {
  const { periodicRate, payment: scheduledPayment, getPrepayment } = terms;
  const rows: LedgerRow[] = [];
  let balance = terms.principal;
  let totalInterest = 0;
  // Sums of whole cents are exact, so this hot loop casts instead of calling the checked helpers.
  for (let paymentNumber = 1; balance > 0; paymentNumber++) {
    const interest = roundToCents(balance * periodicRate);
    const owing = balance + interest;
    let payment: number = typeof scheduledPayment === 'number' ? scheduledPayment : scheduledPayment(balance, interest);
    if (getPrepayment) payment += getPrepayment(paymentNumber);
    if (payment > owing || paymentNumber >= periodCount) payment = owing;
    balance = (owing - payment) as Cents;
    totalInterest += interest;
    rows.push({ payment: payment as Cents, interest, principal: (payment - interest) as Cents, balance });
  }
  return { rows, totalInterest: roundToCents(totalInterest), totalPaid: roundToCents(terms.principal + totalInterest) };
}

/** The level payment over `periodCount` periods, with its ledger. */
export function amortizeLoan(principal: Cents, periodicRate: number, periodCount: number): Ledger & { payment: Cents } {
  const payment = calculatePayment(principal, periodicRate, periodCount);
  return { payment, ...buildLedger({ principal, periodicRate, payment }, periodCount) };
}

export type Payoff =
  | ({ outcome: 'paidOff' } & Ledger)
  /** The first payment does not exceed `firstInterest`, so the balance never falls. */
  | { outcome: 'neverPaidOff'; firstInterest: Cents }
  | { outcome: 'exceedsLimit'; maxYears: number };

/** The ledger of a debt with no fixed end, such as a card or a line of credit. */
export function calculatePayoff(terms: LedgerTerms, periodsPerYear: number): Payoff {
  const [firstRow] = buildLedger(terms, 2).rows;
  if (firstRow && firstRow.principal <= 0) return { outcome: 'neverPaidOff', firstInterest: firstRow.interest };

  const maxPeriodCount = MAX_PAYOFF_YEARS * periodsPerYear;
  const ledger = buildLedger(terms, maxPeriodCount + 1);
  if (ledger.rows.length > maxPeriodCount) return { outcome: 'exceedsLimit', maxYears: MAX_PAYOFF_YEARS };
  return { outcome: 'paidOff', ...ledger };
}

/** The sums of `rows`, with the balance after the last. */
export function sumLedgerRows(rows: readonly LedgerRow[]): LedgerRow {
  let payment = 0;
  let interest = 0;
  for (const row of rows) {
    payment += row.payment;
    interest += row.interest;
  }
  return {
    payment: roundToCents(payment),
    interest: roundToCents(interest),
    principal: roundToCents(payment - interest),
    balance: rows.at(-1)?.balance ?? ZERO_CENTS,
  };
}
