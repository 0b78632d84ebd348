import { readConfig } from '@/server/config';
import { exitWithError } from '@/server/errors';
import { closeOnSignals } from '@/server/start';

import { startDevServer } from './start-dev-server';

async function main(): Promise<void> {
  closeOnSignals(await startDevServer(readConfig()));
}

main().catch(exitWithError);
