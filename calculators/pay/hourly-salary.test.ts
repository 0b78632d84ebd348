import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

test('25 an hour for 40 hours converts to every period', () => {
  const values = calculateValues('hourly-salary', { amount: 25 });
  expect(values).toMatchObject({ daily: 200, weekly: 1000, biweekly: 2000, monthly: 4333.33, yearly: 52_000 });
});

test('a salary converts to an hourly rate', () => {
  expect(calculateValues('hourly-salary', { amount: 78_000, period: 'year', hoursPerWeek: 37.5 }).hourly).toBe(40);
});

test('unpaid weeks lower the year but not the week', () => {
  expect(calculateValues('hourly-salary', { amount: 25, unpaidWeeks: 4 })).toMatchObject({
    weekly: 1000,
    yearly: 48_000,
  });
});

test('a rate under the minimum wage is flagged', () => {
  expect(calculate('hourly-salary', { province: 'ON', amount: 17 }).text).toContain('below the general minimum wage');
});
