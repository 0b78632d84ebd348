import type { ProvinceCode } from '@/constants/provinces';

import { calculateContributions } from '../contributions';
import { countDaysBetween, createIsoDate, getCalendarYear, type IsoDate } from '../dates';
import { addAmounts, compareReturns, type ReturnComparison } from '../income-tax';
import { addCents, type Cents, multiplyCents, subtractCents } from '../money';
import { PERIODS_PER_YEAR } from '../periods';
import { createRatedAmount, type RatedAmount } from '../rated-amount';
import { toPayrollYear } from './editions';
import { calculateLumpSumWithholding } from './lump-sum';
import { countDaysInYear } from './pay-dates';
import { estimateYearToDate } from './pay-year';
import { calculatePaycheque, type Paycheque } from './paycheque';
import { createJob, toPayTerms } from './take-home';
import { calculateTerritorialPayrollTax, type TerritorialPayrollTax } from './territorial-tax';

interface TerminationPay {
  province: ProvinceCode;
  salary: Cents;
  startDate: IsoDate;
  endDate: IsoDate;
  /** Employment income, which bears contributions. For Quebec tax and QPP, it is a retiring allowance. */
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
  /** Withheld besides the deductions of `chequeWithPayInLieu`. */
  flatTaxes: Record<'onPayInLieu' | 'onAllowance', RatedAmount[]>;
  comparison: ReturnComparison;
  payrollTax: TerritorialPayrollTax;
}

/** The salary earned in the calendar year of `endDate`. */
export function prorateSalary(salary: Cents, startDate: IsoDate, endDate: IsoDate): Cents {
  const year = getCalendarYear(endDate);
  const firstDay = getCalendarYear(startDate) === year ? startDate : createIsoDate(year, 1, 1);
  return multiplyCents(salary, (countDaysBetween(firstDay, endDate) + 1) / countDaysInYear(year));
}

function calculateFlatTaxes(pay: TerminationPay): TerminationTax['flatTaxes'] {
  const { province, payInLieu } = pay;
  const allowanceInCash = subtractCents(pay.retiringAllowance, pay.sentToRrsp);
  const { federal } = calculateLumpSumWithholding(allowanceInCash, province, 'retiringAllowance');
  // Both parts form one payment for Quebec, so their sum selects its rate.
  const { quebec } = calculateLumpSumWithholding(addCents(payInLieu, allowanceInCash), province, 'retiringAllowance');
  return {
    onPayInLieu: quebec ? [createRatedAmount(quebec.rate, payInLieu)] : [],
    onAllowance: (quebec ? [federal, quebec] : [federal]).map(({ rate }) => createRatedAmount(rate, allowanceInCash)),
  };
}

function compareTerminationReturns(pay: TerminationPay): ReturnComparison {
  const { province, employmentIncome, otherIncome } = pay;
  // Fixing the QPP withheld at what the salary owes keeps pay in lieu out of it.
  const cppWithheld =
    province === 'QC' ? calculateContributions(province, { employmentIncome }).cppOnEmployment.amount : null;
  const household = { province, person: { employmentIncome, otherIncome, cppWithheld } };
  const amounts = {
    employmentIncome: pay.payInLieu,
    otherIncome: pay.retiringAllowance,
    rrspDeduction: pay.sentToRrsp,
  };
  return compareReturns(household, addAmounts(household, amounts));
}

/** Always uses the payroll year's rates: an `endDate` in another year is moved to the same day of that one. */
export function calculateTerminationTax(pay: TerminationPay): TerminationTax {
  const { province, payInLieu } = pay;
  const payDate = toPayrollYear(pay.endDate);
  const terms = toPayTerms(createJob({ province, salary: pay.salary }), PERIODS_PER_YEAR.biweekly);
  const wasHiredThatYear = getCalendarYear(pay.startDate) === getCalendarYear(pay.endDate);
  const yearToDate = estimateYearToDate(terms, payDate, wasHiredThatYear ? pay.startDate : undefined);
  return {
    regularCheque: calculatePaycheque({ ...terms, yearToDate }, payDate),
    chequeWithPayInLieu: calculatePaycheque({ ...terms, yearToDate, bonus: payInLieu, isPayInLieu: true }, payDate),
    flatTaxes: calculateFlatTaxes(pay),
    comparison: compareTerminationReturns(pay),
    payrollTax: calculateTerritorialPayrollTax(province, payInLieu),
  };
}
