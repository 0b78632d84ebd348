import { expect, test } from './support/fixtures';
import { fillFields, followLink, getField, getHeadline, getLine, getTextBox } from './support/screen';

test('a retired couple goes from income to clawback to splitting without retyping a figure', async ({ page }) => {
  await page.goto('/calculator/retirement-income');
  await fillFields(page, {
    age: '72',
    oasReceived: '9000',
    cppBenefits: '14000',
    pensionIncome: '60000',
    rrifIncome: '22323',
  });
  await getField(page, 'hasSpouse').getByRole('switch').click();
  await fillFields(page, { spouseAge: '68', spouseCppBenefits: '6000' });

  await followLink(page, 'OAS clawback');
  await expect(getTextBox(page, 'netIncome')).toHaveValue('105,323');
  await expect(getHeadline(page)).toContainText('$1,500.00');

  await followLink(page, 'Pension splitting');
  await expect(getLine(page, 'oasRepayment')).toContainText('$1,500.00');
  await expect(getTextBox(page, 'spouseCppBenefits')).toHaveValue('6,000');
});
