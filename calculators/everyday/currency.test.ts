import { expect, test } from 'vitest';

import type { InputValues } from '@/calculators/model';
import { runCalculator } from '@/calculators/model/run-calculator';
import { BUNDLED_EXCHANGE_RATES, type ExchangeRateSet } from '@/engine/exchange-rates';
import { createFormatter } from '@/lib/formatter';
import { calculate, calculateReport, calculateValues, TEST_TODAY } from '@/test/support/calculate';

import { currency } from './currency';

const FETCHED_SET = { asOf: '2027-01-06', rates: { USD: 0.8, EUR: 0.625 } };
const { formatMessage } = createFormatter('en');

function convertWithSet(fetchedExchangeRates: ExchangeRateSet, draft: InputValues = {}) {
  const context = { today: TEST_TODAY, province: 'ON', numberFormat: 'en', fetchedExchangeRates } as const;
  return runCalculator(currency, draft, context).report!;
}

test.each([
  { from: 'USD', to: 'CAD', amount: 100, converted: 142.71 },
  { from: 'USD', to: 'CAD', amount: 50, converted: 71.36 }, // 71.355 rounds up
  { from: 'CAD', to: 'USD', amount: 100, converted: 70.07 }, // 100 / 1.4271
  { from: 'EUR', to: 'USD', amount: 100, converted: 111.96 }, // 159.78 / 1.4271
  { from: 'JPY', to: 'CAD', amount: 10_000, converted: 90.2 }, // quoted per one yen
  { from: 'CAD', to: 'JPY', amount: 100, converted: 11_086 }, // 11,086.47, and the yen has no minor unit
])('$amount $from is $converted $to', ({ converted, ...inputs }) => {
  expect(calculateValues('currency', inputs).converted).toBe(converted);
});

test('offers every bundled currency', () => {
  for (const from of Object.keys(BUNDLED_EXCHANGE_RATES.rates))
    expect(calculate('currency', { from }).errors).toEqual({});
});

test('adds the card fee to the converted amount', () => {
  // 2.5% of 142.71 = 3.56775
  expect(calculateValues('currency', { cardFee: 2.5 })).toMatchObject({ fee: 3.57, total: 146.28 });
});

test('rejects a French amount whose comma could be a group separator', () => {
  expect(calculate('currency', { amount: '1,234' }, { language: 'fr' }).errors).toHaveProperty('amount');
});

test.each([
  { today: '2026-10-16', tones: [] },
  { today: '2026-10-17', tones: ['warning'] },
])('warns only past seven days: $today', ({ today, tones }) => {
  expect(calculateReport('currency', {}, { today }).notices!.map(({ tone }) => tone)).toEqual(tones);
});

test('uses a newer fetched set under its own date', () => {
  const { headline, badge } = convertWithSet(FETCHED_SET);
  expect(headline.figure.value).toBe(12_500);
  expect(formatMessage(badge!)).toMatch(/^Rates as of Jan\s6, 2027$/);
});

test('ignores a fetched set that is older than the bundled one', () => {
  expect(convertWithSet({ ...FETCHED_SET, asOf: '2026-03-18' }).headline.figure.value).toBe(14_271);
});

test('takes both rates from the bundled set when the fetched one lacks a currency', () => {
  const { headline, badge } = convertWithSet(FETCHED_SET, { from: 'GBP', to: 'USD' });
  expect(headline.figure.value).toBe(13_229); // 188.79 / 1.4271
  expect(formatMessage(badge!)).toMatch(/Oct\s9, 2026/);
});

test('lists only the currencies of the set in use', () => {
  const [table] = convertWithSet(FETCHED_SET).buildTables!();
  expect(table!.rows.map(({ cells }) => cells[0])).toMatchObject([{ currency: 'CAD' }, { currency: 'EUR' }]);
});
