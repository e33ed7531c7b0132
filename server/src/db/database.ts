import { SECOND_MS } from '@podyezd/domain';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase;
export type PoolDatabase = Database & { $client: pg.Pool };

/** A database bound to one connection that has an open transaction. */
export type Transaction = Database & { $client: pg.PoolClient };

export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 10 * SECOND_MS,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10 * SECOND_MS,
};

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

// Queries here read a page or a batch through an index. JIT compilation and Memoize nodes have a
// start-up cost that grows with the table, and the default page cost assumes a spinning disk.
const PLANNER_SETTINGS = 'set jit = off; set enable_memoize = off; set random_page_cost = 1.1';

export function createDatabase(
  connectionString: string,
  poolSize: number,
  logger: Logger,
): PoolDatabase {
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    connectionString,
    max: poolSize,
    onConnect: (client) => client.query(PLANNER_SETTINGS),
  });
  const logError = (error: Error): void => logger.warn({ error }, 'Database connection lost');
  // Without these listeners, a lost connection (idle or checked out) terminates the process.
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

const databaseByClient = new WeakMap<pg.PoolClient, Transaction>();

/**
 * Runs `work` in a transaction. Each connection keeps one Drizzle instance, so that the statements
 * of `definePreparedQuery` are built once per connection instead of once per transaction.
 */
export async function runTransaction<Result>(
  db: PoolDatabase,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  const tx = databaseByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
  databaseByClient.set(client, tx);
  try {
    return await tx.transaction(() => work(tx));
  } finally {
    client.release();
  }
}

/** Memoizes `prepare` per database instance. */
export function definePreparedQuery<Query>(
  prepare: (db: Database) => Query,
): (db: Database) => Query {
  const queryByDatabase = new WeakMap<Database, Query>();
  return (db) => {
    const query = queryByDatabase.get(db) ?? prepare(db);
    queryByDatabase.set(db, query);
    return query;
  };
}
