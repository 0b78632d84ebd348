import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

const inputs = { province: 'ON', monthlyAt65: 1000 };

test.each([
  // 640 × (60 + m) = 1,000 × m at m = 106.7, and 1,000 × (60 + m) = 1,420 × m at m = 142.9.
  { earlierAge: 60, laterAge: 65, ageInMonths: 65 * 12 + 107 },
  { earlierAge: 65, laterAge: 70, ageInMonths: 70 * 12 + 143 },
])('a start at $laterAge overtakes one at $earlierAge at $ageInMonths months of age', ({ ageInMonths, ...ages }) => {
  expect(calculateValues('cpp-start-age', { ...inputs, ...ages }).breakEvenAge).toBe(ageInMonths);
});

test('the best age has the highest total by the planned age', () => {
  // To 80: 1,084 × 14 = 15,176 at 66; 1,168 × 13 = 15,184 at 67; 1,252 × 12 = 15,024 at 68.
  expect(calculateValues('cpp-start-age', { ...inputs, lifespan: 80 }).bestAge).toBe(67);
});

test('waiting never pays when the return outgrows the increase', () => {
  // 1.10^5 = 1.61 exceeds 1,000 / 640.
  expect(calculateValues('cpp-start-age', { ...inputs, realReturn: 10 }).breakEvenAge).toBe('never');
});

test('a later age that is not later is rejected', () => {
  expect(calculate('cpp-start-age', { earlierAge: 65, laterAge: 65 }).errors).toHaveProperty('laterAge');
});
