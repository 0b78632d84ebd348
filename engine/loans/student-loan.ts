import type { ProvinceCode } from '@/constants/provinces';
import { loansTable } from '@/rates/loans';

import type { LedgerRow } from '../amortization';
import { type Cents, sumCents, ZERO_CENTS } from '../money';
import type { TermLoan } from './term-loan';

export function getProvincialStudentLoanRate(province: ProvinceCode, primeRate: number): number {
  const { marginOverPrime } = loansTable.provincialStudentLoans[province];
  return marginOverPrime === null ? 0 : Math.max(0, primeRate + marginOverPrime);
}

/** Adds two loans with the same frequency, payment by payment. */
export function combineLoans(first: TermLoan, second: TermLoan): TermLoan {
  const sumBothLoans = (getAmount: (loan: TermLoan) => Cents) => sumCents([first, second].map(getAmount));
  const sumColumn = (column: keyof LedgerRow, index: number) =>
    sumBothLoans((loan) => loan.rows[index]?.[column] ?? ZERO_CENTS);

  return {
    periodsPerYear: first.periodsPerYear,
    payment: sumBothLoans((loan) => loan.payment),
    totalInterest: sumBothLoans((loan) => loan.totalInterest),
    totalPaid: sumBothLoans((loan) => loan.totalPaid),
    rows: Array.from({ length: Math.max(first.rows.length, second.rows.length) }, (_, index) => ({
      payment: sumColumn('payment', index),
      interest: sumColumn('interest', index),
      principal: sumColumn('principal', index),
      balance: sumColumn('balance', index),
    })),
  };
}
