import { METER_TYPES, READING_SOURCES, READING_STATUSES, type DialChange } from '@podyezd/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  jsonb,
  numeric,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { SAFE_INTEGER, TIME_ORDERED_UUID, TIMESTAMP } from '../../db/columns';
import { users } from '../accounts/tables';
import { apartments } from '../register/tables';

/** A metering point: replacing the device changes `serial` and keeps the row and its history. */
export const meters = pgTable(
  'meters',
  {
    id: uuid().primaryKey().default(TIME_ORDERED_UUID),
    apartmentId: uuid()
      .notNull()
      .references(() => apartments.id),
    type: text({ enum: METER_TYPES }).notNull(),
    serial: text().notNull(),
    verifiedUntil: date(),
    retiredAt: timestamp(TIMESTAMP),
  },
  (table) => [
    uniqueIndex('meters_apartment_type_serial').on(table.apartmentId, table.type, table.serial),
  ],
);

export type MeterRow = typeof meters.$inferSelect;

export const readings = pgTable(
  'readings',
  {
    id: uuid().primaryKey().default(TIME_ORDERED_UUID),
    /** Orders a meter's readings: they are inserted under a lock on the meter. */
    sequence: bigint(SAFE_INTEGER).notNull().generatedAlwaysAsIdentity(),
    meterId: uuid()
      .notNull()
      .references(() => meters.id),
    /** No foreign key: it would make every concurrent submission lock the same company row. */
    companyId: uuid().notNull(),
    month: text().notNull(),
    value: numeric().notNull(),
    /** Stays valid because only a meter's newest accepted reading can be changed. */
    consumption: numeric(),
    status: text({ enum: READING_STATUSES }).notNull(),
    source: text({ enum: READING_SOURCES }).notNull(),
    dialChange: jsonb().$type<DialChange>(),
    /** The device before an accepted replacement; restored if the reading is retracted. */
    replacedDevice: jsonb().$type<Pick<MeterRow, 'serial' | 'verifiedUntil'>>(),
    isSpike: boolean().notNull().default(false),
    needsReview: boolean().notNull().default(false),
    originalValue: numeric(),
    reviewReason: text(),
    reviewedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    photoUrl: text(),
    clientKey: text(),
    submittedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    submittedAt: timestamp(TIMESTAMP).notNull(),
  },
  (table) => [
    index().on(table.meterId, table.month, table.sequence),
    uniqueIndex('readings_client_key')
      .on(table.meterId, table.clientKey)
      .where(sql`client_key is not null`),
    uniqueIndex('readings_one_pending_per_meter')
      .on(table.meterId)
      .where(sql`status = 'pending'`),
    index('readings_inbox')
      .on(table.companyId, table.needsReview, table.sequence)
      .where(sql`source = 'resident'`),
    index()
      .on(table.submittedBy)
      .where(sql`submitted_by is not null`),
    index()
      .on(table.reviewedBy)
      .where(sql`reviewed_by is not null`),
    check('readings_not_negative', sql`value >= 0 and consumption >= 0`),
  ],
);

export type ReadingRow = typeof readings.$inferSelect;

export const readingIsFromResident = sql`${readings.source} = 'resident'`;
