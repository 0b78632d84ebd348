import { type BrowserContext, type Page, type Route, test as baseTest } from '@playwright/test';

import { serveDirectory } from '@/dev/browser/static-server';
import { createTemporarySchema, type TemporarySchema } from '@/dev/server/temporary-schema';
import { DATABASE_URL, SKIP_REASON, startTestServer, type TestServer } from '@/test/support/test-server';

export { expect } from '@playwright/test';

/** Runs against the dev export in dev/dist, which has the ad and billing stand-ins. */
export const devTest = baseTest.extend({
  baseURL: async ({ browserName: _browserName }, provide) => {
    const site = await serveDirectory('dev/dist');
    await provide(site.url);
    site.close();
  },
});

/** The dev export calls `/api`, which maps to the server of the current test. */
export function toServerUrl(route: Route, server: TestServer): string {
  return route
    .request()
    .url()
    .replace(/^.*\/api/, server.url);
}

async function connectToServer(context: BrowserContext, server: TestServer) {
  await context.route('**/api/*', (route) => route.continue({ url: toServerUrl(route, server) }));
}

/** Adds the real server, on a PostgreSQL schema of its own. */
export const serverTest = devTest.extend<{ schema: TemporarySchema; server: TestServer; secondDevice: Page }>({
  schema: async ({ browserName: _browserName }, provide, testInfo) => {
    testInfo.skip(!DATABASE_URL, SKIP_REASON);
    const schema = await createTemporarySchema(DATABASE_URL);
    await provide(schema);
    await schema.drop();
  },
  server: async ({ schema, baseURL }, provide) => {
    const server = await startTestServer(schema.databaseUrl, { corsOrigins: [baseURL!] });
    await provide(server);
    await server.close();
  },
  context: async ({ server, context }, provide) => {
    await connectToServer(context, server);
    await provide(context);
  },
  secondDevice: async ({ server, browser }, provide) => {
    const context = await browser.newContext();
    await connectToServer(context, server);
    await provide(await context.newPage());
    await context.close();
  },
});
