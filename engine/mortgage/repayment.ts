import { mortgageRulesTable } from '@/rates/mortgage-rules';

import {
  buildLedger,
  calculatePayment,
  getAnnualRate,
  getPeriodicRate,
  type Ledger,
  type LedgerRow,
  sumLedgerRows,
} from '../amortization';
import { addCalendarDays, addCalendarMonths, type IsoDate } from '../dates';
import { addCents, type Cents, divideCents, ZERO_CENTS } from '../money';
import { MONTHS_PER_YEAR } from '../periods';

export const PAYMENT_FREQUENCIES = [
  'monthly',
  'semiMonthly',
  'biweekly',
  'weekly',
  'acceleratedBiweekly',
  'acceleratedWeekly',
] as const;
export const COMPOUNDING_RULES = ['monthly', 'semiAnnual', 'everyPayment'] as const;

type PaymentFrequency = (typeof PAYMENT_FREQUENCIES)[number];
export type Compounding = (typeof COMPOUNDING_RULES)[number];

/** An accelerated payment is the monthly payment divided by `monthlyDivisor`. */
const FREQUENCY_RULES: Record<
  PaymentFrequency,
  { periodsPerYear: number; monthlyDivisor?: number; intervalDays?: number }
> = {
  monthly: { periodsPerYear: 12 },
  semiMonthly: { periodsPerYear: 24 },
  biweekly: { periodsPerYear: 26, intervalDays: 14 },
  weekly: { periodsPerYear: 52, intervalDays: 7 },
  acceleratedBiweekly: { periodsPerYear: 26, intervalDays: 14, monthlyDivisor: 2 },
  acceleratedWeekly: { periodsPerYear: 52, intervalDays: 7, monthlyDivisor: 4 },
};
const HALF_MONTH_DAYS = 15;

export interface MortgageTerms {
  principal: Cents;
  rate: number;
  /** May be fractional; it is rounded to a whole number of payments. */
  amortizationYears: number;
  /** Defaults to monthly. */
  frequency?: PaymentFrequency;
  /** Defaults to semi-annual, the rule for fixed rates. */
  compounding?: Compounding;
  prepayments?: Prepayments;
}

interface Prepayments {
  extraPerPayment: Cents;
  /** Paid with the last payment of every year. */
  annualLumpSum: Cents;
  lumpSum: Cents;
  /** `lumpSum` is paid after this many years; 0 means with the first payment. */
  lumpSumYear: number;
}

export interface PaymentPlan {
  principal: Cents;
  rate: number;
  frequency: PaymentFrequency;
  payment: Cents;
  periodicRate: number;
  periodsPerYear: number;
  compoundingsPerYear: number;
  periodCount: number;
  acceleration: { monthlyPayment: Cents; divisor: number } | null;
}

export type Repayment = PaymentPlan & Ledger;

export function calculatePaymentPlan(terms: MortgageTerms): PaymentPlan {
  const { principal, rate, amortizationYears, frequency = 'monthly', compounding = 'semiAnnual' } = terms;
  const { periodsPerYear, monthlyDivisor: divisor } = FREQUENCY_RULES[frequency];
  const compoundingsPerYear = {
    semiAnnual: mortgageRulesTable.fixedCompounding.timesPerYear,
    monthly: 12,
    everyPayment: periodsPerYear,
  }[compounding];
  const periodicRate = getPeriodicRate(rate, compoundingsPerYear, periodsPerYear);
  const periodCount = Math.round(amortizationYears * periodsPerYear);
  const acceleration = divisor
    ? { divisor, monthlyPayment: calculatePaymentPlan({ ...terms, frequency: 'monthly' }).payment }
    : null;
  const payment = acceleration
    ? divideCents(acceleration.monthlyPayment, acceleration.divisor)
    : calculatePayment(principal, periodicRate, periodCount);
  return {
    principal,
    rate,
    frequency,
    payment,
    periodicRate,
    periodsPerYear,
    compoundingsPerYear,
    periodCount,
    acceleration,
  };
}

export function hasPrepayments({ extraPerPayment, annualLumpSum, lumpSum }: Prepayments): boolean {
  return extraPerPayment + annualLumpSum + lumpSum > 0;
}

function createPrepaymentLookup(prepayments: Prepayments, periodsPerYear: number): (paymentNumber: number) => Cents {
  const { extraPerPayment, annualLumpSum, lumpSum, lumpSumYear } = prepayments;
  const lumpSumNumber = Math.max(1, lumpSumYear * periodsPerYear);
  const yearEndAmount = addCents(extraPerPayment, annualLumpSum);
  return (paymentNumber) => {
    const recurring = paymentNumber % periodsPerYear === 0 ? yearEndAmount : extraPerPayment;
    return paymentNumber === lumpSumNumber ? addCents(recurring, lumpSum) : recurring;
  };
}

export function amortizeMortgage(terms: MortgageTerms): Repayment {
  const plan = calculatePaymentPlan(terms);
  const { periodicRate, payment, periodsPerYear, periodCount } = plan;
  const getPrepayment = terms.prepayments && createPrepaymentLookup(terms.prepayments, periodsPerYear);
  return { ...plan, ...buildLedger({ principal: terms.principal, periodicRate, payment, getPrepayment }, periodCount) };
}

/** The totals of the first `yearCount` years, with the balance at their end. */
export function sumFirstYears({ rows, periodsPerYear }: Repayment, yearCount: number): LedgerRow {
  return sumLedgerRows(rows.slice(0, yearCount * periodsPerYear));
}

/** Year 0 gives the opening balance. */
export function getYearEndBalance({ principal, rows, periodsPerYear }: Repayment, year: number): Cents {
  if (year === 0) return principal;
  return rows[year * periodsPerYear - 1]?.balance ?? ZERO_CENTS;
}

/**
 * The amortization left after `elapsedYears`: the time that the regular payment needs to repay `balance`.
 * An accelerated payment is derived from the monthly one, so its amortization is measured on monthly payments.
 */
export function calculateYearsLeft(terms: MortgageTerms, balance: Cents, elapsedYears: number): number {
  const plan = calculatePaymentPlan(terms);
  const { payment, periodicRate, periodCount, periodsPerYear } = plan.acceleration
    ? calculatePaymentPlan({ ...terms, frequency: 'monthly' })
    : plan;
  const { rows } = buildLedger(
    { principal: balance, periodicRate, payment },
    periodCount - elapsedYears * periodsPerYear,
  );
  return rows.length / periodsPerYear;
}

export function countMonthsToPayoff({ rows, periodsPerYear }: Repayment): number {
  return Math.ceil((rows.length * MONTHS_PER_YEAR) / periodsPerYear);
}

/** The first payment falls one period after `startDate`. */
export function getPaymentDate(startDate: IsoDate, frequency: PaymentFrequency, paymentNumber: number): IsoDate {
  const { intervalDays } = FREQUENCY_RULES[frequency];
  if (intervalDays) return addCalendarDays(startDate, intervalDays * paymentNumber);
  if (frequency === 'monthly') return addCalendarMonths(startDate, paymentNumber);
  return addCalendarDays(
    addCalendarMonths(startDate, Math.floor(paymentNumber / 2)),
    (paymentNumber % 2) * HALF_MONTH_DAYS,
  );
}

/** The annual rate at which the payment covers only the interest on the opening balance. */
export function calculateTriggerRate({ principal, payment, compoundingsPerYear, periodsPerYear }: PaymentPlan): number {
  return getAnnualRate(payment / principal, compoundingsPerYear, periodsPerYear);
}
