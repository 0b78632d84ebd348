import { countDaysBetween, type IsoDate } from '../dates';
import { BUNDLED_EXCHANGE_RATES, type ExchangeRateSet } from '../exchange-rates';
import { type Cents, multiplyCents, roundToCents } from '../money';

export const MAX_FRESH_RATE_AGE_DAYS = 7;

const CURRENCIES_WITHOUT_MINOR_UNIT: readonly string[] = ['JPY', 'KRW'];

function findUnitsPerCad({ rates }: ExchangeRateSet, currency: string): number | undefined {
  return currency === 'CAD' ? 1 : rates[currency];
}

export function hasCurrency(rateSet: ExchangeRateSet, currency: string): boolean {
  return findUnitsPerCad(rateSet, currency) !== undefined;
}

/** The newest set that has all of `currencies`, so that a cross rate never mixes two dates. */
export function selectRateSet(
  fetchedSet: ExchangeRateSet | null | undefined,
  currencies: readonly string[],
): ExchangeRateSet {
  const isUsable =
    fetchedSet &&
    fetchedSet.asOf >= BUNDLED_EXCHANGE_RATES.asOf &&
    currencies.every((currency) => hasCurrency(fetchedSet, currency));
  return isUsable ? fetchedSet : BUNDLED_EXCHANGE_RATES;
}

/** Units of `to` per one unit of `from`. */
export function getCrossRate(rateSet: ExchangeRateSet, from: string, to: string): number {
  const fromPerCad = findUnitsPerCad(rateSet, from);
  const toPerCad = findUnitsPerCad(rateSet, to);
  if (fromPerCad === undefined || toPerCad === undefined) {
    throw new RangeError(`rateSet of ${rateSet.asOf} has no rate from ${from} to ${to}`);
  }
  return toPerCad / fromPerCad;
}

/** Zero when the device's date is behind the date of the set. */
export function getRateAgeInDays({ asOf }: ExchangeRateSet, today: IsoDate): number {
  return Math.max(0, countDaysBetween(asOf, today));
}

export function getCurrencyDecimals(currency: string): number {
  return CURRENCIES_WITHOUT_MINOR_UNIT.includes(currency) ? 0 : 2;
}

/** Multiplies hundredths of a unit by `factor`, rounding once to the smallest unit of `resultCurrency`. */
export function multiplyCurrencyAmount(amount: Cents, factor: number, resultCurrency: string): Cents {
  const smallestUnit = 100 / 10 ** getCurrencyDecimals(resultCurrency);
  return multiplyCents(roundToCents((amount * factor) / smallestUnit), smallestUnit);
}
