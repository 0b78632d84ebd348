import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

test.each([
  { province: 'AB', total: 105 },
  { province: 'BC', total: 112 },
  { province: 'NS', total: 114 },
  { province: 'ON', total: 113 },
  { province: 'QC', total: 114.98 },
  { province: 'SK', total: 111 },
])('a price of 100 costs $total in $province', ({ province, total }) => {
  expect(calculateValues('sales-tax', { province, amount: 100 }).total).toBe(total);
});

test('half a cent of tax rounds up', () => {
  // 20.00 × 9.975% = 1.995
  expect(calculateValues('sales-tax', { province: 'QC', amount: 20 }).qst).toBe(2);
});

test('removing tax splits a total into its price and taxes', () => {
  const values = calculateValues('sales-tax', { province: 'QC', amount: 114.98, direction: 'remove' });
  expect(values).toMatchObject({ subtotal: 100, gst: 5, qst: 9.98 });
});

test('a GST-only item pays only the federal part of HST', () => {
  expect(calculateValues('sales-tax', { province: 'ON', amount: 40, gstOnly: true }).total).toBe(42);
});

test('a cash total rounds to the nearest five cents', () => {
  // 9.99 × 1.13 = 11.29
  const values = calculateValues('sales-tax', { province: 'ON', amount: 9.99, payingCash: true });
  expect(values).toMatchObject({ total: 11.29, cashTotal: 11.3 });
});
