import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

test('the minimum is one fifteenth of the withdrawal', () => {
  expect(calculateValues('home-buyers-plan', { withdrawal: 60_000 }).minimum).toBe(4000);
});

test.each([
  { withdrawalYear: 2021, firstYear: 2023 },
  { withdrawalYear: 2022, firstYear: 2027 },
  { withdrawalYear: 2026, firstYear: 2031 },
  { withdrawalYear: 2028, firstYear: 2033 },
  { withdrawalYear: 2029, firstYear: 2031 },
])('a withdrawal in $withdrawalYear is first repaid for $firstYear', ({ withdrawalYear, firstYear }) => {
  expect(calculateValues('home-buyers-plan', { withdrawalYear })).toMatchObject({
    firstYear,
    lastYear: firstYear + 14,
  });
});

test('a shortfall is taxed as income', () => {
  // (2,000 − 500) × (20.5% + 10%)
  const inputs = { withdrawal: 30_000, plannedRepayment: 500, employmentIncome: 90_000, province: 'AB' };
  expect(calculateValues('home-buyers-plan', inputs)).toMatchObject({ shortfall: 1500, taxOnShortfall: 457.5 });
});

test('repaying more than the minimum ends the plan sooner', () => {
  const inputs = { withdrawal: 30_000, withdrawalYear: 2026, plannedRepayment: 10_000 };
  expect(calculateValues('home-buyers-plan', inputs).lastYear).toBe(2033);
});

test('a withdrawal above 60,000 is rejected', () => {
  expect(calculate('home-buyers-plan', { withdrawal: 60_001 }).errors).toHaveProperty('withdrawal');
});
