import { type Line, type Rejection, rejectInput } from '@/calculators/model';
import { getContributionLabels } from '@/calculators/shared/contribution-labels';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { IN_QUEBEC } from '@/calculators/shared/province-conditions';
import type { OwnerPay } from '@/engine/business/owner-pay';
import type { TaxReturn } from '@/engine/income-tax';
import { type Cents, subtractCents } from '@/engine/money';
import { asNumber, asShortMoney } from '@/lib/figure';
import { corporationMessages } from '@/locales/calculators/business/corporation';
import { messages as payrollMessages } from '@/locales/calculators/business/payroll';
import { corporateTaxTable } from '@/rates/corporate-tax';

import { createRatedLine } from './lines';

export const paidHoursInput = {
  type: 'integer',
  unit: 'hours',
  label: corporationMessages.paidHours,
  help: corporationMessages.paidHoursHelp({ hours: asNumber(corporateTaxTable.quebecPaidHours.to) }),
  default: 2080,
  showWhen: IN_QUEBEC,
} as const;

export const profitInput = {
  type: 'money',
  label: corporationMessages.profit,
  help: corporationMessages.profitHelp,
  example: 150_000,
  min: 1,
  quickValues: [80_000, 100_000, 150_000, 250_000],
} as const;

/** What the owner pays personally. The lines subtract the return's `netCharges`. */
export function createPersonalChargeLines({ province, cpp, qpip, netCharges }: TaxReturn): Line[] {
  const labels = getContributionLabels(province);
  return [
    createMoneyLine(labels, 'cpp', cpp, { role: 'subtract', hideWhenZero: true }),
    createMoneyLine(labels, 'qpip', qpip, { role: 'subtract', hideWhenZero: true }),
    createMoneyLine(corporationMessages, 'personalTax', subtractCents(netCharges, cpp, qpip), { role: 'subtract' }),
  ];
}

/** Everything that the company and its owner pay out of the profit. */
export function createOwnerChargeLines({
  employerCost,
  corporateTax,
  personalReturn,
  territorialPayrollTax,
}: OwnerPay): Line[] {
  const options = { role: 'subtract', hideWhenZero: true } as const;
  return [
    createMoneyLine(corporationMessages, 'employerCost', employerCost, options),
    createRatedLine(
      corporationMessages,
      'corporateTax',
      [...corporateTax.federal.parts, ...corporateTax.provincial.parts],
      options,
    ),
    ...createPersonalChargeLines(personalReturn),
    createRatedLine(payrollMessages, 'territorialPayrollTax', [territorialPayrollTax], options),
  ];
}

export function rejectSalary(largestSalary: Cents): Rejection {
  const max = asShortMoney(largestSalary);
  return rejectInput('salary', corporationMessages.salaryTooHigh({ max }), {
    label: corporationMessages.useSalary({ max }),
    value: largestSalary,
  });
}
