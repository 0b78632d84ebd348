import { expect, test } from './support/fixtures';
import { getHeadline, getVisible, getVisibleText, pressButton } from './support/screen';

test('the province chosen on Home is used after a reload', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('combobox', { name: 'Where do you live?' }).selectOption('AB');
  await pressButton(page, 'Confirm');
  await page.goto('/calculator/sales-tax');
  await expect(getHeadline(page)).toHaveText('$105.00');
});

test('a starred calculator appears on Home', async ({ page }) => {
  await page.goto('/category/tax');
  await page.getByRole('checkbox', { name: 'Favourite: Sales tax' }).click();
  await page.goto('/');
  await expect(getVisible(page, 'favourites')).toContainText('Sales tax');
});

test('an opened calculator appears under Recent', async ({ page }) => {
  await page.goto('/calculator/sales-tax');
  await pressButton(page, 'Back');
  await expect(getVisible(page, 'recents')).toContainText('Sales tax');
});

test('a search with no result says so', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('searchbox').fill('zamboni');
  await expect(getVisibleText(page, 'No calculators match')).toBeVisible();
});

test('Home downloads no engine or rate table', async ({ page }) => {
  const scriptBodies: Promise<string>[] = [];
  page.on(
    'response',
    (response) => response.ok() && response.url().endsWith('.js') && scriptBodies.push(response.text()),
  );
  const hasRules = async () => /AmountOverflowError|single-source/.test((await Promise.all(scriptBodies)).join());

  await page.goto('/', { waitUntil: 'networkidle' });
  expect(await hasRules()).toBe(false);
  await page.goto('/calculator/sales-tax', { waitUntil: 'networkidle' });
  expect(await hasRules()).toBe(true);
});
