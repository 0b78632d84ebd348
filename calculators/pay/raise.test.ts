import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

test('a raise is kept after tax at the marginal rates', () => {
  // 5,200 × (1 − 20.5% − 10%), over 26 cheques
  const values = calculateValues('raise', { province: 'AB', salary: 100_000, raise: 5200 });
  expect(values).toMatchObject({ keptYearly: 3614, keptPerCheque: 139 });
});

test('a raise equal to inflation adds no buying power', () => {
  expect(calculateValues('raise', { salary: 70_000, raise: '3%', inflation: 3 }).realGain).toBe(0);
});

test('a pension contribution set as a percentage grows with the raise', () => {
  expect(calculateValues('raise', { salary: 70_000, raise: 2000, rpp: '5%' }).planContributions).toBe(100);
});
