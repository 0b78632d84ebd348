import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

// The deduction saves 20.5% + 10%, so the TFSA gets 6,950 a year. Two year-end deposits at 10% grow by 2.1.
const inputs = { annualContribution: 10_000, employmentIncome: 100_000, province: 'AB', years: 2, annualReturn: 10 };

test('the TFSA receives the contribution less the tax saved', () => {
  expect(calculateValues('rrsp-vs-tfsa', inputs)).toMatchObject({ tfsaBalance: 14_595, breakEvenRate: 30.5 });
});

test.each([
  { retirementTaxRate: 20, difference: 2205 },
  { retirementTaxRate: 30.5, difference: 0 },
  { retirementTaxRate: 40, difference: -1995 },
])('withdrawals taxed at $retirementTaxRate% put the RRSP $difference ahead', ({ retirementTaxRate, difference }) => {
  expect(calculateValues('rrsp-vs-tfsa', { ...inputs, retirementTaxRate }).difference).toBe(difference);
});
