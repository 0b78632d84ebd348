import { expect, test } from 'vitest';

import { toCents, ZERO_CENTS } from '../money';
import { calculateOwnerPay } from './owner-pay';

test('only income taxed at the general rate pays eligible dividends', () => {
  // 600,000 − 55,000 − 23,000 = 522,000 of dividends: 72,000 × 1.38 + 450,000 × 1.15
  const company = { province: 'AB', profit: toCents(600_000), paidHours: 0 } as const;
  expect(calculateOwnerPay(company, ZERO_CENTS, 'dividends').personalReturn.taxableIncome).toBe(toCents(616_860));
});
