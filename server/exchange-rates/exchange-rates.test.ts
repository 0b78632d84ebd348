import { describe, expect } from 'vitest';

import { BUNDLED_EXCHANGE_RATES } from '@/engine/exchange-rates';
import { test } from '@/test/support/server-fixtures';
import { importQuotes, NEWER_RATE_DATE } from '@/test/support/valet-import';

import { parseValetRates } from './valet';

describe('parseValetRates', () => {
  const parseObservations = (...observations: object[]) =>
    parseValetRates(JSON.stringify({ observations }), '2026-12-31');

  test('inverts the quotes into units per CAD', () => {
    const rateSet = parseObservations({ d: '2026-12-15', FXUSDCAD: { v: '1.2500' }, FXJPYCAD: { v: '0.008000' } });
    expect(rateSet).toEqual({ asOf: '2026-12-15', rates: { USD: 0.8, JPY: 125 } });
  });

  test('reads only the newest observation, wherever it is', () => {
    const rateSet = parseObservations(
      { d: '2026-12-14', FXUSDCAD: { v: '2' } },
      { d: '2026-12-15', FXUSDCAD: { v: '1.25' } },
      { d: '2019-12-31', FXVNDCAD: { v: '0.00005' } },
    );
    expect(rateSet).toEqual({ asOf: '2026-12-15', rates: { USD: 0.8 } });
  });

  test.for(['0', '-1.25', '1,25', '', 'NaN', null])('rejects the quote %j and names its series', (quote) => {
    expect(() => parseObservations({ d: '2026-12-15', FXUSDCAD: { v: quote } })).toThrow('FXUSDCAD on 2026-12-15');
  });

  test.for([
    { observations: [], expected: 'not a Valet response' },
    { observations: [{ d: '2026-02-30' }], expected: 'observations.0.d: Expected a date' },
    { observations: [{ d: '2027-01-01' }], expected: 'is after today' },
    { observations: [{ d: '2026-12-15' }], expected: 'has no quotes' },
    { observations: [{ d: '2026-12-15' }, { d: '2026-12-15' }], expected: 'more than one observation' },
    { observations: [{ d: '2026-12-01', FXMUSDCAD: { v: '1.25' } }], expected: 'expected a daily series' },
  ])('fails with $expected', ({ observations, expected }) => {
    expect(() => parseObservations(...observations)).toThrow(expected);
  });

  test('rejects a CSV download', () => {
    expect(() => parseValetRates('date,FXUSDCAD\n2026-12-15,1.25', '2026-12-31')).toThrow('not valid UTF-8 JSON');
  });
});

describe('GET /fx', () => {
  test('serves the bundled set under its own date before any import', async ({ server }) => {
    expect((await server.sendRequest('/fx')).body).toEqual(BUNDLED_EXCHANGE_RATES);
  });

  test('is cacheable', async ({ server }) => {
    expect((await fetch(`${server.url}/fx`)).headers.get('Cache-Control')).toBe('public, max-age=300');
  });

  test('serves an imported set without a restart', async ({ schema, server }) => {
    await importQuotes(schema.databaseUrl, { d: NEWER_RATE_DATE, FXUSDCAD: { v: '1.2500' } });
    expect((await server.sendRequest('/fx')).body).toEqual({ asOf: NEWER_RATE_DATE, rates: { USD: 0.8 } });
  });

  test('serves a correction imported for the same date', async ({ schema, server }) => {
    await importQuotes(schema.databaseUrl, { d: NEWER_RATE_DATE, FXUSDCAD: { v: '1.2500' } });
    await importQuotes(schema.databaseUrl, { d: NEWER_RATE_DATE, FXUSDCAD: { v: '1.6000' } });
    expect((await server.sendRequest('/fx')).body.rates).toEqual({ USD: 0.625 });
  });
});

test('server:import-rates rejects a set older than the one being served', async ({ schema }) => {
  await expect(importQuotes(schema.databaseUrl, { d: '2020-01-02', FXUSDCAD: { v: '1.3' } })).rejects.toThrow(
    'The rates of 2020-01-02 are older',
  );
});
