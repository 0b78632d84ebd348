import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

const RENTAL = { province: 'AB', employmentIncome: 80_000, rent: 24_000, mortgageInterest: 10_000, propertyTax: 4000 };

test('net rent is taxed in full, with no CPP', () => {
  // 10,000 × (20.5% + 10%)
  expect(calculateValues('rental-income', RENTAL)).toMatchObject({ netRent: 10_000, tax: 3050 });
});

test('personal use limits shared expenses but not those of the rented part', () => {
  // (24,000 − 14,000 × 40% − 1,000) × 50%
  expect(
    calculateValues('rental-income', { ...RENTAL, rentedShare: 40, directExpenses: 1000, ownershipShare: 50 }).netRent,
  ).toBe(8700);
});

test('a rental loss lowers the tax on other income', () => {
  expect(calculateValues('rental-income', { ...RENTAL, rent: 12_000 })).toMatchObject({ netRent: -2000, saving: 610 });
});

test('net rent attracts the health services fund in Quebec', () => {
  // 1% × (26,000 − 18,500)
  expect(calculateValues('rental-income', { ...RENTAL, province: 'QC', rent: 40_000 }).healthFund).toBe(75);
});
