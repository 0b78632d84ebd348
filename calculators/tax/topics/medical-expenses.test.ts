import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

const CLAIM = { province: 'AB', expenses: 5000, employmentIncome: 0, otherIncome: 60_000 };

test('expenses above 3% of net income earn both credits', () => {
  // (5,000 − 1,800) × (14% + 8%)
  expect(calculateValues('medical-expenses', CLAIM)).toMatchObject({ threshold: 1800, saving: 704 });
});

test('the federal threshold is capped', () => {
  expect(calculateValues('medical-expenses', { ...CLAIM, otherIncome: 150_000 }).threshold).toBe(2890);
});

test('the lower earner should claim when both pay tax', () => {
  // (5,000 − 1,200) × 22%
  expect(calculateValues('medical-expenses', { ...CLAIM, hasSpouse: true, spouseOtherIncome: 40_000 })).toMatchObject({
    claimant: 'spouse',
    saving: 836,
  });
});

test('a spouse who pays no tax should not claim', () => {
  expect(calculateValues('medical-expenses', { ...CLAIM, hasSpouse: true }).claimant).toBe('person');
});

test('a low earner gets the refundable supplement', () => {
  // Net income is 10,000 less 65 of enhanced CPP: 25% × (5,000 − 3% × 9,935)
  expect(calculateValues('medical-expenses', { ...CLAIM, employmentIncome: 10_000, otherIncome: 0 }).saving).toBe(
    1175.49,
  );
});

test('the Quebec threshold uses family income and has no cap', () => {
  // 20% × (5,000 − 3% × 130,000)
  const values = calculateValues('medical-expenses', {
    ...CLAIM,
    province: 'QC',
    hasSpouse: true,
    spouseOtherIncome: 70_000,
  });
  expect(values.provincialCredit).toBe(220);
});
