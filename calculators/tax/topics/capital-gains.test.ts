import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

// In Alberta, income from 61,200 to 117,045 is taxed at 20.5% federally and 10% provincially.
const SALE = { province: 'AB', employmentIncome: 80_000, proceeds: 50_000, cost: 29_000, sellingCosts: 1000 };

test('half of the gain is taxed on top of other income', () => {
  expect(calculateValues('capital-gains', SALE)).toMatchObject({ gain: 20_000, taxableGain: 10_000, tax: 3050 });
});

test('the inclusion rate stays at one half above 250,000', () => {
  expect(calculateValues('capital-gains', { ...SALE, proceeds: 330_000 }).taxableGain).toBe(150_000);
});

test('losses of other years lower the taxable gain by half their amount', () => {
  // (10,000 − 4,000) × 30.5%
  expect(calculateValues('capital-gains', { ...SALE, earlierLosses: 8000 }).tax).toBe(1830);
});

test('a capital loss does not lower the tax on other income', () => {
  expect(calculateValues('capital-gains', { ...SALE, proceeds: 10_000 })).toMatchObject({ gain: -20_000, tax: 0 });
});

test('the lifetime exemption covers no more than its unused part', () => {
  // 5,000 is left, so 15,000 × 50% × 30.5%
  expect(calculateValues('capital-gains', { ...SALE, isExemptProperty: true, exemptionUsed: 1_270_000 }).tax).toBe(
    2287.5,
  );
});

test('losses of other years do not prevent the OAS recovery tax', () => {
  const pensioner = { employmentIncome: 0, age: 70, oasPension: 9000, otherIncome: 86_323 };
  // Net income goes 10,000 over the threshold of 95,323.
  expect(calculateValues('capital-gains', { ...SALE, ...pensioner, earlierLosses: 20_000 }).oasRepayment).toBe(1500);
});
