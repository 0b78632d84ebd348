import type { Page } from '@playwright/test';
import { format } from 'date-fns/format';

import { toUtcDate } from '@/engine/dates';
import { exchangeRateTable } from '@/rates/exchange-rates';
import { importQuotes, NEWER_RATE_DATE } from '@/test/support/valet-import';

import { devTest, expect, serverTest } from './support/dev-fixtures';
import { test as productionTest } from './support/fixtures';
import { getHeadline, getResultCard, getVisibleText, installAndGoOffline, pressButton } from './support/screen';

const CONVERTER_PATH = '/calculator/currency';
const FAILED_NOTICE = 'The rates couldn’t be refreshed';

/** The converter opens on 100 USD. */
async function expectRates(page: Page, asOf: string, cadPerUsd: number) {
  await expect(getHeadline(page)).toContainText(`${(100 * cadPerUsd).toFixed(2)} CAD`);
  await expect(getResultCard(page)).toContainText(`Rates as of ${format(toUtcDate(asOf), 'MMM d, yyyy')}`);
}

function expectBundledRates(page: Page) {
  return expectRates(page, exchangeRateTable.daily.asOf, exchangeRateTable.daily.cadPerUnit.USD);
}

productionTest.describe(() => {
  productionTest.use({ serviceWorkers: 'allow' });

  productionTest('acceptance 7', async ({ page }) => {
    await installAndGoOffline(page);
    await page.goto(CONVERTER_PATH);
    await expectBundledRates(page);
    await expect(getVisibleText(page, 'You’re offline')).toBeInViewport();
  });
});

productionTest('the converter has no refresh button without a server address', async ({ page }) => {
  productionTest.skip(Boolean(process.env.EXPO_PUBLIC_API_URL), 'EXPO_PUBLIC_API_URL is set.');
  await page.goto(CONVERTER_PATH);
  await expectBundledRates(page);
  await expect(page.getByRole('button', { name: 'Refresh rates' })).toHaveCount(0);
});

serverTest('a refresh after an import updates the rates, and they survive a relaunch', async ({ page, schema }) => {
  await page.goto(CONVERTER_PATH);
  await pressButton(page, 'Refresh rates');
  await expect(getVisibleText(page, 'No newer rates are available.')).toBeVisible();

  await importQuotes(schema.databaseUrl, { d: NEWER_RATE_DATE, FXUSDCAD: { v: '1.2500' } });
  await pressButton(page, 'Refresh rates');
  await expectRates(page, NEWER_RATE_DATE, 1.25);
  await page.reload();
  await expectRates(page, NEWER_RATE_DATE, 1.25);
});

devTest('opening the converter makes no request to the server', async ({ page }) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.goto(CONVERTER_PATH, { waitUntil: 'networkidle' });
  await expectBundledRates(page);
  expect(requestUrls.filter((url) => url.includes('/api/'))).toEqual([]);
});

devTest('the refresh button works only online', async ({ page, context }) => {
  const button = page.getByRole('button', { name: 'Refresh rates' });
  await page.goto(CONVERTER_PATH);
  await button.waitFor();
  await context.setOffline(true);
  await expect(button).toBeDisabled();
  await context.setOffline(false);
  await expect(button).toBeEnabled();
});

for (const [name, response, expectedNotice] of [
  ['a server error', { status: 503 }, FAILED_NOTICE],
  ['a captive portal page', { body: '<html></html>' }, FAILED_NOTICE],
  ['a zero rate', { json: { asOf: NEWER_RATE_DATE, rates: { USD: 0 } } }, FAILED_NOTICE],
  ['an empty set', { json: { asOf: NEWER_RATE_DATE, rates: {} } }, FAILED_NOTICE],
  ['a future date', { json: { asOf: '2999-01-01', rates: { USD: 0.8 } } }, FAILED_NOTICE],
  ['an older date', { json: { asOf: '2020-01-02', rates: { USD: 0.8 } } }, 'No newer rates'],
] as const) {
  devTest(`a response with ${name} replaces no rates`, async ({ page }) => {
    await page.route('**/api/fx', (route) => route.fulfill(response));
    await page.goto(CONVERTER_PATH);
    await pressButton(page, 'Refresh rates');
    await expect(getVisibleText(page, expectedNotice)).toBeVisible();
    await expectBundledRates(page);
  });
}

devTest('a refresh times out after 10 seconds', async ({ page }) => {
  await page.clock.install();
  await page.route('**/api/fx', () => undefined);
  await page.goto(CONVERTER_PATH);
  await pressButton(page, 'Refresh rates');
  await page.clock.fastForward(10_000);
  await expect(getVisibleText(page, FAILED_NOTICE)).toBeVisible();
});
