import { expect, test } from 'vitest';

import { calculate, calculateReport, calculateValues } from '@/test/support/calculate';

const FAMILY = { under6: 1, age6to17: 0, familyNetIncome: 45_000 };

test('the monthly payment is a twelfth of the CRA example', () => {
  expect(calculateValues('canada-child-benefit', FAMILY)).toMatchObject({ yearly: 7683.59, monthly: 640.3 });
});

test('a Quebec couple below the threshold also gets the full Family Allowance', () => {
  const values = calculateValues('canada-child-benefit', { ...FAMILY, province: 'QC', hasSpouse: true });
  // 640.30 + 3,068 / 12
  expect(values).toMatchObject({ familyAllowance: 3068, combinedMonthly: 895.97 });
});

test('more disabled children than children is rejected', () => {
  expect(calculate('canada-child-benefit', { ...FAMILY, disabledChildren: 2 }).errors).toHaveProperty(
    'disabledChildren',
  );
});

test("the curve has a point at the family's income", () => {
  const [curve] = calculateReport('canada-child-benefit', FAMILY).buildCharts!();
  expect(curve).toMatchObject({ xValues: expect.arrayContaining([4_500_000]) });
});
