import fc from 'fast-check';
import { expect, test } from 'vitest';

import { calculate, calculateReport, calculateValues } from '@/test/support/calculate';

const LOAN = { amount: 10_000, rate: 12, termMonths: 36 };
const DEBTS = [
  { balance: 6000, rate: 24, minimumPayment: 300 },
  { balance: 2500, rate: 6, minimumPayment: 75 },
];

test('a personal loan compounds monthly, not semi-annually', () => {
  // 10,000 × 0.01 / (1 − 1.01^−36)
  expect(calculateValues('personal-loan', LOAN).payment).toBe(332.14);
});

test('a biweekly loan compounds every two weeks', () => {
  // 10,000 × 0.005 / (1 − 1.005^−52)
  expect(calculateValues('personal-loan', { ...LOAN, rate: 13, termMonths: 24, frequency: 'biweekly' }).payment).toBe(
    218.87,
  );
});

test('an extra payment shortens a personal loan', () => {
  // −ln(1 − 100 / 432.14) / ln(1.01) = 26.45
  expect(calculateValues('personal-loan', { ...LOAN, extraPayment: 100 }).months).toBe(27);
});

test.each([
  { rate: 35, noticeCount: 0 },
  { rate: 35.01, noticeCount: 1 },
])('a rate of $rate% raises $noticeCount criminal rate notices', ({ rate, noticeCount }) => {
  expect(calculateReport('personal-loan', { rate }).notices).toHaveLength(noticeCount);
});

test('an Ontario student pays no federal interest and prime plus one on the provincial loan', () => {
  // 11,400 / 114 = 100; 10,000 at 5.7% over 114 months = 113.81
  const values = calculateValues('student-loan', { province: 'ON', federalBalance: 11_400, provincialBalance: 10_000 });
  expect(values).toMatchObject({ federalPayment: 100, provincialPayment: 113.81, payment: 213.81 });
});

test('a British Columbia student loan is interest-free', () => {
  expect(calculateValues('student-loan', { province: 'BC' }).totalInterest).toBe(0);
});

test('a Quebec student has no federal loan', () => {
  expect(calculateValues('student-loan', { province: 'QC' }).federalPayment).toBe(0);
});

test('paying a percentage of a card’s balance matches Ratehub’s example', () => {
  const values = calculateValues('credit-card-payoff', { balance: 5000, rate: 19.99, payment: '5%' });
  expect(values).toMatchObject({ months: 120, totalInterest: expect.closeTo(2443.49, 0) });
});

test.each(['$150', '$200', '2%'])('a card payment of %s never clears interest of $200 a month', (payment) => {
  const { errors } = calculate('credit-card-payoff', { balance: 10_000, rate: 24, payment });
  expect(errors.payment).toMatch(/^Balance never paid off/);
});

test('a card payment below Quebec’s minimum is flagged', () => {
  expect(
    calculateReport('credit-card-payoff', { province: 'QC', balance: 5000, payment: '$249' }).notices,
  ).toHaveLength(1);
});

test('a line of credit charges prime plus the margin', () => {
  // 12,000 × 0.5% = 60; −ln(1 − 60 / 500) / ln(1.005) = 25.63
  const values = calculateValues('line-of-credit', { balance: 12_000, primeRate: 4, margin: 2, payment: 500 });
  expect(values).toMatchObject({ interestOnlyPayment: 60, months: 26 });
});

test('a line of credit can be planned by payoff time', () => {
  // 12,000 × 0.005 / (1 − 1.005^−24)
  const inputs = { balance: 12_000, primeRate: 4, margin: 2, plan: 'byTerm', termMonths: 24 };
  expect(calculateValues('line-of-credit', inputs).payment).toBe(531.85);
});

test('the minimum of a cleared debt moves to the next debt', () => {
  // 200 a month clears the 600 in month 3; then 300 a month clears the remaining 900 in month 6.
  const debts = [1200, 600].map((balance) => ({ balance, rate: 0, minimumPayment: 100 }));
  const values = calculateValues('debt-payoff', { debts, extraPayment: 100, strategy: 'snowball' });
  expect(values).toMatchObject({ debt2Months: 3, debt1Months: 6 });
});

// The totals come from a separate month-by-month calculation in decimal arithmetic.
test.each([
  { strategy: 'avalanche', totalInterest: 1090.27 },
  { strategy: 'snowball', totalInterest: 1418.87 },
])('the $strategy costs $totalInterest in interest', ({ strategy, totalInterest }) => {
  expect(calculateValues('debt-payoff', { debts: DEBTS, extraPayment: 200, strategy }).totalInterest).toBe(
    totalInterest,
  );
});

test('a payoff plan repays exactly what was owed', () => {
  const debtArbitrary = fc.record({
    balance: fc.integer({ min: 1, max: 10_000 }),
    rate: fc.integer({ min: 0, max: 30 }),
    minimumPayment: fc.integer({ min: 300, max: 900 }),
  });
  fc.assert(
    fc.property(fc.array(debtArbitrary, { minLength: 1, maxLength: 6 }), (debts) => {
      expect(calculateValues('debt-payoff', { debts }).principal).toBe(
        debts.reduce((total, debt) => total + debt.balance, 0),
      );
    }),
  );
});

test('an up-front fee raises the APR', () => {
  // 36 payments of 332.14 are worth 9,500 at 15.61%.
  const values = calculateValues('loan-comparison', { amount: 10_000, rateA: 12, termMonthsA: 36, feesA: 500 });
  expect(values.aprA).toBeCloseTo(15.61, 2);
});

test('fees can make the lower rate the dearer offer', () => {
  expect(calculateValues('loan-comparison', { rateA: 9, rateB: 8.9, feesB: 500 }).cheaperOffer).toBe('A');
});

test('fees equal to the loan are rejected', () => {
  expect(calculate('loan-comparison', { amount: 1000, feesB: 1000 }).errors).toHaveProperty('feesB');
});
