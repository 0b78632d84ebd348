import { expect, test } from './support/fixtures';
import { fillFields, followLink, getField, getHeadline, getVisibleText, pressButton } from './support/screen';

test('a card payment that only covers the interest is explained under the payment', async ({ page }) => {
  await page.goto('/calculator/credit-card-payoff');
  await fillFields(page, { balance: '10000', rate: '24', payment: '200' });
  await expect(getField(page, 'payment')).toContainText('Balance never paid off');
});

test('a card carries into the debt payoff plan as its first debt', async ({ page }) => {
  await page.goto('/calculator/credit-card-payoff');
  await fillFields(page, { balance: '1200', rate: '0', payment: '100' });
  await expect(getHeadline(page)).toHaveText('1 year');
  await followLink(page, 'Debt payoff plan');
  await fillFields(page, { extraPayment: '100' });
  await expect(getHeadline(page)).toHaveText('6 months');
});

test('a loan opens its schedule', async ({ page }) => {
  await page.goto('/calculator/personal-loan');
  await fillFields(page, { amount: '1000', rate: '12', termMonths: '1' });
  await expect(getHeadline(page)).toHaveText('$1,010.00');
  await pressButton(page, 'Schedule');
  await expect(getVisibleText(page, 'including $10.00 of interest')).toBeVisible();
});

test('net worth reads a liability with a minus sign as money owed', async ({ page }) => {
  await page.goto('/calculator/net-worth');
  await fillFields(page, { cash: '5000', registeredSavings: '0', loans: '-2000' });
  await expect(getHeadline(page)).toHaveText('$3,000.00');
});
