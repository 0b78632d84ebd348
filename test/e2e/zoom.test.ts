import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { fillFields, getHeadline, getVisible, openAllGroups } from './support/screen';

const CORE_CALCULATOR_IDS = ['income-tax', 'take-home-pay', 'mortgage-payment', 'stress-test'];

/** The visible texts that overflow the window or a clipping ancestor. A sideways scroller is not a clip. */
function listClippedTexts(page: Page): Promise<string[]> {
  return page
    .locator('[dir=auto]:not([aria-hidden])')
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => {
          if (element instanceof HTMLInputElement) return element.scrollWidth > element.clientWidth + 1;
          const range = document.createRange();
          range.selectNodeContents(element);
          const textBox = range.getBoundingClientRect();
          let isInScroller = false;
          for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
            const { overflowX, overflowY } = getComputedStyle(ancestor);
            const box = ancestor.getBoundingClientRect();
            if (overflowX === 'auto') return false;
            if (overflowX === 'hidden' && (textBox.left < box.left - 1 || textBox.right > box.right + 1)) return true;
            isInScroller ||= overflowY === 'auto';
            if (!isInScroller && overflowY !== 'visible' && textBox.bottom > box.bottom + 2) return true;
          }
          return false;
        })
        .map((element) => element.ariaLabel ?? element.textContent),
    );
}

// A 640 × 900 window at 200% zoom lays out at 320 × 450 points. French has the longer texts.
test.use({ locale: 'fr-CA', viewport: { width: 320, height: 450 }, deviceScaleFactor: 2 });

test('income tax can be worked out at 200% zoom', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('link', { name: /^Impôt/ }).click();
  await page.getByRole('link', { name: /^Impôt sur le revenu/ }).click();
  await fillFields(page, { employmentIncome: '9000' });
  await expect(getHeadline(page)).toHaveText('0,00 $');
});

for (const id of CORE_CALCULATOR_IDS) {
  test(`${id} has no clipped text at 200% zoom`, async ({ page }) => {
    await page.goto(`/calculator/${id}`);
    await openAllGroups(page);
    await getVisible(page, 'report-details').waitFor();
    expect(await listClippedTexts(page)).toEqual([]);
  });
}

test('the clipping check reports a headline that is too wide', async ({ page }) => {
  await page.goto('/calculator/income-tax');
  await getHeadline(page).evaluate((element) => (element.style.whiteSpace = 'nowrap'));
  await getHeadline(page).evaluate((element) => (element.style.letterSpacing = '40px'));
  expect(await listClippedTexts(page)).toHaveLength(1);
});
