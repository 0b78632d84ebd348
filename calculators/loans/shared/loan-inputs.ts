import { createOptions } from '@/calculators/model';
import { loanMessages } from '@/locales/calculators/loans/shared';

export const interestRateInput = { type: 'percent', label: loanMessages.interestRate } as const;

export const balanceInput = { type: 'money', label: loanMessages.balanceOwing, min: 1 } as const;

export const amountBorrowedInput = {
  type: 'money',
  label: loanMessages.amountBorrowed,
  example: 15_000,
  min: 1,
  quickValues: [5000, 10_000, 15_000, 25_000],
} as const;

export const termInput = {
  type: 'integer',
  unit: 'months',
  label: loanMessages.term,
  default: 60,
  min: 1,
  max: 360,
  quickValues: [36, 48, 60, 84],
} as const;

export const frequencyInput = {
  type: 'choice',
  label: loanMessages.frequency,
  options: createOptions(['monthly', 'biweekly', 'weekly'], loanMessages),
  default: 'monthly',
  control: 'picker',
} as const;

export const vehiclePriceInput = {
  type: 'money',
  label: loanMessages.vehiclePrice,
  help: loanMessages.vehiclePriceHelp,
  example: 40_000,
  min: 1,
  quickValues: [20_000, 30_000, 40_000, 60_000],
} as const;

export const vehicleTypeInput = {
  type: 'choice',
  label: loanMessages.vehicleType,
  options: createOptions(['passenger', 'zeroEmission', 'nonPassenger'], loanMessages),
  default: 'passenger',
  control: 'picker',
  showWhen: { province: 'BC' },
} as const;
