import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

const inputs = { province: 'SK', employmentIncome: 0, otherIncome: 50_000 };

test('a difference is measured against the user’s own province', () => {
  // Saskatchewan: 5,250 − 2,140.01. Alberta: 4,000 − 1,821.52.
  expect(calculateValues('province-comparison', inputs)).toMatchObject({ differenceSK: 0, differenceAB: 931.51 });
});

test('Nunavut, with the lowest rates, ranks first', () => {
  expect(calculateValues('province-comparison', { ...inputs, province: 'NU' }).rank).toBe(1);
});
