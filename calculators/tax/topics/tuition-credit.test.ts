import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

// Income is 2,000 above the federal basic amount of 16,452.
const STUDENT = { province: 'AB', tuition: 8000, employmentIncome: 0, otherIncome: 18_452 };

test('the amount that the student uses lowers the transfer limit', () => {
  expect(calculateValues('tuition-credit', STUDENT)).toMatchObject({
    federalUsed: 2000,
    transferable: 3000,
    carriedForward: 6000,
    saving: 280,
  });
});

test('a transferred amount is not carried forward', () => {
  // Alberta has no tuition credit, so the parent saves 14% × 3,000.
  const values = calculateValues('tuition-credit', { ...STUDENT, transfersToParent: true, parentIncome: 80_000 });
  expect(values).toMatchObject({ carriedForward: 3000, parentSaving: 420 });
});

test('amounts of earlier years are used first', () => {
  expect(calculateValues('tuition-credit', { ...STUDENT, tuitionCarriedForward: 2000 }).transferable).toBe(5000);
});

test('Quebec has no transfer limit and credits 8%', () => {
  // 14% × 3,000 × (1 − 16.5%) + 8% × 8,000
  const values = calculateValues('tuition-credit', {
    ...STUDENT,
    province: 'QC',
    transfersToParent: true,
    parentIncome: 80_000,
  });
  expect(values.parentSaving).toBe(990.7);
});
