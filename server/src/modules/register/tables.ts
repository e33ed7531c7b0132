import { bigint, index, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import {
  SAFE_INTEGER,
  SEARCH_VECTOR,
  TIME_ORDERED_UUID,
  TIMESTAMP,
  tsvector,
} from '../../db/columns';
import { companies } from '../companies/tables';

export const buildings = pgTable(
  'buildings',
  {
    id: uuid().primaryKey().default(TIME_ORDERED_UUID),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    addressText: text().notNull(),
    searchText: text().notNull(),
    searchVector: tsvector().generatedAlwaysAs(SEARCH_VECTOR),
  },
  (table) => [
    unique('buildings_company_address').on(table.companyId, table.searchText),
    index().on(table.addressText, table.id),
    index().using('gin', table.searchVector),
  ],
);

export const apartments = pgTable(
  'apartments',
  {
    id: uuid().primaryKey().default(TIME_ORDERED_UUID),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id),
    number: text().notNull(),
    accountNumber: text().notNull(),
    openingBalance: bigint(SAFE_INTEGER).notNull().default(0),
    /** Residents cannot see personal records created before the last change of occupants. */
    occupancyStartedAt: timestamp(TIMESTAMP),
    searchText: text().notNull(),
    searchVector: tsvector().generatedAlwaysAs(SEARCH_VECTOR),
  },
  (table) => [
    unique('apartments_company_account').on(table.companyId, table.accountNumber),
    index().on(table.buildingId, table.accountNumber),
    index().using('gin', table.searchVector),
  ],
);
