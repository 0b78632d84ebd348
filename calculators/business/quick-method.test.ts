import { expect, test } from 'vitest';

import { calculateReport, calculateValues } from '@/test/support/calculate';

const YEAR = { sales: 100_000, expenses: 10_000 };

test('the quick rate applies to sales with tax, less the credit', () => {
  // 8.8% × 113,000 − 300, against 13,000 − 1,300
  const values = calculateValues('quick-method', { ...YEAR, province: 'ON' });
  expect(values).toMatchObject({ quickRemittance: 9644, regularRemittance: 11_700 });
});

test('Quebec applies the method to GST and QST separately', () => {
  // 3.6% × 105,000 − 300; 6.6% × 109,975 − 314.21
  const values = calculateValues('quick-method', { ...YEAR, province: 'QC' });
  expect(values).toMatchObject({ gstHstQuickRemittance: 3480, qstQuickRemittance: 6944.14 });
});

test.each([
  { home: 'AB', destination: 'ON', business: 'services', share: 11_865 }, // 10.5% × 113,000
  { home: 'ON', destination: 'AB', business: 'services', share: 1890 }, // 1.8% × 105,000
  { home: 'NS', destination: 'NS', business: 'resale', share: 5358 }, // 4.7% × 114,000
  { home: 'ON', destination: 'AB', business: 'resale', share: -2940 }, // a credit of 2.8% × 105,000
])('$business sold from $home to $destination remit $share', ({ home, destination, business, share }) => {
  const inputs = { province: home, business, sales: 0, otherSales: [{ province: destination, amount: 100_000 }] };
  expect(calculateValues('quick-method', inputs).gstHstQuickShareOfSales).toBe(share);
});

test('the sales limit counts the tax', () => {
  // 360,000 × 1.13 = 406,800
  expect(calculateReport('quick-method', { province: 'ON', sales: 360_000 }).notices).toHaveLength(1);
});
