import { expect, test, vi } from 'vitest';

import exchangeRatesV1 from '@/test/fixtures/exchange-rates-v1.json';
import { memoryStorage, resetStorage } from '@/test/support/memory-storage';

import { loadLaunchData } from '../lifecycle';
import { createAppStore } from '../store';
import { selectFetchedExchangeRates } from './stored-rates';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: memoryStorage }));

test('rates of format version 1 are loaded at launch', async () => {
  resetStorage(exchangeRatesV1);
  const store = createAppStore();
  await store.dispatch(loadLaunchData());
  expect(selectFetchedExchangeRates(store.getState())).toEqual({ asOf: '2027-01-05', rates: { EUR: 0.625, USD: 0.8 } });
});
