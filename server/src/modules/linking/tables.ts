import { LINK_STATUSES } from '@podyezd/domain';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import { TIMESTAMP } from '../../db/columns';
import { users } from '../accounts/tables';
import { companies } from '../companies/tables';
import { apartments } from '../register/tables';

export const apartmentLinks = pgTable(
  'apartment_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    apartmentId: uuid()
      .notNull()
      .references(() => apartments.id),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    status: text({ enum: LINK_STATUSES }).notNull(),
    createdAt: timestamp(TIMESTAMP).notNull(),
  },
  (table) => [
    unique('apartment_links_user_apartment').on(table.userId, table.apartmentId),
    index().on(table.apartmentId),
    index('apartment_links_pending')
      .on(table.companyId, table.createdAt, table.id)
      .where(sql`status = 'pending'`),
  ],
);

export const linkIsApproved = sql`${apartmentLinks.status} = 'approved'`;
export const linkIsPending = sql`${apartmentLinks.status} = 'pending'`;
