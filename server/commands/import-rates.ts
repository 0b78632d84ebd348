import { readFile } from 'node:fs/promises';

import { getToday } from '@/lib/today';

import { saveRates } from '../exchange-rates/repository';
import { parseValetRates } from '../exchange-rates/valet';
import { runCommand } from './run-command';

runCommand('npm run server:import-rates -- VALET_JSON_FILE', async (database, path) => {
  // TextDecoder drops a byte order mark, which JSON.parse rejects.
  const rateSet = parseValetRates(new TextDecoder().decode(await readFile(path)), getToday());
  await saveRates(database, rateSet);
  return `Imported the rates of ${rateSet.asOf} for ${Object.keys(rateSet.rates).sort().join(', ')}.`;
});
