// Usage: npm run screenshots -- [--language fr] [--theme dark] [--width 360] [--expand] [--output DIR] [ID_OR_PATH...]
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type Page } from '@playwright/test';

import { CATALOGUE } from '@/calculators/catalogue';

import { getChromiumLaunchOptions } from './chromium';
import { serveDirectory } from './static-server';

const VIEWPORT_HEIGHT = 780;
const SETTLE_TIME_MS = 250;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string', default: 'en' },
    theme: { type: 'string', default: 'light' },
    width: { type: 'string', default: '360' },
    expand: { type: 'boolean', default: false },
    output: { type: 'string', default: 'screenshots' },
  },
});

/** The app scrolls inside the page, so the viewport is grown to fit its content. */
async function captureWholeScreen(page: Page, path: string): Promise<void> {
  const width = Number(options.width);
  const hiddenHeight = await page
    .locator('main > div')
    .evaluateAll((views) => Math.max(0, ...views.map((view) => view.scrollHeight - view.clientHeight)));
  await page.setViewportSize({ width, height: VIEWPORT_HEIGHT + hiddenHeight });
  await page.screenshot({ path });
}

async function captureScreens(targets: readonly string[]): Promise<void> {
  const server = await serveDirectory('dist');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({
    locale: `${options.language}-CA`,
    colorScheme: options.theme === 'dark' ? 'dark' : 'light',
    serviceWorkers: 'block',
  });
  page.on('pageerror', (error) => console.error(`${page.url()}: ${error.stack}`));

  for (const target of targets) {
    await page.setViewportSize({ width: Number(options.width), height: VIEWPORT_HEIGHT });
    const isCalculator = !target.startsWith('/');
    await page.goto(server.url + (isCalculator ? `/calculator/${target}` : target));
    await (isCalculator ? page.getByTestId('report-details') : page.getByRole('main')).waitFor();
    await page.waitForTimeout(SETTLE_TIME_MS);
    if (options.expand) {
      await page
        .locator('[aria-expanded=false]')
        .evaluateAll((buttons: HTMLElement[]) => buttons.forEach((button) => button.click()));
    }
    const path = join(options.output, `${target.replace(/\W+/g, '-').replace(/^-/, '') || 'home'}.png`);
    await captureWholeScreen(page, path);
    console.log(path);
  }
  await browser.close();
  server.close();
}

void captureScreens(positionals.length > 0 ? positionals : CATALOGUE.map((entry) => entry.id));
