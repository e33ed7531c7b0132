import { cp } from 'node:fs/promises';
import { createLogger } from '@podyezd/server/logger';
import { DEMO_ACCOUNTS } from '../../../dev/src/demoValues';
import { startDevServer } from '../../../dev/src/server/devServer';
import { createOutbox } from '../../../dev/src/server/outbox';
import { createApiClient } from '../../support/apiClient';
import { DEMO_WEB_DIRECTORY } from '../../support/appBuilds';
import { createTestStorage } from '../../support/storage';

async function startOnStorage({ databaseUrl, uploadsDirectory }) {
  const outbox = createOutbox();
  const logLines: string[] = [];
  const server = await startDevServer({
    databaseUrl,
    uploadsDirectory,
    outbox,
    port: 0,
    bankPort: 0,
    webAppDirectory: DEMO_WEB_DIRECTORY,
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
  });
  return { ...server, outbox, logLines, url: `http://127.0.0.1:${server.port}` };
}

/** Seeds the demo data once. Worker processes find the result through the environment. */
export async function createDemoTemplate() {
  const storage = await createTestStorage();
  await (await startOnStorage(storage)).stop();
  process.env.DEMO_TEMPLATE = JSON.stringify(storage);
  return storage;
}

/** Starts the dev server on a private copy of the demo data. */
export async function startDemoServer() {
  const template = JSON.parse(process.env.DEMO_TEMPLATE!);
  const storage = await createTestStorage(template.name);
  await cp(template.uploadsDirectory, storage.uploadsDirectory, { recursive: true });
  const server = await startOnStorage(storage);

  const getSignInCode = (contact: string) =>
    server.outbox.messages
      .find(({ to, text }) => to === contact && /^\d{6}/.test(text))
      ?.text.slice(0, 6);

  return {
    ...server,
    getSignInCode,

    async createClient(account: keyof typeof DEMO_ACCOUNTS) {
      const { contact } = DEMO_ACCOUNTS[account];
      const anonymous = createApiClient(server.url);
      await anonymous.post('/auth/start', { contact });
      const { token } = await anonymous.post('/auth/verify', {
        contact,
        code: getSignInCode(contact),
      });
      return createApiClient(server.url, token);
    },

    async stop() {
      await server.stop();
      await storage.remove();
    },
  };
}
