import { createOptions, defineInputs, provinceInput, type ValuesOf } from '@/calculators/model';
import { salaryInput } from '@/calculators/pay/shared/pay-inputs';
import { IN_QUEBEC } from '@/calculators/shared/province-conditions';
import { messages } from '@/locales/calculators/pay/parental-leave';

import { claimDateInput } from '../ei-benefits/inputs';

export const parentalLeaveInputs = defineInputs({
  salary: {
    ...salaryInput,
    label: messages.birthParentSalary,
    variants: [{ when: { arrival: 'adoption' }, label: messages.firstParentSalary }],
    example: 60_000,
  },
  otherSalary: {
    type: 'money',
    label: messages.otherSalary,
    help: messages.otherSalaryHelp,
    profile: 'spouseIncome',
    showWhen: { soleParent: false },
  },
  otherWeeks: {
    type: 'integer',
    label: messages.otherWeeks,
    help: messages.otherWeeksHelp,
    unit: 'weeks',
    nullable: true,
    showWhen: { otherSalary: { atLeast: 1 } },
  },
  province: provinceInput,
  arrival: {
    type: 'choice',
    label: messages.arrival,
    options: createOptions(['birth', 'multipleBirth', 'adoption'], messages),
    default: 'birth',
  },
  soleParent: {
    type: 'switch',
    label: messages.soleParent,
    help: messages.soleParentHelp,
    showWhen: IN_QUEBEC,
  },
  claimDate: claimDateInput,
});

export type ParentalLeaveValues = ValuesOf<typeof parentalLeaveInputs>;
