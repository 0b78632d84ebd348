import { createOptions, defineInputs, provinceInput, type ValuesOf } from '@/calculators/model';
import { jobInputs } from '@/calculators/pay/shared/pay-inputs';
import { IN_QUEBEC } from '@/calculators/shared/province-conditions';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { messages } from '@/locales/calculators/pay/self-employment';
import { returnLineNames } from '@/locales/calculators/return-lines';
import { reportMessages } from '@/locales/report';

const optionInput = { type: 'money', group: reportMessages.moreOptions } as const;

export const selfEmploymentInputs = defineInputs({
  revenue: {
    type: 'money',
    label: messages.revenue,
    help: messages.revenueHelp,
    example: 70_000,
    quickValues: [20_000, 40_000, 70_000, 100_000, 150_000],
  },
  expenses: { type: 'money', label: messages.expenses },
  province: provinceInput,
  privateDrugPlan: {
    type: 'switch',
    label: messages.privateDrugPlan,
    help: messages.privateDrugPlanHelp,
    showWhen: IN_QUEBEC,
  },
  salary: { type: 'money', label: messages.salary, help: messages.salaryHelp },
  invoice: { type: 'money', label: messages.invoice, group: messages.invoiceGroup, default: 1000 },
  salesTaxStatus: {
    type: 'choice',
    control: 'picker',
    label: messages.salesTaxStatus,
    group: messages.invoiceGroup,
    options: createOptions(['ifRequired', 'registered', 'exempt'], messages),
    default: 'ifRequired',
  },
  rrspDeduction: { ...optionInput, label: returnLineNames.rrspDeduction },
  otherIncome: { ...optionInput, label: returnLineNames.otherIncome },
  instalments: { ...optionInput, label: returnLineNames.instalments },
  age: jobInputs.age,
});

/** Quebec's public drug plan covers everyone who has no group plan. */
export function getDrugPlanMonths({
  province,
  privateDrugPlan,
}: Pick<SelfEmploymentValues, 'province' | 'privateDrugPlan'>): number {
  return province === 'QC' && !privateDrugPlan ? MONTHS_PER_YEAR : 0;
}

export type SelfEmploymentValues = ValuesOf<typeof selfEmploymentInputs>;
