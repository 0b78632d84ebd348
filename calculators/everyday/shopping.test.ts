import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { roundUpToWholeShares, splitEvenly } from '@/engine/everyday/bill';
import { createCentsArbitrary } from '@/test/support/arbitraries';
import { calculate, calculateValues } from '@/test/support/calculate';

describe('tip', () => {
  test('tips on the bill before tax by default', () => {
    // 100 + 13 HST + 18
    expect(calculateValues('tip', { bill: 100 })).toMatchObject({ tip: 18, total: 131 });
  });

  test('tips on the bill after tax on request', () => {
    // 18% of 113
    expect(calculateValues('tip', { bill: 100, tipBase: 'afterTax' }).tip).toBe(20.34);
  });

  test('removes both Quebec taxes from a total before tipping', () => {
    expect(calculateValues('tip', { bill: 114.98, includesTax: true, province: 'QC', service: 'good' }).tip).toBe(15);
  });

  test('charges only GST on a meal in British Columbia', () => {
    expect(calculateValues('tip', { bill: 100, province: 'BC' }).billTotal).toBe(105);
  });

  test('uses the tax printed on the bill', () => {
    expect(calculateValues('tip', { bill: 108, includesTax: true, billTax: 8 }).tip).toBe(18);
  });

  test('takes a custom tip in dollars', () => {
    expect(calculateValues('tip', { bill: 100, service: 'custom', customTip: '$7' }).total).toBe(120);
  });

  test('assigns the odd cents of a split', () => {
    // 131 = 2 × 43.67 + 43.66
    expect(calculateValues('tip', { bill: 100, people: 3 })).toMatchObject({
      perPerson: 43.67,
      shareGroup1: 87.34,
      shareGroup2: 43.66,
    });
  });

  test('adds the rounding of each share to the tip', () => {
    expect(calculateValues('tip', { bill: 100, people: 3, roundUp: true })).toMatchObject({ perPerson: 44, tip: 19 });
  });

  test('rejects a split among no people', () => {
    expect(calculate('tip', { people: 0 }).errors).toEqual({ people: 'Enter a value from 1 to 100.' });
  });

  test('rejects tax above the total', () => {
    expect(calculate('tip', { bill: 10, includesTax: true, billTax: 11 }).errors).toHaveProperty('billTax');
  });
});

describe('splitting a bill', () => {
  const totalArbitrary = createCentsArbitrary(100_000);
  const personCountArbitrary = fc.integer({ min: 1, max: 100 });

  test('the shares add up to the total to the cent', () => {
    fc.assert(
      fc.property(totalArbitrary, personCountArbitrary, (total, personCount) => {
        const shares = splitEvenly(total, personCount).flatMap((group) => Array(group.personCount).fill(group.share));
        expect(shares).toHaveLength(personCount);
        expect(shares.reduce((sum, share) => sum + share)).toBe(total);
        expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
      }),
    );
  });

  test('rounding up adds less than a dollar to each share', () => {
    fc.assert(
      fc.property(totalArbitrary, personCountArbitrary, (total, personCount) => {
        const share = roundUpToWholeShares(total, personCount) / personCount;
        expect(share % 100).toBe(0);
        expect(share).toBeGreaterThanOrEqual(total / personCount);
        expect(share).toBeLessThan(total / personCount + 100);
      }),
    );
  });
});

describe('percentage', () => {
  test.each([
    { inputs: { mode: 'part', percent: 15, whole: 80 }, expected: 12 },
    { inputs: { mode: 'share', part: 30, whole: 40 }, expected: 75 },
    { inputs: { mode: 'change', before: 80, after: 60 }, expected: -25 },
    { inputs: { mode: 'change', before: -100, after: -50 }, expected: 50 },
    { inputs: { mode: 'original', after: 60, change: -25 }, expected: 80 },
  ])('$inputs gives $expected', ({ inputs, expected }) => {
    expect(calculateValues('percentage', inputs).result).toBeCloseTo(expected, 9);
  });

  test.each([
    { inputs: { mode: 'share', whole: 0 }, key: 'whole' },
    { inputs: { mode: 'change', before: 0 }, key: 'before' },
    { inputs: { mode: 'original', change: -100 }, key: 'change' },
  ])('rejects a division by zero under $key', ({ inputs, key }) => {
    expect(calculate('percentage', inputs).errors).toHaveProperty(key);
  });
});

describe('discount', () => {
  test('applies each discount to the reduced price, then tax', () => {
    // 200 × 0.7 × 0.8 − 12 = 100
    const values = calculateValues('discount', {
      price: 200,
      discount: '30%',
      secondDiscount: '20%',
      thirdDiscount: 12,
      province: 'QC',
    });
    expect(values).toMatchObject({ salePrice: 100, savings: 100, total: 114.98 });
  });

  test('takes a dollar discount off the whole purchase once', () => {
    expect(calculateValues('discount', { price: 10, quantity: 3, discount: 5, taxes: 'noTax' }).total).toBe(25);
  });

  test('rejects a coupon above the remaining price', () => {
    expect(calculate('discount', { price: 20, discount: '50%', thirdDiscount: 11 }).errors).toHaveProperty(
      'thirdDiscount',
    );
  });
});

describe('unit-price', () => {
  test('compares grams with pounds', () => {
    // 6.49 / 4 = 1.6225 and 13.99 / 9.0718474 = 1.5421 per 100 g
    const values = calculateValues('unit-price');
    expect(values).toMatchObject({ bestBuy: '2', unitPrice1: 1.6225, savings: 0.73 });
    expect(values.unitPrice2).toBeCloseTo(1.5421, 4);
  });

  test('reports a tie between a multipack and a single container', () => {
    const packages = [
      { price: 4.26, packCount: 12, size: 355, unit: 'millilitre' },
      { price: 2, size: 2, unit: 'litre' },
    ];
    expect(calculateValues('unit-price', { packages }).bestBuy).toBe('tie');
  });

  test('rejects a volume compared with a weight', () => {
    const { errors } = calculate('unit-price', { packages: [{ unit: 'gram' }, { unit: 'litre' }] });
    expect(Object.keys(errors)).toEqual(['packages.1.unit']);
  });
});
