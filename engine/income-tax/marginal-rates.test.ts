import fc from 'fast-check';
import { expect, test } from 'vitest';

import { provinceArbitrary } from '@/test/support/arbitraries';

import { toCents, toDollars } from '../money';
import { createOrdinaryHousehold, findNextRateChange, getMarginalRate, listCombinedRateBands } from './marginal-rates';

test.each([
  { income: 58_522, rate: 0.22 },
  { income: 58_523, rate: 0.285 },
])('Alberta’s rate on the dollar after $income is $rate', ({ income, rate }) => {
  expect(getMarginalRate(createOrdinaryHousehold('AB', toCents(income))).combined).toBe(rate);
});

test.each([
  { key: 'otherIncome', rate: 0.5353 },
  { key: 'eligibleDividends', rate: 0.3934 },
  { key: 'nonEligibleDividends', rate: 0.4774 },
] as const)('Ontario’s top rate on $key is the published $rate', ({ key, rate }) => {
  expect(getMarginalRate(createOrdinaryHousehold('ON', toCents(400_000)), key).combined).toBeCloseTo(rate, 4);
});

test('the federal rate includes the basic amount’s phase-out once', () => {
  expect(getMarginalRate(createOrdinaryHousehold('AB', toCents(200_000))).federal).toBeCloseTo(0.2929, 4);
});

test('the rate on eligible dividends can be negative', () => {
  // 1.38 × (14% − 15.0198% + 5.05% − 10%)
  expect(getMarginalRate(createOrdinaryHousehold('ON', toCents(50_000)), 'eligibleDividends').combined).toBeCloseTo(
    -0.0824,
    4,
  );
});

test('Ontario’s health premium is reported apart from the combined rate', () => {
  expect(getMarginalRate(createOrdinaryHousehold('ON', toCents(72_300)))).toMatchObject({
    combined: 0.2965,
    healthLevy: 0.25,
  });
});

test('Quebec’s bands start at the federal and Quebec thresholds', () => {
  expect(listCombinedRateBands('QC').map(({ from }) => toDollars(from))).toEqual([
    0, 16_452, 18_952, 54_345, 58_523, 108_680, 117_045, 132_245, 181_440, 258_482,
  ]);
});

test.each([
  { province: 'MB', income: 40_000, threshold: 47_000 },
  { province: 'PE', income: 140_000, threshold: 142_520 },
  { province: 'PE', income: 190_000, threshold: 200_000 },
] as const)('the rate after $income in $province changes at $threshold', ({ province, income, threshold }) => {
  expect(findNextRateChange(province, toCents(income))).toBe(toCents(threshold));
});

test('any income has the rate and the ceiling of its band', () => {
  const dollarsArbitrary = fc.oneof(fc.nat(300_000), fc.nat(2_000_000), fc.nat(1_000_000_000));
  fc.assert(
    fc.property(provinceArbitrary, dollarsArbitrary, (province, dollars) => {
      const income = toCents(dollars);
      const band = listCombinedRateBands(province).find(({ upTo }) => upTo === null || income < upTo)!;
      fc.pre(income > band.from);
      expect(getMarginalRate(createOrdinaryHousehold(province, income)).combined).toBeCloseTo(
        band.rates.otherIncome,
        5,
      );
      expect(findNextRateChange(province, income)).toBe(band.upTo);
    }),
    { numRuns: 500 },
  );
});
