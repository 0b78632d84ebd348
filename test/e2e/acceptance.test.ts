import { expect, test } from './support/fixtures';
import {
  fillFields,
  getField,
  getHeadline,
  getResultCard,
  getTextBox,
  getVisibleText,
  installAndGoOffline,
  openAllGroups,
  pressButton,
  selectFieldOption,
} from './support/screen';
import { saveScenario } from './support/scenarios';

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 1', async ({ page }) => {
    await installAndGoOffline(page);
    const failedUrls: string[] = [];
    page.on('requestfailed', (request) => failedUrls.push(request.url()));
    await page.reload();
    await page.getByRole('link', { name: /^Tax/ }).click();
    await page.getByRole('link', { name: /^Income tax/ }).click();
    await selectFieldOption(page, 'province', 'ON');
    await fillFields(page, { employmentIncome: '80,000' });

    await expect(getHeadline(page)).toHaveText('$14,127.86');
    await expect(getResultCard(page)).toContainText('$9,242.60');
    await expect(getResultCard(page)).toContainText('$4,885.26');
    expect(failedUrls).toEqual([]);
  });
});

test('acceptance 2', async ({ page }) => {
  await page.goto('/calculator/mortgage-payment');
  await openAllGroups(page);
  await fillFields(page, { price: '500,000', downPayment: '20%', rate: '5', amortizationYears: '25' });
  await selectFieldOption(page, 'frequency', 'monthly');
  await expect(getHeadline(page)).toHaveText('$2,326.42');
});

test('acceptance 3', async ({ page }) => {
  await page.goto('/calculator/mortgage-payment');
  await fillFields(page, { price: '1,600,000', downPayment: '5%' });
  await expect(getField(page, 'downPayment').getByRole('alert')).toHaveText(/insurance is unavailable.*minimum.*20%/i);
  await expect(getHeadline(page)).toHaveCount(0);
});

test('acceptance 4', async ({ page }) => {
  await page.goto('/calculator/stress-test');
  await fillFields(page, { rate: '3' });
  await expect(getResultCard(page)).toContainText('5.25%');
});

test('acceptance 5', async ({ page }) => {
  const emptyState = getVisibleText(page, 'Save a calculation to find it here');
  await page.goto('/saved');
  await expect(emptyState).toBeVisible();

  const typedValues = { price: '615,000', downPayment: '12.5', rate: '4.29', amortizationYears: '22' };
  await page.goto('/calculator/mortgage-payment');
  await openAllGroups(page);
  await fillFields(page, typedValues);
  await selectFieldOption(page, 'frequency', 'weekly');
  const headline = await getHeadline(page).innerText();
  await saveScenario(page, 'Condo plan');

  await page.goto('/saved');
  await page.getByRole('link', { name: /Condo plan/ }).click();
  await openAllGroups(page);
  for (const [key, text] of Object.entries(typedValues)) await expect(getTextBox(page, key)).toHaveValue(text);
  await expect(getHeadline(page)).toHaveText(headline);

  await pressButton(page, 'Back');
  await pressButton(page, 'Actions for Condo plan');
  await pressButton(page, 'Delete');
  await expect(emptyState).toBeVisible();
  await page.reload();
  await expect(emptyState).toBeVisible();
});

test('acceptance 6', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(page.getByRole('heading', { name: 'Paramètres' })).toBeVisible();

  await page.goto('/calculator/sales-tax');
  await expect(page.getByRole('heading', { name: 'Taxes de vente' })).toBeVisible();
  await fillFields(page, { amount: '1234.5' });
  await expect(page.getByTestId('line-subtotal')).toContainText('1 234,50 $');

  await page.goto('/');
  await page.getByRole('searchbox').fill('impôt');
  await expect(page.getByTestId('search-results').getByRole('link').first()).toContainText('Impôt sur le revenu');
});

test('acceptance 11', async ({ page }) => {
  await page.goto('/calculator/income-tax');
  await fillFields(page, { employmentIncome: '−50' });
  await expect(getField(page, 'employmentIncome').getByRole('alert')).toHaveText('This can’t be negative.');
  await expect(getVisibleText(page, /\$\d/)).toHaveCount(0);
});

test('acceptance 12', async ({ page }) => {
  await page.goto('/calculator/oas-clawback');
  // The 2026 threshold is 95,323.
  await fillFields(page, { netIncome: '105,323' });
  await expect(getHeadline(page)).toHaveText('$1,500.00');
});
