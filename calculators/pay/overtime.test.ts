import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

// 50 hours, 10 of them past 8 in a day and 1 past 12.
const WEEK = { hourlyRate: 20, monday: 8, tuesday: 10, wednesday: 10, thursday: 13, friday: 9 };

test.each([
  { rule: 'Ontario: 6 hours past 44', inputs: { province: 'ON' }, expected: 180 },
  { rule: 'Nova Scotia: 2 hours past 48', inputs: { province: 'NS' }, expected: 60 },
  { rule: 'Alberta: the 10 daily hours beat the 6 weekly ones', inputs: { province: 'AB' }, expected: 300 },
  { rule: 'British Columbia: 9 × 30 + 1 × 40', inputs: { province: 'BC' }, expected: 310 },
  { rule: 'New Brunswick: 6 × 23.85', inputs: { province: 'NB' }, expected: 143.1 },
  { rule: 'New Brunswick before April: 6 × 23.48', inputs: { province: 'NB', date: '2026-03-02' }, expected: 140.88 },
  {
    rule: 'New Brunswick never pays under the regular rate',
    inputs: { province: 'NB', hourlyRate: 30 },
    expected: 180,
  },
  { rule: 'Prince Edward Island’s former 48 hours', inputs: { province: 'PE', date: '2026-06-29' }, expected: 60 },
  { rule: 'Prince Edward Island’s new 44 hours', inputs: { province: 'PE', date: '2026-06-30' }, expected: 180 },
  { rule: 'federal rules replace Ontario’s', inputs: { province: 'ON', federallyRegulated: true }, expected: 300 },
  { rule: 'a shorter contract week applies', inputs: { province: 'ON', contractWeeklyHours: 40 }, expected: 300 },
  { rule: 'a longer contract week does not', inputs: { province: 'ON', contractWeeklyHours: 50 }, expected: 180 },
])('$rule', ({ inputs, expected }) => {
  expect(calculateValues('overtime', { ...WEEK, ...inputs }).overtimePay).toBe(expected);
});

test('four 10-hour days on a Saskatchewan four-day schedule earn no overtime', () => {
  const days = { monday: 10, tuesday: 10, wednesday: 10, thursday: 10, friday: 0 };
  expect(calculateValues('overtime', { province: 'SK', compressedWeek: true, ...days }).overtimePay).toBe(0);
});

test('overtime is taxed on top of the year’s pay', () => {
  // 300 × (1 − 20.5% − 10%), with every contribution already at its maximum
  expect(calculateValues('overtime', { ...WEEK, province: 'AB', salary: 100_000 }).afterTax).toBe(208.5);
});
