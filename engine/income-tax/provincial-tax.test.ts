import { describe, expect, test } from 'vitest';

import { calculateSingleReturn, getLineDollars } from '@/test/support/tax-returns';

import { toCents } from '../money';
import { calculateReturn } from './calculate-return';

describe('Ontario', () => {
  test.each([
    { income: 20_000, premium: 0 },
    { income: 22_000, premium: 120 },
    { income: 40_000, premium: 450 },
    { income: 48_200, premium: 500 },
    { income: 100_000, premium: 750 },
    { income: 250_000, premium: 900 },
  ])('the health premium on $income is $premium', ({ income, premium }) => {
    const { provincial } = calculateSingleReturn('ON', { otherIncome: toCents(income) });
    expect(getLineDollars(provincial, 'healthPremium')).toBe(premium);
  });

  test('no credit lowers the health premium', () => {
    expect(
      calculateSingleReturn('ON', { otherIncome: toCents(40_000), donations: toCents(30_000) }).provincialTax,
    ).toBe(toCents(450));
  });

  test('both surtax tiers apply above the second threshold', () => {
    // Tax is 12,363.99 − 655.94. Surtax is 20% × 5,890.05 + 36% × 4,262.05.
    const { provincial } = calculateSingleReturn('ON', { otherIncome: toCents(150_000) });
    expect(getLineDollars(provincial, 'surtax')).toBe(2712.35);
  });

  test('minimum tax bears surtax, as on Worksheet ON428', () => {
    // The federal addition is 166,766.77 − 136,899.99. Ontario adds 24.63% of it, plus 56% surtax.
    const { provincial } = calculateSingleReturn('ON', { capitalGains: toCents(1_000_000) });
    expect(getLineDollars(provincial, 'minimumTax')).toBe(11_475.65);
  });

  test('LIFT shrinks with net income', () => {
    // 875 − 5% × (39,635 − 32,500)
    const { provincial } = calculateSingleReturn('ON', { employmentIncome: toCents(40_000) });
    expect(getLineDollars(provincial, 'liftCredit')).toBe(518.25);
  });

  test('business income earns no LIFT', () => {
    const { provincial } = calculateSingleReturn('ON', { selfEmploymentIncome: toCents(35_000) });
    expect(getLineDollars(provincial, 'liftCredit')).toBe(0);
  });

  test('the CARE rate drops for each step of income, or part of one', () => {
    // Income before child care is 49,535: two steps above 40,000, so 55% of 8,000.
    const { refundable } = calculateSingleReturn(
      'ON',
      { employmentIncome: toCents(50_000) },
      { children: [{ age: 3 }], childCareExpenses: toCents(9000) },
    );
    expect(getLineDollars(refundable, 'careCredit')).toBe(4400);
  });

  test('CARE uses the whole child care deduction when other deductions bring net income to zero', () => {
    // 75% × 8,000
    const { refundable } = calculateSingleReturn(
      'ON',
      { employmentIncome: toCents(15_000), rentalIncome: toCents(-12_000) },
      { children: [{ age: 3 }], childCareExpenses: toCents(8000) },
    );
    expect(getLineDollars(refundable, 'careCredit')).toBe(6000);
  });
});

test('British Columbia uses the full-year rate and reduction', () => {
  // 5.6% × (30,000 − 13,216) − (690 − 3.56% × 4,430)
  expect(calculateSingleReturn('BC', { otherIncome: toCents(30_000) }).provincialTax).toBe(toCents(407.61));
});

test('Newfoundland and Labrador uses the full-year basic amount', () => {
  // 8.7% × (40,000 − 13,094)
  expect(calculateSingleReturn('NL', { otherIncome: toCents(40_000) }).provincialTax).toBe(toCents(2340.82));
});

