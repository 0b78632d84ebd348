import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { createScenario } from '@/test/support/scenarios';

import { expect, test } from './support/fixtures';
import { storeScenarios } from './support/scenarios';
import { fillFields, getHeadline, getTextBox, getVisibleText, pressButton } from './support/screen';

async function restoreFile(page: Page, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore from a file');
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/json' });
}

test('a calculator starts from My figures and says so', async ({ page }) => {
  await page.goto('/settings');
  await fillFields(page, { income: '64.5k' });
  await page.goto('/calculator/income-tax');
  await expect(getTextBox(page, 'employmentIncome')).toHaveValue('64,500');
  await expect(getVisibleText(page, 'From “My figures”')).toBeVisible();
});

test('a mistyped entry in My figures keeps the stored figure', async ({ page }) => {
  await page.goto('/settings');
  await fillFields(page, { income: '64,500' });
  await getTextBox(page, 'income').blur();
  await getTextBox(page, 'income').clear();
  await getTextBox(page, 'income').pressSequentially('70x');
  await page.reload();
  await expect(getTextBox(page, 'income')).toHaveValue('64,500');
});

test('the number format can differ from the language', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('combobox', { name: 'Number format' }).selectOption('fr');
  await page.goto('/calculator/sales-tax');
  await expect(getHeadline(page)).toHaveText('113,00 $');
});

test('a chosen dark theme applies before the app’s script has run', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.route('**/*.js', (route) => route.abort());
  await page.reload();
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(12, 18, 30)');
});

test('a backup brings back a scenario after an erase', async ({ page }) => {
  await storeScenarios(page, [createScenario()]);
  await page.goto('/settings');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Back up to a file');
  const backup = readFileSync(await (await download).path());
  await pressButton(page, 'Erase my data');
  await pressButton(page, 'Erase everything');
  await restoreFile(page, 'backup.json', backup);
  await expect(getVisibleText(page, 'Backup restored: 1 scenario added.')).toBeVisible();
});

for (const { name, buffer, message } of [
  { name: 'notes.json', buffer: Buffer.from('{"notes":[]}'), message: '“notes.json” isn’t a Tuque backup' },
  { name: 'video.json', buffer: Buffer.alloc(10 * 1024 * 1024 + 1), message: '“video.json” is over the 10 MB limit' },
]) {
  test(`restoring ${name} is refused by name`, async ({ page }) => {
    await page.goto('/settings');
    await restoreFile(page, name, buffer);
    await expect(page.getByRole('alert')).toContainText(message);
  });
}
