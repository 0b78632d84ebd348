import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

test('matches the five-year change in the 2025 annual review of Statistics Canada', () => {
  expect(calculateValues('inflation', { fromYear: 2020, toYear: 2025 }).totalChange).toBeCloseTo(19.9, 1);
});

test('converts back to an earlier year', () => {
  // The index is 100 in 2002 and 6.0 in 1914.
  expect(calculateValues('inflation', { amount: 100, fromYear: 2002, toYear: 1914 }).equivalent).toBe(6);
});

test('names the month that is used for a year with no average yet', () => {
  expect(calculate('inflation', { amount: 100, fromYear: 2002, toYear: 2026 }).text).toContain(
    '$170.00 in September 2026',
  );
});

test.each([1913, 2027])('rejects %i, which the index does not cover', (toYear) => {
  expect(calculate('inflation', { toYear }).errors).toEqual({ toYear: 'Enter a value from 1914 to 2026.' });
});

test('compounds a chosen rate forward', () => {
  // 1.02^10 = 1.218994
  expect(calculateValues('inflation', { direction: 'future', amount: 1000, years: 10 })).toMatchObject({
    futureCost: 1218.99,
    buyingPower: 820.35,
  });
});
