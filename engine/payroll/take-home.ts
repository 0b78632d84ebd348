// A job's result for a whole year, from the annual return rather than from withholding.
import type { ProvinceCode } from '@/constants/provinces';

import { calculatePremiumsOnPay, getPensionPlan } from '../contributions';
import { calculateReturn, compareReturns, type Household, type ReturnComparison, type TaxReturn } from '../income-tax';
import { addCents, type Cents, divideCents, roundToCents, subtractCents, toCents, ZERO_CENTS } from '../money';
import { findSmallestInteger } from '../solver';
import type { PayTerms } from './pay-input';
import { calculateTerritorialPayrollTax, type TerritorialPayrollTax } from './territorial-tax';

/** Amounts are for the year. */
export interface Job {
  province: ProvinceCode;
  salary: Cents;
  nonCashBenefits: Cents;
  employerRrsp: Cents;
  rrsp: Cents;
  rpp: Cents;
  unionDues: Cents;
  afterTaxDeductions: Cents;
  age: number | null;
}

export interface TakeHome {
  job: Job;
  taxReturn: TaxReturn;
  payrollTax: TerritorialPayrollTax;
  netPay: Cents;
}

export interface PayChange {
  comparison: ReturnComparison;
  grossChange: Cents;
  payrollTax: TerritorialPayrollTax;
  /** Plan contributions, dues and after-tax deductions. */
  deductionChange: Cents;
  netChange: Cents;
}

const MAX_SOLVED_INCOME = toCents(1_000_000_000);

export function createJob(terms: Pick<Job, 'province' | 'salary'> & Partial<Job>): Job {
  return {
    nonCashBenefits: ZERO_CENTS,
    employerRrsp: ZERO_CENTS,
    rrsp: ZERO_CENTS,
    rpp: ZERO_CENTS,
    unionDues: ZERO_CENTS,
    afterTaxDeductions: ZERO_CENTS,
    age: null,
    ...terms,
  };
}

function getEmploymentIncome({ salary, nonCashBenefits, employerRrsp }: Job): Cents {
  return addCents(salary, nonCashBenefits, employerRrsp);
}

function sumOwnDeductions({ rrsp, rpp, unionDues, afterTaxDeductions }: Job): Cents {
  return addCents(rrsp, rpp, unionDues, afterTaxDeductions);
}

function toHousehold(job: Job): Household {
  const { province, salary, age, unionDues } = job;
  // Benefits in kind are not insurable, so the premiums are those on the salary alone.
  const premiums = calculatePremiumsOnPay(province, { employmentIncome: salary });
  return {
    province,
    person: {
      age,
      employmentIncome: getEmploymentIncome(job),
      eiWithheld: roundToCents(premiums.ei.amount),
      qpipWithheld: roundToCents(premiums.qpip.amount),
      rrspDeduction: addCents(job.rrsp, job.employerRrsp),
      rppContributions: job.rpp,
      unionDues,
    },
  };
}

export function calculateTakeHome(job: Job): TakeHome {
  const taxReturn = calculateReturn(toHousehold(job)).person;
  const payrollTax = calculateTerritorialPayrollTax(job.province, getEmploymentIncome(job));
  const netPay = subtractCents(job.salary, taxReturn.netCharges, payrollTax.amount, sumOwnDeductions(job));
  return { job, taxReturn, payrollTax, netPay };
}

/** Both jobs must be in the same province. */
export function calculatePayChange(before: Job, after: Job): PayChange {
  const comparison = compareReturns(toHousehold(before), toHousehold(after));
  const grossChange = subtractCents(after.salary, before.salary);
  const incomeChange = subtractCents(getEmploymentIncome(after), getEmploymentIncome(before));
  const payrollTax = calculateTerritorialPayrollTax(after.province, incomeChange);
  const deductionChange = subtractCents(sumOwnDeductions(after), sumOwnDeductions(before));
  const netChange = subtractCents(grossChange, comparison.change.netCharges, payrollTax.amount, deductionChange);
  return { comparison, grossChange, payrollTax, deductionChange, netChange };
}

export function calculateExtraPay(job: Job, extraPay: Cents, sentToRrsp = ZERO_CENTS): PayChange {
  return calculatePayChange(job, {
    ...job,
    salary: addCents(job.salary, extraPay),
    rrsp: addCents(job.rrsp, sentToRrsp),
  });
}

/**
 * A gross amount whose net reaches `targetNet` where one cent less does not, or null when none does. The search
 * brackets a crossing, so it does not need the net to rise at every step.
 */
export function findGrossForNet(targetNet: Cents, getNet: (gross: Cents) => Cents): Cents | null {
  const reachesTarget = (gross: Cents) => getNet(gross) >= targetNet;
  const usualLimit = roundToCents(Math.min(Math.max(0, 2 * targetNet), MAX_SOLVED_INCOME));
  return (
    findSmallestInteger(ZERO_CENTS, usualLimit, reachesTarget) ??
    findSmallestInteger(usualLimit, MAX_SOLVED_INCOME, reachesTarget)
  );
}

/** Spreads the job evenly over the year's cheques. */
export function toPayTerms(job: Job, periodsPerYear: number): PayTerms {
  const { firstAge, lastAge } = getPensionPlan(job.province);
  const toPeriodAmount = (amount: Cents) => divideCents(amount, periodsPerYear);
  return {
    province: job.province,
    periodsPerYear,
    wages: toPeriodAmount(job.salary),
    nonCashBenefits: toPeriodAmount(job.nonCashBenefits),
    employerRrsp: toPeriodAmount(job.employerRrsp),
    planContributions: addCents(toPeriodAmount(job.rrsp), toPeriodAmount(job.rpp)),
    unionDues: toPeriodAmount(job.unionDues),
    afterTaxDeductions: toPeriodAmount(job.afterTaxDeductions),
    isCppExempt: job.age !== null && (job.age < firstAge || job.age > lastAge),
  };
}
