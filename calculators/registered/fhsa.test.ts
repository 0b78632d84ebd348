import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

const inputs = { frequency: 'yearly', province: 'AB', employmentIncome: 100_000, annualReturn: 5 };
const openAccount = { ...inputs, isAlreadyOpen: true, openingYear: 2023 };

test('five full years grow tax-free and save tax each year', () => {
  // 8,000 × (1.05^5 − 1) / 0.05, and 40,000 × (20.5% + 10%)
  const values = calculateValues('fhsa', { ...inputs, contribution: 8000, years: 5 });
  expect(values).toMatchObject({ finalBalance: 44_205.05, taxSaved: 12_200 });
});

test.each([
  { years: 1, totalDeposits: 8000 },
  { years: 10, totalDeposits: 40_000 },
])('contributions over $years years are capped at $totalDeposits', ({ years, totalDeposits }) => {
  expect(calculateValues('fhsa', { ...inputs, contribution: 12_000, years }).totalDeposits).toBe(totalDeposits);
});

test('room never exceeds 16,000 in a year', () => {
  expect(
    calculateValues('fhsa', { ...openAccount, contribution: 40_000, years: 1, unusedRoom: 32_000 }).totalDeposits,
  ).toBe(16_000);
});

test('earlier contributions count toward the lifetime limit', () => {
  expect(calculateValues('fhsa', { ...openAccount, contribution: 8000, pastContributions: 29_000 }).totalDeposits).toBe(
    11_000,
  );
});

test('saving past the fifteenth anniversary year is rejected', () => {
  // 2027 to 2039, for an account that closes in 2038.
  expect(calculate('fhsa', { ...openAccount, years: 13 }).errors.years).toContain('2038');
});
