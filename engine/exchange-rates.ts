import { exchangeRateTable } from '@/rates/exchange-rates';

import type { IsoDate } from './dates';

export interface ExchangeRateSet {
  asOf: IsoDate;
  /** Units of each currency per one CAD, by ISO 4217 code. */
  rates: Readonly<Record<string, number>>;
}

export const BUNDLED_EXCHANGE_RATES: ExchangeRateSet = {
  asOf: exchangeRateTable.daily.asOf,
  rates: Object.fromEntries(
    Object.entries(exchangeRateTable.daily.cadPerUnit).map(([code, cadPerUnit]) => [code, 1 / cadPerUnit]),
  ),
};
