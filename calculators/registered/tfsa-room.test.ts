import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

test.each([
  { today: '2026-12-31', room: 109_000 },
  { today: '2027-01-01', room: 116_500 },
])('someone eligible since 2009 has the published total of $room on $today', ({ today, room }) => {
  expect(calculateValues('tfsa-room', { birthYear: 1980 }, { today }).room).toBe(room);
});

test('room starts in the year of turning 18', () => {
  // 2025 to 2027: 7,000 + 7,000 + 7,500
  expect(calculateValues('tfsa-room', { birthYear: 2007 }).room).toBe(21_500);
});

test('a newcomer has no room for the years before arrival', () => {
  expect(calculateValues('tfsa-room', { birthYear: 1980, firstResidentYear: 2026 }).room).toBe(14_500);
});

test('only withdrawals of earlier years restore room', () => {
  const inputs = { birthYear: 1980, contributions: 100_000, pastWithdrawals: 3000, currentWithdrawals: 20_000 };
  expect(calculateValues('tfsa-room', inputs).room).toBe(19_500);
});

test('an excess is taxed at 1% a month with no cushion', () => {
  expect(calculateValues('tfsa-room', { birthYear: 1980, contributions: 118_000 })).toMatchObject({
    excess: 1500,
    monthlyTax: 15,
  });
});

test('a year past the table names the last limit included', () => {
  expect(calculate('tfsa-room', {}, { today: '2028-02-01' }).text).toContain('Limits after 2027 aren’t included');
});
