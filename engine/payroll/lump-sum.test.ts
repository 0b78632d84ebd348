import { expect, test } from 'vitest';

import { toCents } from '../money';
import { calculateLumpSumWithholding } from './lump-sum';

test.each([
  { payment: 5000, expected: 500 },
  { payment: 5000.01, expected: 1000 },
  { payment: 15_000, expected: 3000 },
  { payment: 20_000, expected: 6000 },
])('one rate applies to the whole of a $payment withdrawal', ({ payment, expected }) => {
  expect(calculateLumpSumWithholding(toCents(payment), 'ON', 'registeredPlan').total).toBe(toCents(expected));
});

test('Quebec withholds a flat 14% of an RRSP withdrawal, beside the halved federal rate', () => {
  expect(calculateLumpSumWithholding(toCents(20_000), 'QC', 'registeredPlan')).toEqual({
    federal: { rate: 0.15, amount: toCents(3000) },
    quebec: { rate: 0.14, amount: toCents(2800) },
    total: toCents(5800),
  });
});

test('Quebec withholds 19% of a retiring allowance above 5,000', () => {
  expect(calculateLumpSumWithholding(toCents(6000), 'QC', 'retiringAllowance').quebec?.amount).toBe(toCents(1140));
});
