import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { TIMESTAMP } from '../../db/columns';
import { users } from '../accounts/tables';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamp(TIMESTAMP).notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  contactHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp(TIMESTAMP).notNull(),
});
