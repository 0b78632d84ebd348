import type { Page } from '@playwright/test';

import { pressButton } from './screen';

export async function saveScenario(page: Page, name: string, buttonName = 'Save') {
  await pressButton(page, 'Save');
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox').fill(name);
  await dialog.getByRole('button', { name: buttonName }).click();
  await dialog.waitFor({ state: 'detached' });
}

/** Writes scenarios straight to storage. The next page load reads them. */
export async function storeScenarios(page: Page, scenarios: readonly { id: string }[]) {
  await page.goto('/');
  await page.evaluate((records) => {
    for (const data of records)
      localStorage.setItem(`tuque:scenarios:${data.id}`, JSON.stringify({ version: 1, data }));
  }, scenarios);
}
