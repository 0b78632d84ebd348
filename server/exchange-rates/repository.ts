import { BUNDLED_EXCHANGE_RATES, type ExchangeRateSet } from '@/engine/exchange-rates';

import type { Database } from '../database';

/** The newest imported set, or the bundled set when that is newer. */
export async function getLatestRates(database: Database): Promise<ExchangeRateSet> {
  const [imported] = await database.query<ExchangeRateSet>(
    `SELECT to_char(as_of, 'YYYY-MM-DD') AS "asOf", rates FROM exchange_rate_sets
     WHERE as_of >= $1 ORDER BY as_of DESC LIMIT 1`,
    [BUNDLED_EXCHANGE_RATES.asOf],
  );
  return imported ?? BUNDLED_EXCHANGE_RATES;
}

/** Replaces a set of the same date. Rejects a set older than the one being served. */
export async function saveRates(database: Database, { asOf, rates }: ExchangeRateSet): Promise<void> {
  const latest = await getLatestRates(database);
  if (asOf < latest.asOf) throw new Error(`The rates of ${asOf} are older than those being served (${latest.asOf})`);
  await database.query(
    'INSERT INTO exchange_rate_sets (as_of, rates) VALUES ($1, $2) ON CONFLICT (as_of) DO UPDATE SET rates = $2',
    [asOf, rates],
  );
}
