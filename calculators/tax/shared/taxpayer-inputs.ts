// One adult's inputs. Their keys are those of the engine's `Taxpayer`.
import { defineInputs, MAX_DOLLARS } from '@/calculators/model';
import { IN_QUEBEC } from '@/calculators/shared/province-conditions';
import { toCents } from '@/engine/money';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { asRate, asShortMoney } from '@/lib/figure';
import { returnMessages } from '@/locales/calculators/annual-return';
import { returnLineNames as lineNames } from '@/locales/calculators/return-lines';
import { groupNames, inputMessages as messages } from '@/locales/calculators/tax/return-inputs';
import { contributionsTable } from '@/rates/contributions';
import { federalTaxTable } from '@/rates/federal-tax';
import { quebecTaxTable } from '@/rates/quebec-tax';
import { registeredAccountsTable } from '@/rates/registered-accounts';

const { taxYear, ages, pensionSplitting, northernResidents, lifetimeExemption, tuitionLimits } = federalTaxTable;
const { cpp, qpp } = contributionsTable;

const income = { type: 'money', group: groupNames.income } as const;
const incomeOrLoss = { ...income, help: messages.afterExpensesHelp, min: -MAX_DOLLARS } as const;
const benefit = { type: 'money', group: groupNames.benefits } as const;
const deduction = { type: 'money', group: groupNames.deductions } as const;
const gainsDeduction = { ...deduction, showWhen: { capitalGains: { atLeast: 1 } } } as const;
const studyAmount = { type: 'money', group: groupNames.studies } as const;
const monthCount = { type: 'integer', max: MONTHS_PER_YEAR } as const;
const studyMonths = { ...monthCount, halfWidth: true, group: groupNames.studies } as const;

export const ageInput = { type: 'integer', label: messages.age({ year: taxYear }), max: 120 } as const;

export const personalInputs = defineInputs({
  age: { ...ageInput, nullable: true, profile: 'age', group: groupNames.family },
  pensionableMonths: {
    ...monthCount,
    label: messages.pensionableMonths({ plan: returnMessages.cpp }),
    help: messages.pensionableMonthsHelp,
    variants: [{ when: IN_QUEBEC, label: messages.pensionableMonths({ plan: returnMessages.qpp }) }],
    default: MONTHS_PER_YEAR,
    showWhen: [
      { age: { atLeast: cpp.firstAge, atMost: cpp.firstAge } },
      { age: { atLeast: cpp.optOutAge, atMost: cpp.lastAge } },
      { ...IN_QUEBEC, age: { atLeast: qpp.optOutAge, atMost: qpp.lastAge } },
    ],
    group: groupNames.family,
  },
  drugPlanMonths: {
    ...monthCount,
    label: messages.drugPlanMonths,
    help: messages.drugPlanMonthsHelp,
    default: MONTHS_PER_YEAR,
    showWhen: { publicDrugPlan: true },
    group: groupNames.family,
  },
});

export const incomeInputs = defineInputs({
  selfEmploymentIncome: { ...incomeOrLoss, label: lineNames.selfEmploymentIncome },
  interestIncome: { ...income, label: lineNames.interestIncome },
  eligibleDividends: { ...income, label: messages.eligibleDividends, help: messages.eligibleDividendsHelp },
  nonEligibleDividends: { ...income, label: messages.nonEligibleDividends, help: messages.nonEligibleDividendsHelp },
  capitalGains: { ...income, label: messages.capitalGains, help: messages.capitalGainsHelp },
  rentalIncome: { ...incomeOrLoss, label: lineNames.rentalIncome },
  otherIncome: { ...income, label: lineNames.otherIncome, help: messages.otherIncomeHelp },
});

export const benefitInputs = defineInputs({
  pensionIncome: { ...benefit, label: messages.pensionIncome },
  rrifIncome: { ...benefit, label: messages.rrifIncome },
  pensionSplit: {
    ...benefit,
    label: lineNames.splitPensionGiven,
    help: messages.pensionSplitHelp({ share: asRate(pensionSplitting.maxShare), age: ages.senior }),
    showWhen: { hasSpouse: true },
  },
  cppBenefits: { ...benefit, label: lineNames.cppBenefits },
  oasPension: { ...benefit, label: lineNames.oasPension },
  gisBenefits: { ...benefit, label: lineNames.gisBenefits },
  eiRegularBenefits: { ...benefit, label: messages.eiRegularBenefits, help: messages.eiRegularBenefitsHelp },
  eiOtherBenefits: { ...benefit, label: messages.eiOtherBenefits, help: messages.eiOtherBenefitsHelp },
  socialBenefits: { ...benefit, label: lineNames.socialBenefits },
});

export const deductionInputs = defineInputs({
  rrspDeduction: { ...deduction, label: lineNames.rrspDeduction },
  fhsaDeduction: { ...deduction, label: lineNames.fhsaDeduction, max: registeredAccountsTable.fhsa.lifetimeLimit },
  employmentExpenses: { ...deduction, label: lineNames.employmentExpenses },
  movingExpenses: { ...deduction, label: lineNames.movingExpenses },
  carryingCharges: { ...deduction, label: lineNames.carryingCharges },
  northernDeduction: {
    ...deduction,
    label: lineNames.northernDeduction,
    help: messages.northernDeductionHelp({
      perDay: asShortMoney(toCents(northernResidents.perDay)),
      perDayAlone: asShortMoney(toCents(northernResidents.perDaySoleClaimant)),
    }),
  },
  nonCapitalLosses: { ...deduction, label: lineNames.nonCapitalLosses },
  capitalLosses: { ...gainsDeduction, label: lineNames.capitalLosses, help: messages.capitalLossesHelp },
  exemptCapitalGains: {
    ...gainsDeduction,
    label: messages.exemptCapitalGains,
    help: messages.exemptCapitalGainsHelp,
    max: lifetimeExemption.maxGain,
  },
  otherDeductions: { ...deduction, label: lineNames.otherDeductions },
});

export const creditInputs = defineInputs({
  donations: { type: 'money', label: messages.donations, group: groupNames.credits },
  medicalExpenses: {
    type: 'money',
    label: messages.medicalExpenses,
    help: messages.medicalExpensesHelp,
    group: groupNames.credits,
  },
  isFirstHomeBuyer: { type: 'switch', label: messages.isFirstHomeBuyer({ year: taxYear }), group: groupNames.credits },
  hasDisability: { type: 'switch', label: messages.hasDisability, group: groupNames.credits },
  hasRelatedEmployer: {
    type: 'switch',
    label: messages.hasRelatedEmployer,
    help: messages.hasRelatedEmployerHelp,
    showWhen: {
      ...IN_QUEBEC,
      age: { atLeast: quebecTaxTable.careerExtension.minimumAge },
      employmentIncome: { atLeast: 1 },
    },
    group: groupNames.credits,
  },
  tuition: { ...studyAmount, label: messages.tuition },
  fullTimeStudyMonths: { ...studyMonths, label: messages.fullTimeStudyMonths },
  partTimeStudyMonths: { ...studyMonths, label: messages.partTimeStudyMonths },
  tuitionCarriedForward: { ...studyAmount, label: messages.tuitionCarriedForward, help: messages.carriedForwardHelp },
  provincialTuitionCarriedForward: { ...studyAmount, label: messages.provincialTuitionCarriedForward },
  tuitionFromChild: {
    ...studyAmount,
    label: messages.tuitionFromChild,
    help: messages.tuitionFromChildHelp({ max: asShortMoney(toCents(tuitionLimits.transferMax)) }),
  },
  studentLoanInterest: { ...studyAmount, label: messages.studentLoanInterest },
});
