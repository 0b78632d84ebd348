import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

const topEarner = {
  earnings: 200_000,
  yearsWorked: 47,
  birthYear: 1960,
  retirementAge: 65,
  startAge: 65,
  province: 'ON',
};

test.each(['ON', 'QC'])(
  'a lifelong top earner starting in January 2026 gets the published maximum in %s',
  (province) => {
    expect(calculateValues('cpp-pension', { ...topEarner, province })).toMatchObject({
      base: 1441.25,
      monthly: 1507.65,
    });
  },
);

test.each([
  // 1,441.25 × 50% × 240 months / the months kept: 468 under CPP and 479 under QPP.
  { province: 'ON', base: 369.55 },
  { province: 'QC', base: 361.06 },
])('20 years at half the ceiling earn a base pension of $base in $province', ({ province, base }) => {
  expect(calculateValues('cpp-pension', { ...topEarner, earnings: 37_300, yearsWorked: 20, province }).base).toBe(base);
});

test('years worked after an early start are not counted', () => {
  // Ages 35 to 60: 1,441.25 × 300 / 418
  expect(calculateValues('cpp-pension', { ...topEarner, yearsWorked: 30, startAge: 60 }).base).toBe(1034.39);
});

test('the enhancement matures after 40 years', () => {
  // 8.33% × 69,180 / 12
  expect(calculateValues('cpp-pension', { ...topEarner, birthYear: 2005 }).firstEnhancement).toBe(480.22);
});

test('earnings within the basic exemption earn no pension', () => {
  expect(calculateValues('cpp-pension', { ...topEarner, earnings: 3500 }).monthly).toBe(0);
});

test.each([
  { province: 'ON', monthlyAt65: 1000, startAge: 60, monthly: 640 },
  { province: 'ON', monthlyAt65: 1000, startAge: 70, monthly: 1420 },
  // Retraite Québec's published maximums.
  { province: 'QC', monthlyAt65: 1507.65, startAge: 60, monthly: 964.9 },
  { province: 'QC', monthlyAt65: 1507.65, startAge: 72, monthly: 2394.15 },
  // 40% of the base maximum loses 0.54% a month.
  { province: 'QC', monthlyAt65: 576.5, startAge: 60, monthly: 389.71 },
])('$monthlyAt65 at 65 is $monthly at $startAge in $province', ({ monthly, ...inputs }) => {
  expect(calculateValues('cpp-pension', { ...inputs, source: 'statement' }).monthly).toBe(monthly);
});

test('a CPP start after 70 is rejected', () => {
  expect(calculate('cpp-pension', { province: 'ON', startAge: 71 }).errors).toHaveProperty('startAge');
});

test('more years of work than fit after age 18 are rejected', () => {
  expect(calculate('cpp-pension', { yearsWorked: 40, retirementAge: 55 }).errors).toHaveProperty('yearsWorked');
});
