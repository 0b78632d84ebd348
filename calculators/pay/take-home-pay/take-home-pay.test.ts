import { expect, test } from 'vitest';

import { PROVINCE_CODES } from '@/constants/provinces';
import { calculate, calculateValues } from '@/test/support/calculate';

test('80,000 in Ontario leaves 60,302.62', () => {
  expect(calculateValues('take-home-pay', { province: 'ON', salary: 80_000 }).netYearly).toBe(60_302.62);
});

test('an hourly wage is paid for 52 weeks', () => {
  expect(calculateValues('take-home-pay', { payBasis: 'hourly', hourlyRate: 20, hoursPerWeek: 37.5 }).salary).toBe(
    39_000,
  );
});

test('contributions on 100,000 stop on the 18th, 20th and 23rd cheques', () => {
  const values = calculateValues('take-home-pay', { province: 'ON', salary: 100_000, firstPayDate: '2026-01-09' });
  expect(values).toMatchObject({ eiStopDate: '2026-09-04', cppStopDate: '2026-10-02', cpp2StopDate: '2026-11-13' });
});

test('contributions on 50,000 never stop', () => {
  expect(calculateValues('take-home-pay', { salary: 50_000 })).toMatchObject({
    eiStopDate: 'never',
    cppStopDate: 'never',
  });
});

test.each([
  { province: 'ON', salary: 100_000, expected: 'only until you reach' },
  { province: 'BC', salary: 50_000, expected: 'rates changed in July' },
  { province: 'BC', salary: 70_000, expected: 'rates changed in July, and CPP and EI' },
  { province: 'ON', salary: 30_000, expected: 'Every cheque is' },
])('the gap from a January cheque on $salary in $province is explained', ({ expected, ...inputs }) => {
  expect(calculate('take-home-pay', inputs).text).toContain(expected);
});

test('a take-home above the salary is attributed to refundable credits', () => {
  expect(calculate('take-home-pay', { province: 'ON', salary: 12_000 }).text).toContain('credits more than cover');
});

test('an employer’s RRSP match bears CPP but not EI', () => {
  // 5.95% × (52,000 − 3,500); 1.63% × 50,000
  const values = calculateValues('take-home-pay', { province: 'ON', salary: 50_000, employerRrsp: 2000 });
  expect(values).toMatchObject({ cpp: 2885.75, ei: 815 });
});

test('after-tax deductions come off in full', () => {
  const values = calculateValues('take-home-pay', { province: 'ON', salary: 80_000, afterTaxDeductions: 1000 });
  expect(values.netYearly).toBe(59_302.62);
});

test.each(PROVINCE_CODES)(
  'a year of withholding in %s comes within 5 dollars of the return, before refundable credits',
  (province) => {
    const {
      refund,
      costOfLivingCredit = 0,
      workersBenefit = 0,
    } = calculateValues('take-home-pay', { province, salary: 68_000 });
    expect(Math.abs(refund - costOfLivingCredit - workersBenefit)).toBeLessThan(5);
  },
);
