import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import pg from 'pg';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../jobs/workerLogger';
import { StartupError } from '../lifecycle';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { CONNECTION_OPTIONS } from './database';
import { getErrorCode, isDatabaseUnavailable } from './errors';

function describeConnectionError(
  error: unknown,
  { host, port, user, database }: pg.Client,
): string {
  const roleHint =
    'Correct DATABASE_URL, or create the role as shown under "PostgreSQL role" in README.md.';
  switch (getErrorCode(error)) {
    case '28P01':
      return `PostgreSQL rejected the password of role "${user}", or that role does not exist. ${roleHint}`;
    case '28000':
      return `PostgreSQL has no role "${user}" that may connect from this host. ${roleHint}`;
    case '3D000':
      return `Database "${database}" does not exist. Create it with: createdb -E UTF8 -T template0 ${database}`;
    default:
      return isDatabaseUnavailable(error)
        ? `PostgreSQL is not reachable at ${host}:${port}. Start it ("sudo service postgresql start" or "brew services start postgresql"), or correct DATABASE_URL.`
        : `Cannot connect to PostgreSQL at ${host}:${port}. Check DATABASE_URL. ${String(error)}`;
  }
}

export async function connectClient(connectionString: string): Promise<pg.Client> {
  const client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString });
  try {
    await client.connect();
    return client;
  } catch (error) {
    throw new StartupError(describeConnectionError(error, client));
  }
}

export async function migrateDatabase(connectionString: string, logger: Logger): Promise<void> {
  const client = await connectClient(connectionString);
  try {
    // Serializes processes that start at the same time; disconnecting releases the lock.
    await client.query("select pg_advisory_lock(hashtext('podyezd:migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ connectionString, logger: createWorkerLogger(logger) });
  } finally {
    await client.end();
  }
}
