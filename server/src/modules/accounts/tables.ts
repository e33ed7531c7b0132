import {
  DEFAULT_NOTIFICATION_SETTINGS,
  LANGUAGES,
  SUPPORT_TOPICS,
  USER_ROLES,
  type NotificationSettings,
} from '@podyezd/domain';
import { sql } from 'drizzle-orm';
import { boolean, check, index, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { TIMESTAMP } from '../../db/columns';
import { companies } from '../companies/tables';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    authId: text().notNull().unique('users_auth_id'),
    name: text().notNull().default(''),
    role: text({ enum: USER_ROLES }).notNull().default('resident'),
    companyId: uuid().references(() => companies.id),
    isAdmin: boolean().notNull().default(false),
    language: text({ enum: LANGUAGES }).notNull().default('ru'),
    notificationSettings: jsonb()
      .$type<NotificationSettings>()
      .notNull()
      .default(DEFAULT_NOTIFICATION_SETTINGS),
    pushTokens: text().array().notNull().default([]),
    createdAt: timestamp(TIMESTAMP).notNull(),
  },
  (table) => [
    index()
      .on(table.companyId, table.name, table.id)
      .where(sql`company_id is not null`),
    check('users_team_has_company', sql`(role = 'resident') = (company_id is null)`),
    check('users_admin_is_staff', sql`not is_admin or role = 'staff'`),
  ],
);

export const supportMessages = pgTable(
  'support_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    companyId: uuid().references(() => companies.id),
    topic: text({ enum: SUPPORT_TOPICS }).notNull(),
    message: text().notNull(),
    createdAt: timestamp(TIMESTAMP).notNull(),
  },
  (table) => [index().on(table.userId)],
);
