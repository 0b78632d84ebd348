import fc from 'fast-check';
import { expect, test } from 'vitest';

import { PROVINCE_CODES } from '@/constants/provinces';
import { createCentsArbitrary, provinceArbitrary } from '@/test/support/arbitraries';

import { toCents } from './money';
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

test('a total that comes from no price keeps the nearest subtotal', () => {
  // 100 / 1.13 = 88.4956
  const purchase = removeSalesTax(toCents(100), getSalesTaxRates('ON'));
  expect(purchase).toMatchObject({ subtotal: 8850, taxes: [{ amount: 1150 }], totalTax: 1150 });
});

test.each(PROVINCE_CODES)('no total under a dollar has a negative tax in %s', (province) => {
  const totals = Array.from({ length: 100 }, (_, cents) => toCents(cents / 100));
  const taxes = totals.flatMap((total) => removeSalesTax(total, getSalesTaxRates(province)).taxes);
  expect(taxes.filter(({ amount }) => amount < 0)).toEqual([]);
});
