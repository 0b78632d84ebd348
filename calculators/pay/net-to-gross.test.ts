import fc from 'fast-check';
import { expect, test } from 'vitest';

import { provinceArbitrary } from '@/test/support/arbitraries';
import { calculate, calculateValues } from '@/test/support/calculate';

test('60,302.62 a year in Ontario takes a salary of 80,000', () => {
  expect(calculateValues('net-to-gross', { province: 'ON', netPay: 60_302.62 }).salary).toBeCloseTo(80_000, 1);
});

test('the salary found gives back the target within a dollar', () => {
  fc.assert(
    fc.property(provinceArbitrary, fc.integer({ min: 2000, max: 600_000 }), fc.nat(15), (province, netPay, percent) => {
      const job = { province, rrsp: `${percent}%` };
      const { salary } = calculateValues('net-to-gross', { ...job, netPay });
      expect(Math.abs(calculateValues('take-home-pay', { ...job, salary }).netYearly - netPay)).toBeLessThan(1);
    }),
  );
});

test('a salary’s take-home gives back the salary within a dollar', () => {
  fc.assert(
    fc.property(provinceArbitrary, fc.integer({ min: 5000, max: 900_000 }), (province, salary) => {
      const { netYearly } = calculateValues('take-home-pay', { province, salary });
      expect(Math.abs(calculateValues('net-to-gross', { province, netPay: netYearly }).salary - salary)).toBeLessThan(
        1,
      );
    }),
  );
});

test('a monthly target is multiplied by twelve', () => {
  expect(calculateValues('net-to-gross', { netPay: 4000, period: 'month' }).netYearly).toBeCloseTo(48_000, 1);
});

test('a target that no salary reaches is refused', () => {
  expect(calculate('net-to-gross', { rrsp: '100%' }).errors).toHaveProperty('netPay');
});
