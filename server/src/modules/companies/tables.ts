import { TEAM_ROLES, type BankDetails } from '@podyezd/domain';
import { index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

export const companies = pgTable('companies', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  supportEmail: text().notNull(),
  phone: text(),
  emergencyPhone: text(),
  timeZone: text().notNull().default('Europe/Moscow'),
  windowStartDay: integer().notNull().default(15),
  windowEndDay: integer().notNull().default(25),
  dueDay: integer().notNull().default(15),
  bankDetails: jsonb().$type<BankDetails>(),
});

export type CompanyRow = typeof companies.$inferSelect;

export const invitations = pgTable(
  'invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    contact: text().notNull(),
    teamRole: text({ enum: TEAM_ROLES }).notNull(),
  },
  (table) => [
    unique('invitations_company_contact').on(table.companyId, table.contact),
    index().on(table.contact),
  ],
);
