import { createOptions, defineInputs, MAX_PROJECTION_YEARS } from '@/calculators/model';
import type { Cents } from '@/engine/money';
import { PERIODS_PER_YEAR } from '@/engine/periods';
import type { SavingsPlan } from '@/engine/registered/account-growth';
import { registeredMessages } from '@/locales/calculators/registered/shared';

export const planInputs = defineInputs({
  contribution: { type: 'money', label: registeredMessages.contribution },
  frequency: {
    type: 'choice',
    label: registeredMessages.frequency,
    options: createOptions(['weekly', 'biweekly', 'monthly', 'yearly'], registeredMessages),
    default: 'monthly',
  },
  balance: { type: 'money', label: registeredMessages.balance },
  years: {
    type: 'integer',
    label: registeredMessages.years,
    unit: 'years',
    min: 1,
    max: MAX_PROJECTION_YEARS,
    default: 25,
    quickValues: [5, 10, 20, 25, 30],
  },
  room: { type: 'money', label: registeredMessages.room, help: registeredMessages.roomHelp, nullable: true },
  pensionAdjustment: {
    type: 'money',
    label: registeredMessages.pensionAdjustment,
    help: registeredMessages.pensionAdjustmentHelp,
  },
  retirementTaxRate: {
    type: 'percent',
    label: registeredMessages.retirementTaxRate,
    help: registeredMessages.retirementTaxRateHelp,
    default: 25,
  },
});

export interface PlanValues {
  balance: Cents;
  contribution: Cents;
  frequency: keyof typeof PERIODS_PER_YEAR;
  annualReturn: number;
}

export function createSavingsPlan({ balance, contribution, frequency, annualReturn }: PlanValues): SavingsPlan {
  return {
    openingBalance: balance,
    contribution,
    periodsPerYear: PERIODS_PER_YEAR[frequency],
    annualRate: annualReturn,
  };
}
