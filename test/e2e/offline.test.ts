import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CATALOGUE } from '@/calculators/catalogue';
import { serveDirectory } from '@/dev/browser/static-server';

import { expect, test } from './support/fixtures';
import { getHeadline, installAndGoOffline } from './support/screen';

test.use({ serviceWorkers: 'allow' });

test('after one visit every calculator opens by deep link with no network', async ({ page }) => {
  test.slow();
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  await installAndGoOffline(page);
  for (const { id } of CATALOGUE) {
    await page.goto(`/calculator/${id}`);
    await expect(getHeadline(page), id).toBeVisible();
  }
  expect(pageErrors).toEqual([]);
});

test('a new release takes over on the visit after it is downloaded', async ({ page }, testInfo) => {
  const siteDirectory = testInfo.outputPath('site');
  cpSync('dist', siteDirectory, { recursive: true });
  const server = await serveDirectory(siteDirectory);
  await page.goto(server.url);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

  const htmlPath = join(siteDirectory, 'index.html');
  writeFileSync(htmlPath, readFileSync(htmlPath, 'utf8').replace('<body', '<body data-release="next"'));
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/finish-web-export.ts', siteDirectory]);
  await page.reload();
  await expect.poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null)).toBe(true);

  await page.reload({ waitUntil: 'commit' });
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  server.close();
});
