import { sql } from 'drizzle-orm';
import { index, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { TIMESTAMP } from '../../db/columns';
import { users } from '../accounts/tables';
import { apartments } from '../register/tables';
import { requests } from '../requests/tables';

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Null until a record references the photo; until then only the owner can read it. */
    apartmentId: uuid().references(() => apartments.id),
    requestId: uuid().references(() => requests.id),
    createdAt: timestamp(TIMESTAMP).notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    index('photos_unattached')
      .on(table.createdAt)
      .where(sql`apartment_id is null`),
  ],
);
