import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { addCalendarDays } from '@/engine/dates';
import { BUNDLED_EXCHANGE_RATES } from '@/engine/exchange-rates';

import { runOperatorCommand } from './test-server';

export const NEWER_RATE_DATE = addCalendarDays(BUNDLED_EXCHANGE_RATES.asOf, 1);

/** Imports one Valet observation through the operator's command. */
export async function importQuotes(databaseUrl: string, observation: object): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'tuque-valet-'));
  const path = join(directory, 'rates.json');
  try {
    await writeFile(path, JSON.stringify({ observations: [observation] }));
    await runOperatorCommand(databaseUrl, 'server:import-rates', path);
  } finally {
    await rm(directory, { recursive: true });
  }
}
