import { defineInputs, provinceInput, type ValuesOf } from '@/calculators/model';
import { employmentIncomeInput } from '@/calculators/shared/income-inputs';
import type { Household } from '@/engine/income-tax';
import { returnLineNames } from '@/locales/calculators/return-lines';
import { inputMessages } from '@/locales/calculators/tax/return-inputs';
import { topicMessages } from '@/locales/calculators/tax/topics';
import { federalTaxTable } from '@/rates/federal-tax';

const group = topicMessages.situation;

export const earnerInputs = defineInputs({ employmentIncome: employmentIncomeInput, province: provinceInput });

export const spouseInputs = defineInputs({
  hasSpouse: { type: 'switch', label: inputMessages.hasSpouse, profile: 'hasSpouse' },
  spouseEmploymentIncome: {
    type: 'money',
    label: topicMessages.spouseEmploymentIncome,
    profile: 'spouseIncome',
    showWhen: { hasSpouse: true },
  },
});

export const situationInputs = defineInputs({
  spouseOtherIncome: { type: 'money', label: topicMessages.spouseOtherIncome, showWhen: { hasSpouse: true }, group },
  age: {
    type: 'integer',
    label: inputMessages.age({ year: federalTaxTable.taxYear }),
    max: 120,
    nullable: true,
    profile: 'age',
    group,
  },
  selfEmploymentIncome: { type: 'money', label: returnLineNames.selfEmploymentIncome, group },
  pensionIncome: { type: 'money', label: topicMessages.pensionIncome, group },
  oasPension: {
    type: 'money',
    label: returnLineNames.oasPension,
    showWhen: { age: { atLeast: federalTaxTable.ages.senior } },
    group,
  },
  otherIncome: { type: 'money', label: returnLineNames.otherIncome, help: topicMessages.otherIncomeHelp, group },
  rrspDeduction: { type: 'money', label: returnLineNames.rrspDeduction, group },
});

/** For calculators in which a spouse is a detail rather than a main input. */
export const householdInputs = defineInputs({
  ...earnerInputs,
  hasSpouse: { ...spouseInputs.hasSpouse, group },
  spouseEmploymentIncome: { ...spouseInputs.spouseEmploymentIncome, group },
  ...situationInputs,
});

export function toHousehold(values: ValuesOf<typeof householdInputs>): Household {
  const { age, employmentIncome, selfEmploymentIncome, pensionIncome, oasPension, otherIncome, rrspDeduction } = values;
  return {
    province: values.province,
    person: { age, employmentIncome, selfEmploymentIncome, pensionIncome, oasPension, otherIncome, rrspDeduction },
    spouse: values.hasSpouse
      ? { employmentIncome: values.spouseEmploymentIncome, otherIncome: values.spouseOtherIncome }
      : null,
  };
}
