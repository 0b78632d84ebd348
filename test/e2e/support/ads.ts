import { expect, type Page } from '@playwright/test';

import { getVisible, getVisibleText } from './screen';

export function getBanner(page: Page) {
  return getVisible(page, 'ad-banner');
}

/** Waits for Home first, since a page that is still loading has no banner either. */
export async function expectAdFreeHome(page: Page) {
  await expect(getVisibleText(page, 'Categories')).toBeVisible();
  await expect(getBanner(page)).toBeHidden();
}
