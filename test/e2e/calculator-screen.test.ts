import { expect, test } from './support/fixtures';
import { fillFields, getHeadline, getLine, getTextBox, getVisible, pressButton } from './support/screen';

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
