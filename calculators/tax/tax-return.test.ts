import { expect, test } from 'vitest';

import { calculate, calculateReport, calculateValues } from '@/test/support/calculate';

const ontarioSlip = { province: 'ON', employmentIncome: 80_000, taxWithheld: 15_000 };

test('boxes 14 and 22 give the refund', () => {
  // 15,000 − 14,127.86
  expect(calculateValues('tax-return', ontarioSlip).refund).toBe(872.14);
});

test('too little tax withheld gives a balance owing', () => {
  expect(calculateValues('tax-return', { ...ontarioSlip, taxWithheld: 0 }).balanceOwing).toBe(14_127.86);
});

test('blank boxes show the amounts assumed', () => {
  expect(calculateReport('tax-return', { province: 'ON', employmentIncome: 80_000 }).estimatedInputs).toMatchObject({
    taxWithheld: { value: 1_412_786 },
    cppWithheld: { value: 423_045 },
    cpp2Withheld: { value: 21_600 },
    eiWithheld: { value: 112_307 },
  });
});

test('the headline is the year’s tax while box 22 is blank', () => {
  const { headline } = calculateReport('tax-return', { province: 'ON', employmentIncome: 80_000 });
  expect(headline).toMatchObject({ key: 'householdTotalTax', figure: { value: 1_412_786 } });
});

test('in Quebec the headline is not a refund until RL-1 box E is entered too', () => {
  expect(calculateReport('tax-return', { ...ontarioSlip, province: 'QC' }).headline.key).toBe('householdTotalTax');
});

test('the child benefit counts a five-year-old at the age reached in the benefit year', () => {
  // 6,883 − 7% × (50,000 − 38,237)
  const inputs = { province: 'ON', employmentIncome: 0, otherIncome: 50_000, children: [{ age: 5 }] };
  expect(calculateValues('tax-return', inputs).childBenefit).toBe(6059.59);
});

test('EI withheld above the maximum adds to the refund', () => {
  expect(calculateValues('tax-return', { ...ontarioSlip, eiWithheld: 1223.07 }).refund).toBe(972.14);
});

test('a blank box 16A is not assumed paid when box 16 shows several employers', () => {
  // Two jobs of 60,000 withhold 6,723.50 and no CPP2. The maximum for both tiers is 4,646.45.
  const inputs = { province: 'ON', employmentIncome: 120_000, cppWithheld: 6723.5 };
  expect(calculateValues('tax-return', inputs).cppOverpayment).toBe(2077.05);
});

test('Quebec residents settle with each government', () => {
  // Federal tax on 80,000 is 83.5% × 10,292.73. Quebec's is 12,482.75 − 2,653.28, plus 306.45 for the health fund.
  const inputs = {
    province: 'QC',
    employmentIncome: 0,
    otherIncome: 80_000,
    taxWithheld: 9000,
    quebecTaxWithheld: 9000,
  };
  expect(calculateValues('tax-return', inputs)).toMatchObject({
    federalRefund: 405.57,
    provincialBalanceOwing: 1135.92,
    balanceOwing: 730.35,
  });
});

test('a spouse’s figures are ignored without a spouse', () => {
  expect(calculateValues('tax-return', { ...ontarioSlip, spouseOtherIncome: 50_000 }).refund).toBe(872.14);
});

test('a spouse with no income adds both spouse credits', () => {
  // 872.14 + 14% × 16,452 + 5.05% × 11,029
  expect(calculateValues('tax-return', { ...ontarioSlip, hasSpouse: true }).refund).toBe(3732.38);
});

test('lines carry their T1 and TP-1 numbers', () => {
  const lines = calculateReport('tax-return', { province: 'QC' }).sections.flatMap((section) => section.lines);
  const getLineNumber = (key: string) => lines.find((line) => line.key === key)?.note?.params?.line;
  expect([getLineNumber('taxableIncome'), getLineNumber('provincialTaxableIncome')]).toEqual(['26000', '299']);
});

test.each([
  { inputs: { hasSpouse: true, pensionIncome: 10_000, pensionSplit: 5001 }, errorKey: 'pensionSplit' },
  {
    inputs: { hasSpouse: true, spouseCapitalGains: 100, spouseExemptCapitalGains: 200 },
    errorKey: 'spouseExemptCapitalGains',
  },
  {
    inputs: { hasSpouse: true, isFirstHomeBuyer: true, spouseIsFirstHomeBuyer: true },
    errorKey: 'spouseIsFirstHomeBuyer',
  },
  { inputs: { childCareExpenses: 5000 }, errorKey: 'childCareExpenses' },
  { inputs: { fullTimeStudyMonths: 8, partTimeStudyMonths: 5 }, errorKey: 'partTimeStudyMonths' },
])('inconsistent figures give an error on $errorKey', ({ inputs, errorKey }) => {
  expect(Object.keys(calculate('tax-return', inputs).errors)).toEqual([errorKey]);
});
