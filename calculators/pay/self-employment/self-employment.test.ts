import { expect, test } from 'vitest';

import { calculate, calculateReport, calculateValues } from '@/test/support/calculate';
import { followLink } from '@/test/support/follow-link';

const QUEBEC_FREELANCER = { province: 'QC', revenue: 70_000, expenses: 10_000 };

test('the self-employed pay both halves of CPP, after one exemption', () => {
  // 11.9% × (22,000 − 3,500)
  expect(calculateValues('self-employment', { province: 'ON', revenue: 22_000 }).cpp).toBe(2201.5);
});

test('a Quebec freelancer owes QPP, QPIP, the health fund and the drug premium, but no EI', () => {
  // 12.6% × 56,500; 0.764% × 60,000
  const values = calculateValues('self-employment', QUEBEC_FREELANCER);
  expect(values).toMatchObject({ cpp: 7119, qpip: 458.4, healthFund: 150, drugPremium: 777.5, ei: 0 });
});

test('a group drug plan removes the premium', () => {
  expect(calculateValues('self-employment', { ...QUEBEC_FREELANCER, privateDrugPlan: true }).drugPremium).toBe(0);
});

test('the amount to set aside is split between the two governments', () => {
  const { setAside, owingFederal, owingQuebec } = calculateValues('self-employment', QUEBEC_FREELANCER);
  expect(owingFederal + owingQuebec).toBeCloseTo(setAside, 2);
});

test('the linked tax return arrives at the same balance', () => {
  const report = calculateReport('self-employment', QUEBEC_FREELANCER);
  expect(followLink(report, 'tax-return').headline.figure.value).toBe(report.headline.figure.value);
});

test('beside a salary, only the tax that the profit adds is set aside', () => {
  // 30.5% × 10,000; the salary has used up the CPP ceilings
  const values = calculateValues('self-employment', { province: 'AB', salary: 100_000, revenue: 10_000 });
  expect(values).toMatchObject({ setAside: 3050, setAsideShare: 30.5 });
});

test.each([
  { revenue: 30_000, expected: undefined },
  { revenue: 30_001, expected: 1149.75 },
])('at revenue of $revenue, a Quebec invoice with sales tax totals $expected', ({ revenue, expected }) => {
  expect(calculateValues('self-employment', { province: 'QC', revenue }).invoiceTotal).toBe(expected);
});

test('CPP does not count toward the instalment threshold', () => {
  // CPP is 3,153.50, and income tax under 3,000.
  expect(calculate('self-employment', { province: 'AB', revenue: 30_000 }).text).not.toContain('instalment threshold');
});

test('income tax over the threshold brings the instalment warning', () => {
  expect(calculate('self-employment', QUEBEC_FREELANCER).text).toContain('over it again in 2027');
});
