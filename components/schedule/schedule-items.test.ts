import { describe, expect, test } from 'vitest';

import { toCents } from '@/engine/money';
import { amortizeMortgage } from '@/engine/mortgage/repayment';
import { createFormatter } from '@/lib/formatter';

import { getColumnLayout, listScheduleItems } from './schedule-items';

describe('listScheduleItems', () => {
  // 18 payments of 100.
  const schedule = amortizeMortgage({ principal: toCents(1800), rate: 0, amortizationYears: 1.5 });

  test('follows each year of payments with its total', () => {
    expect(listScheduleItems(schedule, 'byPayment').slice(11, 14)).toMatchObject([
      { type: 'paymentRow', number: 12 },
      { type: 'yearTotal', number: 1, amounts: { payment: 120_000, balance: 60_000 } },
      { type: 'paymentRow', number: 13 },
    ]);
  });

  test('includes a partial last year in the by-year view', () => {
    expect(listScheduleItems(schedule, 'byYear').map(({ amounts }) => amounts.payment)).toEqual([120_000, 60_000]);
  });
});

describe('getColumnLayout', () => {
  const formatter = createFormatter('fr');
  const items = listScheduleItems(
    amortizeMortgage({ principal: toCents(800_000), rate: 0.05, amortizationYears: 25 }),
    'byPayment',
  );

  test('has a number column on a wide screen', () => {
    expect(getColumnLayout(items, 600, 1, formatter).weights).toHaveLength(5);
  });

  test('drops the number column on a narrow screen to keep 12-point text', () => {
    const { numberHeading, fontSize } = getColumnLayout(items, 304, 1, formatter);
    expect(numberHeading).toBeNull();
    expect(fontSize).toBeGreaterThanOrEqual(12);
  });

  test('overflows sideways rather than cancel a text scale of 200%', () => {
    expect(getColumnLayout(items, 304, 2, formatter).minWidth).toBeGreaterThan(304);
  });
});
