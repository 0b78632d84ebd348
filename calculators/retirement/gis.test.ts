import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

const inputs = { quarter: '2026-Q4', situation: 'single', income: 0 };

test.each([
  { situation: 'single', income: 14_588, monthly: 355.49 },
  { situation: 'spouseHasOas', income: 10_000, monthly: 427.57 },
  { situation: 'spouseNoOas', income: 51_734, monthly: 76.49 },
  { situation: 'spouseHasAllowance', income: 30_144, monthly: 262.92 },
  { situation: 'allowance', income: 6000, monthly: 1053.06 },
  { situation: 'survivorAllowance', income: 24_000, monthly: 297.27 },
])('$situation at $income gets Service Canada’s $monthly', ({ monthly, ...claim }) => {
  expect(calculateValues('gis', { ...inputs, ...claim }).monthly).toBe(monthly);
});

test('each spouse exempts 5,000 of work income and half of the next 10,000', () => {
  // (20,000 − 10,000) + (9,000 − 7,000)
  const values = calculateValues('gis', {
    ...inputs,
    situation: 'spouseHasOas',
    earnings: 20_000,
    spouseEarnings: 9000,
  });
  expect(values.testedIncome).toBe(12_000);
});

test('the supplement makes up what a partial pension lacks', () => {
  // 1,138.90 + 762.50 × 20/40
  expect(calculateValues('gis', { ...inputs, residenceYears: 20 }).monthly).toBe(1520.15);
});

test('the increase at 75 does not apply to the supplement', () => {
  expect(calculateValues('gis', { ...inputs, age75plus: true })).toMatchObject({ monthly: 1138.9, withOas: 1977.65 });
});

test('a pensioner sees the Allowance that their spouse gets', () => {
  // The published maximums for October to December 2026.
  const values = calculateValues('gis', { situation: 'spouseHasAllowance', income: 0, quarter: '2026-Q4' });
  expect(values).toMatchObject({ monthly: 685.56, spouseAllowance: 1448.06 });
});
