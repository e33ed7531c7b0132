import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { defineTourTests } from '../tours';
import { expect } from '../e2e/support/fixtures';

const MIN_TARGET_SIZE = 44;

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

/** A narrow target, such as one of a chart's twelve bars, passes if its height makes up the area. */
function listSmallTargets(page: Page) {
  return page
    .locator('[role=button], [role=tab], [role=checkbox], [role=link]')
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              offsetWidth > 0 &&
              (offsetHeight < minSize || offsetWidth * offsetHeight < minSize ** 2),
          )
          .map((element) => element.ariaLabel ?? element.innerText),
      MIN_TARGET_SIZE,
    );
}

defineTourTests('every screen is accessible', 'ru', async (page, name) => {
  expect.soft(await listSeriousViolations(page), name).toEqual([]);
  expect.soft(await listSmallTargets(page), name).toEqual([]);
  expect.soft(await page.locator('body').innerText(), name).not.toMatch(/\[missing|undefined|NaN/);
});
