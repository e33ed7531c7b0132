import { createRequire } from 'node:module';
import { expect } from '../e2e/support/fixtures';
import { getButton, getField, getText } from '../e2e/support/locators';

// The app is a CommonJS package.
const { TRANSLATORS } = createRequire(import.meta.url)('../../app/src/shared/i18n/translate');

/** Covers fades and the debounce of search fields. */
const ANIMATION_DURATION_MS = 350;

/** A tour walks through screens and calls `inspectScreen(name)` on each one. */
export function createTourContext({ page, demo, language, inspectScreen }) {
  const t = TRANSLATORS[language];
  const openPath = (path: string) => page.goto(`${demo.url}/app/${path}`);

  async function inspect(name: string) {
    await page.getByRole('button').first().waitFor();
    await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await inspectScreen(name);
  }

  return {
    page,
    demo,
    t,
    openPath,
    inspect,
    inspectImmediately: inspectScreen,
    pressButton: (key, params?) => getButton(page, t(key, params)).last().click(),
    fillField: (key, text: string) => getField(page, t(key)).fill(text),
    waitForText: (key) => getText(page, t(key)).waitFor(),
    async inspectPaths(pathsByName: Record<string, string>) {
      for (const [name, path] of Object.entries(pathsByName)) {
        await openPath(path);
        await inspect(name);
      }
    },
  };
}
