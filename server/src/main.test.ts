import { runNode } from '@test/support/serverProcess';
import { startTcpProxy } from '@test/support/tcpProxy';
import { startTestServer } from '@test/support/testServer';
import { expect, test } from 'vitest';

const server = await startTestServer();

function startWithSettings(overrides) {
  return runNode(['server/dist/main.js'], {
    DATABASE_URL: server.storage.databaseUrl,
    UPLOADS_DIR: server.storage.uploadsDirectory,
    PUBLIC_URL: server.url,
    PORT: server.port,
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'noreply@example.org',
    ...overrides,
  });
}

test('start-up names every missing setting', async () => {
  expect(await startWithSettings({ SMTP_URL: '', PUBLIC_URL: '' })).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/PUBLIC_URL: not set\n {2}SMTP_URL: not set/),
  });
});

test('start-up explains an unreachable database', async () => {
  const proxy = await startTcpProxy(server.storage.databaseUrl, 5432);
  proxy.setReachable(false);
  expect((await startWithSettings({ DATABASE_URL: proxy.url })).stderr).toMatch(
    /^PostgreSQL is not reachable at .* Start it/,
  );
});

test('start-up explains a missing role', async () => {
  const url = new URL(server.storage.databaseUrl);
  url.username = 'missing_role';
  expect((await startWithSettings({ DATABASE_URL: url.href })).stderr).toMatch(
    /role "missing_role".*create the role/,
  );
});

test('start-up explains a busy port', async () => {
  expect((await startWithSettings({})).stderr).toMatch(/^Port \d+ is in use/m);
});
