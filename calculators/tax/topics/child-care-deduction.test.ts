import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

const FAMILY = {
  province: 'AB',
  expenses: 15_000,
  employmentIncome: 100_000,
  hasSpouse: true,
  spouseEmploymentIncome: 90_000,
  children: [{ age: 6 }, { age: 7 }, { age: 17 }],
};

test('the lower earner deducts up to the limits for the children', () => {
  // (8,000 + 5,000) × (20.5% + 10%)
  expect(calculateValues('child-care-deduction', FAMILY)).toMatchObject({
    claimant: 'spouse',
    deduction: 13_000,
    saving: 3965,
  });
});

test('the deduction is limited to two thirds of earned income', () => {
  expect(calculateValues('child-care-deduction', { ...FAMILY, spouseEmploymentIncome: 9000 }).deduction).toBe(6000);
});

test('nothing is deductible when the lower earner has no work income', () => {
  expect(calculateValues('child-care-deduction', { ...FAMILY, spouseEmploymentIncome: 0 }).saving).toBe(0);
});

test('the deduction does not lower Quebec tax', () => {
  expect(calculateValues('child-care-deduction', { ...FAMILY, province: 'QC' }).provincialTax).toBe(0);
});

test('unsubsidized care earns the Quebec credit', () => {
  // 67% × 10,000
  expect(
    calculateValues('child-care-deduction', { ...FAMILY, province: 'QC', unsubsidizedExpenses: 10_000 })
      .quebecChildCareCredit,
  ).toBe(6700);
});
