import { expectAdFreeHome, getBanner } from './support/ads';
import { devTest as test, expect } from './support/dev-fixtures';
import { test as productionTest } from './support/fixtures';
import { getVisibleText, pressButton } from './support/screen';

const WATCH_VIDEO = 'Watch video for 6 h ad-free';

test('acceptance 8', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  await expect(getBanner(page)).toBeVisible();

  await page.getByLabel('Settings').click();
  await pressButton(page, WATCH_VIDEO);
  await expect(getVisibleText(page, '6:00 remaining')).toBeVisible();
  await pressButton(page, 'Back');
  await expectAdFreeHome(page);

  await page.clock.fastForward('06:00:00');
  await expect(getBanner(page)).toBeVisible();
});

test('a second video extends the period from its current end, across a relaunch', async ({ page }) => {
  await page.clock.install();
  await page.goto('/settings');
  await pressButton(page, WATCH_VIDEO);
  await expect(getVisibleText(page, '6:00 remaining')).toBeVisible();
  await page.clock.fastForward('01:55:00');
  await page.reload();

  await pressButton(page, WATCH_VIDEO);
  await expect(getVisibleText(page, '10:05 remaining')).toBeVisible();
});

test('ads are personalized only once consent is granted', async ({ page }) => {
  await page.goto('/');
  await expect(getBanner(page).getByText('Ad', { exact: true })).toBeVisible();

  await page.getByLabel('Settings').click();
  await page.getByRole('switch', { name: 'Allow ad tracking' }).click();
  await pressButton(page, 'Back');
  await expect(getBanner(page)).toContainText('Personalized ad');
});

productionTest('the production build shows no ads UI', async ({ page }) => {
  await page.goto('/');
  await expectAdFreeHome(page);

  await page.goto('/settings');
  await expect(getVisibleText(page, 'Preferences')).toBeVisible();
  await expect(page.getByText(/Remove Ads|Restore purchase|Watch video|ad tracking/)).toHaveCount(0);
});
