import { returnMessages } from '@/locales/calculators/annual-return';
import { returnLineNames } from '@/locales/calculators/return-lines';

export const employmentIncomeInput = {
  type: 'money',
  label: returnLineNames.employmentIncome,
  example: 80_000,
  quickValues: [40_000, 60_000, 80_000, 100_000, 150_000],
  profile: 'income',
} as const;

/** Ordinary income with no contributions attached, as `createOrdinaryHousehold` takes it. */
export const taxableIncomeInput = {
  ...employmentIncomeInput,
  label: returnMessages.taxableIncome,
  help: returnMessages.taxableIncomeHelp,
} as const;
