import { describe, expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

const ID = 'mortgage-insurance';

test.each([
  ['$25000', 4],
  ['$49999', 4],
  ['$50000', 3.1],
  ['$74999', 3.1],
  ['$75000', 2.8],
  ['$99999', 2.8],
  ['$100000', 0],
])('%s down on 500,000 has a premium rate of %d', (downPayment, premiumRate) => {
  expect(calculateValues(ID, { price: 500_000, downPayment }).premiumRate).toBe(premiumRate);
});

test('10% down stays in its tier when it rounds down to the cent', () => {
  expect(calculateValues(ID, { price: 333_333.34, downPayment: '10%' }).premiumRate).toBe(3.1);
});

test('the premium is charged on the loan, not the price', () => {
  // 450,000 × 3.1%
  expect(calculateValues(ID, { price: 500_000, downPayment: '10%' }).premium).toBe(13_950);
});

test.each([
  ['5%', 4.5],
  ['10%', 3.1],
])('a borrowed down payment of %s has a premium rate of %d', (downPayment, premiumRate) => {
  expect(calculateValues(ID, { price: 400_000, downPayment, borrowedDownPayment: true }).premiumRate).toBe(premiumRate);
});

describe('an insured amortization over 25 years', () => {
  const purchase = { downPayment: '10%', amortizationYears: 26 };

  test.each([{ buyer: 'neverOwned' }, { buyer: 'notRecentOwner' }, { newBuild: true }])(
    'pays the surcharge with %o',
    (eligibility) => {
      expect(calculateValues(ID, { ...purchase, ...eligibility }).premiumRate).toBe(3.3);
    },
  );

  test('is refused for a repeat buyer of a resale home', () => {
    expect(calculate(ID, purchase).errors).toHaveProperty('amortizationYears');
  });
});

// The premium is 285,000 × 4% = 11,400.
test.each([
  ['QC', '2026-12-31', 1026],
  ['QC', '2027-01-01', 1137.15],
  ['ON', '2026-06-01', 912],
  ['SK', '2026-06-01', 684],
  ['MB', '2026-06-01', 0],
])('the premium tax in %s on %s is %d', (province, closingDate, premiumTax) => {
  expect(calculateValues(ID, { price: 300_000, downPayment: '5%', province, closingDate }).premiumTax).toBe(premiumTax);
});
