import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import type { ExchangeRateSet } from '@/engine/exchange-rates';
import { currencyCodeSchema, ratePerCadSchema } from '@/services/api-contract';

import { createCollection, SINGLETON_ID } from '../storage/collection';
import type { RootState } from '../store';

const fxRateSchema = z.object({
  base: z.literal('CAD'),
  currency: currencyCodeSchema,
  ratePerCad: ratePerCadSchema,
  asOf: z.string().date(),
  source: z.enum(['bundled', 'fetched']),
});

/** The whole set is one record, so that an interrupted write cannot mix two dates. */
export const exchangeRatesCollection = createCollection('exchangeRates', z.array(fxRateSchema));

export const selectFetchedExchangeRates = createSelector(
  (state: RootState) => state.exchangeRates.records[SINGLETON_ID],
  (fxRates): ExchangeRateSet | null => {
    if (!fxRates?.[0]) return null;
    const rates = Object.fromEntries(fxRates.map(({ currency, ratePerCad }) => [currency, ratePerCad]));
    return { asOf: fxRates[0].asOf, rates };
  },
);

export function saveFetchedExchangeRates({ asOf, rates }: ExchangeRateSet) {
  return exchangeRatesCollection.saveRecords({
    [SINGLETON_ID]: Object.entries(rates).map(([currency, ratePerCad]) => ({
      base: 'CAD',
      currency,
      ratePerCad,
      asOf,
      source: 'fetched',
    })),
  });
}
