/** The sections of the rates screen. A line's working links to one of them. */
export const RATE_GROUP_IDS = [
  'federalBrackets',
  'provincialBrackets',
  'combinedRates',
  'personalAmounts',
  'dividendsAndGains',
  'pensionPlan',
  'employmentInsurance',
  'parentalInsurance',
  'payrollWithholding',
  'familyBenefits',
  'salesTax',
  'accountLimits',
  'oldAgeSecurity',
  'mortgageRules',
  'minimumWage',
  'keyDates',
] as const;

export type RateGroupId = (typeof RATE_GROUP_IDS)[number];
