import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

test('10,000 above the threshold repays 1,500', () => {
  expect(calculateValues('oas-clawback', { netIncome: 105_323 }).clawback).toBe(1500);
});

test('income below the threshold leaves room', () => {
  expect(calculateValues('oas-clawback', { netIncome: 94_000 })).toMatchObject({
    clawback: 0,
    personClawbackRoom: 1323,
  });
});

test('the repayment stops at the OAS received', () => {
  expect(calculateValues('oas-clawback', { netIncome: 300_000, oasReceived: 4500 }).clawback).toBe(4500);
});

test.each([
  { age: 70, income: 155_320 },
  { age: 80, income: 161_320 },
])('a full pension at $age is repaid at the published $income', ({ age, income }) => {
  expect(calculateValues('oas-clawback', { age }).personFullRepaymentIncome).toBe(income);
});

test('each spouse is tested on their own income', () => {
  const values = calculateValues('oas-clawback', { netIncome: 100_323, hasSpouse: true, spouseNetIncome: 90_000 });
  expect(values).toMatchObject({ personClawback: 750, spouseClawback: 0, clawback: 750 });
});

test('splitting half of a pension lowers the clawback by 15% of that half', () => {
  const inputs = { netIncome: 115_323, pensionIncome: 20_000, hasSpouse: true, spouseNetIncome: 25_000 };
  expect(calculateValues('oas-clawback', inputs)).toMatchObject({ clawback: 3000, clawbackAfterSplit: 1500 });
});

test('a couple below the threshold is told the smaller room', () => {
  const { text } = calculate('oas-clawback', { netIncome: 60_000, hasSpouse: true, spouseNetIncome: 94_000 });
  expect(text).toContain('can add $1,323 of income');
});
