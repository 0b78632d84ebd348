import { buildLedger, calculatePayment, type Ledger, type LedgerRow } from '@/engine/amortization';
import { addCents, type Cents, ZERO_CENTS } from '@/engine/money';

import { findSmallestRate } from './rate-search';

export const PAYMENTS_PER_YEAR = { monthly: 12, biweekly: 26, weekly: 52 };

export type PaymentFrequency = keyof typeof PAYMENTS_PER_YEAR;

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
  return Math.round((monthCount * PAYMENTS_PER_YEAR[frequency]) / 12);
}

/** Unlike a mortgage, a consumer loan compounds at its payment frequency. */
export function calculateTermLoan(terms: TermLoanTerms): TermLoan {
  const { principal, annualRate, termMonths, frequency = 'monthly', extraPayment = ZERO_CENTS } = terms;
  const periodsPerYear = PAYMENTS_PER_YEAR[frequency];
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