test.each([
  // 60% × 200 + 21% × 800
  { province: 'AB', credit: 288 },
  // 9.4% × 200 + 17.95% × 800
  { province: 'NB', credit: 162.4 },
  // 5.05% × 200 + 11.16% × 800
  { province: 'ON', credit: 99.38 },
  // 6.4% × 200 + 12.8% × 800
  { province: 'YT', credit: 115.2 },
] as const)('donations in $province do not earn the top bracket rate', ({ province, credit }) => {
  const { provincial } = calculateSingleReturn(province, { otherIncome: toCents(600_000), donations: toCents(1000) });
  expect(getLineDollars(provincial, 'donationCredit')).toBe(credit);
});

test.each(['AB', 'ON', 'SK'] as const)('%s gives no credit for this year’s tuition', (province) => {
  expect(
    calculateSingleReturn(province, { otherIncome: toCents(60_000), tuition: toCents(5000) }).tuition.provincial.used,
  ).toBe(0);
});

test('Alberta supplements credit amounts above its first bracket', () => {
  // 25% × (8% × (2 × 22,769 + 17,563) − 4,896)
  const { provincial } = calculateSingleReturn(
    'AB',
    { otherIncome: toCents(120_000), hasDisability: true },
    { spouse: {} },
  );
  expect(getLineDollars(provincial, 'supplementalCredit')).toBe(38.02);
});

test('Saskatchewan’s child amount passes from a spouse with no income', () => {
  // 10.5% × 2 × 8,358
  const { provincial } = calculateSingleReturn(
    'SK',
    { otherIncome: toCents(90_000) },
    { spouse: {}, children: [{ age: 5 }, { age: 18 }] },
  );
  expect(getLineDollars(provincial, 'spouseTransfer')).toBe(1755.18);
});

test('Manitoba’s family tax benefit counts a single parent’s first child as the eligible dependant', () => {
  // 10.8% × (2,065 + 2,065 + 2,752 − 9% × 40,000)
  const { provincial } = calculateSingleReturn(
    'MB',
    { otherIncome: toCents(40_000) },
    { children: [{ age: 5 }, { age: 8 }] },
  );
  expect(getLineDollars(provincial, 'familyTaxBenefit')).toBe(354.46);
});

test('only the higher earner counts children in Manitoba’s family tax benefit', () => {
  // 10.8% × (2,065 + 2,752 − 9% × 40,000), and 10.8% × (2,065 − 9% × 20,000)
  const { person, spouse } = calculateReturn({
    province: 'MB',
    person: { otherIncome: toCents(40_000) },
    spouse: { otherIncome: toCents(20_000) },
    children: [{ age: 5 }],
  });
  expect([person, spouse!].map(({ provincial }) => getLineDollars(provincial, 'familyTaxBenefit'))).toEqual([
    131.44, 28.62,
  ]);
});

test('New Brunswick’s unused reduction passes to the spouse', () => {
  // Each owes 9.4% × (20,000 − 13,664) = 595.58. The reduction is 1,636 − 3% × 17,642 = 1,106.74.
  const adult = { otherIncome: toCents(20_000) };
  expect(calculateReturn({ province: 'NB', person: adult, spouse: adult }).household.provincialTax).toBe(
    toCents(84.42),
  );
});

test.each([
  { income: 23_999, tax: 0 },
  // 8.79% × (24,000 − 11,932 − 5,826)
  { income: 24_000, tax: 548.67 },
])('a Nova Scotia senior with $income pays $tax', ({ income, tax }) => {
  expect(calculateSingleReturn('NS', { age: 66, otherIncome: toCents(income) }).provincialTax).toBe(toCents(tax));
});

test.each([
  { province: 'NT', income: 0, credit: 350 },
  // 2.6% × 12,000 + 1.25% × 28,000
  { province: 'NT', income: 40_000, credit: 662 },
  { province: 'NT', income: 100_000, credit: 942 },
  { province: 'NU', income: 40_000, credit: 800 },
  { province: 'NU', income: 100_000, credit: 1500 },
] as const)('the cost of living credit on $income in $province is $credit', ({ province, income, credit }) => {
  expect(calculateSingleReturn(province, { otherIncome: toCents(income) }).refundableCredits).toBe(toCents(credit));
});
