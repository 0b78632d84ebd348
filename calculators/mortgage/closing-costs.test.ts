import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

const ID = 'closing-costs';
const FEES = { legalFees: 2000, titleInsurance: 400, inspection: 600 };

test('a Toronto first-time buyer with the minimum down pays both taxes less both rebates, and the premium tax', () => {
  // 2 × 11,475 − 8,475 + 102.56 × 1.13 + 8% × 28,000 + 3,000
  const values = calculateValues(ID, {
    ...FEES,
    price: 750_000,
    downPayment: '$50000',
    province: 'ON',
    city: 'toronto',
    buyer: 'neverOwned',
  });
  expect(values).toMatchObject({ closingCosts: 19_830.89, cashToClose: 69_830.89 });
});

test('the mortgage is registered with its premium included', () => {
  // 50 + 5 × ceil(494,000 / 5,000)
  expect(calculateValues(ID, { price: 500_000, downPayment: '5%', province: 'AB' }).mortgageFee).toBe(545);
});

test('the Quebec credit does not reduce the cash to close', () => {
  // 80,000 + 4,110.50 + 3,000
  const values = calculateValues(ID, {
    ...FEES,
    price: 400_000,
    province: 'QC',
    buyer: 'neverOwned',
    closingDate: '2026-06-01',
  });
  expect(values).toMatchObject({ cashToClose: 87_110.5, quebecCredit: 4110.5 });
});

test('a deposit reduces the cash to close', () => {
  // 100,000 + 6,475 + 3,000 − 25,000
  expect(calculateValues(ID, { ...FEES, price: 500_000, province: 'ON', deposit: 25_000 }).cashToClose).toBe(84_475);
});

test('a deposit above the down payment is refused', () => {
  expect(calculate(ID, { downPayment: '$100000', deposit: 100_001 }).errors).toHaveProperty('deposit');
});

test('a rate adds the monthly payment', () => {
  expect(calculateValues(ID, { price: 500_000, downPayment: '20%', rate: 5 }).payment).toBe(2326.42);
});
