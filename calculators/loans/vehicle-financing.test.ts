import { expect, test } from 'vitest';

import { calculate, calculateReport, calculateValues } from '@/test/support/calculate';

const LEASE = { province: 'ON', price: 40_000, residual: '50%', rate: 6, termMonths: 48 };

test('a car loan finances the price net of the trade-in, with tax, less the down payment', () => {
  // (40,000 − 10,000) × 1.13 − 5,000 = 28,900; × 0.005 / (1 − 1.005^−60) = 558.72
  const inputs = { province: 'ON', price: 40_000, tradeInValue: 10_000, downPayment: 5000, rate: 6, termMonths: 60 };
  expect(calculateValues('car-loan', inputs)).toMatchObject({ hst: 3900, principal: 28_900, payment: 558.72 });
});

test('a car loan’s schedule has one row per payment and ends at zero', () => {
  const { rows } = calculateReport('car-loan', { termMonths: 60, frequency: 'biweekly' }).buildSchedule!();
  expect([rows.length, rows.at(-1)!.balance]).toEqual([130, 0]);
});

test.each([
  { price: 100_000, luxuryTax: 0 },
  { price: 120_000, luxuryTax: 4000 },
  { price: 250_000, luxuryTax: 25_000 },
])('luxury tax on $price is $luxuryTax, whatever the trade-in', ({ price, luxuryTax }) => {
  expect(calculateValues('car-loan', { price, tradeInValue: 30_000 }).luxuryTax).toBe(luxuryTax);
});

test('a used vehicle carries no luxury tax', () => {
  expect(calculateValues('car-loan', { price: 150_000, saleType: 'used' }).luxuryTax).toBe(0);
});

test.each([
  { price: 54_999, vehicleType: 'passenger', pst: 3849.93 },
  { price: 55_000, vehicleType: 'passenger', pst: 4400 },
  { price: 57_000, vehicleType: 'passenger', pst: 5700 },
  { price: 70_000, vehicleType: 'zeroEmission', pst: 4900 },
])('one BC band applies to all of $price for a $vehicleType vehicle', ({ pst, ...inputs }) => {
  expect(calculateValues('car-loan', { province: 'BC', ...inputs }).pst).toBe(pst);
});

test('the price before the trade-in selects the BC band', () => {
  expect(calculateValues('car-loan', { province: 'BC', price: 60_000, tradeInValue: 20_000 }).pst).toBe(4000);
});

test('luxury tax is in the GST base but not in BC’s PST base', () => {
  expect(calculateValues('car-loan', { province: 'BC', price: 120_000 })).toMatchObject({ gst: 6200, pst: 12_000 });
});

test('GST applies on top of BC’s highest PST rates', () => {
  // 5% × (150,000 + 10,000 of luxury tax + 30,000 of PST)
  expect(calculateValues('car-loan', { province: 'BC', price: 150_000 }).gst).toBe(9500);
});

test.each([
  { province: 'AB', price: 10_000, principal: 10_000 },
  { province: 'BC', price: 10_000, principal: 11_200 },
  { province: 'QC', price: 10_000, principal: 10_997.5 },
  { province: 'SK', price: 5000, principal: 5000 },
])('a private sale for $price costs $principal in $province', ({ principal, ...inputs }) => {
  expect(calculateValues('car-loan', { saleType: 'private', ...inputs }).principal).toBe(principal);
});

test('a down payment that covers the whole purchase is rejected', () => {
  expect(calculate('car-loan', { price: 10_000, downPayment: 20_000 }).errors).toHaveProperty('downPayment');
});

test('a lease payment is an annuity due, with tax on top', () => {
  // (40,000 − 20,000 / 1.005^48) × 0.005 / (1 − 1.005^−48) / 1.005 = 566.87; × 1.13 = 640.56
  expect(calculateValues('car-lease', LEASE).payment).toBe(640.56);
});

test('a lease’s down payment is taxed at signing', () => {
  // 800 × 1.13 + (40,000 − 800 − 20,000) / 48 × 1.13
  expect(calculateValues('car-lease', { ...LEASE, rate: 0, downPayment: 800 }).dueAtSigning).toBe(1356);
});

test('a residual value equal to the price is rejected', () => {
  expect(calculate('car-lease', { ...LEASE, residual: '100%' }).errors).toHaveProperty('residual');
});
