import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  fillFields,
  followLink,
  getField,
  getHeadline,
  getLine,
  getResultCard,
  getVisible,
  getVisibleText,
  openAllGroups,
  pressButton,
  selectFieldOption,
} from './support/screen';

const MAX_MOUNTED_ROWS = 100;

async function openWeeklySchedule(page: Page, buttonName = 'Schedule') {
  await page.goto('/calculator/mortgage-payment');
  await openAllGroups(page);
  await fillFields(page, { price: '987654', amortizationYears: '30' });
  await selectFieldOption(page, 'frequency', 'weekly');
  await pressButton(page, buttonName);
  await getVisible(page, 'schedule-row').first().waitFor();
}

test('the payment opens on 500,000 with 20% down at 5% over 25 years', async ({ page }) => {
  await page.goto('/calculator/mortgage-payment');
  await expect(getHeadline(page)).toHaveText('$2,326.42');
});

test('5% down on 1,600,000 is refused under the field and corrected in one tap', async ({ page }) => {
  await page.goto('/calculator/mortgage-payment');
  await fillFields(page, { price: '1,600,000', downPayment: '5' });
  await expect(getField(page, 'downPayment')).toContainText(/insurance is unavailable.+the minimum is 20%/);
  await expect(getHeadline(page)).toHaveCount(0);

  await pressButton(page, 'Use 20%');
  await expect(getResultCard(page)).toContainText('For a mortgage of $1,280,000');
});

test('a rate of 3% qualifies at 5.25%', async ({ page }) => {
  await page.goto('/calculator/stress-test');
  await fillFields(page, { rate: '3' });
  await expect(getResultCard(page)).toContainText('5.25%');
});

test('a Toronto first-time buyer goes from payment to stress test to cash at closing', async ({ page }) => {
  await page.goto('/calculator/mortgage-payment');
  await openAllGroups(page);
  await selectFieldOption(page, 'buyer', 'neverOwned');
  await fillFields(page, { price: '750,000', downPayment: '5', rate: '4.2', amortizationYears: '30' });
  await pressButton(page, 'Use $50,000');
  // 700,000 × (4% + 0.2%) = 29,400
  await expect(getLine(page, 'principal')).toContainText('$729,400.00');

  await followLink(page, 'Stress test');
  await expect(getResultCard(page)).toContainText('Your yearly income before tax');
  await fillFields(page, { income: '140,000' });
  await expect(getHeadline(page)).toHaveText('Doesn’t pass');
  await expect(getLine(page, 'principal')).toContainText('$729,400.00');
  await expect(getLine(page, 'qualifyingRate')).toContainText('6.2%');
  const [requiredIncome] = (await getLine(page, 'requiredIncome').innerText()).match(/\$[\d,]+$/)!;
  await fillFields(page, { income: requiredIncome });
  await expect(getHeadline(page)).toHaveText('Passes');

  await followLink(page, 'Closing costs');
  await selectFieldOption(page, 'city', 'toronto');
  // 50,000 + 2 × 11,475 − 4,000 − 4,475 + 115.89 + 8% × 29,400 + 3,250 of service fees
  await expect(getHeadline(page)).toHaveText('$70,192.89');
  expect(new URL(page.url()).search).toMatch(/^\?transfer=[\w-]{8}$/);

  await followLink(page, 'Mortgage payment');
  await expect(getResultCard(page)).toContainText('For a mortgage of $729,400 over 30 years');
  await expect(getResultCard(page)).toContainText('6.2%');
});

test('a schedule of 1,560 payments mounts only the rows near the screen', async ({ page }) => {
  await openWeeklySchedule(page);
  expect(await page.getByTestId('schedule-row').count()).toBeLessThan(MAX_MOUNTED_ROWS);

  // The list corrects its estimated height as it measures rows, so one jump may stop short of the end.
  await expect(async () => {
    await getVisible(page, 'schedule-list').evaluate((list) => void (list.scrollTop = list.scrollHeight));
    await expect(page.getByRole('group', { name: /^No\. 1560,.+Balance \$0\.00$/ })).toBeInViewport({ timeout: 1000 });
  }).toPass();
  expect(await page.getByTestId('schedule-row').count()).toBeLessThan(MAX_MOUNTED_ROWS);
  await expect(getVisible(page, 'schedule-header')).toBeInViewport();
});

test('the by-year view lists years instead of payments', async ({ page }) => {
  await page.goto('/calculator/mortgage-payment');
  await fillFields(page, { price: '150,000', rate: '0', amortizationYears: '10' });
  await pressButton(page, 'Schedule');
  await getVisibleText(page, /^By year$/).click();
  await expect(getVisible(page, 'schedule-row')).toHaveCount(10);
  await expect(
    page.getByRole('group', { name: /^Year 1, Payment \$12,000\.00.+Balance \$108,000\.00$/ }),
  ).toBeVisible();
});

test('the schedule downloads as CSV', async ({ page }) => {
  await openWeeklySchedule(page);
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Share as a spreadsheet (CSV)');
  const download = await downloadEvent;
  const records = (await readFile(await download.path(), 'utf8')).trimEnd().split('\r\n');

  expect(download.suggestedFilename()).toBe('tuque-mortgage-payment.csv');
  expect(records).toHaveLength(1561);
  expect(records.at(-1)).toMatch(/^1560,30,.+,0\.00$/);
});

test('the schedule URL holds no figure, so a reload shows the empty state', async ({ page }) => {
  await openWeeklySchedule(page);
  expect(page.url()).toMatch(/\/schedule\?transfer=[\w-]{8}$/);
  await page.reload();
  await expect(getVisibleText(page, 'No schedule to show')).toBeVisible();
});

test.describe('at 320 points in French', () => {
  test.use({ locale: 'fr-CA', viewport: { width: 320, height: 640 } });

  test('every schedule column fits the screen', async ({ page }) => {
    await openWeeklySchedule(page, 'Échéancier');
    await expect(getVisible(page, 'schedule-header')).toBeInViewport({ ratio: 1 });
    await expect(getVisible(page, 'schedule-row').first()).toBeInViewport({ ratio: 1 });
  });
});
