import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

test('the break-even volume is rounded up to a whole unit', () => {
  // 1,000 / 30 = 33.3
  expect(calculateValues('break-even', { fixedCosts: 1000, price: 50, unitCost: 20 })).toMatchObject({
    units: 34,
    revenue: 1700,
  });
});

test('a target profit counts like a fixed cost', () => {
  expect(calculateValues('break-even', { fixedCosts: 1000, price: 50, unitCost: 20, targetProfit: 2000 }).units).toBe(
    100,
  );
});

test('a price equal to the unit cost is rejected', () => {
  expect(calculate('break-even', { price: 20, unitCost: 20 }).errors).toHaveProperty('price');
});

test.each([
  { known: 'price', value: 100 },
  { known: 'margin', value: 20 },
  { known: 'markup', value: 25 },
])('a cost of 80 and a $known of $value give the other two figures', ({ known, value }) => {
  expect(calculateValues('margin-markup', { cost: 80, known, [known]: value })).toMatchObject({
    sellingPrice: 100,
    margin: 20,
    markup: 25,
  });
});

test('a margin of 100% is rejected', () => {
  expect(calculate('margin-markup', { known: 'margin', margin: 100 }).errors).toHaveProperty('margin');
});
