import { expect, test } from 'vitest';

import { calculateReport, calculateValues } from '@/test/support/calculate';

test.each([
  { age: 65, minimum: 4000 },
  { age: 70, minimum: 5000 },
  { age: 71, minimum: 5280 },
  { age: 80, minimum: 6820 },
  { age: 95, minimum: 20_000 },
  { age: 104, minimum: 20_000 },
])('the minimum on 100,000 at $age is $minimum', ({ age, minimum }) => {
  expect(calculateValues('rrif-minimum', { age, balance: 100_000 }).minimum).toBe(minimum);
});

test('a spouse’s age replaces the holder’s', () => {
  expect(calculateValues('rrif-minimum', { age: 80, spouseAge: 65, balance: 100_000 }).minimum).toBe(4000);
});

test('the opening year has no minimum', () => {
  expect(calculateValues('rrif-minimum', { isOpeningYear: true }).minimum).toBe(0);
});

test('tax is withheld only on the excess over the minimum', () => {
  // 10% × (9,000 − 5,000)
  const values = calculateValues('rrif-minimum', {
    age: 70,
    balance: 100_000,
    plannedWithdrawal: 9000,
    province: 'ON',
  });
  expect(values).toMatchObject({ withheld: 400, cashReceived: 8600 });
});

test('the next year’s minimum uses that year’s balance and factor', () => {
  // (100,000 × 1.10 − 5,000) × 5.28%
  const [table] = calculateReport('rrif-minimum', { age: 70, balance: 100_000, annualReturn: 10 }).buildTables!();
  expect(table!.rows[1]!.cells[1]!.value).toBe(554_400);
});
