import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

const TOP_EARNER = { province: 'ON', employmentIncome: 400_000 };

test('eligible dividends are taxed at the published top Ontario rate', () => {
  expect(calculateValues('dividend-tax', { ...TOP_EARNER, eligibleDividends: 10_000 }).taxRate).toBeCloseTo(39.34, 2);
});

test('non-eligible dividends are taxed at the published top Ontario rate', () => {
  const values = calculateValues('dividend-tax', { ...TOP_EARNER, eligibleDividends: 0, nonEligibleDividends: 10_000 });
  expect(values.taxRate).toBeCloseTo(47.74, 2);
});

test('both credits apply to the grossed-up amount', () => {
  // 13,800 × 15.0198% and 13,800 × 10%
  const values = calculateValues('dividend-tax', { ...TOP_EARNER, eligibleDividends: 10_000 });
  expect(values).toMatchObject({ taxableDividends: 13_800, federalCredit: 2072.73, provincialCredit: 1380 });
});

test('the equivalent interest leaves as much after tax', () => {
  // Tax is 13,800 × (53.5296% − 25.0198%) = 3,934.35; 6,065.65 / (1 − 53.5296%) = 13,052.72
  expect(calculateValues('dividend-tax', { ...TOP_EARNER, eligibleDividends: 10_000 }).equivalentInterest).toBe(13_053);
});

test('the equivalent interest follows a change of bracket', () => {
  // Alberta: 1,380 × (30.5% − 15.0198% − 8.12%) = 101.57 of tax, and 380 × 5.5% = 20.90 above 117,045, leave 877.53.
  // The first 1,000 of interest leaves 695; the other 182.53 takes 182.53 / (1 − 36%) = 285.20.
  const values = calculateValues('dividend-tax', {
    province: 'AB',
    employmentIncome: 0,
    otherIncome: 116_045,
    eligibleDividends: 1000,
  });
  expect(values.equivalentInterest).toBe(1286);
});
