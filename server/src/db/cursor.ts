import { randomUUID } from 'node:crypto';
import { sql, type SQL } from 'drizzle-orm';
import type { Transaction } from './database';

/** Streams the result of `query` from one snapshot. Other statements may run between batches. */
export async function* readInBatches<Row>(
  tx: Transaction,
  query: SQL,
  batchSize: number,
): AsyncGenerator<Row[]> {
  const cursorName = sql.identifier(randomUUID());
  // By default a cursor is planned to return its first rows quickly, at the cost of the total time.
  await tx.execute(sql`set local cursor_tuple_fraction = 1`);
  await tx.execute(sql`declare ${cursorName} no scroll cursor for ${query}`);
  while (true) {
    const { rows } = await tx.execute(sql`fetch ${sql.raw(String(batchSize))} from ${cursorName}`);
    if (rows.length === 0) return;
    yield rows as Row[];
  }
}
