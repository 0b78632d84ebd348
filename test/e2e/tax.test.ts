import { expect, test } from './support/fixtures';
import {
  fillFields,
  followLink,
  getHeadline,
  getLine,
  getResultCard,
  getTextBox,
  selectFieldOption,
} from './support/screen';

test('the federal line opens onto its brackets', async ({ page }) => {
  await page.goto('/calculator/income-tax');
  await selectFieldOption(page, 'province', 'ON');
  await fillFields(page, { employmentIncome: '80000' });
  await expect(getHeadline(page)).toHaveText('$14,127.86');

  const line = getLine(page, 'federalBracketTax');
  await line.getByRole('button').click();
  await expect(line).toContainText('14% × $58,523.00');
  await expect(line).toContainText('20.5% × $20,550.00');
});

test('a parent sees the child benefit that an RRSP contribution adds', async ({ page }) => {
  await page.goto('/calculator/rrsp-tax-savings');
  await selectFieldOption(page, 'province', 'ON');
  await fillFields(page, { contribution: '5000', employmentIncome: '95000', childrenUnder6: '1', children6To17: '1' });
  // 5.7% × 5,000, for two children above the second threshold
  await expect(getResultCard(page)).toContainText('adds about $285 to your benefits');
});

test.describe('in French', () => {
  test.use({ locale: 'fr-CA' });

  test('a Quebec employee with a side business finds the RRSP contribution that clears the balance', async ({
    page,
  }) => {
    await page.goto('/calculator/tax-return');
    await selectFieldOption(page, 'province', 'QC');
    await fillFields(page, { employmentIncome: '90 000', taxWithheld: '9 300', quebecTaxWithheld: '11 250' });
    await page.getByRole('button', { name: /^Autres revenus/ }).click();
    await fillFields(page, { selfEmploymentIncome: '10 000' });
    await expect(getResultCard(page)).toContainText('Solde dû');
    await expect(getHeadline(page)).toHaveText('3 708,23 $');

    await followLink(page, /Effacer le solde/);
    // Each dollar deducted saves 83.5% × 20.5% + 19% = 36.1175%.
    await expect(getResultCard(page)).toContainText(/Une cotisation de 10\s268\s\$ efface votre solde dû/);
    await expect(getTextBox(page, 'employmentIncome')).toHaveValue(/90\s000/);
    await expect(getLine(page, 'refund')).toContainText(/0,\d\d\s\$/);
  });
});
