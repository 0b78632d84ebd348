import type { ProvinceCode } from '@/constants/provinces';

import { countDaysBetween, createIsoDate, getCalendarYear, type IsoDate } from '../dates';
import { addAmounts, compareReturns, type ReturnComparison } from '../income-tax';
import { type Cents, multiplyCents, subtractCents } from '../money';
import { toPayrollYear } from './editions';
import { computeLumpSumWithholding, type LumpSumWithholding } from './lump-sum';
import { countDaysInYear, USUAL_PERIODS_PER_YEAR } from './pay-dates';
import { estimateYearToDate } from './pay-year';
import { computePaycheque, type Paycheque } from './paycheque';
import { createJob, toPayTerms } from './take-home';
import { computeTerritorialPayrollTax, type TerritorialPayrollTax } from './territorial-tax';

interface TerminationPay {
  province: ProvinceCode;
  salary: Cents;
  startDate: IsoDate;
  endDate: IsoDate;
  /** Employment income, which bears contributions. */
  payInLieu: Cents;
  /** Bears no contributions. */
  retiringAllowance: Cents;
  /** The part of `retiringAllowance` that is paid straight into an RRSP. */
  sentToRrsp: Cents;
  employmentIncome: Cents;
  otherIncome: Cents;
}

export interface TerminationTax {
  regularCheque: Paycheque;
  chequeWithPayInLieu: Paycheque;
  allowanceInCash: Cents;
  allowanceWithholding: LumpSumWithholding;
  comparison: ReturnComparison;
  payrollTax: TerritorialPayrollTax;
}

/** The salary earned in the calendar year of `endDate`. */
export function prorateSalary(salary: Cents, startDate: IsoDate, endDate: IsoDate): Cents {
  const year = getCalendarYear(endDate);
  const firstDay = getCalendarYear(startDate) === year ? startDate : createIsoDate(year, 1, 1);
  return multiplyCents(salary, (countDaysBetween(firstDay, endDate) + 1) / countDaysInYear(year));
}

/** Always uses the payroll year's rates: an `endDate` in another year is moved to the same day of that one. */
export function computeTerminationTax(pay: TerminationPay): TerminationTax {
  const { province, payInLieu, retiringAllowance, sentToRrsp, employmentIncome, otherIncome } = pay;
  const payDate = toPayrollYear(pay.endDate);
  const terms = toPayTerms(createJob({ province, salary: pay.salary }), USUAL_PERIODS_PER_YEAR.biweekly);
  const wasHiredThatYear = getCalendarYear(pay.startDate) === getCalendarYear(pay.endDate);
  const yearToDate = estimateYearToDate(terms, payDate, wasHiredThatYear ? pay.startDate : undefined);
  const allowanceInCash = subtractCents(retiringAllowance, sentToRrsp);
  const household = { province, person: { employmentIncome, otherIncome } };
  const amounts = { employmentIncome: payInLieu, otherIncome: retiringAllowance, rrspDeduction: sentToRrsp };
  return {
    regularCheque: computePaycheque({ ...terms, yearToDate }, payDate),
    chequeWithPayInLieu: computePaycheque({ ...terms, yearToDate, bonus: payInLieu }, payDate),
    allowanceInCash,
    allowanceWithholding: computeLumpSumWithholding(allowanceInCash, province, 'retiringAllowance'),
    comparison: compareReturns(household, addAmounts(household, amounts)),
    payrollTax: computeTerritorialPayrollTax(province, payInLieu),
  };
}
