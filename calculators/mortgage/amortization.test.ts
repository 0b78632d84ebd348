import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

test('100,000 at 5% over 25 years matches the FCAC payment', () => {
  expect(calculateValues('amortization', { balance: 100_000, rate: 5, amortizationYears: 25 }).payment).toBe(581.6);
});

test('a fractional amortization sets the payment count and payoff date', () => {
  expect(calculateValues('amortization', { amortizationYears: 2.5, startDate: '2027-01-15' })).toMatchObject({
    paymentCount: 30,
    payoffDate: '2029-07-15',
  });
});
