import { expect, test } from 'vitest';

import { calculate, calculateReport, calculateValues } from '@/test/support/calculate';

const inputs = { province: 'AB', age: 70, oasReceived: 9000, cppBenefits: 11_000, pensionIncome: 100_000 };

test('a single retiree pays tax on income after the OAS repayment', () => {
  // Repayment: 15% × (120,000 − 95,323), which leaves 116,298.45 taxable and no age amount.
  // Federal: 14% × 58,523 + 20.5% × 57,775.45 − 14% × (16,452 + 2,000)
  // Alberta: 8% × 61,200 + 10% × 55,098.45 − 8% × (22,769 + 1,753)
  expect(calculateValues('retirement-income', inputs)).toMatchObject({
    personOasRepayment: 3701.55,
    personFederalTax: 17_453.91,
    personProvincialTax: 8444.09,
    spendableIncome: 90_400.45,
  });
});

test('TFSA withdrawals add to income without tax or clawback', () => {
  expect(calculateValues('retirement-income', { ...inputs, tfsaWithdrawals: 10_000 }).spendableIncome).toBe(100_400.45);
});

test.each([
  { age: 64, oasPension: undefined },
  { age: 70, oasPension: 8999.49 },
])('a blank OAS field at $age stands for $oasPension', ({ age, oasPension }) => {
  expect(calculateValues('retirement-income', { age }).oasPension).toBe(oasPension);
});

test('net income that the listed sources do not explain becomes other income', () => {
  // 140,000 − 120,000 − 10,000 × 1.38
  const values = calculateValues('retirement-income', { ...inputs, eligibleDividends: 10_000, netIncome: 140_000 });
  expect(values.otherIncome).toBe(6200);
});

test('net income below the listed sources is rejected', () => {
  expect(calculate('retirement-income', { ...inputs, netIncome: 100_000 }).errors).toHaveProperty('netIncome');
});

test('a low income links to the GIS without its OAS', () => {
  const { links } = calculateReport('retirement-income', { ...inputs, pensionIncome: 0 });
  expect(links![0]).toMatchObject({ calculatorId: 'gis', values: { situation: 'single', income: 1_100_000 } });
});

test.each([
  { spouseAge: 59, situation: 'spouseNoOas' },
  { spouseAge: 60, situation: 'spouseHasAllowance' },
  { spouseAge: 64, situation: 'spouseHasAllowance' },
  { spouseAge: 65, situation: 'spouseHasOas' },
])('a spouse aged $spouseAge links to the GIS as $situation', ({ spouseAge, situation }) => {
  const { links } = calculateReport('retirement-income', { ...inputs, pensionIncome: 0, hasSpouse: true, spouseAge });
  expect(links![0]).toMatchObject({ calculatorId: 'gis', values: { situation } });
});
