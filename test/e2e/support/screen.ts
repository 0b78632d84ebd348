// Earlier screens of the stack stay in the page, hidden, so each locator is limited to visible elements.
import type { Page } from '@playwright/test';

export function getVisible(page: Page, testId: string) {
  return page.getByTestId(testId).filter({ visible: true });
}

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function getHeadline(page: Page) {
  return getVisible(page, 'headline');
}

export function getResultCard(page: Page) {
  return getVisible(page, 'result-card');
}

export function getLine(page: Page, figureKey: string) {
  return getVisible(page, `line-${figureKey}`).first();
}

export function getField(page: Page, inputKey: string) {
  return getVisible(page, `field-${inputKey}`);
}

export function getTextBox(page: Page, inputKey: string) {
  return getField(page, inputKey).getByRole('textbox');
}

export async function fillFields(page: Page, textByInputKey: Record<string, string>) {
  for (const [inputKey, text] of Object.entries(textByInputKey)) await getTextBox(page, inputKey).fill(text);
}

export async function selectFieldOption(page: Page, inputKey: string, value: string) {
  await getField(page, inputKey).getByRole('combobox').selectOption(value);
}

export async function openAllGroups(page: Page) {
  await getResultCard(page).waitFor();
  const closedGroups = getVisible(page, 'field-group').and(page.locator('[aria-expanded=false]'));
  while ((await closedGroups.count()) > 0) await closedGroups.first().click();
}

export async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function followLink(page: Page, name: string | RegExp) {
  await getVisible(page, 'links').getByRole('link', { name }).click();
}

/** Visits once so that the service worker caches the app, then cuts the network. Needs `serviceWorkers: 'allow'`. */
export async function installAndGoOffline(page: Page) {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}
