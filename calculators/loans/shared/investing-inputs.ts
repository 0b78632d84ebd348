import { MAX_PROJECTION_YEARS } from '@/calculators/model';
import { investingMessages } from '@/locales/calculators/loans/investing';

export const amountInvestedInput = {
  type: 'money',
  label: investingMessages.amountInvested,
  example: 10_000,
  quickValues: [5000, 10_000, 50_000, 100_000],
} as const;

export const yearsInput = {
  type: 'integer',
  unit: 'years',
  label: investingMessages.years,
  default: 20,
  min: 1,
  max: MAX_PROJECTION_YEARS,
  quickValues: [5, 10, 20, 30],
} as const;

export const savedInput = { type: 'money', label: investingMessages.saved } as const;
