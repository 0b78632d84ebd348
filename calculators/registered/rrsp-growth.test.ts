import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

const inputs = {
  contribution: 6000,
  frequency: 'yearly',
  years: 10,
  annualReturn: 5,
  province: 'AB',
  employmentIncome: 100_000,
};

test('the balance is the future value of the opening balance and the contributions', () => {
  // 20,000 × 1.05^10 + 6,000 × (1.05^10 − 1) / 0.05
  expect(calculateValues('rrsp-growth', { ...inputs, balance: 20_000 }).finalBalance).toBe(108_045.25);
});

test('the assumed tax rate comes off the whole balance', () => {
  expect(calculateValues('rrsp-growth', { ...inputs, annualReturn: 0, retirementTaxRate: 30 }).rrspAfterTax).toBe(
    42_000,
  );
});

test('a contribution within one bracket saves tax at that bracket’s rates', () => {
  // 6,000 × (20.5% + 10%)
  expect(calculateValues('rrsp-growth', inputs).firstYearTaxSaved).toBe(1830);
});

test('contributions are limited to current room plus each later year’s new room', () => {
  // 30,000 + 9 × (18% × 100,000 − 8,000)
  const values = calculateValues('rrsp-growth', {
    ...inputs,
    contribution: 20_000,
    room: 30_000,
    pensionAdjustment: 8000,
  });
  expect(values.totalDeposits).toBe(120_000);
});
