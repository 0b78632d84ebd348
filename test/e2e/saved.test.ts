import type { Page } from '@playwright/test';

import { createScenario } from '@/test/support/scenarios';

import { expect, test } from './support/fixtures';
import { saveScenario, storeScenarios } from './support/scenarios';
import { fillFields, getTextBox, getVisibleText, pressButton } from './support/screen';

function getScenarioRows(page: Page) {
  return page.getByTestId('scenario-list').getByRole('link');
}

async function openSavedList(page: Page, scenarios = [createScenario()]) {
  await storeScenarios(page, scenarios);
  await page.goto('/saved');
}

test.describe('in French', () => {
  test.use({ locale: 'fr-CA' });

  test('a scenario reopens in the current number format', async ({ page }) => {
    await openSavedList(page, [createScenario({ inputs: { amount: 8_000_050 } })]);
    await getScenarioRows(page).click();
    await expect(getTextBox(page, 'amount')).toHaveValue('80\u00A0000,50');
  });
});

for (const { buttonName, expectedRows } of [
  { buttonName: 'Update this scenario', expectedRows: [/Chair.*\$114\.98/] },
  { buttonName: 'Save as new', expectedRows: [/Chair.*\$114\.98/, /New sofa/] },
]) {
  test(`"${buttonName}" leaves ${expectedRows.length} in the list`, async ({ page }) => {
    await openSavedList(page);
    await getScenarioRows(page).click();
    await fillFields(page, { amount: '100' });
    await saveScenario(page, 'Chair', buttonName);
    await pressButton(page, 'Back');
    await expect(getScenarioRows(page)).toHaveCount(expectedRows.length);
    for (const text of expectedRows) await expect(getScenarioRows(page).filter({ hasText: text })).toBeVisible();
  });
}

test('a name over 60 characters is refused', async ({ page }) => {
  await page.goto('/calculator/sales-tax');
  await pressButton(page, 'Save');
  await page.getByRole('dialog').getByRole('textbox').fill('x'.repeat(61));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Enter a name of 1 to 60 characters.');
});

test('a renamed scenario shows its name as plain text', async ({ page }) => {
  await openSavedList(page);
  await pressButton(page, 'Actions for New sofa');
  await pressButton(page, 'Rename');
  await page.getByRole('dialog').getByRole('textbox').fill('<b>$& %{name}</b>');
  await pressButton(page, 'Rename');
  await expect(getScenarioRows(page)).toContainText('<b>$& %{name}</b>');
});

test('a swipe reveals Delete', async ({ page }) => {
  await openSavedList(page);
  const { y } = (await getScenarioRows(page).boundingBox())!;
  await page.mouse.move(300, y + 30);
  await page.mouse.down();
  await page.mouse.move(80, y + 30, { steps: 12 });
  await page.mouse.up();
  await page.getByTestId('swipe-delete').click();
  await expect(getVisibleText(page, 'Save a calculation to find it here')).toBeVisible();
});

test('Undo restores a deleted scenario', async ({ page }) => {
  await openSavedList(page);
  await pressButton(page, 'Actions for New sofa');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Undo');
  await expect(getScenarioRows(page)).toContainText('New sofa');
});

test('two scenarios compare with their difference', async ({ page }) => {
  await openSavedList(page, [
    createScenario({ id: 'a', name: 'Calgary', inputs: { amount: 10_000, province: 'AB' } }),
    createScenario({ id: 'b', name: 'Toronto', inputs: { amount: 10_000, province: 'ON' } }),
  ]);
  await pressButton(page, 'Actions for Calgary');
  await pressButton(page, 'Compare');
  await expect(getVisibleText(page, 'Difference: +$8.00').first()).toBeVisible();
});

test('a scenario saved in one tab appears in another', async ({ page, context }) => {
  await openSavedList(page);
  await expect(getScenarioRows(page)).toHaveCount(1);
  const otherTab = await context.newPage();
  await otherTab.goto('/calculator/sales-tax');
  await saveScenario(otherTab, 'Lamp');
  await expect(getScenarioRows(page)).toHaveCount(2);
});

test('a failed write is reported and keeps the typed name', async ({ page }) => {
  await page.addInitScript(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('storage is full', 'QuotaExceededError');
    };
  });
  await page.goto('/calculator/sales-tax');
  await pressButton(page, 'Save');
  const nameField = page.getByRole('dialog').getByRole('textbox');
  await nameField.fill('Lamp');
  await nameField.press('Enter');
  await expect(page.getByRole('alert')).toContainText('That wasn’t saved');
  await expect(nameField).toHaveValue('Lamp');
});

test('1,000 scenarios mount only the rows near the screen', async ({ page }) => {
  await openSavedList(
    page,
    Array.from({ length: 1000 }, (_, index) => createScenario({ id: `scenario-${index}` })),
  );
  await expect(getScenarioRows(page).first()).toBeVisible();
  expect(await getScenarioRows(page).count()).toBeLessThan(40);
});
