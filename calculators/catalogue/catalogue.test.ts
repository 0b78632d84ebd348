import { expect, test } from 'vitest';

import { CATEGORY_IDS } from '@/constants/categories';
import { createFormatter } from '@/lib/formatter';

import { CATALOGUE, listCategoryEntries } from '.';
import { searchCatalogue } from './search-catalogue';

test('the catalogue has 120 distinct calculators in its eight categories', () => {
  expect(new Set(CATALOGUE.map((entry) => entry.id)).size).toBe(120);
  expect(CATEGORY_IDS.map((category) => listCategoryEntries(category).length)).toEqual([21, 16, 15, 9, 9, 17, 10, 23]);
});

test.each([
  ['impot', 'income-tax'],
  ['paycheck', 'paycheque'],
  ['HST', 'sales-tax'],
  ['tps tvq', 'sales-tax'],
  ['CELI', 'tfsa-growth'],
  ['taxe de bienvenue', 'land-transfer-tax'],
  ['CMHC', 'mortgage-insurance'],
  ['morgage', 'mortgage-payment'],
  ['hypotheque', 'mortgage-payment'],
  ['salaire net', 'take-home-pay'],
  ['refund', 'tax-return'],
  ['GST credit', 'groceries-benefit'],
  ['taux 2026', 'rates'],
  ['kg to lbs', 'weight'],
  ['maternity leave', 'parental-leave'],
])('searching %j finds %s first', (query, expectedId) => {
  expect(searchCatalogue(query)[0]?.id).toBe(expectedId);
});

test.each(['en', 'fr'] as const)('each %s title finds its own calculator first', (language) => {
  const { formatMessage } = createFormatter(language);
  const misses = CATALOGUE.filter((entry) => searchCatalogue(formatMessage(entry.title))[0] !== entry);
  expect(misses.map((entry) => entry.id)).toEqual([]);
});
