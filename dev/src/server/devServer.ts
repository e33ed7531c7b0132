import { DEFAULT_RATE_LIMITS } from '@podyezd/server/context';
import { createServer, type RunningServer, type ServerOptions } from '@podyezd/server/createServer';
import { createDatabase } from '@podyezd/server/db/database';
import { migrateDatabase } from '@podyezd/server/db/migrate';
import { createHttpCardProvider } from '@podyezd/server/gateways/cardProvider';
import { companies } from '@podyezd/server/modules/companies/tables';
import { prepareUploadsDirectory } from '@podyezd/server/modules/uploads/storage';
import { createDemoClock, type DemoClock } from './demoClock';
import { seedDemo } from './demo/seedDemo';
import { createDatabaseIfMissing } from './devDatabase';
import { registerDevRoutes } from './devRoutes';
import { openDevState } from './devState';
import type { Outbox } from './outbox';
import { startTestBank, TEST_BANK_KEY, type TestBank } from './testBank/testBank';

const SETUP_POOL_SIZE = 4;

/** High enough that switching between demo accounts never reaches it. */
const DEV_SIGN_IN_LIMIT = 100_000;

interface DevServerOptions extends Pick<
  ServerOptions,
  'databaseUrl' | 'port' | 'uploadsDirectory' | 'webAppDirectory' | 'logger'
> {
  bankPort: number;
  outbox: Outbox;
}

export interface DevServer extends RunningServer {
  clock: DemoClock;
  bank: TestBank;
}

/** Starts the real server with the stand-ins, seeding the demo data into an empty database. */
export async function startDevServer({
  bankPort,
  outbox,
  ...options
}: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, uploadsDirectory, logger } = options;
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl, logger);
  await prepareUploadsDirectory(uploadsDirectory);

  const db = createDatabase(databaseUrl, SETUP_POOL_SIZE, logger);
  const state = await openDevState(db);
  const clock = await createDemoClock(state);
  if ((await db.$count(companies)) === 0) await seedDemo({ db, clock, uploadsDirectory });

  const bank = await startTestBank(clock, bankPort, state);
  const server = await createServer({
    ...options,
    clock,
    mailer: outbox,
    smsSender: outbox,
    cardProvider: createHttpCardProvider(bank.url, TEST_BANK_KEY),
    rateLimits: {
      ...DEFAULT_RATE_LIMITS,
      signInPerContact: DEV_SIGN_IN_LIMIT,
      signInPerAddress: DEV_SIGN_IN_LIMIT,
    },
    trustedProxyCount: 0,
    publicUrl: null,
    operatorEmail: 'operator@example.com',
    extendApi: (api) => registerDevRoutes(api, outbox, clock),
  });

  return {
    ...server,
    clock,
    bank,
    async stop() {
      await bank.stop();
      await server.stop();
      await db.$client.end();
    },
  };
}
