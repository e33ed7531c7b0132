import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@test': fileURLToPath(new URL('./test', import.meta.url)) } },
  test: {
    include: ['{domain,server,dev}/src/**/*.test.ts', 'test/**/*.test.ts'],
    globalSetup: 'test/support/vitestSetup.ts',
    // Each worker's servers open up to 30 connections; PostgreSQL allows 100 by default.
    maxWorkers: 3,
    // Test files share no module state: each starts its own server and database.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 }, requireAssertions: true },
  },
});
