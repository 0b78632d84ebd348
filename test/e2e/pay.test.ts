import { expect, test } from './support/fixtures';
import {
  fillFields,
  followLink,
  getField,
  getHeadline,
  getLine,
  getResultCard,
  getTextBox,
  getVisibleText,
  openAllGroups,
  pressButton,
  selectFieldOption,
} from './support/screen';

test('an Ontario employee finds when contributions stop, checks a stub and tries a bonus', async ({ page }) => {
  await page.goto('/calculator/take-home-pay');

  await test.step('the year shows the last cheques with CPP and EI', async () => {
    await fillFields(page, { salary: '100000' });
    await selectFieldOption(page, 'province', 'ON');
    await selectFieldOption(page, 'frequency', 'biweekly');
    await expect(getLine(page, 'eiStopDate')).toContainText('Aug 28, 2026');
    await expect(getLine(page, 'cppStopDate')).toContainText('Sep 25, 2026');
    await expect(getVisibleText(page, /CPP and EI come off only until/)).toBeVisible();
  });

  await test.step('that cheque opens with its pay and year-to-date amounts', async () => {
    await followLink(page, /Open the Sep\s25 cheque/);
    await expect(getTextBox(page, 'grossPay')).toHaveValue('3,846.15');
    // 4,230.45 − 19 × 220.84
    await expect(getLine(page, 'cpp')).toContainText('$34.49');
  });

  await test.step('a stub that still takes EI differs on that line only', async () => {
    await openAllGroups(page);
    await fillFields(page, { stubCpp: '34.49', stubCpp2: '92.92', stubEi: '62.69' });
    await expect(getLine(page, 'cppDifference')).toContainText('Matches');
    await expect(getLine(page, 'cpp2Difference')).toContainText('Matches');
    await expect(getLine(page, 'eiDifference')).toContainText('+$62.69');
    await expect(getLine(page, 'eiDifference')).toContainText('depends on the year’s totals');
  });

  await test.step('the bonus needs only its own amount', async () => {
    await followLink(page, 'Bonus');
    await expect(getTextBox(page, 'salary')).toHaveValue('100,000');
    await fillFields(page, { bonus: '10000' });
    // 20.5% of 9,900 after enhanced CPP is withheld; 20.5% of 10,000 is owed.
    await expect(getLine(page, 'withheldFederalTax')).toContainText('$2,029.50');
    await expect(getLine(page, 'federalTax')).toContainText('$2,050.00');
    // Ontario withholds 1,114.75 and is owed 1,124.25. The 758.00 of CPP and EI comes back on later cheques.
    await expect(getResultCard(page)).toContainText('$6,097.75');
    await expect(getHeadline(page)).toContainText('$6,825.75');
  });
});

test.describe('a pay date of today, in January 2027', () => {
  // Playwright's fake Date cannot be subclassed, so the app's UTC dates read as local time under it.
  test.use({ timezoneId: 'UTC' });

  test.beforeEach(async ({ page }) => {
    await page.clock.setFixedTime(new Date('2027-01-08T17:00:00Z'));
    await page.goto('/calculator/paycheque');
    await expect(getResultCard(page)).toContainText('Tax year 2026');
    await pressButton(page, 'Today');
  });

  test('changes the badge to provisional', async ({ page }) => {
    await expect(getResultCard(page)).toContainText('2027, provisional');
  });

  test('is refused by name in Quebec', async ({ page }) => {
    await selectFieldOption(page, 'province', 'QC');
    await expect(getField(page, 'payDate')).toContainText('January 8, 2027 isn’t covered in Quebec');
  });

  test('can be replaced in Quebec by the same day of 2026', async ({ page }) => {
    await selectFieldOption(page, 'province', 'QC');
    await page.getByRole('button', { name: /Use January\s8,\s2026/ }).click();
    await expect(getResultCard(page)).toContainText('paid on January 8, 2026 in Quebec');
  });
});

test('a Quebec freelancer sees what to set aside for each government and each invoice', async ({ page }) => {
  await page.goto('/calculator/self-employment');
  await selectFieldOption(page, 'province', 'QC');
  await fillFields(page, { revenue: '72000', expenses: '12000' });

  // 12.6% × (60,000 − 3,500)
  await expect(getLine(page, 'cpp')).toContainText(/QPP.*\$7,119\.00/);
  await expect(getLine(page, 'owingQuebec')).toContainText('Revenu Québec');
  await expect(getLine(page, 'salesTaxToRemit')).toContainText('$149.75');
  await expect(getVisibleText(page, /register and charge GST and QST/)).toBeVisible();
});
