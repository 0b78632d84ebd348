import { describe, expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

// 1,500 a week, for seven years and six completed months.
const EMPLOYMENT = { province: 'ON', salary: 78_000, startDate: '2019-03-04', endDate: '2026-09-30' };

test.each([
  { province: 'ON', startDate: '2025-10-01', expected: 2 },
  { province: 'ON', startDate: '2025-10-02', expected: 1 },
  // Saskatchewan's steps must be exceeded.
  { province: 'SK', startDate: '2025-10-01', expected: 1 },
  { province: 'SK', startDate: '2025-09-30', expected: 2 },
  // 90 and 91 days.
  { province: 'AB', startDate: '2026-07-03', expected: 0 },
  { province: 'AB', startDate: '2026-07-02', expected: 1 },
  { province: 'QC', startDate: '2019-03-04', expected: 4 },
])('service from $startDate in $province earns $expected weeks of notice', ({ expected, ...inputs }) => {
  expect(calculateValues('severance', { ...EMPLOYMENT, ...inputs }).noticeWeeks).toBe(expected);
});

test.each([
  { rule: 'a small Ontario employer owes none', inputs: {}, expected: 0 },
  { rule: 'a large one owes 7.5 weeks', inputs: { largeEmployer: true }, expected: 11_250 },
  { rule: 'Ontario stops at 26 weeks', inputs: { largeEmployer: true, startDate: '1990-01-01' }, expected: 39_000 },
  { rule: 'federal rules give two days a year', inputs: { federallyRegulated: true }, expected: 4200 },
  {
    rule: 'federal rules give at least five days',
    inputs: { federallyRegulated: true, startDate: '2025-06-01' },
    expected: 1500,
  },
])('severance pay: $rule', ({ inputs, expected }) => {
  expect(calculateValues('severance', { ...EMPLOYMENT, ...inputs }).severancePay).toBe(expected);
});

test('working notice reduces pay in lieu', () => {
  expect(calculateValues('severance', { ...EMPLOYMENT, noticeGiven: 3 }).payInLieu).toBe(6000);
});

test('the part of an offer above pay in lieu is withheld at the lump-sum rate', () => {
  // 30% × (40,500 − 10,500)
  expect(calculateValues('severance', { ...EMPLOYMENT, offer: 40_500 }).withheldOnAllowance).toBe(9000);
});

test('the payment is finally taxed on top of the year’s pay', () => {
  // 5 weeks × 1,500 × (1 − 30.5%)
  expect(calculateValues('severance', { ...EMPLOYMENT, province: 'AB', employmentIncome: 100_000 }).netFinal).toBe(
    5212.5,
  );
});

describe('pay in lieu in Quebec', () => {
  // Four weeks at 1,000.
  const QUEBEC_EMPLOYMENT = { ...EMPLOYMENT, province: 'QC', salary: 52_000 };

  test('bears EI and QPIP, but no QPP', () => {
    // 1.3% and 0.43% of 4,000
    expect(calculateValues('severance', QUEBEC_EMPLOYMENT)).toMatchObject({ cpp: 0, ei: 52, qpip: 17.2 });
  });

  test('has Quebec tax withheld at the single-payment rate', () => {
    // Quebec 14% × 4,000; premiums 69.20; federal 14% × (4,000 − 69.20) × (1 − 16.5%)
    expect(calculateValues('severance', QUEBEC_EMPLOYMENT).withheldOnNotice).toBeCloseTo(560 + 69.2 + 459.51, 1);
  });

  test('counts toward the threshold of Quebec’s higher rate', () => {
    // (19% Quebec + 5% federal) × (6,000 − 4,000)
    expect(calculateValues('severance', { ...QUEBEC_EMPLOYMENT, offer: 6000 }).withheldOnAllowance).toBe(480);
  });
});
