import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

test('the room runs to the next federal or provincial threshold', () => {
  // 20.5% + 10% until the federal threshold of 117,045, then 26% + 10%.
  expect(calculateValues('marginal-rate', { province: 'AB', taxableIncome: 100_000 })).toMatchObject({
    ordinary: 30.5,
    capitalGains: 15.25,
    roomToNextRate: 17_045,
    nextRate: 36,
  });
});

test('an income a few cents under a threshold has the lower rate', () => {
  expect(calculateValues('marginal-rate', { province: 'AB', taxableIncome: 117_044.5 })).toMatchObject({
    ordinary: 30.5,
    roomToNextRate: 0.5,
  });
});

test('the top band has no next threshold', () => {
  expect(calculateValues('marginal-rate', { province: 'AB', taxableIncome: 500_000 }).nextThreshold).toBeUndefined();
});

test('Quebec’s top rate of 53.305% reads as the published 53.31%', () => {
  expect(calculate('marginal-rate', { province: 'QC', taxableIncome: 300_000 }).text).toContain('53.31%');
});
