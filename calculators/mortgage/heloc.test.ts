import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

// The lower of 65% × 800,000 and 80% × 800,000 − the balance.
test.each([
  [0, 520_000],
  [400_000, 240_000],
  [700_000, 0],
])('a balance of %d on a home of 800,000 leaves a limit of %d', (balance, limit) => {
  expect(calculateValues('heloc', { homeValue: 800_000, balance }).limit).toBe(limit);
});

test('the interest-only payment is a twelfth of the yearly interest', () => {
  expect(calculateValues('heloc', { amountDrawn: 50_000, rate: 6 }).interestPayment).toBe(250);
});

test('drawing more than the limit is refused', () => {
  expect(calculate('heloc', { homeValue: 800_000, balance: 400_000, amountDrawn: 240_001 }).errors).toHaveProperty(
    'amountDrawn',
  );
});
