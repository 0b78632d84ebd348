// The production entry point. A store release adds its `storeVerifier` here; see docs/releasing.md.
import { readConfig } from './config';
import { exitWithError } from './errors';
import { closeOnSignals, startServer } from './start';

async function main(): Promise<void> {
  closeOnSignals(await startServer(readConfig()));
}

main().catch(exitWithError);
