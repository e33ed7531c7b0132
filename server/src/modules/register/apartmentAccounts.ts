import {
  normalizeAccountNumber,
  type ApartmentAccount,
  type Page,
  type SearchQuery,
} from '@podyezd/domain';
import { and, eq, or, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { requireRow } from '../../db/errors';
import { defineKeyset, selectPage } from '../../db/pagination';
import { matchSearchQuery } from '../../db/search';
import { apartmentBalance } from '../bills/ledger';
import { apartmentColumns } from './apartmentColumns';
import { apartments, buildings } from './tables';

const keyset = defineKeyset('asc', apartments.accountNumber);

function selectAccounts(
  db: Database,
  where: SQL | undefined,
  cursor?: string,
): Promise<Page<ApartmentAccount>> {
  const selection = db
    .select({
      ...apartmentColumns,
      openingBalance: apartments.openingBalance,
      balance: apartmentBalance,
      cursor: keyset.cursor,
    })
    .from(apartments)
    .innerJoin(buildings, eq(buildings.id, apartments.buildingId));
  return selectPage(selection, { keyset, cursor, where, toItem: (row) => row });
}

export function searchApartmentAccounts(
  db: Database,
  companyId: string,
  { query = '', cursor }: SearchQuery,
): Promise<Page<ApartmentAccount>> {
  const isGroupedAccountNumber = /^\d+(\s\d+)+$/.test(query);
  const matchesQuery = or(
    matchSearchQuery(apartments.searchVector, query),
    isGroupedAccountNumber
      ? matchSearchQuery(apartments.searchVector, normalizeAccountNumber(query))
      : undefined,
  );
  return selectAccounts(db, and(eq(apartments.companyId, companyId), matchesQuery), cursor);
}

export async function getApartmentAccount(
  db: Database,
  companyId: string,
  apartmentId: string,
): Promise<ApartmentAccount> {
  const page = await selectAccounts(
    db,
    and(eq(apartments.companyId, companyId), eq(apartments.id, apartmentId)),
  );
  return requireRow(page.items);
}
