import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { DEMO_ACCOUNTS } from '../../../dev/src/demoValues';
import { startDemoServer } from './demoServer';
import { getButton } from './locators';

interface Fixtures {
  demo: Awaited<ReturnType<typeof startDemoServer>>;
  /** Opens `url` in a browser context of its own. */
  openPage(url: string, options?: BrowserContextOptions): Promise<Page>;
  /** Signs a demo account in, in a browser context of its own. */
  openAs(account: keyof typeof DEMO_ACCOUNTS, options?: BrowserContextOptions): Promise<Page>;
}

export const DESKTOP = { viewport: { width: 1280, height: 800 } };

export const test = base.extend<Fixtures>({
  async demo({}, use) {
    const demo = await startDemoServer();
    await use(demo);
    await demo.stop();
  },

  async openPage({ browser }, use) {
    const contexts = [];
    const errors: string[] = [];
    await use(async (url, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
      context.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) errors.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'uncaught errors and policy violations').toEqual([]);
  },

  async openAs({ demo, openPage }, use) {
    await use(async (account, options) => {
      const page = await openPage(demo.url, options);
      const accountButton = getButton(page, new RegExp(DEMO_ACCOUNTS[account].contact));
      await accountButton.click();
      await expect(accountButton).toBeHidden();
      return page;
    });
  },
});

export { expect };
