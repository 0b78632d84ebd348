import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

const ALBERTA_OFFERS = { provinceA: 'AB', provinceB: 'AB', salaryA: 100_000, salaryB: 110_000 };

test('a higher salary leads by its after-tax difference', () => {
  // 10,000 × (1 − 20.5% − 10%)
  expect(calculateValues('job-offers', ALBERTA_OFFERS).difference).toBe(6950);
});

test('an RRSP match and commuting costs can reverse the lead', () => {
  const { offerAValue, offerBValue } = calculateValues('job-offers', {
    ...ALBERTA_OFFERS,
    employerRrspA: '5%',
    costsB: 3000,
  });
  expect(offerAValue - offerBValue).toBeCloseTo(5000 + 3000 - 6950, 2);
});

test('each offer is taxed in its own province', () => {
  const values = calculateValues('job-offers', { provinceA: 'ON', salaryA: 80_000, provinceB: 'QC', salaryB: 80_000 });
  expect(values).toMatchObject({ offerAValue: 60_302.62, offerAQpip: 0, offerBQpip: 344 });
});

test('the lower offer is noted when it pays more per hour', () => {
  expect(calculate('job-offers', { ...ALBERTA_OFFERS, hoursPerWeekB: 50 }).text).toContain(
    'Offer A pays more for each hour',
  );
});
