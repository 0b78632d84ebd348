import { test as baseTest } from 'vitest';

import { createTemporarySchema, type TemporarySchema } from '@/dev/server/temporary-schema';
import type { ServerOptions } from '@/server/app';

import { DATABASE_URL, SKIP_REASON, startTestServer, type TestServer } from './test-server';

interface ServerFixtures {
  schema: TemporarySchema;
  /** Starts another instance on the same schema. It is closed after the test. */
  startInstance: (overrides?: Partial<ServerOptions>) => Promise<TestServer>;
  server: TestServer;
}

export const PURCHASE = { transactionId: 'test_1001', email: 'marie@example.com' };

if (!DATABASE_URL) console.warn(SKIP_REASON);

/** Gives each test its own schema, or skips it when there is no database. */
export const test = baseTest.extend<ServerFixtures>({
  schema: async ({ skip }, provide) => {
    skip(!DATABASE_URL, SKIP_REASON);
    const schema = await createTemporarySchema(DATABASE_URL);
    await provide(schema);
    await schema.drop();
  },
  startInstance: async ({ schema }, provide) => {
    const servers: TestServer[] = [];
    await provide(async (overrides) => {
      const server = await startTestServer(schema.databaseUrl, overrides);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.close()));
  },
  server: async ({ startInstance }, provide) => provide(await startInstance()),
});
