import { registeredAccountsTable } from '@/rates/registered-accounts';

import { type Cents, divideCents, getExcess, minCents, subtractCents } from '../money';

const { repaymentYears, yearsToFirstRepayment, extendedGrace } = registeredAccountsTable.homeBuyersPlan;

export interface HbpRepayment {
  minimum: Cents;
  repaid: Cents;
  /** The part of `minimum` that was not repaid. It is taxed as income, and still lowers the balance. */
  shortfall: Cents;
  closingBalance: Cents;
}

export function getFirstHbpRepaymentYear(withdrawalYear: number): number {
  const hasExtendedGrace = withdrawalYear >= extendedGrace.firstYear && withdrawalYear <= extendedGrace.lastYear;
  return withdrawalYear + (hasExtendedGrace ? extendedGrace.yearsToFirstRepayment : yearsToFirstRepayment);
}

function calculateRepayment(balance: Cents, yearsLeft: number, plannedRepayment: Cents | null): HbpRepayment {
  const minimum = divideCents(balance, yearsLeft);
  const repaid = minCents(plannedRepayment ?? minimum, balance);
  const shortfall = getExcess(minimum, repaid);
  return { minimum, repaid, shortfall, closingBalance: subtractCents(balance, repaid, shortfall) };
}

/** One row a year until the balance is cleared. A null `plannedRepayment` repays each year's minimum. */
export function listHbpRepayments(
  withdrawal: Cents,
  plannedRepayment: Cents | null,
): [HbpRepayment, ...HbpRepayment[]] {
  let repayment = calculateRepayment(withdrawal, repaymentYears, plannedRepayment);
  const repayments: [HbpRepayment, ...HbpRepayment[]] = [repayment];
  for (let yearsLeft = repaymentYears - 1; yearsLeft > 0 && repayment.closingBalance > 0; yearsLeft--) {
    repayment = calculateRepayment(repayment.closingBalance, yearsLeft, plannedRepayment);
    repayments.push(repayment);
  }
  return repayments;
}
