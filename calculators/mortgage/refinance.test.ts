import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

const REFINANCE = {
  balance: 100_000,
  rate: 5,
  newRate: 0,
  amortizationYears: 25,
  monthsLeft: 60,
  penalty: 700,
  fees: 300,
};

test('net savings are the interest avoided over the term, less the costs', () => {
  // FCAC's five-year interest: 60 × 581.605 − (100,000 − 88,507.50) = 23,403.80
  expect(calculateValues('refinance', REFINANCE).netSavings).toBeCloseTo(22_403.8, 0);
});

test('costs of 1,000 are repaid in the third month of about 412 of interest', () => {
  expect(calculateValues('refinance', REFINANCE).breakEvenMonths).toBe(3);
});

test('the same rate never breaks even', () => {
  const { netSavings, breakEvenMonths } = calculateValues('refinance', { ...REFINANCE, newRate: 5 });
  expect([netSavings, breakEvenMonths]).toEqual([-1000, undefined]);
});

test('a term longer than the amortization is refused', () => {
  expect(calculate('refinance', { ...REFINANCE, amortizationYears: 4 }).errors).toHaveProperty('monthsLeft');
});
