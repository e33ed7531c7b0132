import {
  ACTIVE_REQUEST_STATUSES,
  REQUEST_CATEGORIES,
  REQUEST_EVENT_KINDS,
  REQUEST_STATUSES,
  REQUEST_TYPES,
} from '@podyezd/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { SAFE_INTEGER, SEARCH_VECTOR, TIMESTAMP, tsvector } from '../../db/columns';
import { users } from '../accounts/tables';
import { companies } from '../companies/tables';
import { apartments } from '../register/tables';

const requestIsActive = sql`status in ${ACTIVE_REQUEST_STATUSES}`.inlineParams();

export const requests = pgTable(
  'requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    number: integer().notNull().generatedAlwaysAsIdentity({ startWith: 1001 }),
    /** Incremented by every status change. */
    version: integer().notNull().default(1),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    apartmentId: uuid()
      .notNull()
      .references(() => apartments.id),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    clientKey: text().notNull(),
    type: text({ enum: REQUEST_TYPES }).notNull(),
    category: text({ enum: REQUEST_CATEGORIES }).notNull(),
    description: text().notNull(),
    contactPhone: text(),
    photoUrls: text().array().notNull().default([]),
    preferredFrom: timestamp(TIMESTAMP),
    preferredTo: timestamp(TIMESTAMP),
    status: text({ enum: REQUEST_STATUSES }).notNull(),
    assigneeId: uuid().references(() => users.id, { onDelete: 'set null' }),
    rating: integer(),
    ratingComment: text(),
    searchText: text().notNull(),
    searchVector: tsvector().generatedAlwaysAs(SEARCH_VECTOR),
    createdAt: timestamp(TIMESTAMP).notNull(),
    updatedAt: timestamp(TIMESTAMP).notNull(),
  },
  (table) => [
    unique('requests_client_key').on(table.createdBy, table.clientKey),
    index().on(table.apartmentId, table.number),
    unique('requests_company_number').on(table.companyId, table.number),
    index('requests_company_active').on(table.companyId, table.number).where(requestIsActive),
    index('requests_assignee_active').on(table.assigneeId, table.number).where(requestIsActive),
    index().on(table.companyId, table.status, table.number),
    index().on(table.assigneeId, table.status, table.number),
    index('requests_done')
      .on(table.updatedAt)
      .where(sql`status = 'done'`),
    index().using('gin', table.searchVector),
    check('requests_rating_range', sql`rating between 1 and 5`),
  ],
);

export type RequestRow = typeof requests.$inferSelect;

export const requestEvents = pgTable(
  'request_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigint(SAFE_INTEGER).notNull().generatedAlwaysAsIdentity(),
    requestId: uuid()
      .notNull()
      .references(() => requests.id),
    actorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    kind: text({ enum: REQUEST_EVENT_KINDS }).notNull(),
    toStatus: text({ enum: REQUEST_STATUSES }),
    text: text(),
    photoUrl: text(),
    at: timestamp(TIMESTAMP).notNull(),
  },
  (table) => [index().on(table.requestId, table.sequence), index().on(table.actorId)],
);
