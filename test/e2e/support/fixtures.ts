import { test as baseTest } from '@playwright/test';

import { serveDirectory } from '@/dev/browser/static-server';

export { expect } from '@playwright/test';

/** Runs against the production web export in dist/. */
export const test = baseTest.extend<object, { siteUrl: string }>({
  siteUrl: [
    async ({ browserName: _browserName }, provide) => {
      const server = await serveDirectory('dist');
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ siteUrl }, provide) => provide(siteUrl),
});
