import type { IsoDate } from './dates';

export interface ExchangeRateSet {
  asOf: IsoDate;
  /** Units of each currency per one CAD, by ISO 4217 code. */
  rates: Readonly<Record<string, number>>;
}
