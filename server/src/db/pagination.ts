import {
  ApiError,
  createTextSchema,
  DEFAULT_PAGE_SIZE,
  idSchema,
  timestampSchema,
  type Page,
} from '@podyezd/domain';
import { and, asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';

/** A sort order over non-null columns whose combination is unique. */
export interface Keyset {
  direction: 'asc' | 'desc';
  columns: PgColumn[];
  /** Select this expression under the name `cursor`. */
  cursor: SQL<string>;
}

interface PageableQuery<LimitedQuery> {
  where(condition: SQL | undefined): {
    orderBy(...order: SQL[]): { limit(count: number): LimitedQuery };
  };
}

interface PageBounds {
  keyset: Keyset;
  where: SQL | undefined;
  cursor: string | undefined;
}

interface PageOptions<Row, Item> extends PageBounds {
  toItem(row: Row): Item;
}

const CURSOR_VALUE_SCHEMAS: Record<string, z.ZodType> = {
  PgUUID: idSchema,
  PgTimestamp: timestampSchema.transform((text) => new Date(text)),
  PgInteger: z.int32(),
  PgBigInt53: z.int(),
  PgBoolean: z.boolean(),
  PgText: createTextSchema(0, 1000),
};

export function defineKeyset(direction: Keyset['direction'], ...columns: PgColumn[]): Keyset {
  return { direction, columns, cursor: sql`json_build_array(${sql.join(columns, sql`, `)})::text` };
}

function decodeCursor(cursor: string, columns: PgColumn[]): unknown[] {
  try {
    const values: unknown[] = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return columns.map((column, index) =>
      (CURSOR_VALUE_SCHEMAS[column.columnType] ?? z.never()).parse(values[index]),
    );
  } catch {
    throw new ApiError('invalid_input', { field: 'cursor', issue: 'Not a cursor of this list' });
  }
}

function matchRowsAfter({ direction, columns }: Keyset, cursor: string): SQL {
  const values = decodeCursor(cursor, columns).map((value) => sql`${value}`);
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  return sql`(${sql.join(columns, sql`, `)}) ${operator} (${sql.join(values, sql`, `)})`;
}

/** Limits `query` to one page, plus one row that shows whether a next page exists. */
export function limitToPage<LimitedQuery>(
  query: PageableQuery<LimitedQuery>,
  { keyset, where, cursor }: PageBounds,
): LimitedQuery {
  return query
    .where(and(where, cursor ? matchRowsAfter(keyset, cursor) : undefined))
    .orderBy(...keyset.columns.map(keyset.direction === 'asc' ? asc : desc))
    .limit(DEFAULT_PAGE_SIZE + 1);
}

/** Runs `query` with keyset pagination, so a page costs the same at any depth. */
export async function selectPage<Row extends { cursor: string }, Item>(
  query: PageableQuery<PromiseLike<Row[]>>,
  { toItem, ...bounds }: PageOptions<Omit<Row, 'cursor'>, Item>,
): Promise<Page<Item>> {
  const rows = await limitToPage(query, bounds);
  const lastRow = rows.length > DEFAULT_PAGE_SIZE ? rows[DEFAULT_PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, DEFAULT_PAGE_SIZE).map(({ cursor, ...row }) => toItem(row)),
    next: lastRow ? Buffer.from(lastRow.cursor).toString('base64url') : null,
  };
}
