import { expect, test } from 'vitest';

import { getMinimumWage } from './minimum-wage';

test.each([
  { date: '2026-03-31', expected: 1650 },
  { date: '2026-04-01', expected: 1675 },
  { date: '2026-10-01', expected: 1700 },
])('Nova Scotia’s minimum wage on $date is $expected cents', ({ date, expected }) => {
  expect(getMinimumWage('NS', date)).toBe(expected);
});

test('a date after the table is refused', () => {
  expect(() => getMinimumWage('ON', '2027-04-01')).toThrow(RangeError);
});
