import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createCentsArbitrary, provinceArbitrary } from '@/test/support/arbitraries';
import { calculateSingleReturn, householdArbitrary } from '@/test/support/tax-returns';

import { addCents, toCents } from '../money';
import { calculateReturn } from './calculate-return';
import type { ReturnPart, TaxReturn } from './tax-return';

const RUN_OPTIONS = { numRuns: 500 };

function assertForEveryReturn(checkReturn: (taxReturn: TaxReturn) => void) {
  fc.assert(
    fc.property(householdArbitrary, (household) => {
      const { person, spouse } = calculateReturn(household);
      checkReturn(person);
      if (spouse) checkReturn(spouse);
    }),
    RUN_OPTIONS,
  );
}

function sumLines(...parts: ReturnPart[]) {
  return parts
    .flatMap(({ lines }) => lines)
    .reduce((total, { amount, isSubtracted }) => total + (isSubtracted ? -amount : amount), 0);
}

test('no tax, contribution, credit or taxable income is negative', () => {
  const keys = ['federalTax', 'provincialTax', 'cpp', 'ei', 'qpip', 'refundableCredits', 'taxableIncome'] as const;
  assertForEveryReturn((taxReturn) => {
    expect(keys.filter((key) => taxReturn[key] < 0)).toEqual([]);
  });
});

test('lines add up to their totals', () => {
  assertForEveryReturn((taxReturn) => {
    const { income, federal, provincial, balance, quebec } = taxReturn;
    expect(sumLines(income.total, income.net, income.taxable)).toBe(taxReturn.taxableIncome);
    expect(sumLines(federal, provincial)).toBe(taxReturn.totalTax);
    expect(quebec ? sumLines(balance, quebec.balance) : sumLines(balance)).toBe(taxReturn.balanceOwing);
  });
});

test('every line is in whole cents', () => {
  assertForEveryReturn(({ income, federal, provincial, balance }) => {
    const lines = [...Object.values(income), federal, provincial, balance].flatMap((part) => part.lines);
    expect(lines.filter(({ amount }) => !Number.isInteger(amount))).toEqual([]);
  });
});

test('a couple’s total does not depend on which spouse is entered first', () => {
  fc.assert(
    fc.property(householdArbitrary, (household) => {
      fc.pre(Boolean(household.spouse));
      const original = calculateReturn(household);
      fc.pre(original.person.netIncome !== original.spouse!.netIncome);
      const swapped = calculateReturn({ ...household, person: household.spouse!, spouse: household.person });
      expect(swapped.household.netCharges).toBe(original.household.netCharges);
    }),
    RUN_OPTIONS,
  );
});

test('a raise of 1,000 always leaves a single employee with more', () => {
  fc.assert(
    fc.property(provinceArbitrary, createCentsArbitrary(400_000), (province, employmentIncome) => {
      const before = calculateSingleReturn(province, { employmentIncome });
      const after = calculateSingleReturn(province, { employmentIncome: addCents(employmentIncome, toCents(1000)) });
      expect(after.afterTaxIncome).toBeGreaterThan(before.afterTaxIncome);
    }),
    RUN_OPTIONS,
  );
});
