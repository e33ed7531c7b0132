import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: ['./test/e2e/support/setUpDemo.ts', './test/e2e/support/setUpProduction.ts'],
  outputDir: `${import.meta.dirname}/test-results`,
  fullyParallel: true,
  // Each worker's server opens up to 30 connections; PostgreSQL allows 100 by default.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromiumPath() },
  },
});
