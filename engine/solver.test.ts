import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findLargestInteger, findSmallestInteger } from './solver';

test('findSmallestInteger returns the threshold of a monotonic predicate', () => {
  fc.assert(
    fc.property(fc.nat(1e9), (threshold) => {
      expect(findSmallestInteger(0, 1e11, (candidate) => candidate >= threshold)).toBe(threshold);
    }),
  );
});

test('findLargestInteger returns the last value that passes', () => {
  expect(findLargestInteger(0, 1000, (candidate) => candidate ** 2 <= 1000)).toBe(31);
});

test('both searches return null when no value passes', () => {
  expect([findSmallestInteger(0, 9, () => false), findLargestInteger(0, 9, () => false)]).toEqual([null, null]);
});
