import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** Serves a web export on loopback, with index.html as the fallback. Port 0 picks a free port. */
export async function serveDirectory(directory: string, port = 0): Promise<{ url: string; close: () => void }> {
  const server = createServer(sirv(directory, { single: true, dev: true, etag: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
