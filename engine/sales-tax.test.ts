import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createCentsArbitrary, provinceArbitrary } from '@/test/support/arbitraries';

import { addSalesTax, getSalesTaxRates, removeSalesTax } from './sales-tax';

test('removing tax recovers the price that it was added to', () => {
  fc.assert(
    fc.property(createCentsArbitrary(100_000), provinceArbitrary, (subtotal, province) => {
      const rates = getSalesTaxRates(province);
      expect(removeSalesTax(addSalesTax(subtotal, rates).total, rates).subtotal).toBe(subtotal);
    }),
    { numRuns: 2000 },
  );
});

test('the subtotal and taxes of any total add up to it', () => {
  fc.assert(
    fc.property(createCentsArbitrary(100_000), provinceArbitrary, (total, province) => {
      const { subtotal, taxes } = removeSalesTax(total, getSalesTaxRates(province));
      expect(taxes.reduce((sum, tax) => sum + tax.amount, subtotal)).toBe(total);
    }),
  );
});
