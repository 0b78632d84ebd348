import { buildApp, type ServerOptions } from './app';
import { migrateDatabase } from './database';
import { exitWithError } from './errors';

const SHUTDOWN_TIMEOUT_MS = 15_000;

export interface RunningServer {
  url: string;
  /** Finishes the requests in progress, then closes the database pool. */
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  await migrateDatabase(options.databaseUrl);
  const app = await buildApp(options);
  const url = await app.listen({ host: options.host, port: options.port });
  return { url, close: () => app.close() };
}

export function closeOnSignals(server: RunningServer): void {
  function shutDown() {
    setTimeout(() => exitWithError(`Shutdown timed out after ${SHUTDOWN_TIMEOUT_MS} ms`), SHUTDOWN_TIMEOUT_MS).unref();
    server.close().catch(exitWithError);
  }
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
}
