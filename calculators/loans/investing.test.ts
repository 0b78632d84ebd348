import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

test('compound interest adds an annuity to the lump sum', () => {
  // 10,000 × 1.005^120 + 100 × (1.005^120 − 1) / 0.005
  const inputs = { amount: 10_000, deposit: 100, rate: 6, years: 10, compounding: 'monthly' };
  expect(calculateValues('compound-interest', inputs).finalBalance).toBe(34_581.9);
});

test('compound interest is restated in today’s dollars', () => {
  // 10,000 × 1.05^10 / 1.02^10
  expect(
    calculateValues('compound-interest', { amount: 10_000, deposit: 0, rate: 5, years: 10, inflation: 2 })
      .todaysDollars,
  ).toBe(13_362.61);
});

test.each([
  { reinvest: false, lastYearDividends: 4410 },
  { reinvest: true, lastYearDividends: 4752.4 },
])('third-year dividends are $lastYearDividends when reinvest is $reinvest', ({ reinvest, lastYearDividends }) => {
  // 4,000 × 1.05², or 4,000 × 1.09²
  const values = calculateValues('dividend-income', {
    amount: 100_000,
    dividendYield: 4,
    dividendGrowth: 5,
    years: 3,
    reinvest,
  });
  expect(values.lastYearDividends).toBe(lastYearDividends);
});

test.each(['30,000', '-30,000'])('a liability typed as %s lowers net worth', (loans) => {
  expect(calculateValues('net-worth', { cash: 5000, registeredSavings: 20_000, loans }).netWorth).toBe(-5000);
});

test('a negative asset is rejected', () => {
  expect(calculate('net-worth', { cash: '-50' }).errors).toHaveProperty('cash');
});

test('a budget that overspends has a negative remainder', () => {
  const inputs = {
    monthlyIncome: 4000,
    housing: 2000,
    groceries: 500,
    transport: 300,
    bills: 200,
    wants: 900,
    savings: 400,
  };
  expect(calculateValues('budget', inputs)).toMatchObject({ leftOver: -300, needsShare: 75 });
});

test('the deposit for a savings goal is rounded up to the cent', () => {
  // With j = 1.06^(1/12) − 1: (20,000 − 5,000 × 1.06³) × j / (1.06³ − 1) = 357.899
  expect(calculateValues('savings-goal', { goal: 20_000, saved: 5000, months: 36, annualReturn: 6 }).deposit).toBe(
    357.9,
  );
});

test('inflation raises a savings goal', () => {
  // 12,000 × 1.1 / 12
  expect(calculateValues('savings-goal', { goal: 12_000, months: 12, annualReturn: 0, inflation: 10 }).deposit).toBe(
    1100,
  );
});

test('a goal that is already met needs no deposit', () => {
  expect(calculateValues('savings-goal', { goal: 1000, saved: 2000 }).deposit).toBe(0);
});

test('an emergency fund covers the chosen months of spending', () => {
  const values = calculateValues('emergency-fund', { monthlyExpenses: 3000, months: 6, saved: 4500 });
  expect(values).toMatchObject({ target: 18_000, shortfall: 13_500, monthsCovered: 1.5 });
});

test('a fee is charged on the whole balance each year', () => {
  // 100,000 × 1.06^20 = 320,713.55; 100,000 × (1.06 × 0.98)^20 = 214,110.92
  expect(calculateValues('investment-fees', { amount: 100_000, annualReturn: 6, fee: 2, years: 20 }).feeCost).toBe(
    106_602.63,
  );
});

const TWO_YEARS = { startValue: 1000, startDate: '2021-01-01', endDate: '2023-01-01' };

test.each([
  { endValue: 1210, yearlyReturn: 10 },
  { endValue: 810, yearlyReturn: -10 },
  { endValue: 0, yearlyReturn: -100 },
])('1,000 that becomes $endValue in two years returns $yearlyReturn% a year', ({ endValue, yearlyReturn }) => {
  expect(calculateValues('rate-of-return', { ...TWO_YEARS, endValue }).yearlyReturn).toBeCloseTo(yearlyReturn, 4);
});

test.each([
  { kind: 'deposit', endValue: 1760 },
  { kind: 'withdrawal', endValue: 660 },
])('a $kind counts for the time that it was invested', ({ kind, endValue }) => {
  // 1,000 × 1.1² ± 500 × 1.1
  const flows = [{ kind, amount: 500, date: '2022-01-01' }];
  expect(calculateValues('rate-of-return', { ...TWO_YEARS, endValue, flows }).yearlyReturn).toBeCloseTo(10, 4);
});

test('a period longer than a century does not overflow the search', () => {
  const flows = [{ kind: 'withdrawal', amount: 100, date: '1901-01-01' }];
  const inputs = { startValue: 1000, startDate: '1900-01-01', endValue: 900, flows };
  expect(calculateValues('rate-of-return', inputs).yearlyReturn).toBe(0);
});

test('a transaction outside the period is rejected on its date', () => {
  const { errors } = calculate('rate-of-return', { ...TWO_YEARS, flows: [{ amount: 500, date: '2024-01-01' }] });
  expect(Object.keys(errors)).toEqual(['flows.0.date']);
});

test.each([
  { compounding: 'yearly', termMonths: 36, totalInterest: 1248.64 }, // 1.04³
  { compounding: 'yearly', termMonths: 18, totalInterest: 608 }, // 1.04 × 1.02
  { compounding: 'semiAnnually', termMonths: 12, totalInterest: 404 }, // 1.02²
  { compounding: 'paidOut', termMonths: 36, totalInterest: 1200 },
])('a $termMonths-month GIC with $compounding interest earns $totalInterest', ({ totalInterest, ...terms }) => {
  expect(calculateValues('gic', { amount: 10_000, rate: 4, ...terms }).totalInterest).toBe(totalInterest);
});

test('a GIC in a taxable account is taxed at the marginal rate', () => {
  // 400 × (20.5% + 10%)
  const inputs = { amount: 10_000, rate: 4, termMonths: 12, taxable: true, taxableIncome: 80_000, province: 'AB' };
  expect(calculateValues('gic', inputs).tax).toBe(122);
});
