import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that values round-trip through JavaScript dates and cursors. */
export const TIMESTAMP = { withTimezone: true, precision: 3 } as const;

/** Reads a bigint column as a number; kopeck amounts and counters stay below 2^53. */
export const SAFE_INTEGER = { mode: 'number' } as const;

/**
 * A version 7 UUID: 48 bits of Unix milliseconds, then random bits. Tables that imports fill use it,
 * because ascending keys are inserted into a large index about twice as fast as random ones.
 */
export const TIME_ORDERED_UUID = sql`(lpad(to_hex((date_part('epoch', clock_timestamp()) * 1000)::bigint), 12, '0') || '7' || right(gen_random_uuid()::text, 21))::uuid`;

export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** Indexes the words of the `search_text` column without PostgreSQL's locale-dependent parser. */
export const SEARCH_VECTOR = sql`array_to_tsvector(string_to_array(search_text, ' '))`;

/** Like `inArray`, but binds one array parameter, so `values` may exceed the parameter limit. */
export function equalsAny(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** Binds the `key` property of every row as one array parameter, for use with `unnest`. */
export function bindColumn<Row>(rows: readonly Row[], key: keyof Row): SQL {
  return sql`${sql.param(rows.map((row) => row[key]))}`;
}

export function parseTimestamp(isoText: string | null | undefined): Date | null {
  return isoText ? new Date(isoText) : null;
}
