import { DEFAULT_RATE_LIMITS } from '@podyezd/server/context';
import { createServer } from '@podyezd/server/createServer';
import { createHttpCardProvider } from '@podyezd/server/gateways/cardProvider';
import { createLogger } from '@podyezd/server/logger';
import { afterAll, beforeEach, onTestFinished } from 'vitest';
import { createAdjustableClock } from '../../dev/src/server/adjustableClock';
import { createOutbox } from '../../dev/src/server/outbox';
import { startTestBank, TEST_BANK_KEY } from '../../dev/src/server/testBank/testBank';
import { waitUntil } from './actions';
import { createTestStorage, dumpDatabase } from './storage';

const START_TIME = new Date('2027-01-20T09:00:00Z');

/** Starts the real server with the stand-ins for one test file. Each test starts on 20 January. */
export async function startTestServer() {
  const storage = await createTestStorage();
  const clock = createAdjustableClock(START_TIME);
  const outbox = createOutbox();
  const bank = await startTestBank(clock);
  const logLines: string[] = [];

  async function startInstance(overrides = {}) {
    const server = await createServer({
      databaseUrl: storage.databaseUrl,
      uploadsDirectory: storage.uploadsDirectory,
      port: 0,
      clock,
      logger: createLogger('info', { write: (line) => logLines.push(line) }),
      mailer: outbox,
      smsSender: outbox,
      cardProvider: createHttpCardProvider(bank.url, TEST_BANK_KEY),
      rateLimits: DEFAULT_RATE_LIMITS,
      trustedProxyCount: 0,
      publicUrl: null,
      operatorEmail: 'operator@example.com',
      ...overrides,
    });
    return { ...server, url: `http://127.0.0.1:${server.port}` };
  }

  const server = await startInstance();
  const queryRows = async (text: string, values?: unknown[]) =>
    (await server.context.db.$client.query(text, values)).rows;
  const waitForJobs = () =>
    waitUntil(async () => (await queryRows('select from graphile_worker.jobs')).length === 0);

  beforeEach(() => {
    clock.setTime(START_TIME);
    bank.setFaults({});
  });
  afterAll(async () => {
    await bank.stop();
    await server.stop();
    await storage.remove();
  });

  return {
    ...server,
    storage,
    clock,
    outbox,
    bank,
    logLines,
    queryRows,
    waitForJobs,
    advanceClock: (durationMs: number) =>
      clock.setTime(new Date(clock.now().getTime() + durationMs)),

    /** Starts another server on the same database until the current test ends. */
    async startReplica(overrides = {}) {
      const replica = await startInstance(overrides);
      onTestFinished(replica.stop);
      return replica;
    },

    /** Waits for the job queue to drain, then returns the texts sent to `contact`, newest first. */
    async listDeliveredTexts(contact: string) {
      await waitForJobs();
      return outbox.messages.filter(({ to }) => to === contact).map(({ text }) => text);
    },

    dumpDatabase: () => dumpDatabase(server.context.db.$client),
  };
}
