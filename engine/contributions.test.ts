import { expect, test } from 'vitest';

import { calculateContributions, calculateEmployerContributions } from './contributions';
import { toCents } from './money';

test('the maximum employee CPP is 3,519.45 of credit and 1,127 of deduction', () => {
  const result = calculateContributions('ON', { employmentIncome: toCents(100_000) });
  expect(result.cppOnEmployment.amount).toBe(toCents(4646.45));
  expect(result.cppCreditAmount).toBe(toCents(3519.45));
  expect(result.deductions.enhancedCpp.amount).toBe(toCents(1127));
});

test('self-employed CPP is not half credit and half deduction', () => {
  const result = calculateContributions('ON', { selfEmploymentIncome: toCents(100_000) });
  expect(result.cppOnSelfEmployment.amount).toBe(toCents(9292.9));
  expect(result.cppCreditAmount).toBe(toCents(3519.45));
  expect(result.deductions.selfEmployedCpp.amount).toBe(toCents(5773.45));
});

test('pay uses the exemption and the ceilings before business profit', () => {
  // 11.9% × (74,600 − 70,000) + 8% × (80,000 − 74,600)
  const result = calculateContributions('AB', {
    employmentIncome: toCents(70_000),
    selfEmploymentIncome: toCents(10_000),
  });
  expect(result.cppOnSelfEmployment.amount).toBe(toCents(979.4));
});

test('a business loss does not reduce CPP on pay', () => {
  // 5.95% × 46,500
  const result = calculateContributions('AB', {
    employmentIncome: toCents(50_000),
    selfEmploymentIncome: toCents(-10_000),
  });
  expect(result.cppOnEmployment.amount).toBe(toCents(2766.75));
});

test('the exemption and ceilings are prorated by pensionable months', () => {
  // 5.95% × (37,300 − 1,750) + 4% × (42,500 − 37,300)
  const result = calculateContributions('ON', { employmentIncome: toCents(60_000), age: 70, pensionableMonths: 6 });
  expect(result.cppOnEmployment.amount).toBe(toCents(2323.23));
});

test.each([
  { province: 'ON', age: 17, contributes: false },
  { province: 'ON', age: 71, contributes: false },
  { province: 'QC', age: 72, contributes: true },
  { province: 'QC', age: 73, contributes: false },
] as const)('pension contributions at age $age in $province: $contributes', ({ province, age, contributes }) => {
  const { cppOnEmployment } = calculateContributions(province, { employmentIncome: toCents(30_000), age });
  expect(cppOnEmployment.amount > 0).toBe(contributes);
});

test.each([
  { pay: 2000, premium: 0 },
  { pay: 2020, premium: 20 },
  { pay: 3000, premium: 48.9 },
  { pay: 90_000, premium: 1123.07 },
])('EI on pay of $pay is $premium', ({ pay, premium }) => {
  expect(calculateContributions('ON', { employmentIncome: toCents(pay) }).ei.amount).toBe(toCents(premium));
});

test('CPP withheld above the maximum is refunded and earns no credit', () => {
  const result = calculateContributions('ON', { employmentIncome: toCents(120_000), cppWithheld: toCents(6000) });
  expect(result.cppOnEmployment.overpayment).toBe(toCents(1353.55));
  expect(result.cppCreditAmount).toBe(toCents(3519.45));
});

test('the CPP credit is limited to what was withheld', () => {
  // 1,190 × 4.95 / 5.95
  const result = calculateContributions('ON', { employmentIncome: toCents(50_000), cppWithheld: toCents(1190) });
  expect(result.cppCreditAmount).toBe(toCents(990));
});

test('Quebec maximums match guide TP-1015.F', () => {
  const result = calculateContributions('QC', { employmentIncome: toCents(150_000) });
  expect(result.cppOnEmployment.amount).toBe(toCents(4479.3 + 416));
  expect(result.cppCreditAmount).toBe(toCents(3768.3));
  expect(result.ei.amount).toBe(toCents(895.7));
  expect(result.qpipOnEmployment.amount).toBe(toCents(442.9));
});

test('the maximum self-employed QPIP is 786.92, of which 344.02 is deductible', () => {
  const result = calculateContributions('QC', { selfEmploymentIncome: toCents(150_000) });
  expect(result.qpipOnSelfEmployment.amount).toBe(toCents(786.92));
  expect(result.deductions.selfEmployedQpip.amount).toBe(toCents(344.02));
});

test('Quebec employer maximums match guide T4127', () => {
  const { ei, qpip } = calculateEmployerContributions('QC', { employmentIncome: toCents(150_000) });
  expect([ei.amount, qpip.amount]).toEqual([toCents(1253.98), toCents(620.06)]);
});
