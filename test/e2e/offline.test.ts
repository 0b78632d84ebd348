import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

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

function replaceInFile(path: string, searchText: string, replacement: string) {
  writeFileSync(path, readFileSync(path, 'utf8').replaceAll(searchText, replacement));
}

/** Marks the page and renames every script, as a release with new content hashes does. */
function publishNextRelease(siteDirectory: string) {
  const scriptDirectory = join(siteDirectory, '_expo/static/js/web');
  for (const name of readdirSync(scriptDirectory)) {
    replaceInFile(join(scriptDirectory, name), '/js/web/', '/js/web/next-');
    renameSync(join(scriptDirectory, name), join(scriptDirectory, `next-${name}`));
  }
  replaceInFile(join(siteDirectory, 'index.html'), '/js/web/', '/js/web/next-');
  replaceInFile(join(siteDirectory, 'index.html'), '<body', '<body data-release="next"');
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/finish-web-export.ts', siteDirectory]);
}

function waitForNewServiceWorker(page: Page) {
  return page.evaluate(async () => {
    const controllerChange = new Promise((resolve) =>
      navigator.serviceWorker.addEventListener('controllerchange', resolve),
    );
    await (await navigator.serviceWorker.ready).update();
    await controllerChange;
  });
}

test.describe('when a new release arrives while Home is open', () => {
  let server: Awaited<ReturnType<typeof serveDirectory>>;

  test.beforeEach(async ({ page }, testInfo) => {
    const siteDirectory = testInfo.outputPath('site');
    cpSync('dist', siteDirectory, { recursive: true });
    server = await serveDirectory(siteDirectory);
    await page.goto(server.url);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    publishNextRelease(siteDirectory);
    await waitForNewServiceWorker(page);
  });

  test.afterEach(() => server.close());

  test('the next page load runs it', async ({ page }) => {
    await page.reload();
    await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  });

  test('a calculator still opens', async ({ page }) => {
    await page.getByRole('link', { name: /^Tax/ }).click();
    await page.getByRole('link', { name: /^Sales tax/ }).click();
    await expect(getHeadline(page)).toHaveText('$113.00');
  });
});

test.describe('without the service worker', () => {
  test.use({ serviceWorkers: 'block' });

  test('a script that cannot be downloaded ends on the error screen', async ({ page }) => {
    await page.route('**/deferred-screens-*.js', (route) => route.abort());
    await page.goto('/');
    await page.getByRole('link', { name: 'Settings' }).click();
    await expect(page.getByRole('button', { name: 'Go to Home' })).toBeVisible();
  });
});
