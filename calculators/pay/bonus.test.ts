import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

test('a bonus is taxed once, not as if it came every pay', () => {
  expect(calculateValues('bonus', { province: 'ON', salary: 60_000, bonus: 10_000 }).finalTax).toBeCloseTo(2813.42, 1);
});

test('the amount on payday is the difference between two PDOC cheques', () => {
  // 2,668.56 − 800.79
  expect(calculateValues('bonus', { province: 'ON', salary: 52_000, frequency: 'weekly', bonus: 2500 }).netNow).toBe(
    1867.77,
  );
});

test('contributions on a high earner’s spring bonus are withheld but cost nothing over the year', () => {
  // 10,000 × (1 − 20.5% − 10%)
  const values = calculateValues('bonus', { province: 'AB', salary: 100_000, bonus: 10_000 });
  expect(values).toMatchObject({ withheldCpp: 595, withheldEi: 163, cpp: 0, ei: 0, netFinal: 6950 });
});

test('a high earner’s December bonus has no contributions withheld', () => {
  const values = calculateValues('bonus', { province: 'AB', salary: 100_000, bonus: 10_000, bonusDate: '2026-12-31' });
  expect(values.netNow).toBe(6950);
});

test('the part sent to an RRSP is neither withheld on nor taxed', () => {
  // 30.5% × 6,000
  const inputs = { province: 'AB', salary: 100_000, bonus: 10_000, bonusRrsp: 4000, bonusDate: '2026-12-18' };
  expect(calculateValues('bonus', inputs)).toMatchObject({ taxWithheld: 1830, finalTax: 1830 });
});

test('more than the bonus cannot go to an RRSP', () => {
  expect(calculate('bonus', { bonus: 1000, bonusRrsp: 1001 }).errors).toHaveProperty('bonusRrsp');
});
