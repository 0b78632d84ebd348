import { createOptions } from '@/calculators/model';
import { createIsoDate } from '@/engine/dates';
import { PAY_FREQUENCIES, PAYROLL_YEAR } from '@/engine/payroll';
import { payMessages } from '@/locales/calculators/pay/common';

/** January 2 starts the usual 26 or 52 pays; January 1 would start 27 or 53. */
export const DEFAULT_PAY_DATE = createIsoDate(PAYROLL_YEAR, 1, 2);

export const payFrequencyInput = {
  type: 'choice',
  label: payMessages.frequency,
  options: createOptions(PAY_FREQUENCIES, payMessages),
  default: 'biweekly',
} as const;
