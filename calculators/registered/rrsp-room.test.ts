import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

test('room is 18% of earned income, less the pension adjustment, plus unused room', () => {
  const inputs = { earnedIncome: 90_000, pensionAdjustment: 4000, unusedRoom: 10_000, contributions: 2200 };
  expect(calculateValues('rrsp-room', inputs)).toMatchObject({ deductionLimit: 22_200, room: 20_000 });
});

test.each([
  { year: '2026', room: 33_810 },
  { year: '2027', room: 35_390 },
])('new room for $year stops at $room', ({ year, room }) => {
  expect(calculateValues('rrsp-room', { year, earnedIncome: 500_000 }).room).toBe(room);
});

test('a pension adjustment never reduces unused room', () => {
  expect(calculateValues('rrsp-room', { earnedIncome: 10_000, pensionAdjustment: 5000, unusedRoom: 700 }).room).toBe(
    700,
  );
});

test.each([
  { contributions: 11_000, monthlyTax: 0 },
  { contributions: 14_000, monthlyTax: 30 },
])('$contributions against a limit of 9,000 costs $monthlyTax a month', ({ contributions, monthlyTax }) => {
  expect(calculateValues('rrsp-room', { earnedIncome: 50_000, contributions }).monthlyTax).toBe(monthlyTax);
});
