import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  getDevDatabaseUrl,
  replaceDatabaseName,
  withMaintenanceClient,
} from '../../dev/src/server/devDatabase';

/** Creates a database and an uploads directory. The C locale folds no Cyrillic case. */
export async function createTestStorage(template = 'template0') {
  const clusterUrl = getDevDatabaseUrl();
  const name = `podyezd_test_${randomBytes(6).toString('hex')}`;
  const runStatement = (statement: string) =>
    withMaintenanceClient(clusterUrl, (client) => client.query(statement));
  await runStatement(`create database ${name} encoding 'UTF8' locale 'C' template ${template}`);
  const uploadsDirectory = await mkdtemp(join(tmpdir(), `${name}-`));
  return {
    name,
    databaseUrl: replaceDatabaseName(clusterUrl, name),
    uploadsDirectory,
    async remove() {
      await runStatement(`drop database ${name} with (force)`);
      await rm(uploadsDirectory, { recursive: true, force: true });
    },
  };
}

/** Returns every row of the product's tables and its job queue as one string. */
export async function dumpDatabase(pool) {
  const tables = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'graphile_worker')`);
  const results = await Promise.all(
    tables.rows.map(({ name }) => pool.query(`select t::text from ${name} t`)),
  );
  return JSON.stringify(results.map(({ rows }) => rows));
}
