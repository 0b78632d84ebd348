import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getLine, getVisible, selectFieldOption } from './support/screen';

function getProvinceSelect(page: Page) {
  return page.getByRole('combobox', { name: 'Province or territory' });
}

test('opens on the saved province', async ({ page }) => {
  await page.goto('/settings');
  await getProvinceSelect(page).selectOption('NS');
  await page.goto('/rates');
  await expect(getVisible(page, 'rate-group-salesTax')).toContainText('HST14%');
});

test('choosing a province shows its groups', async ({ page }) => {
  await page.goto('/rates');
  await getProvinceSelect(page).selectOption('QC');
  await expect(getVisible(page, 'rate-group-parentalInsurance')).toContainText('$442.90');
});

test("a line's working opens its group for the calculator's province", async ({ page }) => {
  await page.goto('/calculator/sales-tax');
  await selectFieldOption(page, 'province', 'QC');
  await getLine(page, 'qst').getByRole('button').click();
  await getLine(page, 'qst').getByRole('link').click();
  await expect(getVisible(page, 'rate-group-salesTax').getByText('9.975%')).toBeInViewport();
});

test('a group link scrolls to its group after the province changes', async ({ page }) => {
  await page.goto('/rates');
  await getProvinceSelect(page).selectOption('QC');
  await page.getByRole('link', { name: 'Minimum wage' }).click();
  await expect(page.getByRole('heading', { name: 'Minimum wage' })).toBeInViewport();
});

test('a group with a derived figure explains what provisional means', async ({ page }) => {
  await page.goto('/rates?group=oldAgeSecurity');
  await expect(getVisible(page, 'rate-group-oldAgeSecurity')).toContainText('A provisional figure was worked out');
});

test('unknown parameters fall back to the top of the default sheet', async ({ page }) => {
  await page.goto('/rates?group=unknown&province=XX');
  await expect(getProvinceSelect(page)).toHaveValue('ON');
  await expect(page.getByRole('heading', { name: 'Federal brackets' })).toBeInViewport();
});
