import { expect, test } from 'vitest';

import { calculate, calculateReport, calculateValues } from '@/test/support/calculate';

const SALE = {
  province: 'AB',
  employmentIncome: 80_000,
  proceeds: 500_000,
  purchasePrice: 400_000,
  purchaseDate: '2017-12-31',
  saleDate: '2026-01-01',
};

test('a home designated for every year is fully exempt', () => {
  expect(calculateValues('home-sale', SALE)).toMatchObject({ yearsOwned: 10, exemptGain: 100_000, tax: 0 });
});

test('the exemption counts one year more than is designated', () => {
  // (1 + 5) / 10 is exempt; 40,000 × 50% × (20.5% + 10%)
  expect(calculateValues('home-sale', { ...SALE, yearsDesignated: 5 })).toMatchObject({
    exemptGain: 60_000,
    tax: 6100,
  });
});

test('nothing is exempt when no year is designated', () => {
  expect(calculateValues('home-sale', { ...SALE, yearsDesignated: 0 }).taxableGain).toBe(50_000);
});

test('a co-owner reports their share of the gain', () => {
  expect(calculateValues('home-sale', { ...SALE, sellingCosts: 20_000, ownershipShare: 50 }).gain).toBe(40_000);
});

test.each([
  { purchaseDate: '2025-01-02', hasLifeEvent: false, exemptShare: 0 },
  { purchaseDate: '2025-01-02', hasLifeEvent: true, exemptShare: 100 },
  { purchaseDate: '2025-01-01', hasLifeEvent: false, exemptShare: 100 },
])('bought on $purchaseDate with hasLifeEvent $hasLifeEvent, $exemptShare% is exempt', ({ exemptShare, ...inputs }) => {
  expect(calculateValues('home-sale', { ...SALE, ...inputs }).exemptShare).toBe(exemptShare);
});

test('designating more years than were owned is rejected', () => {
  expect(calculate('home-sale', { ...SALE, yearsDesignated: 11 }).errors).toHaveProperty('yearsDesignated');
});

test('the chart of a long ownership has a point at the years designated', () => {
  const report = calculateReport('home-sale', { ...SALE, purchaseDate: '1997-06-01', yearsDesignated: 7 });
  expect(report.buildCharts!()).toMatchObject([{ xValues: expect.arrayContaining([7]) }]);
});
