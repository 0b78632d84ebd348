import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

test('monthly contributions grow at the monthly equivalent of the yearly return', () => {
  const expected = (500 * (1.06 ** 20 - 1)) / (1.06 ** (1 / 12) - 1);
  const values = calculateValues('tfsa-growth', {
    contribution: 500,
    frequency: 'monthly',
    years: 20,
    annualReturn: 6,
  });
  expect(values.finalBalance).toBeCloseTo(expected, 2);
});

test('contributions above the yearly limit are left out', () => {
  expect(calculateValues('tfsa-growth', { contribution: 1000, frequency: 'monthly', years: 2 }).totalDeposits).toBe(
    15_000,
  );
});

test('unused room admits contributions above the yearly limit', () => {
  const values = calculateValues('tfsa-growth', { contribution: 1000, frequency: 'monthly', years: 2, room: 50_000 });
  expect(values.totalDeposits).toBe(24_000);
});
