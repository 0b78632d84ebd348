import { defineInputs, provinceInput, type ValuesOf } from '@/calculators/model';
import { DEFAULT_PAY_DATE } from '@/calculators/shared/pay-frequency';
import { IN_QUEBEC, OUTSIDE_QUEBEC } from '@/calculators/shared/province-conditions';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { payMessages } from '@/locales/calculators/pay/common';
import { inputMessages as messages } from '@/locales/calculators/pay/paycheque-inputs';
import type { Message } from '@/locales/message';

import { createDeductionWording, stubInputs } from './stub-inputs';

const PERIOD_COUNTS = ['52', '26', '24', '12', '53', '27', '22', '13', '10', '240'] as const;
const FREQUENCY_NAMES: Partial<Record<string, Message>> = {
  52: payMessages.weekly,
  53: payMessages.weekly,
  26: payMessages.biweekly,
  27: payMessages.biweekly,
  24: payMessages.semiMonthly,
  12: payMessages.monthly,
};
const periodOptions = PERIOD_COUNTS.map((value) => {
  const name = FREQUENCY_NAMES[value];
  return {
    value,
    label: name ? messages.namedFrequency({ name, total: value }) : messages.paysPerYear({ total: value }),
  };
});

const CLAIM_CODES = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9', '10', 'E'] as const;
const CLAIM_CODE_NAMES: Partial<Record<string, Message>> = {
  0: messages.noClaimCode,
  1: messages.basicClaimCode,
  E: messages.exemptClaimCode,
};
const claimCodeOptions = CLAIM_CODES.map((value) => ({
  value,
  label: CLAIM_CODE_NAMES[value] ?? messages.claimCode({ code: value }),
}));

const HAS_BONUS = { bonus: { atLeast: 1 } } as const;
const extraPay = { type: 'money', group: messages.extraPayGroup } as const;
const deduction = { type: 'money', group: messages.deductionsGroup } as const;
const yearToDate = {
  type: 'money',
  group: messages.yearToDateGroup,
  showWhen: { samePaySinceJanuary: false },
} as const;
const claimCode = { type: 'choice', group: messages.claimsGroup, options: claimCodeOptions, default: '1' } as const;
const claim = { type: 'money', group: messages.claimsGroup } as const;
const exemption = { type: 'switch', group: messages.exemptionsGroup } as const;

export const paychequeInputs = defineInputs({
  grossPay: {
    type: 'money',
    label: messages.grossPay,
    help: messages.grossPayHelp,
    example: 2500,
    quickValues: [1000, 1500, 2000, 3000, 4000],
  },
  periodsPerYear: { type: 'choice', label: payMessages.frequency, options: periodOptions, default: '26' },
  payDate: { type: 'date', label: messages.payDate, default: DEFAULT_PAY_DATE, todayShortcut: true },
  province: { ...provinceInput, label: messages.province },

  samePaySinceJanuary: {
    type: 'switch',
    group: messages.yearToDateGroup,
    label: messages.estimatesYearToDate,
    help: messages.estimatesYearToDateHelp,
  },
  ytdPensionable: {
    ...yearToDate,
    label: messages.ytdPensionable,
    variants: [{ when: IN_QUEBEC, label: messages.ytdPensionableQuebec }],
  },
  ytdInsurable: { ...yearToDate, label: messages.ytdInsurable },
  ytdCpp: { ...yearToDate, ...createDeductionWording('cpp', messages.paidSoFar), halfWidth: true },
  ytdCpp2: { ...yearToDate, ...createDeductionWording('cpp2', messages.paidSoFar), halfWidth: true },
  ytdEi: { ...yearToDate, ...createDeductionWording('ei', messages.paidSoFar), halfWidth: true },
  ytdQpip: {
    ...yearToDate,
    ...createDeductionWording('qpip', messages.paidSoFar),
    halfWidth: true,
    showWhen: { ...yearToDate.showWhen, ...IN_QUEBEC },
  },

  rrsp: { ...deduction, label: payMessages.rrsp },
  rpp: { ...deduction, label: payMessages.rpp },
  unionDues: { ...deduction, label: payMessages.unionDues },
  additionalTax: { ...deduction, label: messages.additionalTax },
  afterTaxDeductions: { ...deduction, label: payMessages.afterTaxDeductions, help: payMessages.afterTaxDeductionsHelp },

  bonus: { ...extraPay, label: messages.bonus },
  bonusRrsp: { ...extraPay, label: payMessages.sentToRrsp, showWhen: HAS_BONUS },
  retroactivePeriods: {
    ...extraPay,
    type: 'integer',
    label: messages.retroactivePeriods,
    help: messages.retroactivePeriodsHelp,
    max: 240,
    showWhen: HAS_BONUS,
  },
  earlierBonuses: { ...extraPay, label: messages.earlierBonuses, showWhen: HAS_BONUS },
  earlierBonusDeductions: {
    ...extraPay,
    label: messages.earlierBonusDeductions,
    help: messages.earlierBonusDeductionsHelp,
    showWhen: { earlierBonuses: { atLeast: 1 } },
  },
  cashTaxableBenefits: { ...extraPay, label: messages.cashTaxableBenefits },
  nonCashBenefits: { ...extraPay, label: payMessages.nonCashBenefits, help: payMessages.nonCashBenefitsHelp },
  quebecOnlyBenefits: {
    ...extraPay,
    label: messages.quebecOnlyBenefits,
    help: messages.quebecOnlyBenefitsHelp,
    showWhen: IN_QUEBEC,
  },
  employerRrsp: { ...extraPay, label: payMessages.employerRrsp },

  federalClaimCode: { ...claimCode, label: messages.federalClaimCode },
  federalClaim: { ...claim, label: messages.federalClaim, help: messages.claimHelp, nullable: true },
  provincialClaimCode: { ...claimCode, label: messages.provincialClaimCode, showWhen: OUTSIDE_QUEBEC },
  provincialClaim: {
    ...claim,
    label: messages.provincialClaim,
    help: messages.claimHelp,
    variants: [{ when: IN_QUEBEC, label: messages.quebecClaim, help: messages.quebecClaimHelp }],
    nullable: true,
  },
  dependants: {
    ...claim,
    type: 'integer',
    label: messages.dependants,
    help: messages.dependantsHelp,
    max: 20,
    step: 1,
    showWhen: { province: 'ON' },
  },
  northernDeduction: { ...claim, label: messages.northernDeduction },
  authorizedDeductions: { ...claim, label: messages.authorizedDeductions, help: messages.authorizedDeductionsHelp },
  labourFundPurchases: { ...claim, label: messages.labourFundPurchases, help: messages.labourFundPurchasesHelp },

  cppExempt: {
    ...exemption,
    label: messages.cppExempt,
    help: messages.cppExemptHelp,
    variants: [{ when: IN_QUEBEC, label: messages.qppExempt }],
  },
  pensionableMonths: {
    ...exemption,
    type: 'integer',
    label: messages.pensionableMonths,
    help: messages.pensionableMonthsHelp,
    default: MONTHS_PER_YEAR,
    min: 1,
    max: MONTHS_PER_YEAR,
    step: 1,
    showWhen: { cppExempt: false },
  },
  eiExempt: { ...exemption, label: messages.eiExempt },
  qpipExempt: { ...exemption, label: messages.qpipExempt, showWhen: IN_QUEBEC },

  ...stubInputs,
});

export type PaychequeValues = ValuesOf<typeof paychequeInputs>;
