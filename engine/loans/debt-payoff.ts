import { type LedgerRow, sumLedgerRows } from '../amortization';
import { addCents, type Cents, multiplyCents } from '../money';
import { roundToCents } from '../money';
import { MONTHS_PER_YEAR } from '../periods';
import type { TermLoan } from './term-loan';

interface Debt {
  balance: Cents;
  rate: number;
  minimumPayment: Cents;
}

interface PayoffTerms {
  debts: readonly Debt[];
  extraPayment: Cents;
  maxYears: number;
}

/** `avalanche` repays the highest rate first, `snowball` the smallest balance. */
export type PayoffStrategy = 'avalanche' | 'snowball';

export interface PayoffPlan extends TermLoan {
  /** In the order in which the debts are cleared. `month` counts from 1. */
  payoffs: { debtIndex: number; month: number }[];
}

interface OpenDebt {
  debtIndex: number;
  monthlyRate: number;
  minimumPayment: number;
  balance: number;
}

const COMPARATORS: Record<PayoffStrategy, (first: Debt, second: Debt) => number> = {
  avalanche: (first, second) => second.rate - first.rate || first.balance - second.balance,
  snowball: (first, second) => first.balance - second.balance || second.rate - first.rate,
};

export function calculateMonthlyInterest(balance: Cents, annualRate: number): Cents {
  return multiplyCents(balance, annualRate / MONTHS_PER_YEAR);
}

/**
 * Pays the same total every month, so the minimum of a cleared debt moves to the next one. Each minimum must cover its
 * debt's interest. Returns null when the debts outlast `maxYears`.
 */
export function planDebtPayoff(
  { debts, extraPayment, maxYears }: PayoffTerms,
  strategy: PayoffStrategy,
): PayoffPlan | null {
  const payment = addCents(extraPayment, ...debts.map((debt) => debt.minimumPayment));
  const rows: LedgerRow[] = [];
  const payoffs: PayoffPlan['payoffs'] = [];
  let openDebts: OpenDebt[] = debts
    .map((debt, debtIndex) => ({ ...debt, debtIndex, monthlyRate: debt.rate / MONTHS_PER_YEAR }))
    .sort(COMPARATORS[strategy]);

  while (openDebts.length > 0) {
    if (rows.length === maxYears * MONTHS_PER_YEAR) return null;
    rows.push(applyMonthlyPayment(openDebts, payment));
    for (const { debtIndex, balance } of openDebts) {
      if (balance === 0) payoffs.push({ debtIndex, month: rows.length });
    }
    openDebts = openDebts.filter((debt) => debt.balance > 0);
  }

  const totals = sumLedgerRows(rows);
  return {
    payment,
    periodsPerYear: MONTHS_PER_YEAR,
    rows,
    payoffs,
    totalInterest: totals.interest,
    totalPaid: totals.payment,
  };
}

/** Charges interest, pays each minimum, then spends the rest of `budget` in order. Mutates the balances. */
function applyMonthlyPayment(debts: readonly OpenDebt[], budget: Cents): LedgerRow {
  let unspent: number = budget;
  let totalInterest = 0;
  let totalBalance = 0;
  for (const debt of debts) {
    const interest = roundToCents(debt.balance * debt.monthlyRate);
    const minimumDue = Math.min(debt.minimumPayment, debt.balance + interest);
    debt.balance += interest - minimumDue;
    unspent -= minimumDue;
    totalInterest += interest;
  }
  for (const debt of debts) {
    const prepayment = Math.min(unspent, debt.balance);
    debt.balance -= prepayment;
    unspent -= prepayment;
    totalBalance += debt.balance;
  }
  return {
    payment: roundToCents(budget - unspent),
    interest: roundToCents(totalInterest),
    principal: roundToCents(budget - unspent - totalInterest),
    balance: roundToCents(totalBalance),
  };
}
