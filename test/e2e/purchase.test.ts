import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { runOperatorCommand } from '@/test/support/test-server';

import { expectAdFreeHome, getBanner } from './support/ads';
import { expect, serverTest as test, toServerUrl } from './support/dev-fixtures';
import { getVisibleText, pressButton } from './support/screen';

const EMAIL = 'marie@example.com';
const PAYMENT_UNKNOWN = 'Payment status unknown — use Restore';

function getSheet(page: Page) {
  return page.getByRole('dialog');
}

async function submitPurchase(page: Page, email = EMAIL) {
  await page.goto('/settings');
  await pressButton(page, 'Remove Ads · $4.99');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Buy · $4.99');
}

/** Returns the restore code. */
async function completePurchase(page: Page): Promise<string> {
  await submitPurchase(page);
  return getSheet(page).getByTestId('restore-code').innerText();
}

async function submitRestore(page: Page, restoreCode: string, email: string) {
  await page.getByRole('textbox', { name: 'Restore code' }).fill(restoreCode);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Restore');
}

test('acceptance 9', async ({ page }) => {
  const restoreCode = await completePurchase(page);
  expect(restoreCode).toMatch(/^\w{4}-\w{4}-\w{4}$/);

  await page.goto('/');
  await expectAdFreeHome(page);
  await page.getByLabel('Settings').click();
  await expect(page.getByTestId('restore-code')).toHaveText(restoreCode);
});

test('acceptance 10', async ({ page, secondDevice }) => {
  const restoreCode = await completePurchase(page);
  await secondDevice.goto('/settings');
  await pressButton(secondDevice, 'Restore purchase');

  await submitRestore(secondDevice, 'AAAA-AAAA-AAAA', EMAIL);
  await expect(getSheet(secondDevice)).toContainText('No purchase found');

  await submitRestore(secondDevice, restoreCode.toLowerCase(), ' Marie@Example.com ');
  await expect(getSheet(secondDevice)).toContainText('Ads are removed');
  await secondDevice.goto('/');
  await expectAdFreeHome(secondDevice);
});

test('Copy code puts the restore code on the clipboard', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const restoreCode = await completePurchase(page);
  await pressButton(page, 'Copy code');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(restoreCode);
});

test('an invalid email is refused before any charge', async ({ page, schema }) => {
  await submitPurchase(page, 'marie@example');
  await expect(getSheet(page).getByRole('alert')).toContainText('Enter an email address');
  expect(await schema.query('SELECT id FROM purchases')).toEqual([]);
});

test('a refund brings ads back at the next daily verification', async ({ page, schema }) => {
  await page.clock.install();
  await completePurchase(page);
  const [purchase] = await schema.query('SELECT transaction_id FROM purchases');
  await runOperatorCommand(schema.databaseUrl, 'server:refund', purchase!.transaction_id);

  await page.clock.fastForward('24:00:00');
  await page.goto('/');
  await expect(getBanner(page)).toBeVisible();
});

for (const lostMessage of ['request', 'response']) {
  test(`Restore finishes a purchase whose ${lostMessage} was dropped`, async ({ page, schema, server }) => {
    await page.route(
      '**/api/purchases',
      async (route) => {
        if (lostMessage === 'response') await route.fetch({ url: toServerUrl(route, server) });
        await route.abort('connectionreset');
      },
      { times: 1 },
    );
    await submitPurchase(page);
    await expect(getSheet(page)).toContainText(PAYMENT_UNKNOWN);
    await page.goto('/');
    await expect(getBanner(page)).toBeVisible();

    await page.getByLabel('Settings').click();
    await expect(page.getByTestId('ads-card')).toContainText('Your purchase hasn’t been confirmed yet');
    await pressButton(page, 'Restore purchase');
    await pressButton(page, 'Finish my purchase');
    await expect(getSheet(page).getByTestId('restore-code')).toBeVisible();
    expect(await schema.query('SELECT id FROM purchases')).toHaveLength(1);
  });
}

test('buying after a reinstall returns the first purchase’s code', async ({ page }) => {
  const restoreCode = await completePurchase(page);
  await page.evaluate(() =>
    ['tuque.receipt', 'tuque:entitlement:current'].forEach((key) => localStorage.removeItem(key)),
  );
  expect(await completePurchase(page)).toBe(restoreCode);
});

test('erasing my data keeps a purchase', async ({ page }) => {
  const restoreCode = await completePurchase(page);
  await pressButton(page, 'Done');
  await pressButton(page, 'Erase my data');
  await pressButton(page, 'Erase everything');
  await expect(getVisibleText(page, 'Your data has been erased.')).toBeVisible();

  await page.reload();
  await expect(page.getByTestId('restore-code')).toHaveText(restoreCode);
});

test('the Ads card and its sheets have no accessibility violations', async ({ page }) => {
  await page.goto('/settings');
  await page.getByTestId('ads-card').waitFor();
  expect((await new AxeBuilder({ page }).include('[data-testid=ads-card]').analyze()).violations).toEqual([]);

  for (const buttonName of ['Remove Ads · $4.99', 'Restore purchase']) {
    await pressButton(page, buttonName);
    await getSheet(page).waitFor();
    expect((await new AxeBuilder({ page }).include('[role=dialog]').analyze()).violations).toEqual([]);
    await pressButton(page, 'Close');
  }
});
