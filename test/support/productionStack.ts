import { systemClock } from '@podyezd/server/context';
import { createDatabase } from '@podyezd/server/db/database';
import { createLogger } from '@podyezd/server/logger';
import { startTestBank, TEST_BANK_KEY } from '../../dev/src/server/testBank/testBank';
import { startServerProcess } from './serverProcess';
import { startSmtpServer } from './smtpServer';
import { createTestStorage } from './storage';

/** A database, an SMTP server and the test bank, for production server processes to use. */
export async function createProductionStack(template?: string) {
  const storage = await createTestStorage(template);
  const smtp = await startSmtpServer();
  const bank = await startTestBank(systemClock);
  const driverUrl = new URL(storage.databaseUrl);
  driverUrl.searchParams.set('application_name', 'test_driver');
  const context = {
    db: createDatabase(driverUrl.href, 2, createLogger('silent')),
    clock: systemClock,
  };
  const processes = [];

  return {
    storage,
    smtp,
    bank,
    context,
    queryRows: async (text: string, values?: unknown[]) =>
      (await context.db.$client.query(text, values)).rows,

    async startServer(env = {}) {
      const gateways = {
        SMTP_URL: smtp.url,
        CARD_PROVIDER_URL: bank.url,
        CARD_PROVIDER_KEY: TEST_BANK_KEY,
      };
      const server = await startServerProcess(storage, { ...gateways, ...env });
      processes.push(server);
      return { ...server, context };
    },

    async stop() {
      await Promise.all(processes.map((server) => server.stop('SIGKILL')));
      await Promise.all([smtp.stop(), bank.stop(), context.db.$client.end()]);
      await storage.remove();
    },
  };
}
