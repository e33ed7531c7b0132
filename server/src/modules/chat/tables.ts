import { CHAT_SIDES } from '@podyezd/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { TIMESTAMP } from '../../db/columns';
import { users } from '../accounts/tables';
import { companies } from '../companies/tables';
import { apartments } from '../register/tables';

export const chatThreads = pgTable(
  'chat_threads',
  {
    id: uuid().primaryKey().defaultRandom(),
    apartmentId: uuid()
      .notNull()
      .unique('chat_threads_one_per_apartment')
      .references(() => apartments.id),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    lastSequence: integer().notNull().default(0),
    // Sending advances the sender's read sequence, so unread = lastSequence - read sequence.
    residentReadSequence: integer().notNull().default(0),
    staffReadSequence: integer().notNull().default(0),
    isUnreadByStaff: boolean()
      .notNull()
      .generatedAlwaysAs(sql`last_sequence > staff_read_sequence`),
    updatedAt: timestamp(TIMESTAMP).notNull(),
  },
  (table) => [
    index('chat_threads_staff_order')
      .on(table.companyId, table.isUnreadByStaff, table.updatedAt, table.id)
      .where(sql`last_sequence > 0`),
  ],
);

export type ChatThreadRow = typeof chatThreads.$inferSelect;

export const threadHasMessages = sql`${chatThreads.lastSequence} > 0`;

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    threadId: uuid()
      .notNull()
      .references(() => chatThreads.id),
    sequence: integer().notNull(),
    clientKey: text().notNull(),
    side: text({ enum: CHAT_SIDES }).notNull(),
    senderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    text: text().notNull(),
    photoUrl: text(),
    createdAt: timestamp(TIMESTAMP).notNull(),
  },
  (table) => [
    unique('chat_messages_sequence').on(table.threadId, table.sequence),
    unique('chat_messages_client_key').on(table.threadId, table.clientKey),
    index().on(table.senderId),
  ],
);
