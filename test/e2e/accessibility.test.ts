import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';

import { createScenario } from '@/test/support/scenarios';

import { expect, test } from './support/fixtures';
import { storeScenarios } from './support/scenarios';
import { fillFields, getHeadline, getTextBox, openAllGroups, pressButton } from './support/screen';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// Together these cover every accent colour, field kind and chart kind.
const CALCULATOR_IDS = [
  'income-tax',
  'take-home-pay',
  'stress-test',
  'resp',
  'oas-clawback',
  'debt-payoff',
  'quick-method',
  'calories',
  'due-date',
];

const SCREENS: { name: string; path: string; prepare?: (page: Page) => Promise<unknown> }[] = [
  ...['/', '/category/pay', '/rates', '/saved', '/compare?scenario=a', '/settings', '/about', '/missing'].map(
    (path) => ({ name: path, path }),
  ),
  ...CALCULATOR_IDS.map((id) => ({ name: id, path: `/calculator/${id}`, prepare: openAllGroups })),
  { name: 'search results', path: '/', prepare: (page) => page.getByRole('searchbox').fill('tax') },
  { name: 'a field error', path: '/calculator/sales-tax', prepare: (page) => fillFields(page, { amount: 'x' }) },
  { name: 'the save sheet', path: '/calculator/sales-tax', prepare: (page) => pressButton(page, 'Save') },
  { name: 'the calendar', path: '/calculator/due-date', prepare: (page) => pressButton(page, 'Open the calendar') },
  { name: 'the schedule', path: '/calculator/mortgage-payment', prepare: (page) => pressButton(page, 'Schedule') },
];

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    for (const { name, path, prepare } of SCREENS) {
      test(`${name} has no WCAG 2.2 AA violation`, async ({ page }) => {
        await storeScenarios(page, [createScenario({ id: 'a' }), createScenario({ id: 'b', inputs: {} })]);
        await page.goto(path, { waitUntil: 'networkidle' });
        await prepare?.(page);
        await page.waitForFunction(() =>
          document.getAnimations().every((animation) => animation.playState !== 'running'),
        );
        const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
        expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`)).toEqual([]);
      });
    }
  });
}

async function tabToElement(page: Page, target: Locator) {
  const maxTabCount = 40;
  for (let count = 0; count < maxTabCount; count += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab', { delay: 20 });
  }
  await expect(target).toBeFocused();
}

test('income tax can be worked out by keyboard alone', async ({ page }) => {
  await page.goto('/');
  await tabToElement(page, page.getByRole('link', { name: /^Tax/ }));
  await page.keyboard.press('Enter');
  await tabToElement(page, page.getByRole('link', { name: /^Income tax/ }));
  await page.keyboard.press('Enter');
  await tabToElement(page, getTextBox(page, 'employmentIncome'));
  await page.keyboard.type('9000');
  await expect(getTextBox(page, 'employmentIncome')).toHaveValue('9000');
  await expect(getHeadline(page)).toHaveText('$0.00');
});

test('Space selects a segment', async ({ page }) => {
  await page.goto('/calculator/sales-tax');
  await tabToElement(page, page.getByRole('radio', { name: 'Remove tax' }));
  await page.keyboard.press('Space');
  await expect(getHeadline(page)).toHaveText('$88.50');
});

test.describe('in French', () => {
  test.use({ locale: 'fr-CA' });

  test('the page has its title and language', async ({ page }) => {
    await page.goto('/calculator/sales-tax');
    await expect(page).toHaveTitle('Taxes de vente · Tuque');
    await expect(page.locator('html')).toHaveAttribute('lang', 'fr-CA');
  });
});
