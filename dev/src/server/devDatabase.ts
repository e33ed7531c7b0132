import { getErrorCode } from '@podyezd/server/db/errors';
import { connectClient } from '@podyezd/server/db/migrate';
import { StartupError } from '@podyezd/server/lifecycle';
import { loadEnvFile } from '@podyezd/server/settings';
import type pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/podyezd_dev';
const INSUFFICIENT_PRIVILEGE = '42501';

export function getDevDatabaseUrl(): string {
  loadEnvFile();
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Connects to the `postgres` database of the same cluster. */
export async function withMaintenanceClient<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return await work(client);
  } catch (error) {
    if (getErrorCode(error) !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new StartupError(
      `Role "${client.user}" cannot create databases. As a superuser, run: ALTER ROLE "${client.user}" CREATEDB`,
    );
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return withMaintenanceClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0)
      await client.query(
        `create database ${client.escapeIdentifier(name)} encoding 'UTF8' template template0`,
      );
  });
}
