import { buildLedger, calculatePayment, type Ledger, type LedgerRow } from '../amortization';
import { addCents, type Cents, ZERO_CENTS } from '../money';
import { MONTHS_PER_YEAR, PERIODS_PER_YEAR } from '../periods';
import { findSmallestRate } from './rate-search';

export type PaymentFrequency = 'monthly' | 'biweekly' | 'weekly';

export interface TermLoanTerms {
  principal: Cents;
  annualRate: number;
  termMonths: number;
  frequency?: PaymentFrequency;
  /** Added to every payment. */
  extraPayment?: Cents;
}

export interface TermLoan extends Ledger {
  /** The regular payment, any extra included. */
  payment: Cents;
  periodsPerYear: number;
}

export function countPeriods(monthCount: number, frequency: PaymentFrequency): number {
  return Math.round((monthCount * PERIODS_PER_YEAR[frequency]) / MONTHS_PER_YEAR);
}

/** Unlike a mortgage, a consumer loan compounds at its payment frequency. */
export function calculateTermLoan(terms: TermLoanTerms): TermLoan {
  const { principal, annualRate, termMonths, frequency = 'monthly', extraPayment = ZERO_CENTS } = terms;
  const periodsPerYear = PERIODS_PER_YEAR[frequency];
  const periodicRate = annualRate / periodsPerYear;
  const periodCount = countPeriods(termMonths, frequency);
  const payment = addCents(calculatePayment(principal, periodicRate, periodCount), extraPayment);
  return { payment, periodsPerYear, ...buildLedger({ principal, periodicRate, payment }, periodCount) };
}

function discountPayments(rows: readonly LedgerRow[], periodicRate: number): number {
  return rows.reduceRight((value, { payment }) => (value + payment) / (1 + periodicRate), 0);
}

/** The nominal yearly rate at which the payments are worth `cashReceived`, or null if it is out of range. */
export function calculateApr({ rows, periodsPerYear }: TermLoan, cashReceived: Cents): number | null {
  return findSmallestRate(0, (rate) => discountPayments(rows, rate / periodsPerYear) <= cashReceived);
}
