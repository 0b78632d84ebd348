import { filingTable } from '@/rates/filing';

import { addCalendarDays, addCalendarMonths, countDaysBetween, type IsoDate } from './dates';
import { addCents, type Cents, multiplyCents, ZERO_CENTS } from './money';
import { DAYS_PER_YEAR } from './periods';
import { findLargestInteger } from './solver';

type PenaltyScale = typeof filingTable.lateFilingPenalty.first;

export interface LateReturn {
  balance: Cents;
  filingDeadline: IsoDate;
  filingDate: IsoDate;
  paymentDate: IsoDate;
  annualInterestRate: number;
  penaltyScale: PenaltyScale;
}

export interface AccruedInterest {
  principal: Cents;
  dayCount: number;
  amount: Cents;
}

/** A month late runs from the day after `deadline`: after April 30, the first one is complete on May 31. */
function countFullMonthsLate(deadline: IsoDate, filingDate: IsoDate, maxMonths: number): number {
  const firstLateDay = addCalendarDays(deadline, 1);
  const dayAfterFiling = addCalendarDays(filingDate, 1);
  return findLargestInteger(0, maxMonths, (months) => addCalendarMonths(firstLateDay, months) <= dayAfterFiling) ?? 0;
}

function accrueDailyInterest(
  principal: Cents,
  annualRate: number,
  dueDate: IsoDate,
  paymentDate: IsoDate,
): AccruedInterest {
  const dayCount = Math.max(0, countDaysBetween(dueDate, paymentDate));
  return { principal, dayCount, amount: multiplyCents(principal, (1 + annualRate / DAYS_PER_YEAR) ** dayCount - 1) };
}

export function calculateLateCharges(lateReturn: LateReturn) {
  const { balance, filingDeadline, filingDate, paymentDate, annualInterestRate, penaltyScale } = lateReturn;

  // The penalty applies only to tax that is still unpaid on the filing deadline.
  const penalizedBalance = filingDate > filingDeadline && paymentDate > filingDeadline ? balance : ZERO_CENTS;
  const monthCount = countFullMonthsLate(filingDeadline, filingDate, penaltyScale.maxMonths);
  const basePenalty = multiplyCents(penalizedBalance, penaltyScale.baseRate);
  const monthlyPenalty = multiplyCents(penalizedBalance, penaltyScale.monthlyRate * monthCount);
  const penalty = addCents(basePenalty, monthlyPenalty);

  // A penalty is assessed on filing, so it cannot be paid earlier.
  const penaltyPaymentDate = paymentDate > filingDate ? paymentDate : filingDate;
  const balanceInterest = accrueDailyInterest(balance, annualInterestRate, filingTable.deadlines.payment, paymentDate);
  const penaltyInterest = accrueDailyInterest(penalty, annualInterestRate, filingDeadline, penaltyPaymentDate);
  const interest = addCents(balanceInterest.amount, penaltyInterest.amount);

  return {
    penalizedBalance,
    monthCount,
    basePenalty,
    monthlyPenalty,
    penalty,
    balanceInterest,
    penaltyInterest,
    interest,
    totalOwing: addCents(balance, penalty, interest),
  };
}
