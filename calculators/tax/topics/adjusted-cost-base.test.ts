import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

type Row = Record<string, string | number>;

const createBuy = (date: string, units: number, price: number): Row => ({ kind: 'buy', date, units, price });
const createSale = (date: string, units: number, price: number): Row => ({ kind: 'sell', date, units, price });
const calculateLedger = (...transactions: Row[]) => calculateValues('adjusted-cost-base', { transactions });

const FIRST_BUY = createBuy('2026-01-05', 100, 50);

test('a sale removes the average cost, commissions included', () => {
  // Cost 5,010 + 3,110 = 8,120 for 150 shares; 60 of them cost 3,248; gain 4,200 − 10 − 3,248.
  expect(calculateValues('adjusted-cost-base')).toMatchObject({ costBase: 4872, gain: 942, unitsHeld: 90 });
});

test('transactions apply in date order', () => {
  expect(calculateLedger(createSale('2026-06-01', 50, 60), FIRST_BUY).gain).toBe(500);
});

test('a return of capital above the cost base is a gain', () => {
  const values = calculateLedger(FIRST_BUY, { kind: 'returnOfCapital', date: '2026-12-31', amount: 5200 });
  expect(values).toMatchObject({ costBase: 0, gain: 200 });
});

test('a split changes the cost per share but not the total', () => {
  const values = calculateLedger(FIRST_BUY, { kind: 'split', date: '2026-05-01', splitRatio: 4 });
  expect(values).toMatchObject({ costBase: 5000, unitsHeld: 400, costPerUnit: 12.5 });
});

test('each trade converts at its own exchange rate', () => {
  const values = calculateLedger(
    { ...FIRST_BUY, exchangeRate: 1.3 },
    { ...createSale('2026-06-01', 100, 50), exchangeRate: 1.4 },
  );
  expect(values.gain).toBe(500);
});

test('a repurchase on day 30 moves the loss into the cost base', () => {
  const values = calculateLedger(FIRST_BUY, createSale('2026-06-01', 100, 30), createBuy('2026-07-01', 100, 30));
  expect(values).toMatchObject({ gain: 0, costBase: 5000 });
});

test('a repurchase on day 31 leaves the loss deductible', () => {
  const values = calculateLedger(FIRST_BUY, createSale('2026-06-01', 100, 30), createBuy('2026-07-02', 100, 30));
  expect(values).toMatchObject({ gain: -2000, costBase: 3000 });
});

test('repurchasing a quarter of the shares denies a quarter of the loss', () => {
  const values = calculateLedger(FIRST_BUY, createSale('2026-06-01', 100, 30), createBuy('2026-06-10', 25, 30));
  expect(values).toMatchObject({ gain: -1500, costBase: 1250 });
});

test('a loss is allowed when no share is held 30 days later', () => {
  expect(calculateLedger(FIRST_BUY, createSale('2026-01-15', 100, 45)).gain).toBe(-500);
});

test('fractional shares can be sold in full', () => {
  const values = calculateLedger(
    createBuy('2026-01-05', 0.7, 100),
    createBuy('2026-02-05', 0.1, 100),
    createSale('2026-06-01', 0.8, 100),
  );
  expect(values).toMatchObject({ unitsHeld: 0, costBase: 0 });
});

test('selling more than is held is rejected on that row', () => {
  const { errors } = calculate('adjusted-cost-base', { transactions: [createSale('2026-06-01', 101, 50), FIRST_BUY] });
  expect(Object.keys(errors)).toEqual(['transactions.0.units']);
});

test('a sale filled in two parts denies the same loss as a single fill', () => {
  const fill = createSale('2026-06-01', 50, 30);
  // 2,000 × 25 / 100 is denied.
  const values = calculateLedger(FIRST_BUY, fill, fill, createBuy('2026-06-10', 25, 30));
  expect(values).toMatchObject({ gain: -1500, costBase: 1250 });
});
