import { fileURLToPath } from 'node:url';
import { createLogger } from '@podyezd/server/logger';
import getPort from 'get-port';
import { DEMO_ACCOUNTS } from '../demoValues';
import { getDevDatabaseUrl } from './devDatabase';
import { startDevServer, type DevServer } from './devServer';
import { createOutbox } from './outbox';

const DEFAULT_PORT = 3000;
const PREFERRED_BANK_PORT = 4242;

/** Starts the dev server from environment variables and prints how to use it. */
export async function startDevServerInTerminal(): Promise<DevServer> {
  const databaseUrl = getDevDatabaseUrl();
  const port = Number(process.env.PORT || DEFAULT_PORT);
  const server = await startDevServer({
    databaseUrl,
    port,
    bankPort: await getPort({ port: PREFERRED_BANK_PORT, exclude: [port] }),
    uploadsDirectory:
      process.env.UPLOADS_DIR || fileURLToPath(new URL('../../.data', import.meta.url)),
    logger: createLogger(process.env.LOG_LEVEL || 'warn'),
    outbox: createOutbox(({ to, text }) => console.log(`[outbox] ${to}: ${text}`)),
  });

  const logins = Object.values(DEMO_ACCOUNTS).map((account) => account.contact);
  console.log(`
  API          http://localhost:${server.port}
  Outbox       http://localhost:${server.port}/dev/outbox (sign-in codes and alerts)
  Demo logins  ${logins.join(', ')}
  Test card    4242 succeeds; any other number is declined`);
  return server;
}
