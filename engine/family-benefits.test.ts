import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createCentsArbitrary } from '@/test/support/arbitraries';

import { calculateChildBenefit, calculateFamilyAllowance, calculateGroceriesBenefit } from './family-benefits';
import { toCents } from './money';

describe('Canada Child Benefit', () => {
  test.each([
    { childrenUnder6: 1, children6To17: 0, income: 45_000, expected: 7683.59 },
    { childrenUnder6: 2, children6To17: 0, income: 60_000, expected: 13_376 },
    { childrenUnder6: 0, children6To17: 3, income: 150_000, expected: 6800.76 },
    { childrenUnder6: 0, children6To17: 4, income: 200_000, expected: 6142.47 },
  ])('matches the CRA example at an income of $income', ({ income, expected, ...children }) => {
    expect(calculateChildBenefit({ ...children, familyNetIncome: toCents(income) }).yearly).toBe(toCents(expected));
  });

  test('five children use the reduction rate for four', () => {
    // 5 × 6,883 − 23% × 10,000
    const family = { childrenUnder6: 0, children6To17: 5, familyNetIncome: toCents(48_237) };
    expect(calculateChildBenefit(family).yearly).toBe(toCents(32_115));
  });

  test('the disability benefit is reduced at the rate for the number of disabled children', () => {
    // 2 × 6,883 − (6,022 + 5.7% × 10,000) + 3,480 − 3.2% × 10,000
    const family = { childrenUnder6: 0, children6To17: 2, disabledChildCount: 1, familyNetIncome: toCents(92_847) };
    expect(calculateChildBenefit(family).yearly).toBe(toCents(10_334));
  });

  test('shared custody pays half', () => {
    const family = { childrenUnder6: 1, children6To17: 0, sharedCustody: true, familyNetIncome: toCents(30_000) };
    expect(calculateChildBenefit(family).yearly).toBe(toCents(8157 / 2));
  });

  test('is never negative', () => {
    fc.assert(
      fc.property(
        createCentsArbitrary(900_000),
        fc.nat(6),
        fc.nat(6),
        (familyNetIncome, childrenUnder6, children6To17) => {
          const family = { familyNetIncome, childrenUnder6, children6To17, disabledChildCount: childrenUnder6 };
          expect(calculateChildBenefit(family).yearly).toBeGreaterThanOrEqual(0);
        },
      ),
    );
  });
});

describe('Groceries and Essentials Benefit', () => {
  test.each([
    { hasSpouse: false, childCount: 0, income: 15_000, expected: 513.72 },
    { hasSpouse: false, childCount: 1, income: 11_000, expected: 1124 },
    { hasSpouse: true, childCount: 2, income: 60_000, expected: 679.6 },
    { hasSpouse: true, childCount: 0, income: 70_000, expected: 0 },
  ])('matches the CRA payments chart at an income of $income', ({ income, expected, ...family }) => {
    expect(calculateGroceriesBenefit({ ...family, familyNetIncome: toCents(income) }).yearly).toBe(toCents(expected));
  });

  test('shared custody halves only the part paid for children', () => {
    // 679 without the child and 1,124 with: 679 + 445 / 2
    const family = { hasSpouse: false, childCount: 1, sharedCustody: true, familyNetIncome: toCents(30_000) };
    expect(calculateGroceriesBenefit(family).yearly).toBe(toCents(901.5));
  });
});

describe('Quebec Family Allowance', () => {
  test('a single parent has a supplement and a lower threshold', () => {
    // 3,068 + 1,077 − 4% × (54,032 − 44,032)
    const family = { hasSpouse: false, childCount: 1, familyNetIncome: toCents(54_032) };
    expect(calculateFamilyAllowance(family).yearly).toBe(toCents(3745));
  });

  test('a high income keeps the minimum and the school supplies supplement', () => {
    const family = { hasSpouse: true, childCount: 2, schoolAgeChildCount: 1, familyNetIncome: toCents(400_000) };
    expect(calculateFamilyAllowance(family).yearly).toBe(toCents(2 * 1221 + 127));
  });
});
