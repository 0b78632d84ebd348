// Calculators given the same facts must agree to the cent.
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { provinceArbitrary } from '@/test/support/arbitraries';
import { calculateValues } from '@/test/support/calculate';

function createDollarsArbitrary(max: number) {
  return fc.oneof(
    fc.constant(0),
    fc.nat(max * 100).map((cents) => cents / 100),
  );
}

const factsArbitrary = fc.record({
  province: provinceArbitrary,
  age: fc.integer({ min: 16, max: 80 }),
  employmentIncome: createDollarsArbitrary(250_000),
  selfEmploymentIncome: createDollarsArbitrary(80_000),
  eligibleDividends: createDollarsArbitrary(40_000),
  capitalGains: createDollarsArbitrary(500_000),
  donations: createDollarsArbitrary(5000),
});

test('tax-return has the tax of income-tax', () => {
  fc.assert(
    fc.property(factsArbitrary, (facts) => {
      const { taxableIncome, federalTax, provincialTax } = calculateValues('income-tax', facts);
      expect(calculateValues('tax-return', facts)).toMatchObject({ taxableIncome, federalTax, provincialTax });
    }),
  );
});

test('province-comparison has the after-tax income of income-tax in any other province', () => {
  fc.assert(
    fc.property(factsArbitrary, provinceArbitrary, (facts, province) => {
      const comparison = calculateValues('province-comparison', facts);
      const { afterTaxIncome } = calculateValues('income-tax', { ...facts, province });
      expect(comparison.afterTaxIncome + comparison[`difference${province}`]).toBeCloseTo(afterTaxIncome, 2);
    }),
  );
});

test('rrsp-tax-savings saves what the deduction adds in income-tax', () => {
  fc.assert(
    fc.property(factsArbitrary, createDollarsArbitrary(30_000), (facts, contribution) => {
      const before = calculateValues('income-tax', facts);
      const after = calculateValues('income-tax', { ...facts, rrspDeduction: contribution });
      const { taxSaved } = calculateValues('rrsp-tax-savings', { ...facts, contribution });
      expect(taxSaved).toBeCloseTo(after.afterTaxIncome - before.afterTaxIncome, 2);
    }),
  );
});

test('cpp-ei has the contributions of income-tax', () => {
  fc.assert(
    fc.property(factsArbitrary, ({ province, age, employmentIncome, selfEmploymentIncome }) => {
      const facts = { province, age, employmentIncome, selfEmploymentIncome };
      const { cpp, ei, qpip } = calculateValues('income-tax', facts);
      expect(calculateValues('cpp-ei', facts).total).toBeCloseTo(cpp + ei + qpip, 2);
    }),
  );
});

test('take-home-pay has the after-tax income of income-tax', () => {
  fc.assert(
    fc.property(provinceArbitrary, fc.integer({ min: 1000, max: 300_000 }), (province, salary) => {
      const { afterTaxIncome } = calculateValues('income-tax', { province, employmentIncome: salary });
      expect(calculateValues('take-home-pay', { province, salary }).netYearly).toBe(afterTaxIncome);
    }),
  );
});
