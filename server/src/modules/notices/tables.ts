import { NOTICE_KINDS } from '@podyezd/domain';
import { index, pgTable, primaryKey, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import { TIMESTAMP } from '../../db/columns';
import { companies } from '../companies/tables';
import { buildings } from '../register/tables';

export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    clientKey: text(),
    kind: text({ enum: NOTICE_KINDS }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    startsAt: timestamp(TIMESTAMP),
    endsAt: timestamp(TIMESTAMP),
    publishedAt: timestamp(TIMESTAMP).notNull(),
    correctedAt: timestamp(TIMESTAMP),
  },
  (table) => [
    index().on(table.companyId, table.publishedAt, table.id),
    unique('notices_client_key').on(table.companyId, table.clientKey),
  ],
);

export type NoticeRow = typeof notices.$inferSelect;

export const noticeBuildings = pgTable(
  'notice_buildings',
  {
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id),
    noticeId: uuid()
      .notNull()
      .references(() => notices.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.buildingId, table.noticeId] }),
    index().on(table.noticeId),
  ],
);
