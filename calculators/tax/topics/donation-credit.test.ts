import { expect, test } from 'vitest';

import { calculateReport, calculateValues } from '@/test/support/calculate';

const GIFT = { employmentIncome: 80_000, donations: 1000 };

test('Alberta credits the first 200 at 60%', () => {
  // 14% × 200 + 29% × 800 and 60% × 200 + 21% × 800
  expect(calculateValues('donation-credit', { ...GIFT, province: 'AB' })).toMatchObject({
    federalCredit: 260,
    provincialCredit: 288,
    netCost: 452,
  });
});

test('the Quebec abatement lowers the value of the federal credit', () => {
  // 260 × (1 − 16.5%) + 20% × 200 + 24% × 800
  expect(calculateValues('donation-credit', { ...GIFT, province: 'QC' }).saving).toBe(449.1);
});

test('a donor who owes no tax saves nothing', () => {
  expect(calculateValues('donation-credit', { ...GIFT, province: 'AB', employmentIncome: 10_000 }).saving).toBe(0);
});

test('pooling two years moves 200 to the higher rates', () => {
  // 200 × (29% − 14% + 11.16% − 5.05%)
  const [pooling] = calculateReport('donation-credit', { ...GIFT, province: 'ON' }).buildTables!();
  expect(pooling!.rows[0]!.cells[2]!.value).toBe(4222);
});
