import { defineInputs } from '@/calculators/model';
import { employmentIncomeInput } from '@/calculators/shared/income-inputs';
import { messages as childBenefitMessages } from '@/locales/calculators/tax/canada-child-benefit';
import { groupNames, inputMessages } from '@/locales/calculators/tax/return-inputs';
import { messages } from '@/locales/calculators/tax/rrsp-tax-savings';

import { OLDER_CHILD_AGE } from './shared/family-benefits';
import type { ReturnValues } from './shared/read-household';
import { returnInputs } from './shared/return-inputs';
import { childCountInput } from './topics/shared/benefit-report';

const {
  province,
  hasSpouse,
  spouseEmploymentIncome,
  children,
  childCareExpenses,
  unsubsidizedChildCare,
  ...otherInputs
} = returnInputs;
const childCount = { ...childCountInput, showWhen: { hasChildDetails: false } } as const;

/** The whole return is here, folded away, so that the saving and the balance are those of the user's own return. */
export const rrspInputs = defineInputs({
  contribution: {
    type: 'money',
    label: messages.contribution,
    example: 5000,
    quickValues: [1000, 2500, 5000, 10_000, 20_000],
  },
  ...otherInputs,
  employmentIncome: employmentIncomeInput,
  taxWithheld: { ...returnInputs.taxWithheld, group: groupNames.slips },
  quebecTaxWithheld: { ...returnInputs.quebecTaxWithheld, group: groupNames.slips },
  rrspDeduction: { ...returnInputs.rrspDeduction, label: messages.alreadyContributed },
  publicDrugPlan: { ...returnInputs.publicDrugPlan, group: groupNames.family },
  province,
  rrspRoom: { type: 'money', label: messages.rrspRoom, help: messages.rrspRoomHelp, nullable: true },
  hasSpouse: { ...hasSpouse, group: undefined },
  spouseEmploymentIncome: {
    ...spouseEmploymentIncome,
    label: inputMessages.ofSpouse({ label: employmentIncomeInput.label }),
    help: undefined,
    group: undefined,
  },
  childrenUnder6: { ...childCount, label: childBenefitMessages.under6, profile: 'childrenUnder6' },
  children6To17: { ...childCount, label: childBenefitMessages.age6to17, profile: 'children6To17' },
  hasChildDetails: {
    type: 'switch',
    label: messages.hasChildDetails,
    help: messages.hasChildDetailsHelp,
    group: groupNames.family,
  },
  children: { ...children, showWhen: { hasChildDetails: true } },
  childCareExpenses: { ...childCareExpenses, showWhen: { hasChildDetails: true } },
  unsubsidizedChildCare,
});

/** Each child takes the first age of their group, so that they stay in it for the benefit year. */
export function createChildrenFromCounts(childrenUnder6: number, children6To17: number): ReturnValues['children'] {
  return Array.from({ length: childrenUnder6 + children6To17 }, (_, index) => ({
    age: index < childrenUnder6 ? 0 : OLDER_CHILD_AGE,
    hasDisability: false,
  }));
}
