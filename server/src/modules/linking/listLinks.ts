import type { ApartmentLink, LinkedApartment, Page, PageQuery } from '@podyezd/domain';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { DatabaseContext } from '../../context';
import type { Database } from '../../db/database';
import { requireRow } from '../../db/errors';
import { defineKeyset, selectPage } from '../../db/pagination';
import { users } from '../accounts/tables';
import { toCompany } from '../companies/companySettings';
import { companies } from '../companies/tables';
import { apartmentColumns } from '../register/apartmentColumns';
import { apartments, buildings } from '../register/tables';
import { apartmentLinks, linkIsApproved, linkIsPending } from './tables';

const keyset = defineKeyset('asc', apartmentLinks.createdAt, apartmentLinks.id);

const approvedLinkCount = sql<number>`(
  select count(*)::int from ${apartmentLinks} as other
  where other.apartment_id = ${apartments.id} and other.status = 'approved')`;

function selectLinks(
  db: Database,
  where: SQL | undefined,
  cursor?: string,
  residentCount: SQL<number | null> = sql`null`,
): Promise<Page<ApartmentLink>> {
  const { id, userId, apartmentId, status, createdAt } = apartmentLinks;
  const selection = db
    .select({
      id,
      userId,
      apartmentId,
      status,
      createdAt,
      residentCount,
      userName: users.name,
      userContact: users.authId,
      apartment: apartmentColumns,
      cursor: keyset.cursor,
    })
    .from(apartmentLinks)
    .innerJoin(users, eq(users.id, userId))
    .innerJoin(apartments, eq(apartments.id, apartmentId))
    .innerJoin(buildings, eq(buildings.id, apartments.buildingId));
  return selectPage(selection, {
    keyset,
    cursor,
    where,
    toItem: (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
  });
}

export async function getLink(db: Database, linkId: string): Promise<ApartmentLink> {
  return requireRow((await selectLinks(db, eq(apartmentLinks.id, linkId))).items);
}

export function listUserLinks(
  db: Database,
  userId: string,
  query: PageQuery,
): Promise<Page<ApartmentLink>> {
  return selectLinks(db, eq(apartmentLinks.userId, userId), query.cursor);
}

export function listPendingLinks(
  db: Database,
  companyId: string,
  query: PageQuery,
): Promise<Page<ApartmentLink>> {
  return selectLinks(
    db,
    and(eq(apartmentLinks.companyId, companyId), linkIsPending),
    query.cursor,
    approvedLinkCount,
  );
}

export function listResidentLinks(
  db: Database,
  apartmentId: string,
  query: PageQuery,
): Promise<Page<ApartmentLink>> {
  return selectLinks(
    db,
    and(eq(apartmentLinks.apartmentId, apartmentId), linkIsApproved),
    query.cursor,
  );
}

export function listLinkedApartments(
  { db, clock }: DatabaseContext,
  userId: string,
  { cursor }: PageQuery,
): Promise<Page<LinkedApartment>> {
  const selection = db
    .select({ ...apartmentColumns, company: companies, cursor: keyset.cursor })
    .from(apartmentLinks)
    .innerJoin(apartments, eq(apartments.id, apartmentLinks.apartmentId))
    .innerJoin(buildings, eq(buildings.id, apartments.buildingId))
    .innerJoin(companies, eq(companies.id, apartments.companyId));
  return selectPage(selection, {
    keyset,
    cursor,
    where: and(eq(apartmentLinks.userId, userId), linkIsApproved),
    toItem: (row) => ({ ...row, company: toCompany(row.company, clock.now()) }),
  });
}
