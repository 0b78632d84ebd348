import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createCentsArbitrary } from '@/test/support/arbitraries';

import { type GrowthPlan, projectGrowth, toFutureDollars, toTodaysDollars } from './growth';
import { multiplyCents, toCents, ZERO_CENTS } from './money';

const YEARLY_PLAN: GrowthPlan = { openingBalance: ZERO_CENTS, annualRate: 0.1, periodsPerYear: 1, periodCount: 3 };

test('a lump sum follows the compound interest formula', () => {
  // 10,000 × (1 + 0.06 / 12)^120 = 18,193.97
  const plan = { openingBalance: toCents(10_000), annualRate: 0.06, compoundingsPerYear: 12 };
  expect(projectGrowth({ ...plan, periodsPerYear: 1, periodCount: 10 }).closingBalance).toBe(1_819_397);
});

test('deposits at the end of a period earn nothing in that period', () => {
  // 1,000 × (1.21 + 1.1 + 1)
  expect(projectGrowth({ ...YEARLY_PLAN, cashFlow: { deposit: toCents(1000) } }).closingBalance).toBe(331_000);
});

test('deposits at the start of a period earn its return', () => {
  // 1,000 × (1.331 + 1.21 + 1.1)
  const projection = projectGrowth({ ...YEARLY_PLAN, timing: 'start', cashFlow: { deposit: toCents(1000) } });
  expect(projection.closingBalance).toBe(364_100);
});

test('grants that vary by year are totalled apart from deposits', () => {
  const projection = projectGrowth({
    ...YEARLY_PLAN,
    cashFlow: ({ yearIndex }) => ({ deposit: toCents(1000), grant: toCents(yearIndex === 0 ? 200 : 0) }),
  });
  // 3,310 + 200 × 1.21
  expect(projection).toMatchObject({ deposits: 300_000, grants: 20_000, closingBalance: 355_200 });
});

test('a withdrawal can depend on the opening balance of its year', () => {
  const { years } = projectGrowth({
    ...YEARLY_PLAN,
    openingBalance: toCents(1000),
    cashFlow: ({ yearOpeningBalance }) => ({ withdrawal: multiplyCents(yearOpeningBalance, 0.2) }),
  });
  expect(years.map((year) => year.withdrawals)).toEqual([20_000, 18_000, 16_200]);
});

test('withdrawals stop when the balance is exhausted', () => {
  // 1,100 − 600 = 500, which grows to 550
  const plan = { ...YEARLY_PLAN, openingBalance: toCents(1000), cashFlow: { withdrawal: toCents(600) } };
  expect(projectGrowth(plan)).toMatchObject({ withdrawals: 115_000, closingBalance: 0, shortfallPeriodIndex: 1 });
});

test('the growth of the years adds up to the total', () => {
  const amountArbitrary = createCentsArbitrary(5000);
  const planArbitrary = fc.record({
    openingBalance: createCentsArbitrary(1_000_000),
    annualRate: fc.integer({ min: -200, max: 200 }).map((thousandths) => thousandths / 1000),
    periodsPerYear: fc.constantFrom(4, 12, 26),
    periodCount: fc.integer({ min: 0, max: 120 }),
    cashFlow: fc.record({ deposit: amountArbitrary, withdrawal: amountArbitrary }),
  });
  fc.assert(
    fc.property(planArbitrary, (plan) => {
      const { years, growth } = projectGrowth(plan);
      expect(years.reduce((total, year) => total + year.growth, 0)).toBe(growth);
    }),
  );
});

test('inflation converts between today’s and future dollars', () => {
  // 1.02² = 1.0404
  expect(toFutureDollars(toCents(1000), 0.02, 2)).toBe(104_040);
  expect(toTodaysDollars(toCents(1040.4), 0.02, 2)).toBe(100_000);
});
