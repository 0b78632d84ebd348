import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { saveScenario } from './support/scenarios';
import { fillFields, followLink, getHeadline, getVisibleText, pressButton } from './support/screen';

/** A request for one of the app's own files, with no query and no body. */
const STATIC_REQUEST_PATTERN = /^GET \/(favicon\.ico|(_expo|assets)\/[^?]+\.(js|css|ttf|png))?$/;
/** The typed price and income with any separator, and the scenario's name. */
const PRIVATE_TEXT_PATTERN = /617\D{0,6}283|143\D{0,6}957|Maple/;

async function completeMortgageFlow(page: Page) {
  await page.goto('/');
  await page.getByRole('searchbox').fill('mortgage payment');
  await page.getByTestId('search-results').getByRole('link').first().click();
  await fillFields(page, { price: '617283' });
  await pressButton(page, 'Schedule');
  await page.waitForURL(/schedule/);
  await pressButton(page, 'Back');
  await followLink(page, 'Stress test');
  await fillFields(page, { income: '143957' });
  await pressButton(page, 'Share');
  await expect(getVisibleText(page, 'Result copied')).toBeVisible();
  await saveScenario(page, 'Maple Street');
  await pressButton(page, 'View');
  await page.getByRole('link', { name: /Maple Street/ }).click();
  await expect(getHeadline(page)).toBeVisible();
}

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('using the calculators requests only the app’s own files', async ({ page, context, siteUrl }) => {
  const requests: string[] = [];
  context.on('request', (request) =>
    requests.push(`${request.method()} ${request.url().replace(siteUrl, '')}${request.postData() ?? ''}`),
  );
  page.on('websocket', (socket) => requests.push(`WEBSOCKET ${socket.url()}`));
  await completeMortgageFlow(page);
  expect(requests).toContain('GET /');
  expect(requests.filter((request) => !STATIC_REQUEST_PATTERN.test(request))).toEqual([]);
});

test('no figure reaches a URL, a request header or the console', async ({ page, context }) => {
  const outputs: (string | Promise<string>)[] = [];
  context.on('request', (request) => outputs.push(request.url(), request.allHeaders().then(JSON.stringify)));
  page.on('framenavigated', (frame) => outputs.push(decodeURIComponent(frame.url())));
  page.on('console', (message) => outputs.push(message.text()));
  await completeMortgageFlow(page);
  const text = (await Promise.all(outputs)).join('\n');
  expect(text).toContain('?transfer=');
  expect(text).not.toMatch(PRIVATE_TEXT_PATTERN);
});
