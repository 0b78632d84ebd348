import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { fillFields, followLink, getField, getHeadline, getTextBox, pressButton } from './support/screen';

async function openCalendar(page: Page, inputKey: string) {
  await getField(page, inputKey).getByRole('button', { name: 'Open the calendar' }).click();
  return page.getByRole('dialog');
}

test('the calendar jumps to a year and month', async ({ page }) => {
  await page.goto('/calculator/age');
  await fillFields(page, { onDate: '2026-03-01' });
  const calendar = await openCalendar(page, 'birthDate');
  await calendar.getByRole('combobox', { name: 'Year' }).selectOption('1964');
  await calendar.getByRole('combobox', { name: 'Month' }).selectOption('2');
  await calendar.getByRole('radio', { name: 'Saturday, February 29, 1964' }).click();
  await expect(calendar).toBeHidden();
  await expect(getHeadline(page)).toHaveText('62 years');
});

test('a typed date gives a result', async ({ page }) => {
  await page.goto('/calculator/due-date');
  await fillFields(page, { lastPeriod: '15 mars 2026' });
  await expect(getHeadline(page)).toHaveText('December 20, 2026');
});

test('the calendar opens on the typed date', async ({ page }) => {
  await page.goto('/calculator/due-date');
  await fillFields(page, { lastPeriod: '2026/3/15' });
  const calendar = await openCalendar(page, 'lastPeriod');
  await expect(calendar.getByRole('radio', { name: 'Sunday, March 15, 2026' })).toBeChecked();
});

test('the calendar stops at the earliest allowed month', async ({ page }) => {
  await page.goto('/calculator/age');
  await fillFields(page, { birthDate: '1900-01-20' });
  const calendar = await openCalendar(page, 'birthDate');
  await expect(calendar.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('an impossible date gets a message under its field', async ({ page }) => {
  await page.goto('/calculator/due-date');
  await fillFields(page, { lastPeriod: '2026-02-30' });
  await expect(getField(page, 'lastPeriod')).toContainText('That day isn’t on the calendar.');
});

test('swap exchanges the two currencies', async ({ page }) => {
  await page.goto('/calculator/currency');
  await expect(getHeadline(page)).toHaveText('142.71 CAD');
  await pressButton(page, 'Swap');
  await expect(getHeadline(page)).toHaveText('70.07 USD');
});

test('the stepper splits a bill', async ({ page }) => {
  await page.goto('/calculator/tip');
  await fillFields(page, { bill: '100' });
  await pressButton(page, 'Increase: People sharing');
  await expect(getHeadline(page)).toHaveText('$65.50');
});

test('the stepper stops at one person', async ({ page }) => {
  await page.goto('/calculator/tip');
  await pressButton(page, 'Decrease: People sharing');
  await expect(getTextBox(page, 'people')).toHaveValue('1');
});

test('a preset tile sets the tip', async ({ page }) => {
  await page.goto('/calculator/tip');
  await fillFields(page, { bill: '100' });
  await page.getByRole('radio', { name: 'Outstanding' }).click();
  await expect(getHeadline(page)).toHaveText('$133.00');
});

test('the sign button makes a temperature negative', async ({ page }) => {
  await page.goto('/calculator/temperature');
  await fillFields(page, { amount: '25' });
  await pressButton(page, 'Switch between plus and minus');
  await expect(getHeadline(page)).toHaveText('−13 °F');
});

test('feet, inches and pounds carry from BMI to calories', async ({ page }) => {
  await page.goto('/calculator/bmi');
  await page.getByRole('radio', { name: 'Feet and pounds' }).click();
  await fillFields(page, { heightFeet: '6', heightInches: '', weightLb: '180' });
  await expect(getHeadline(page)).toHaveText('24.4');
  await followLink(page, 'Daily calories');
  await expect(getField(page, 'activity')).toBeVisible();
  await expect(getTextBox(page, 'heightFeet')).toHaveValue('6');
  await expect(getTextBox(page, 'weightLb')).toHaveValue('180');
});

test('switching units converts the typed height and weight', async ({ page }) => {
  await page.goto('/calculator/bmi');
  await fillFields(page, { heightCm: '180', weightKg: '90' });
  await page.getByRole('radio', { name: 'Feet and pounds' }).click();
  await expect(getTextBox(page, 'weightLb')).toHaveValue('198.42');
  await expect(getHeadline(page)).toHaveText('27.8');
});

test('switching units back restores the typed measurements', async ({ page }) => {
  await page.goto('/calculator/calories');
  await page.getByRole('radio', { name: 'Feet and pounds' }).click();
  await fillFields(page, { heightFeet: '5', heightInches: '10', weightLb: '180' });
  await page.getByRole('radio', { name: 'cm and kg' }).click();
  await expect(getTextBox(page, 'heightCm')).toHaveValue('177.8');
  await page.getByRole('radio', { name: 'Feet and pounds' }).click();
  await expect(getTextBox(page, 'weightLb')).toHaveValue('180');
});
