import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

// Three months' interest is 300,000 × 5% / 4 = 3,750.
const MORTGAGE = { balance: 300_000, rate: 5, monthsLeft: 24, lenderRate: 4 };

test.each([
  // 300,000 × 1% × 2
  [{}, 6000],
  [{ lenderRate: 6 }, 3750],
  // The comparison rate is 5.5% − (7% − 5%) = 3.5%.
  [{ method: 'posted', postedRate: 5.5, postedRateAtSigning: 7 }, 9000],
  [{ privilege: 50_000 }, 5000],
  [{ isChargeCapped: true }, 3750],
  [{ mortgageType: 'variable' }, 3750],
  [{ mortgageType: 'open' }, 0],
])('with %o the penalty is %d', (inputs, penalty) => {
  expect(calculateValues('mortgage-penalty', { ...MORTGAGE, ...inputs }).penalty).toBe(penalty);
});

test('a posted rate at signing below the contract rate is refused', () => {
  expect(
    calculate('mortgage-penalty', { ...MORTGAGE, method: 'posted', postedRateAtSigning: 4 }).errors,
  ).toHaveProperty('postedRateAtSigning');
});
