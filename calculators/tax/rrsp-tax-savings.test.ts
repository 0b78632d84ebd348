import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getProfileValues } from '@/calculators/model/profile';
import { messages } from '@/locales/calculators/tax/rrsp-tax-savings';
import { provinceArbitrary } from '@/test/support/arbitraries';
import { calculateReport, calculateValues } from '@/test/support/calculate';

import { rrspInputs } from './rrsp-tax-savings-inputs';

const ontarioSalary = { province: 'ON', employmentIncome: 80_000 };

test('the saving is the difference between two returns', () => {
  // 29.65% × 10,000, plus 150 of health premium
  expect(calculateValues('rrsp-tax-savings', { ...ontarioSalary, contribution: 10_000 }).taxSaved).toBe(3115);
});

test('only the part within the remaining room is deducted', () => {
  // 29.65% × (3,000 − 1,000)
  const inputs = { ...ontarioSalary, contribution: 10_000, rrspRoom: 3000, rrspDeduction: 1000 };
  expect(calculateValues('rrsp-tax-savings', inputs).taxSaved).toBe(593);
});

test('the next bracket is the nearest threshold below taxable income', () => {
  // 79,073 − 58,523
  expect(calculateValues('rrsp-tax-savings', ontarioSalary).nextBracketContribution).toBe(20_550);
});

test('a contribution raises the child benefit', () => {
  // 3.2% × 5,000, for one child above the second threshold
  const inputs = { province: 'ON', employmentIncome: 120_000, contribution: 5000, childrenUnder6: 1 };
  expect(calculateValues('rrsp-tax-savings', inputs).childBenefit).toBe(160);
});

test('a child who turns 18 in the next year adds no child benefit', () => {
  // 3.2% × 5,000 for the younger child alone, not 5.7% for two
  const children = [{ age: 10 }, { age: 17 }];
  const inputs = { province: 'ON', employmentIncome: 120_000, contribution: 5000, hasChildDetails: true, children };
  expect(calculateValues('rrsp-tax-savings', inputs).childBenefit).toBe(160);
});

test('the children start from the profile', () => {
  const counts = { childrenUnder6: 1, children6To17: 2 };
  expect(getProfileValues(rrspInputs, counts)).toEqual(counts);
});

test('the link to the return leaves the ages of counted children blank', () => {
  const { links } = calculateReport('rrsp-tax-savings', { ...ontarioSalary, childrenUnder6: 1, children6To17: 1 });
  const { values } = links!.find(({ calculatorId }) => calculatorId === 'tax-return')!;
  expect(values.children).toMatchObject([{ age: null }, { age: null }]);
});

test.each([
  // The basic amounts cover what is left of 30,000 after a deduction of 25,000, but not after one of 2,000.
  { contribution: 25_000, hasWarning: true },
  { contribution: 2000, hasWarning: false },
])('the warning of a deduction that saves nothing is $hasWarning for $contribution', ({ contribution, hasWarning }) => {
  const { notices } = calculateReport('rrsp-tax-savings', { province: 'ON', employmentIncome: 30_000, contribution });
  expect(notices!.some(({ message }) => message === messages.ineffectiveDeductionNotice)).toBe(hasWarning);
});

test('no contribution clears CPP on self-employment', () => {
  const inputs = { province: 'ON', employmentIncome: 0, selfEmploymentIncome: 60_000 };
  expect(calculateValues('rrsp-tax-savings', inputs).clearingContribution).toBeUndefined();
});

test('the clearing contribution is the smallest whole-dollar amount that leaves nothing owing', () => {
  const salaryArbitrary = fc.integer({ min: 60_000, max: 300_000 });
  const profitArbitrary = fc.integer({ min: 10_000, max: 30_000 });
  fc.assert(
    fc.property(
      provinceArbitrary,
      salaryArbitrary,
      profitArbitrary,
      (province, employmentIncome, selfEmploymentIncome) => {
        const inputs = { province, employmentIncome, selfEmploymentIncome };
        const { clearingContribution } = calculateValues('rrsp-tax-savings', inputs);
        expect(calculateValues('tax-return', { ...inputs, rrspDeduction: clearingContribution }).refund).toBeLessThan(
          1,
        );
        expect(
          calculateValues('tax-return', { ...inputs, rrspDeduction: clearingContribution - 1 }).balanceOwing,
        ).toBeGreaterThan(0);
      },
    ),
    { numRuns: 50 },
  );
});
