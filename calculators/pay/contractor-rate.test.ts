import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

test('the contractor is left with the employee’s take-home', () => {
  expect(calculateValues('contractor-rate', { province: 'ON', salary: 80_000 }).netYearly).toBeCloseTo(60_302.62, 1);
});

test('expenses are spread over the billed hours', () => {
  // 40 hours × 46 weeks × 90% = 1,656 hours
  const getRate = (expenses: number) => calculateValues('contractor-rate', { expenses }).hourlyRate;
  expect(getRate(16_560) - getRate(0)).toBeCloseTo(10, 2);
});

test('insurance is grossed up for tax, but a deductible RRSP contribution is not', () => {
  // 695 / (1 − 30.5%) + 2,000
  const getRevenue = (benefits = {}) =>
    calculateValues('contractor-rate', { province: 'AB', salary: 100_000, ...benefits }).revenue;
  expect(getRevenue({ insurance: 695, employerRrsp: 2000 }) - getRevenue()).toBeCloseTo(3000, 1);
});
