import {
  normalizeSearchText,
  type Building,
  type BuildingInput,
  type Page,
  type SearchQuery,
} from '@podyezd/domain';
import { and, eq, sql } from 'drizzle-orm';
import { bindColumn } from '../../db/columns';
import { runTransaction, type Database, type PoolDatabase } from '../../db/database';
import { rejectDuplicate, requireRow } from '../../db/errors';
import { defineKeyset, selectPage } from '../../db/pagination';
import { matchSearchQuery } from '../../db/search';
import { companies } from '../companies/tables';
import { buildApartmentSearchText } from './apartmentSearchText';
import { apartments, buildings } from './tables';

export const buildingKeyset = defineKeyset('asc', buildings.addressText, buildings.id);

/** Searches all companies' buildings when `companyId` is omitted. */
export function searchBuildings(
  db: Database,
  { query, cursor }: SearchQuery,
  companyId?: string,
): Promise<Page<Building>> {
  const selection = db
    .select({
      id: buildings.id,
      companyId: buildings.companyId,
      addressText: buildings.addressText,
      companyName: companies.name,
      cursor: buildingKeyset.cursor,
    })
    .from(buildings)
    .innerJoin(companies, eq(companies.id, buildings.companyId));
  return selectPage(selection, {
    keyset: buildingKeyset,
    cursor,
    where: and(
      companyId ? eq(buildings.companyId, companyId) : undefined,
      matchSearchQuery(buildings.searchVector, query),
    ),
    toItem: (row) => row,
  });
}

export async function requireBuilding(
  db: Database,
  companyId: string,
  buildingId: string,
): Promise<typeof buildings.$inferSelect> {
  return requireRow(
    await db
      .select()
      .from(buildings)
      .where(and(eq(buildings.id, buildingId), eq(buildings.companyId, companyId))),
  );
}

export async function createBuilding(
  db: Database,
  companyId: string,
  { addressText }: BuildingInput,
): Promise<{ id: string }> {
  const values = { companyId, addressText, searchText: normalizeSearchText(addressText) };
  return requireRow(
    await rejectDuplicate(
      'building_exists',
      db.insert(buildings).values(values).returning({ id: buildings.id }),
    ),
  );
}

export function renameBuilding(
  db: PoolDatabase,
  companyId: string,
  buildingId: string,
  { addressText }: BuildingInput,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const update = tx
      .update(buildings)
      .set({ addressText, searchText: normalizeSearchText(addressText) })
      .where(and(eq(buildings.id, buildingId), eq(buildings.companyId, companyId)))
      .returning({ id: buildings.id });
    requireRow(await rejectDuplicate('building_exists', update));

    const rows = await tx.select().from(apartments).where(eq(apartments.buildingId, buildingId));
    const changes = rows.map((row) => ({
      id: row.id,
      searchText: buildApartmentSearchText({ ...row, addressText }),
    }));
    await tx.execute(sql`
      update ${apartments} set search_text = change.search_text
      from unnest(${bindColumn(changes, 'id')}::uuid[], ${bindColumn(changes, 'searchText')}::text[])
        as change(id, search_text)
      where ${apartments.id} = change.id`);
  });
}
