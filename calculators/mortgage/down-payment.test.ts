import { expect, test } from 'vitest';

import { toDollars } from '@/engine/money';
import { calculateReport, calculateValues } from '@/test/support/calculate';

test.each([
  [400_000, 20_000],
  [750_000, 50_000],
  [1_499_999, 124_999.9],
  [1_500_000, 300_000],
])('the minimum on %d is %d', (price, minimumDown) => {
  expect(calculateValues('down-payment', { price }).minimumDown).toBe(minimumDown);
});

test.each([
  [750_000, [50_000, 75_000, 112_500, 150_000, 187_500]],
  [2_000_000, [400_000, 500_000]],
])('the comparison for %d starts at the minimum', (price, amounts) => {
  const [table] = calculateReport('down-payment', { price }).buildTables!();
  expect(table.rows.map(({ cells }) => toDollars(Number(cells[0].value)))).toEqual(amounts);
});
