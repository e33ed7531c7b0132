import {
  IMPORT_CONFIRMATIONS,
  IMPORT_FAULTS,
  IMPORT_FIELDS,
  IMPORT_KINDS,
  IMPORT_STATUSES,
  TEXT_ENCODINGS,
  type ImportPreview,
} from '@podyezd/domain';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { SAFE_INTEGER, TIMESTAMP } from '../../db/columns';
import { users } from '../accounts/tables';
import { companies } from '../companies/tables';

export const fileImports = pgTable(
  'file_imports',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    /** The user who uploaded, published or withdrew it last; null for the command line. */
    actorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    kind: text({ enum: IMPORT_KINDS }).notNull(),
    fileName: text().notNull(),
    encoding: text({ enum: TEXT_ENCODINGS }).notNull(),
    month: text(),
    status: text({ enum: IMPORT_STATUSES }).notNull(),
    progressPercent: integer().notNull().default(0),
    preview: jsonb().$type<ImportPreview>(),
    confirmations: text({ enum: IMPORT_CONFIRMATIONS }).array().notNull().default([]),
    changedCount: integer(),
    createdAt: timestamp(TIMESTAMP).notNull(),
  },
  (table) => [index().on(table.companyId, table.kind, table.createdAt, table.id)],
);

export type FileImportRow = typeof fileImports.$inferSelect;

// The next two tables have no foreign key: checking one per row would double the import time.

/** Parsed rows awaiting publication. One record holds the rows of one batch that share a key. */
export const stagedRows = pgTable(
  'staged_rows',
  {
    importId: uuid().notNull(),
    /** The account number, or the payment reference. */
    groupKey: text().notNull(),
    firstRow: integer().notNull(),
    /** Comma-separated JSON objects, so that records are merged by string concatenation. */
    rowsJson: text().notNull(),
  },
  (table) => [index().on(table.importId)],
);

export const importProblems = pgTable(
  'import_problems',
  {
    id: bigint(SAFE_INTEGER).primaryKey().generatedAlwaysAsIdentity(),
    importId: uuid().notNull(),
    isWarning: boolean().notNull(),
    row: integer().notNull(),
    field: text({ enum: IMPORT_FIELDS }),
    fault: text({ enum: IMPORT_FAULTS }).notNull(),
    account: text(),
    value: text(),
    hint: text(),
  },
  (table) => [index().on(table.importId, table.isWarning, table.row, table.id)],
);
