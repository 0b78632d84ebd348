import { createOptions, defineInputs, type ValuesOf } from '@/calculators/model';
import { type Compounding, COMPOUNDING_RULES, PAYMENT_FREQUENCIES } from '@/engine/mortgage/repayment';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { frequencyNames, repaymentMessages as messages } from '@/locales/calculators/mortgage/repayment';
import { mortgageRulesTable } from '@/rates/mortgage-rules';

const MAX_TERM_YEARS = 10;
const amortizationRange = { unit: 'years', min: 1, max: mortgageRulesTable.lenderLimits.maxAmortizationYears } as const;

export const rateInput = { type: 'percent', label: messages.rate, example: 5, halfWidth: true } as const;

export const amortizationInput = {
  type: 'integer',
  label: messages.amortization,
  ...amortizationRange,
  default: 25,
  halfWidth: true,
} as const;

export const amortizationLeftInput = {
  type: 'decimal',
  label: messages.amortizationLeft,
  help: messages.amortizationLeftHelp,
  ...amortizationRange,
  example: 20,
} as const;

export const balanceInput = {
  type: 'money',
  label: messages.balance,
  min: 1,
  example: 400_000,
  quickValues: [200_000, 300_000, 400_000, 600_000],
} as const;

export const monthsLeftInput = {
  type: 'integer',
  label: messages.monthsLeft,
  unit: 'months',
  min: 1,
  max: MAX_TERM_YEARS * MONTHS_PER_YEAR,
  example: 36,
} as const;

export const frequencyInput = {
  type: 'choice',
  label: messages.frequency,
  help: messages.frequencyHelp,
  options: createOptions(PAYMENT_FREQUENCIES, frequencyNames),
  default: 'monthly',
} as const;

const group = messages.termsGroup;

export const termInput = {
  type: 'integer',
  label: messages.term,
  help: messages.termHelp,
  unit: 'years',
  min: 1,
  max: MAX_TERM_YEARS,
  default: 5,
  step: 1,
  group,
} as const;

export const rateTypeInputs = defineInputs({
  rateType: {
    type: 'choice',
    label: messages.rateType,
    options: createOptions(['fixed', 'variable'], messages),
    default: 'fixed',
    group,
  },
  variableCompounding: {
    type: 'choice',
    control: 'picker',
    label: messages.compounding,
    help: messages.compoundingHelp,
    options: createOptions(COMPOUNDING_RULES, messages),
    default: 'monthly',
    showWhen: { rateType: 'variable' },
    group,
  },
});

/** For calculators that have no other input in the group of `rateTypeInputs`. */
export const standaloneRateTypeInputs = defineInputs({
  rateType: { ...rateTypeInputs.rateType, group: messages.rateType },
  variableCompounding: { ...rateTypeInputs.variableCompounding, group: messages.rateType },
});

export function getCompounding({ rateType, variableCompounding }: ValuesOf<typeof rateTypeInputs>): Compounding {
  return rateType === 'fixed' ? 'semiAnnual' : variableCompounding;
}
