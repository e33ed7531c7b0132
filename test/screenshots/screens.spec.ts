import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { DESKTOP } from '../e2e/support/fixtures';
import { ROOT_DIRECTORY } from '../support/serverProcess';
import { defineTourTests } from '../tours';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const MAX_HEIGHT = 1600;
const RENDER_DELAY_MS = 120;

function measureScrollOverflow(page: Page) {
  return page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('div:not([aria-hidden=true] *)')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
      0,
    ),
  );
}

async function resizePage(page: Page, viewport) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(RENDER_DELAY_MS);
  // The small phone is extended to show what scrolls out of view.
  if (viewport === SMALL_PHONE) {
    const height = Math.min(MAX_HEIGHT, viewport.height + (await measureScrollOverflow(page)));
    await resizePage(page, { ...viewport, height });
  }
}

for (const language of ['en', 'ru'] as const) {
  defineTourTests(`screenshots in ${language}`, language, async (page, name, isDesktop) => {
    for (const viewport of isDesktop ? [DESKTOP.viewport] : [SMALL_PHONE, PHONE]) {
      await resizePage(page, viewport);
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(RENDER_DELAY_MS);
        const variant = `${language}-${colorScheme}-${viewport.width}`;
        await page.screenshot({
          path: join(ROOT_DIRECTORY, 'screenshots', variant, `${name}.png`),
        });
      }
    }
  });
}
