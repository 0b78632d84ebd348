import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

const ID = 'rent-vs-buy';
// Cash to close is 120,000 + 8,475 + 3,250 = 131,725. Owning costs 1,600 + 500 + 400 = 2,500 a month.
const FLAT_MARKET = {
  province: 'ON',
  price: 600_000,
  downPayment: '20%',
  rate: 0,
  propertyTax: '$6000',
  upkeep: '$4800',
  sellingCostRate: 5,
  homeGrowth: 0,
  rentGrowth: 0,
  annualReturn: 0,
  inflation: 0,
  years: 10,
};

test('the renter invests the cash to close and the monthly difference', () => {
  // Renter: 131,725 + 120 × 500. Owner: 600,000 − 30,000 − (480,000 − 120 × 1,600).
  expect(calculateValues(ID, { ...FLAT_MARKET, rent: 2000 })).toMatchObject({
    renterNetWorth: 191_725,
    ownerNetWorth: 282_000,
  });
});

test('the owner invests the difference when rent is higher', () => {
  expect(calculateValues(ID, { ...FLAT_MARKET, rent: 3000 })).toMatchObject({
    ownerInvestments: 60_000,
    renterNetWorth: 131_725,
  });
});

test('buying breaks even once it has recovered the closing and selling costs', () => {
  // 41,725 / (19,200 − 6,000) = 3.2 years
  expect(calculateValues(ID, { ...FLAT_MARKET, rent: 2000 }).breakEvenYear).toBe(4);
});

test('renting is ahead before the break-even year', () => {
  // 41,725 − 3 × 13,200
  expect(calculateValues(ID, { ...FLAT_MARKET, rent: 2000, years: 3 }).rentingAhead).toBe(2125);
});

test('the home and the investments compound yearly', () => {
  const values = calculateValues(ID, { ...FLAT_MARKET, rent: 2500, homeGrowth: 10, annualReturn: 10, years: 2 });
  expect(values.homeValue).toBe(726_000);
  expect(values.renterNetWorth).toBeCloseTo(131_725 * 1.21, 0);
});
