import { createScenario } from '@/test/support/scenarios';

import { expect, test } from './support/fixtures';
import { storeScenarios } from './support/scenarios';
import {
  fillFields,
  followLink,
  getField,
  getHeadline,
  getLine,
  getResultCard,
  getTextBox,
  getVisible,
  pressButton,
  selectFieldOption,
} from './support/screen';

test.beforeEach(async ({ page }) => {
  await page.goto('/calculator/sales-tax');
  await getLine(page, 'total').waitFor();
});

test('typed text is formatted only when the field loses focus', async ({ page }) => {
  const amountField = getTextBox(page, 'amount');
  await amountField.fill('1.5k');
  await expect(amountField).toHaveValue('1.5k');
  await amountField.blur();
  await expect(amountField).toHaveValue('1,500');
});

test('typing into a focused example replaces it', async ({ page }) => {
  await getTextBox(page, 'amount').click({ delay: 50 });
  await page.keyboard.type('200');
  await expect(getHeadline(page)).toHaveText('$226.00');
});

test('invalid text stays after the field loses focus', async ({ page }) => {
  await fillFields(page, { amount: '12abc' });
  await getTextBox(page, 'amount').blur();
  await expect(getTextBox(page, 'amount')).toHaveValue('12abc');
});

test('the field does not move when an error hides the result', async ({ page }) => {
  const initialBox = await getTextBox(page, 'amount').boundingBox();
  await fillFields(page, { amount: '12abc' });
  await expect(getHeadline(page)).toHaveCount(0);
  expect(await getTextBox(page, 'amount').boundingBox()).toEqual(initialBox);
});

test('a strip keeps the headline in view after the card scrolls away', async ({ page }) => {
  await getLine(page, 'total').scrollIntoViewIfNeeded();
  await expect(getVisible(page, 'headline-strip')).toContainText('$113.00');
});

test('Reset can be undone', async ({ page }) => {
  await fillFields(page, { amount: '200' });
  await pressButton(page, 'Reset');
  await expect(getHeadline(page)).toHaveText('$113.00');
  await pressButton(page, 'Undo');
  await expect(getHeadline(page)).toHaveText('$226.00');
});

test('Share copies the inputs, result, tax year and disclaimer', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await pressButton(page, 'Share');
  await expect(page.getByRole('alert')).toContainText('Result copied');
  const text = await page.evaluate(() => navigator.clipboard.readText());
  expect(text).toMatch(/Tax year 2026.*Total with tax: \$113\.00.*Price before tax: \$100.*An estimate/s);
});

test('a figure that a link did not carry is asked for without an error', async ({ page }) => {
  await page.goto('/calculator/mortgage-payment');
  await fillFields(page, { price: '640,000' });
  await followLink(page, 'Stress test');
  await expect(getResultCard(page)).toContainText('Fill in:');
  await expect(getTextBox(page, 'income')).toHaveAttribute('placeholder', 'Required');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('clearing a required field shows its error', async ({ page }) => {
  await getTextBox(page, 'amount').clear();
  await expect(getField(page, 'amount').getByRole('alert')).toHaveText('Enter a value.');
});

test('an unknown stored option selects nothing until the user chooses', async ({ page }) => {
  await storeScenarios(page, [createScenario({ id: 'a', inputs: { amount: 10_000, province: 'XX' } })]);
  await page.goto('/calculator/sales-tax?scenario=a');
  await expect(getField(page, 'province').getByRole('combobox')).toHaveValue('');
  await selectFieldOption(page, 'province', 'ON');
  await expect(getHeadline(page)).toHaveText('$113.00');
});

test('on a wide screen the form stays in view while the result scrolls', async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 700 });
  await page.goto('/calculator/income-tax');
  await getVisible(page, 'links').scrollIntoViewIfNeeded();
  await expect(getTextBox(page, 'employmentIncome')).toBeInViewport();
});

test('widening the window to two columns keeps the focus', async ({ page }) => {
  await getTextBox(page, 'amount').focus();
  await page.setViewportSize({ width: 1200, height: 700 });
  await expect.poll(async () => (await getResultCard(page).boundingBox())?.x).toBeGreaterThan(500);
  await expect(getTextBox(page, 'amount')).toBeFocused();
});

test('Share includes the note of a breakdown line', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/calculator/mortgage-payment');
  await pressButton(page, 'Share');
  await expect(page.getByRole('alert')).toContainText('Result copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('$100,000.00 (20% of');
});
