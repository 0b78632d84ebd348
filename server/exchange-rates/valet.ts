// Reads a response of the Bank of Canada's Valet API for the group FX_RATES_DAILY.
import { z } from 'zod/v3';

import type { IsoDate } from '@/engine/dates';
import type { ExchangeRateSet } from '@/engine/exchange-rates';
import { ratePerCadSchema } from '@/services/api-contract';

import { describeValidationError } from '../errors';

const SERIES_NAME_PATTERN = /^FX([A-Z]{3})CAD$/;

const observationSchema = z.object({ d: z.string().date('Expected a date as YYYY-MM-DD') }).passthrough();
const valetSchema = z.object({ observations: z.array(observationSchema).nonempty() });

/** The Bank quotes CAD per unit; we serve units per CAD. */
const quoteSchema = z
  .object({ v: z.union([z.string().regex(/^\d+(\.\d+)?$/), z.number()]) })
  .transform(({ v }) => 1 / Number(v))
  .pipe(ratePerCadSchema);

type Observation = z.infer<typeof observationSchema>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error('The file is not valid UTF-8 JSON', { cause });
  }
}

function readRates({ d: date, ...quotes }: Observation): Record<string, number> {
  const entries = Object.entries(quotes).map(([seriesName, quote]): [string, number] => {
    const currency = SERIES_NAME_PATTERN.exec(seriesName)?.[1];
    if (!currency) throw new Error(`${seriesName} on ${date}: expected a daily series name such as FXUSDCAD`);
    const rate = quoteSchema.safeParse(quote);
    if (rate.success) return [currency, rate.data];
    throw new Error(
      `${seriesName} on ${date}: expected a positive quote such as {"v":"1.3706"}, got ${JSON.stringify(quote)}`,
    );
  });
  if (entries.length === 0) throw new Error(`The observation of ${date} has no quotes`);
  return Object.fromEntries(entries);
}

/** Uses the newest observation alone, since older ones can hold series that have ended. */
export function parseValetRates(text: string, today: IsoDate): ExchangeRateSet {
  const { data, error } = valetSchema.safeParse(parseJson(text));
  if (error) throw new Error(`The file is not a Valet response. ${describeValidationError(error)}`);

  const newest = data.observations.reduce((latest, observation) => (observation.d > latest.d ? observation : latest));
  // A future date would block every later import, and every later refresh in the app.
  if (newest.d > today) throw new Error(`The newest observation (${newest.d}) is after today (${today})`);
  if (data.observations.some((observation) => observation !== newest && observation.d === newest.d)) {
    throw new Error(`The file has more than one observation for ${newest.d}`);
  }
  return { asOf: newest.d, rates: readRates(newest) };
}
