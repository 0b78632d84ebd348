import type { DonutChart, Line, Table } from '@/calculators/model';
import { getContributionLabels } from '@/calculators/shared/contribution-labels';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { createChargeLines } from '@/calculators/shared/return-charges';
import { createDifferenceLines } from '@/calculators/shared/return-difference';
import type { ProvinceCode } from '@/constants/provinces';
import { addCents, type Cents, divideCents, getExcess, subtractCents } from '@/engine/money';
import type { Job, PayChange, TakeHome } from '@/engine/payroll';
import { PERIODS_PER_YEAR } from '@/engine/periods';
import { asMoney } from '@/lib/figure';
import { payMessages as messages } from '@/locales/calculators/pay/common';
import type { Message } from '@/locales/message';

import { createPayrollTaxLine, OPTIONAL_DEDUCTION } from './lines';

export const AVERAGING_PERIODS = ['year', 'month', 'twoWeeks', 'week'] as const;

export const PERIOD_COUNTS = {
  year: 1,
  month: PERIODS_PER_YEAR.monthly,
  twoWeeks: PERIODS_PER_YEAR.biweekly,
  week: PERIODS_PER_YEAR.weekly,
};

/** From `salary` down to `netYearly`. */
export function createTakeHomeLines({ job, taxReturn, payrollTax, netPay }: TakeHome): Line[] {
  const benefitOptions = { role: 'info', hideWhenZero: true, note: messages.taxableNotPaid } as const;
  return [
    createMoneyLine(messages, 'salary', job.salary),
    ...createChargeLines(taxReturn, 'subtract'),
    createPayrollTaxLine(payrollTax),
    ...(['rrsp', 'rpp', 'unionDues', 'afterTaxDeductions'] as const).map((key) =>
      createMoneyLine(messages, key, job[key], OPTIONAL_DEDUCTION),
    ),
    createMoneyLine(messages, 'netYearly', netPay, { role: 'total' }),
    createMoneyLine(messages, 'employerRrsp', job.employerRrsp, benefitOptions),
    createMoneyLine(messages, 'nonCashBenefits', job.nonCashBenefits, benefitOptions),
  ];
}

/** The lines between a change in gross pay and the change in net pay. */
export function createPayChangeLines({ comparison, payrollTax, deductionChange }: PayChange): Line[] {
  return [
    ...createDifferenceLines(comparison, { direction: 'cost', role: 'subtract' }),
    createPayrollTaxLine(payrollTax),
    createMoneyLine(messages, 'planContributions', deductionChange, OPTIONAL_DEDUCTION),
  ];
}

export function listJobAssumptions({ province, rrsp, employerRrsp }: Job): Message[] {
  return [
    messages.singleAssumption,
    ...(province === 'QC' ? [messages.drugPlanAssumption] : []),
    ...(rrsp + employerRrsp > 0 ? [messages.rrspRoomAssumption] : []),
  ];
}

export function createPeriodTable({ job, netPay }: TakeHome): Table {
  return {
    title: messages.byPeriod,
    headings: [messages.period, messages.grossPay, messages.netPay],
    rows: AVERAGING_PERIODS.map((period) => ({
      label: messages[period],
      cells: [job.salary, netPay].map((amount) => asMoney(divideCents(amount, PERIOD_COUNTS[period]))),
    })),
  };
}

export interface PayShares {
  netPay: Cents;
  incomeTax: Cents;
  contributions: Cents;
  otherDeductions: Cents;
}

export const PAY_SHARE_KEYS = ['netPay', 'incomeTax', 'contributions', 'otherDeductions'] as const;

export function getPayShareLabel(key: keyof PayShares, province: ProvinceCode): Message {
  return key === 'contributions' ? getContributionLabels(province).all : messages[key];
}

/** Refundable credits count against income tax. */
export function getTakeHomeShares({ job, taxReturn, netPay }: TakeHome): PayShares {
  const contributions = addCents(taxReturn.cpp, taxReturn.ei, taxReturn.qpip);
  const otherDeductions = subtractCents(job.salary, taxReturn.netCharges, netPay);
  return { netPay, incomeTax: getExcess(taxReturn.netCharges, contributions), contributions, otherDeductions };
}

export function createPayDonut(shares: PayShares, grossPay: Cents, province: ProvinceCode): DonutChart {
  return {
    type: 'donut',
    title: messages.whereItGoes,
    slices: PAY_SHARE_KEYS.map((key) => ({ label: getPayShareLabel(key, province), figure: asMoney(shares[key]) })),
    centre: { figure: asMoney(grossPay, { decimals: 0 }), label: messages.grossPay },
  };
}
