import type { ServerConfig } from '@/server/config';
import { type RunningServer, startServer } from '@/server/start';

import { localStoreVerifier } from '../stand-ins/store-verifier';

/** Starts the real server with the verifier stand-in, on loopback unless `host` is given. */
export function startDevServer(config: ServerConfig, host = '127.0.0.1'): Promise<RunningServer> {
  // Expo takes another port when its default is busy.
  const devOrigins = new RegExp(`^http://(localhost|${host.replaceAll('.', '\\.')}):\\d+$`);
  return startServer({ ...config, host, corsOrigins: [devOrigins], storeVerifier: localStoreVerifier });
}
