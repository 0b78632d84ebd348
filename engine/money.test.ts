import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createCentsArbitrary } from '@/test/support/arbitraries';

import { AmountOverflowError, ceilToCents, floorToCents, multiplyCents, roundToCents, toCents } from './money';

test('a product with a five-decimal rate rounds as exact integer arithmetic does', () => {
  fc.assert(
    fc.property(createCentsArbitrary(100_000_000), fc.nat(100_000), (amount, rateNumerator) => {
      const expected = Number((BigInt(amount) * BigInt(rateNumerator) + 50_000n) / 100_000n);
      expect(multiplyCents(amount, rateNumerator / 100_000)).toBe(expected);
    }),
    { numRuns: 5000 },
  );
});

test('every exact half cent of QST rounds up', () => {
  // An odd multiple of $20 × 9.975% ends in half a cent.
  for (let multiple = 1; multiple < 20_000; multiple += 2) {
    expect(multiplyCents(toCents(20 * multiple), 0.09975)).toBe((399 * multiple + 1) / 2);
  }
});

test('a negative half rounds away from zero', () => {
  expect(roundToCents(-199.5)).toBe(-200);
});

test('rounding never yields negative zero', () => {
  expect(roundToCents(-0.2)).toBe(0);
});

test('floor and ceiling ignore binary representation error', () => {
  expect([floorToCents(0.29 * 100), ceilToCents(0.07 * 100)]).toEqual([29, 7]);
});

test.each([1e15, Infinity])('%s cents overflows', (cents) => {
  expect(() => roundToCents(cents)).toThrow(AmountOverflowError);
});
