import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

test('a salary of 80,000 in Ontario', () => {
  // Federal: 12,405.97 − 14% × (16,452 + 3,519.45 + 1,123.07 + 1,501).
  // Ontario: 5,025.65 − 5.05% × (12,989 + 3,519.45 + 1,123.07) + 750.
  expect(calculateValues('income-tax', { province: 'ON', employmentIncome: 80_000 })).toMatchObject({
    taxableIncome: 79_073,
    federalTax: 9242.6,
    provincialTax: 4885.26,
    totalTax: 14_127.86,
    afterTaxIncome: 60_302.62,
    marginalRate: 29.65,
  });
});

test('after-tax income counts a capital gain in full', () => {
  // Half of 30,000 is below both basic amounts.
  expect(calculateValues('income-tax', { province: 'AB', employmentIncome: 0, capitalGains: 30_000 })).toMatchObject({
    taxableIncome: 15_000,
    afterTaxIncome: 30_000,
  });
});

test('Nunavut takes a payroll tax of 2% of pay', () => {
  expect(calculateValues('income-tax', { province: 'NU', employmentIncome: 80_000 }).payrollTax).toBe(1600);
});
