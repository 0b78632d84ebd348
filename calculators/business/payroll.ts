import {
  createRateStep,
  defineCalculator,
  type Line,
  provinceInput,
  resolveAmount,
  type Section,
} from '@/calculators/model';
import { createWorking } from '@/calculators/shared/derivation-working';
import { prefixKeys } from '@/calculators/shared/line-keys';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { DEFAULT_PAY_DATE, payFrequencyInput } from '@/calculators/shared/pay-frequency';
import { IN_QUEBEC } from '@/calculators/shared/province-conditions';
import { CHARGE_RATE_GROUPS, getChargeLabel } from '@/calculators/shared/return-charges';
import type { ProvinceCode } from '@/constants/provinces';
import { calculateEmployerCost, type EmployerCost } from '@/engine/business/employer-cost';
import { calculateRemittances, type Remittance } from '@/engine/business/remittance';
import { addCents, divideCents, multiplyCents, sumAmounts } from '@/engine/money';
import { calculatePaycheque, PAYROLL_YEAR_END, PAYROLL_YEAR_START } from '@/engine/payroll';
import { PERIODS_PER_YEAR } from '@/engine/periods';
import { asMoney, asPercent } from '@/lib/figure';
import { messages } from '@/locales/calculators/business/payroll';
import { reportMessages } from '@/locales/report';

import { createRatedLine } from './shared/lines';

export const payroll = defineCalculator({
  id: 'payroll',
  inputs: {
    salary: {
      type: 'money',
      label: messages.salary,
      example: 60_000,
      min: 1,
      quickValues: [40_000, 60_000, 80_000, 100_000],
    },
    frequency: payFrequencyInput,
    province: provinceInput,
    otherPayroll: {
      type: 'money',
      label: messages.otherPayroll,
      help: messages.otherPayrollHelp,
      showWhen: { province: ['BC', 'MB', 'NL', 'ON', 'QC'] },
    },
    workersCompensation: {
      type: 'amountOrPercent',
      label: messages.workersCompensation,
      help: messages.workersCompensationHelp,
      default: { mode: 'percent', value: 0 },
      percentOf: 'salary',
    },
    benefits: {
      type: 'amountOrPercent',
      label: messages.benefits,
      help: messages.benefitsHelp,
      percentOf: 'salary',
      group: reportMessages.moreOptions,
    },
    payDate: {
      type: 'date',
      label: messages.payDate,
      default: DEFAULT_PAY_DATE,
      min: PAYROLL_YEAR_START,
      max: PAYROLL_YEAR_END,
      group: reportMessages.moreOptions,
    },
    isEiExempt: {
      type: 'switch',
      label: messages.isEiExempt,
      help: messages.isEiExemptHelp,
      group: reportMessages.moreOptions,
    },
    isPrimarySector: {
      type: 'switch',
      label: messages.isPrimarySector,
      showWhen: IN_QUEBEC,
      group: reportMessages.moreOptions,
    },
  },
  compute({ frequency, workersCompensation, benefits, payDate, ...employment }) {
    const { province, salary, isEiExempt } = employment;
    const cost = calculateEmployerCost(employment);
    const compensationCost = resolveAmount(workersCompensation, salary);
    const benefitsCost = resolveAmount(benefits, salary);
    const extraCost = addCents(cost.total, compensationCost, benefitsCost);
    const periodsPerYear = PERIODS_PER_YEAR[frequency];
    const wages = divideCents(salary, periodsPerYear);
    const cheque = calculatePaycheque({ province, periodsPerYear, isEiExempt, wages }, payDate);
    const remittances = calculateRemittances(cheque, cost.payrollTax.rate);
    const headline = createMoneyLine(messages, 'yearlyCost', addCents(salary, extraCost), { role: 'total' });

    return {
      headline,
      summary: messages.summary({ amount: asMoney(extraCost), share: asPercent(extraCost / salary) }),
      sideFigures: [
        createMoneyLine(messages, 'netPay', cheque.netPay),
        createMoneyLine(messages, 'remittancePerPay', sumAmounts(remittances)),
      ],
      sections: [
        {
          title: messages.yearSection,
          lines: [
            createMoneyLine(messages, 'salary', salary),
            ...createStatutoryLines(cost, province),
            createMoneyLine(messages, 'workersCompensation', compensationCost, { hideWhenZero: true }),
            createMoneyLine(messages, 'benefits', benefitsCost, { hideWhenZero: true }),
            headline,
          ],
        },
        ...remittances.map((remittance) => createRemittanceSection(remittance, province)),
      ],
      links: [
        {
          calculatorId: 'paycheque',
          label: messages.chequeLink,
          values: { province, payDate, grossPay: wages, periodsPerYear: String(periodsPerYear), eiExempt: isEiExempt },
        },
      ],
      assumptions: [
        messages.chequeAssumption,
        province === 'QC' ? messages.quebecAssumption : messages.payrollTaxAssumption,
      ],
    };
  },
});

function createStatutoryLines(cost: EmployerCost, province: ProvinceCode): Line[] {
  const { contributions, payrollTax, payrollTaxWithoutSalary } = cost;
  const payrollTaxSteps = [createRateStep(payrollTax.rate, payrollTax.base, payrollTax.amount)];
  if (payrollTaxWithoutSalary > 0) {
    payrollTaxSteps.push({
      label: messages.withoutEmployee,
      figure: asMoney(multiplyCents(payrollTaxWithoutSalary, -1)),
    });
  }
  return [
    ...(['cpp', 'ei', 'qpip'] as const).map((key) => ({
      key,
      label: getChargeLabel(key, province),
      figure: asMoney(contributions[key].amount),
      working: createWorking(contributions[key], CHARGE_RATE_GROUPS[key]),
      hideWhenZero: true,
    })),
    createMoneyLine(messages, province === 'QC' ? 'healthFund' : 'payrollTax', cost.addedPayrollTax, {
      working: { steps: payrollTaxSteps },
      hideWhenZero: true,
    }),
    createRatedLine(messages, 'labourStandards', [cost.labourStandards], { hideWhenZero: true }),
  ];
}

function createRemittanceSection({ recipient, items, amount: total }: Remittance, province: ProvinceCode): Section {
  const itemLines = items.map(({ item, amount }) => ({
    key: item,
    label: item === 'healthFund' || item === 'territorialPayrollTax' ? messages[item] : getChargeLabel(item, province),
    figure: asMoney(amount),
    note: ['cpp', 'ei', 'qpip'].includes(item) ? messages.bothShares : undefined,
    hideWhenZero: true,
  }));
  return {
    title: messages[recipient],
    lines: prefixKeys(recipient, [...itemLines, createMoneyLine(reportMessages, 'total', total, { role: 'total' })]),
  };
}
