import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

// FCAC gives 1,404.39 at 2.9% and 1,545.70 at 3.8%.
const RENEWAL = { balance: 300_000, rate: 2.9, newRate: 3.8, amortizationYears: 25 };

test('a blank current payment is derived from the current rate', () => {
  expect(calculateValues('mortgage-renewal', RENEWAL)).toMatchObject({
    currentPayment: 1404.39,
    payment: 1545.7,
    change: 141.31,
  });
});

test('an entered current payment replaces the estimate', () => {
  expect(calculateValues('mortgage-renewal', { ...RENEWAL, currentPayment: 1600 })).toMatchObject({
    change: -54.3,
    yearlyChange: -651.6,
  });
});
