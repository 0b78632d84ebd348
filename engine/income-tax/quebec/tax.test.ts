import { expect, test } from 'vitest';

import { calculateSingleReturn, getLineDollars } from '@/test/support/tax-returns';

import { toCents, toDollars } from '../../money';
import { calculateReturn } from '../calculate-return';

test('a salary of 60,000 matches Finances Québec’s calculator to the dollar', () => {
  const { federalTax, provincialTax } = calculateSingleReturn(
    'QC',
    { employmentIncome: toCents(60_000) },
    { livesAlone: true },
  );
  expect([federalTax, provincialTax].map((tax) => Math.round(toDollars(tax)))).toEqual([4427, 5647]);
});

test('the abatement comes after credits, so a federal credit is worth 11.69%', () => {
  const person = { otherIncome: toCents(80_000) };
  const withCredit = calculateSingleReturn('QC', { ...person, isFirstHomeBuyer: true });
  expect(calculateSingleReturn('QC', person).federalTax - withCredit.federalTax).toBe(toCents(1169));
});

test('Quebec’s net income takes the deduction for workers and not union dues', () => {
  const result = calculateSingleReturn('QC', { employmentIncome: toCents(60_000), unionDues: toCents(1000) });
  expect(result.netIncome).toBe(toCents(60_000 - 565 - 1000));
  expect(result.provincialNetIncome).toBe(toCents(60_000 - 565 - 1450));
});

test('RL-1 box A sets Quebec’s income and the QPP contribution', () => {
  const result = calculateSingleReturn('QC', {
    employmentIncome: toCents(60_000),
    quebecEmploymentIncome: toCents(62_000),
  });
  // 6.3% × 58,500
  expect(result.cpp).toBe(toCents(3685.5));
  expect(result.provincialNetIncome).toBe(toCents(62_000 - 585 - 1450));
});

test('Quebec gives no credit for contributions', () => {
  const { provincial } = calculateSingleReturn('QC', { employmentIncome: toCents(60_000) });
  expect(provincial.lines.map(({ id }) => id)).toEqual(['bracketTax', 'basicCredit']);
});

test('a spouse’s unused basic credit is transferred', () => {
  // 14% × (18,952 − 10,000)
  const { provincial } = calculateSingleReturn(
    'QC',
    { otherIncome: toCents(80_000) },
    { spouse: { otherIncome: toCents(10_000) } },
  );
  expect(getLineDollars(provincial, 'spouseTransfer')).toBe(1253.28);
});

test('the home buyers’ credit never passes to a spouse', () => {
  const { provincial } = calculateSingleReturn(
    'QC',
    { otherIncome: toCents(80_000) },
    { spouse: { isFirstHomeBuyer: true } },
  );
  expect(getLineDollars(provincial, 'spouseTransfer')).toBe(2653.28);
});

test('Schedule B is reduced once, on family income', () => {
  // 14% × (2 × (3,986 + 3,541) − 18.75% × (80,000 − 42,955))
  const senior = { age: 68, pensionIncome: toCents(40_000) };
  const { person, spouse } = calculateReturn({ province: 'QC', person: senior, spouse: senior });
  expect([person, spouse!].map(({ provincial }) => getLineDollars(provincial, 'scheduleBCredit'))).toEqual([
    1135.13, 0,
  ]);
});

test.each([
  { age: 64, credit: 0 },
  // 14% × 12,755 − 7% × (57,985 − 57,660)
  { age: 65, credit: 1762.95 },
])('the career extension credit at age $age is $credit', ({ age, credit }) => {
  const { provincial } = calculateSingleReturn('QC', { age, employmentIncome: toCents(60_000) });
  expect(getLineDollars(provincial, 'careerExtensionCredit')).toBe(credit);
});

test('a pension split before age 65 applies to the federal return only', () => {
  const result = calculateSingleReturn(
    'QC',
    { age: 60, pensionIncome: toCents(60_000), pensionSplit: toCents(30_000) },
    { spouse: {} },
  );
  expect([result.netIncome, result.provincialNetIncome]).toEqual([toCents(30_000), toCents(60_000)]);
});

test.each([
  { key: 'employmentIncome', income: 100_000, contribution: 0 },
  // 1% × (30,000 − 18,500), on the dividend before its gross-up
  { key: 'eligibleDividends', income: 30_000, contribution: 115 },
  // 150 + 1% × (100,000 − 64,355)
  { key: 'rentalIncome', income: 100_000, contribution: 506.45 },
  { key: 'pensionIncome', income: 200_000, contribution: 1000 },
])('the health services fund on $income of $key is $contribution', ({ key, income, contribution }) => {
  expect(calculateSingleReturn('QC', { [key]: toCents(income) }).healthFund).toBe(toCents(contribution));
});

test.each([
  // 7.84% × 5,000 + 11.76% × 1,000
  { income: 26_290, drugPlanMonths: 12, premium: 509.6 },
  { income: 60_000, drugPlanMonths: 12, premium: 777.5 },
  { income: 60_000, drugPlanMonths: 6, premium: 388.75 },
])('the drug premium on $income for $drugPlanMonths months is $premium', ({ income, drugPlanMonths, premium }) => {
  expect(calculateSingleReturn('QC', { otherIncome: toCents(income), drugPlanMonths }).drugPremium).toBe(
    toCents(premium),
  );
});

test('Quebec’s medical threshold has no cap', () => {
  // 20% × (10,000 − 3% × 200,000)
  const { provincial } = calculateSingleReturn('QC', {
    otherIncome: toCents(200_000),
    medicalExpenses: toCents(10_000),
  });
  expect(getLineDollars(provincial, 'medicalCredit')).toBe(800);
});

test('the work premium grows with work income above its floor', () => {
  // 11.6% × (12,000 − 2,400)
  const { refundable } = calculateSingleReturn('QC', { employmentIncome: toCents(12_000) });
  expect(getLineDollars(refundable, 'workPremium')).toBe(1113.6);
});

test('senior assistance shrinks with family income', () => {
  // 2,000 − 5.47% × 10,000
  const { refundable } = calculateSingleReturn('QC', { age: 70, otherIncome: toCents(38_405) });
  expect(getLineDollars(refundable, 'seniorAssistance')).toBe(1453);
});

test('only unsubsidized child care earns Quebec’s credit', () => {
  // 70% × 6,000
  const { refundable } = calculateSingleReturn(
    'QC',
    { employmentIncome: toCents(80_000) },
    { children: [{ age: 2 }], childCareExpenses: toCents(8000), unsubsidizedChildCare: toCents(6000) },
  );
  expect(getLineDollars(refundable, 'quebecChildCareCredit')).toBe(4200);
});

test('an RRSP deduction that brings net income to zero does not raise the health services fund', () => {
  // 1% × (30,000 − 2,000 − 18,500)
  const person = { interestIncome: toCents(30_000), carryingCharges: toCents(2000), rrspDeduction: toCents(30_000) };
  expect(calculateSingleReturn('QC', person).healthFund).toBe(toCents(95));
});
