import { PERIOD_STATUSES, type ChargeLineInput } from '@podyezd/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  json,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { SAFE_INTEGER, TIME_ORDERED_UUID, TIMESTAMP } from '../../db/columns';
import { fileImports } from '../imports/tables';
import { apartments } from '../register/tables';

export const chargePeriods = pgTable(
  'charge_periods',
  {
    id: uuid().primaryKey().default(TIME_ORDERED_UUID),
    apartmentId: uuid()
      .notNull()
      .references(() => apartments.id),
    period: text().notNull(),
    charged: bigint(SAFE_INTEGER).notNull(),
    penalties: bigint(SAFE_INTEGER).notNull(),
    // These four columns hold the result of `deriveLedger`.
    carriedDebt: bigint(SAFE_INTEGER).notNull().default(0),
    total: bigint(SAFE_INTEGER).notNull().default(0),
    paid: bigint(SAFE_INTEGER).notNull().default(0),
    status: text({ enum: PERIOD_STATUSES }).notNull().default('unpaid'),
    /** The import that created the period; a revision does not change it. */
    importId: uuid().references(() => fileImports.id),
    publishedAt: timestamp(TIMESTAMP).notNull(),
    revisedAt: timestamp(TIMESTAMP),
  },
  (table) => [
    unique('charge_periods_one_per_month').on(table.apartmentId, table.period),
    index().on(table.importId),
    check('charge_periods_paid_not_negative', sql`paid >= 0`),
  ],
);

/**
 * A bill's lines are always read and replaced together, so they are one value. They have their own
 * table to keep ledger scans over `charge_periods` narrow.
 */
export const chargeLines = pgTable('charge_lines', {
  periodId: uuid()
    .primaryKey()
    .references(() => chargePeriods.id, { onDelete: 'cascade' }),
  lines: json().$type<ChargeLineInput[]>().notNull(),
});
