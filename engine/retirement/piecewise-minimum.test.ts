import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { findPiecewiseMinimum } from './piecewise-minimum';

const GRID = [0, 1000, 2000, 3000, 4000, 5000];

test('finds a single breakpoint anywhere in the range', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 5000 }), (breakpointX) => {
      expect(findPiecewiseMinimum((x) => Math.max(3 * (breakpointX - x), x - breakpointX), GRID, 1)).toBe(breakpointX);
    }),
  );
});

test('resolves an interior breakpoint in three evaluations beyond the grid', () => {
  const getCost = vi.fn((x: number) => Math.abs(x - 2700));
  findPiecewiseMinimum(getCost, GRID, 1);
  expect(getCost).toHaveBeenCalledTimes(GRID.length + 3);
});

test('refines a local minimum that is not the lowest on the grid', () => {
  const getCost = (x: number) => Math.min(Math.abs(x - 1000) + 100, Math.abs(x - 3600));
  expect(findPiecewiseMinimum(getCost, GRID, 1)).toBe(3600);
});
