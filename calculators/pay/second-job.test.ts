import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

const ALBERTA_JOBS = { province: 'AB', salary: 41_600, secondSalary: 10_400 };

test('claiming the basic amount twice leaves the second job’s tax unpaid', () => {
  // (14% + 8%) × (10,400 − 410.55 CPP − 169.52 EI)
  expect(calculateValues('second-job', ALBERTA_JOBS).balanceOwing).toBeCloseTo(2160.38, 0);
});

test('the extra tax spreads the balance over the pays left', () => {
  expect(calculateValues('second-job', { ...ALBERTA_JOBS, paysLeft: 10 }).extraPerPay).toBeCloseTo(216.04, 1);
});

test('contributions withheld past the yearly maximums are not owed', () => {
  const values = calculateValues('second-job', { province: 'AB', salary: 90_000, secondSalary: 30_000 });
  expect(values).toMatchObject({ cpp: 4646.45, ei: 1123.07 });
});

test('a Quebec worker asks each government’s form for its own shortfall', () => {
  // 14% × (10,400 − 69 of enhanced QPP) / 26
  const { extraOnQuebecForm } = calculateValues('second-job', { ...ALBERTA_JOBS, province: 'QC' });
  expect(extraOnQuebecForm).toBeCloseTo(55.63, 1);
});
