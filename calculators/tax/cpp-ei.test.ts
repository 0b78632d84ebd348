import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

test('the maximums match guide T4127', () => {
  expect(calculateValues('cpp-ei', { province: 'ON', employmentIncome: 100_000 })).toMatchObject({
    cppFirstTier: 4230.45,
    cpp2: 416,
    ei: 1123.07,
    employerCpp: 4646.45,
    employerEi: 1572.3,
  });
});

test('two employers over-withhold, and only the employee is refunded', () => {
  // Each withholds 5.95% × 56,500 = 3,361.75 of CPP and 1.63% × 60,000 = 978 of EI.
  expect(
    calculateValues('cpp-ei', { province: 'ON', employmentIncome: 60_000, secondJobIncome: 60_000 }),
  ).toMatchObject({ cppOverpayment: 2077.05, eiOverpayment: 832.93, employerCpp: 6723.5 });
});

test('two small jobs each apply the exemption', () => {
  // 2 × 5.95% × 16,500
  expect(
    calculateValues('cpp-ei', { province: 'ON', employmentIncome: 20_000, secondJobIncome: 20_000 }),
  ).toMatchObject({ cpp: 1963.5, refund: 0 });
});

test('the self-employed in Quebec pay both shares of QPP, QPIP and no EI', () => {
  // 12.6% × 46,500 and 0.764% × 50,000
  expect(
    calculateValues('cpp-ei', { province: 'QC', employmentIncome: 0, selfEmploymentIncome: 50_000 }),
  ).toMatchObject({ cpp: 5859, qpip: 382, ei: 0 });
});
