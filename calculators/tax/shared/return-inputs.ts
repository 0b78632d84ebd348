import { defineInputs, provinceInput } from '@/calculators/model';
import { employmentIncomeInput } from '@/calculators/shared/income-inputs';
import { IN_QUEBEC } from '@/calculators/shared/province-conditions';
import { returnLineNames as lineNames } from '@/locales/calculators/return-lines';
import { groupNames, inputMessages as messages } from '@/locales/calculators/tax/return-inputs';

import { mainSlipInputs, otherSlipInputs } from './slip-inputs';
import { createSpouseInputs } from './spouse-inputs';
import {
  ageInput,
  benefitInputs,
  creditInputs,
  deductionInputs,
  incomeInputs,
  personalInputs,
} from './taxpayer-inputs';

const { family, deductionsAndCredits } = groupNames;

/** Everything that one adult can enter. */
export const taxpayerInputs = defineInputs({
  ...mainSlipInputs,
  ...otherSlipInputs,
  ...incomeInputs,
  ...benefitInputs,
  ...deductionInputs,
  ...creditInputs,
  ...personalInputs,
});

/** The whole return of a person or a couple. */
export const returnInputs = defineInputs({
  province: provinceInput,
  ...taxpayerInputs,
  publicDrugPlan: {
    type: 'switch',
    label: messages.publicDrugPlan,
    help: messages.publicDrugPlanHelp,
    showWhen: IN_QUEBEC,
  },
  hasSpouse: { type: 'switch', label: messages.hasSpouse, profile: 'hasSpouse', group: family },
  livesAlone: {
    type: 'switch',
    label: messages.livesAlone,
    help: messages.livesAloneHelp,
    showWhen: { ...IN_QUEBEC, hasSpouse: false },
    group: family,
  },
  ...createSpouseInputs(taxpayerInputs),
  children: {
    type: 'list',
    label: messages.children,
    rowLabel: messages.child,
    addLabel: messages.addChild,
    columns: { age: { ...ageInput, example: 5 }, hasDisability: { type: 'switch', label: messages.hasDisability } },
    maxRows: 20,
    group: family,
  },
  childCareExpenses: {
    type: 'money',
    label: lineNames.childCareDeduction,
    help: messages.childCareHelp,
    group: family,
  },
  unsubsidizedChildCare: {
    type: 'money',
    label: messages.unsubsidizedChildCare,
    help: messages.unsubsidizedChildCareHelp,
    showWhen: { ...IN_QUEBEC, childCareExpenses: { atLeast: 1 } },
    group: family,
  },
});

/** The short form for one person. Its keys are a subset of those of `returnInputs`. */
export const incomeMixInputs = defineInputs({
  employmentIncome: employmentIncomeInput,
  province: provinceInput,
  ...incomeInputs,
  rrspDeduction: { ...deductionInputs.rrspDeduction, group: deductionsAndCredits },
  fhsaDeduction: { ...deductionInputs.fhsaDeduction, group: deductionsAndCredits },
  rppContributions: { type: 'money', label: lineNames.rppContributions, group: deductionsAndCredits },
  unionDues: { type: 'money', label: lineNames.unionDues, group: deductionsAndCredits },
  otherDeductions: { ...deductionInputs.otherDeductions, group: deductionsAndCredits },
  donations: { ...creditInputs.donations, group: deductionsAndCredits },
  medicalExpenses: { type: 'money', label: messages.medicalExpenses, group: deductionsAndCredits },
  age: { ...personalInputs.age, group: deductionsAndCredits },
  pensionableMonths: { ...personalInputs.pensionableMonths, group: deductionsAndCredits },
});
