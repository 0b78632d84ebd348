import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

// A return equal to inflation makes the real return zero. 4,000 after 20% tax is 5,000 before it.
const inputs = {
  age: 55,
  retirementAge: 65,
  lifespan: 90,
  spending: 4000,
  taxRate: 20,
  pensions: 2000,
  savings: 420_000,
  contribution: 1000,
  annualReturn: 2,
  inflation: 2,
};

test('savings must cover the spending and tax that pensions do not', () => {
  // 3,000 × 300 months are needed; 420,000 + 1,000 × 120 months last 15 years.
  expect(calculateValues('retirement-savings', inputs)).toMatchObject({
    requiredSavings: 900_000,
    projectedSavings: 540_000,
    lastsUntil: 80,
    extraContribution: 3000,
  });
});

test('savings cover everything until pensions start', () => {
  // 900,000 + 5,000 × 60 months
  expect(calculateValues('retirement-savings', { ...inputs, retirementAge: 60 }).requiredSavings).toBe(1_200_000);
});

test('the real return divides by inflation instead of subtracting it', () => {
  const monthlyRate = (1.06 / 1.02) ** (1 / 12) - 1;
  const expected = (3000 * (1 - (1 + monthlyRate) ** -300)) / monthlyRate;
  expect(calculateValues('retirement-savings', { ...inputs, annualReturn: 6 }).requiredSavings).toBeCloseTo(
    expected,
    1,
  );
});

test.each([0, 1, 3, 4])(
  'adding the extra contribution makes savings last at a return of %d percent',
  (annualReturn) => {
    const { extraContribution } = calculateValues('retirement-savings', { ...inputs, annualReturn });
    const contribution = (inputs.contribution + extraContribution).toFixed(2);
    expect(calculateValues('retirement-savings', { ...inputs, annualReturn, contribution }).lastsUntil).toBe(
      'lifespan',
    );
  },
);

test('a retirement age in the past is rejected', () => {
  expect(calculate('retirement-savings', { ...inputs, retirementAge: 50 }).errors).toHaveProperty('retirementAge');
});
