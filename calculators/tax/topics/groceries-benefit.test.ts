import { expect, test } from 'vitest';

import { calculateReport, calculateValues } from '@/test/support/calculate';

test('the total leaves out the proposed supplement', () => {
  expect(calculateValues('groceries-benefit', { familyNetIncome: 25_000 })).toMatchObject({
    yearly: 679,
    quarterly: 169.75,
  });
});

test('under 50 a quarter is paid in one payment', () => {
  // 679 − 5% × (57,000 − 46,432) = 150.60
  const [payments] = calculateReport('groceries-benefit', { familyNetIncome: 57_000 }).buildTables!();
  expect(payments!.rows.map(({ cells }) => cells[0]!.value)).toEqual([15_060]);
});

test('shared custody halves only the part paid for the child', () => {
  // 445 + 234 + 445 / 2
  const inputs = { familyNetIncome: 25_000, children: 1, sharedCustody: true };
  expect(calculateValues('groceries-benefit', inputs).yearly).toBe(901.5);
});
