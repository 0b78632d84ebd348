import { defineInputs, rejectInput, type Rejection, resolveAmount, type ValuesOf } from '@/calculators/model';
import { employmentIncomeInput } from '@/calculators/shared/income-inputs';
import { DEFAULT_PAY_DATE } from '@/calculators/shared/pay-frequency';
import type { ProvinceCode } from '@/constants/provinces';
import { type Cents, subtractCents } from '@/engine/money';
import { type Job, PAYROLL_YEAR } from '@/engine/payroll';
import { HOURS_PER_WEEK } from '@/engine/periods';
import { asMoney } from '@/lib/figure';
import { payMessages as messages } from '@/locales/calculators/pay/common';
import { reportMessages } from '@/locales/report';

export const salaryInput = { ...employmentIncomeInput, label: messages.salary } as const;

export const hourlyRateInput = {
  type: 'money',
  label: messages.hourlyRate,
  example: 25,
  max: 100_000,
  quickValues: [18, 20, 25, 30, 40],
} as const;

export const hoursPerWeekInput = {
  type: 'decimal',
  label: messages.hoursPerWeek,
  default: 40,
  min: 1,
  max: HOURS_PER_WEEK,
} as const;

export const firstPayDateInput = {
  type: 'date',
  label: messages.firstPayDate({ year: PAYROLL_YEAR }),
  help: messages.firstPayDateHelp,
  default: DEFAULT_PAY_DATE,
  showWhen: { frequency: ['weekly', 'biweekly'] },
} as const;

const amountInput = { type: 'money', group: messages.deductionsGroup } as const;
const planInput = {
  type: 'amountOrPercent',
  group: messages.deductionsGroup,
  quickPercents: [2, 3, 4, 5, 10],
} as const;

/** The terms of a job besides its salary. */
export const jobInputs = defineInputs({
  rrsp: { ...planInput, label: messages.rrsp },
  employerRrsp: { ...planInput, label: messages.employerRrsp },
  rpp: { ...planInput, label: messages.rpp },
  unionDues: { ...amountInput, label: messages.unionDues },
  nonCashBenefits: { ...amountInput, label: messages.nonCashBenefits, help: messages.nonCashBenefitsHelp },
  afterTaxDeductions: { ...amountInput, label: messages.afterTaxDeductions, help: messages.afterTaxDeductionsHelp },
  age: {
    type: 'integer',
    label: messages.age,
    help: messages.ageHelp,
    group: reportMessages.moreOptions,
    max: 120,
    nullable: true,
    profile: 'age',
  },
});

type JobValues = ValuesOf<typeof jobInputs> & { province: ProvinceCode };

/** The values that a link carries to another calculator with `jobInputs`. */
export function pickJobValues(values: JobValues): JobValues {
  const { province, rrsp, employerRrsp, rpp, unionDues, nonCashBenefits, afterTaxDeductions, age } = values;
  return { province, rrsp, employerRrsp, rpp, unionDues, nonCashBenefits, afterTaxDeductions, age };
}

export function toJob(values: JobValues, salary: Cents): Job {
  return {
    ...pickJobValues(values),
    salary,
    rrsp: resolveAmount(values.rrsp, salary),
    employerRrsp: resolveAmount(values.employerRrsp, salary),
    rpp: resolveAmount(values.rpp, salary),
  };
}

export function rejectNegativePay(inputKey: string, grossPay: Cents, netPay: Cents): Rejection {
  return rejectInput(inputKey, messages.deductionsExceedPay({ deductions: asMoney(subtractCents(grossPay, netPay)) }));
}
