import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { BUYER_HISTORIES } from '@/engine/mortgage/buyer';
import { createFormatter } from '@/lib/formatter';
import { provinceArbitrary } from '@/test/support/arbitraries';
import { calculate, calculateReport, calculateValues } from '@/test/support/calculate';

const ID = 'new-home-rebate';

describe('federal rebate', () => {
  test.each([
    ['repeat', 300_000, 5400],
    ['repeat', 400_000, 3150],
    ['repeat', 450_000, 0],
    ['neverOwned', 350_000, 17_500],
    ['notRecentOwner', 1_000_000, 50_000],
    ['neverOwned', 1_250_000, 25_000],
    ['neverOwned', 1_500_000, 0],
  ])('%s at %d gets %d', (buyer, price, rebates) => {
    expect(calculateValues(ID, { province: 'AB', buyer, price }).rebates).toBe(rebates);
  });

  test.each([
    ['2025-03-19', 0],
    ['2025-03-20', 40_000],
  ])('a first-time agreement for 800,000 on %s gets %d', (agreementDate, rebates) => {
    expect(calculateValues(ID, { province: 'AB', buyer: 'neverOwned', price: 800_000, agreementDate }).rebates).toBe(
      rebates,
    );
  });

  test('the report says that a resale home has no rebate', () => {
    const assumptions = calculateReport(ID).assumptions!.map(createFormatter('en').formatMessage);
    expect(assumptions.join()).toContain('A resale home has no GST or HST, and no rebate.');
  });
});

describe('Ontario', () => {
  test.each([
    ['2026-03-31', 'repeat', 1_000_000, 24_000],
    // Half of 50,000 + 80,000.
    ['2026-03-31', 'neverOwned', 1_250_000, 65_000],
    // A tenth of 50,000, and the ordinary 24,000 instead of a tenth of 80,000.
    ['2026-03-31', 'neverOwned', 1_450_000, 29_000],
    ['2026-04-01', 'repeat', 800_000, 104_000],
    // Still 13%: the federal rebate reduces Ontario's payment.
    ['2026-04-01', 'neverOwned', 800_000, 104_000],
    ['2027-03-31', 'repeat', 1_500_000, 130_000],
    ['2027-03-31', 'repeat', 1_675_000, 77_000],
    ['2027-03-31', 'repeat', 1_850_000, 24_000],
    ['2027-04-01', 'repeat', 1_000_000, 24_000],
  ])('signed on %s, %s at %d gets %d', (agreementDate, buyer, price, rebates) => {
    expect(calculateValues(ID, { province: 'ON', agreementDate, buyer, price }).rebates).toBe(rebates);
  });

  test('the phased-out payment is flagged as provisional', () => {
    expect(calculate(ID, { province: 'ON', agreementDate: '2026-06-01', price: 1_675_000 }).text).toContain(
      'provisional',
    );
  });
});

test('the QST rebate phases out', () => {
  // 9,975 × (300,000 − 260,000) / 100,000
  expect(calculateValues(ID, { province: 'QC', price: 260_000 }).quebecRebate).toBe(3990);
});

test('the Nova Scotia rebate is capped', () => {
  expect(calculateValues(ID, { province: 'NS', price: 500_000, buyer: 'neverOwned' }).novaScotiaRebate).toBe(3000);
});

test('British Columbia charges no PST on a new home', () => {
  expect(calculateValues(ID, { province: 'BC', price: 800_000 }).salesTax).toBe(40_000);
});

test('an all-in quote gives back the price before tax', () => {
  const agreementArbitrary = fc.record({
    province: provinceArbitrary,
    buyer: fc.constantFrom(...BUYER_HISTORIES),
    price: fc.integer({ min: 100_000, max: 2_500_000 }),
  });
  fc.assert(
    fc.property(agreementArbitrary, (agreement) => {
      const { netPrice } = calculateValues(ID, agreement);
      expect(calculateValues(ID, { ...agreement, price: netPrice, priceBasis: 'allIn' }).priceBeforeTax).toBeCloseTo(
        agreement.price,
        1,
      );
    }),
  );
});
