import { ApiError, type ReadingSchedule } from '@podyezd/domain';
import { eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../../db/database';
import { requireRow } from '../../db/errors';
import { companies } from '../companies/tables';
import { apartmentLinks, linkIsApproved } from '../linking/tables';
import { apartments } from '../register/tables';
import { isStaffOf, type Caller } from './caller';

interface AccessRow extends ReadingSchedule {
  id: string;
  buildingId: string;
  companyId: string;
  occupancyStartedAt: Date | null;
  timeZone: string;
  dueDay: number;
  isResident: boolean;
}

/** An apartment that the caller is authorized to access, with its company's settings. */
export interface ApartmentAccess extends AccessRow {
  isStaff: boolean;
  /** Personal records (chat, requests, names, photos, receipts) before this time are hidden. */
  visibleFrom: Date;
}

export function matchApartmentsOfResident(userId: string | Placeholder): SQL<boolean> {
  return sql`exists (
    select from ${apartmentLinks}
    where ${apartmentLinks.apartmentId} = ${apartments.id}
      and ${apartmentLinks.userId} = ${userId} and ${linkIsApproved})`;
}

/** Requires joins on `apartments` and `companies`, and a `userId` placeholder value. */
export const accessColumns = {
  id: apartments.id,
  buildingId: apartments.buildingId,
  companyId: apartments.companyId,
  occupancyStartedAt: apartments.occupancyStartedAt,
  timeZone: companies.timeZone,
  windowStartDay: companies.windowStartDay,
  windowEndDay: companies.windowEndDay,
  dueDay: companies.dueDay,
  isResident: matchApartmentsOfResident(sql.placeholder('userId')),
};

const EPOCH = new Date(0);

function evaluateAccess(row: AccessRow, caller: Caller): ApartmentAccess | null {
  const isStaff = isStaffOf(caller, row.companyId);
  if (isStaff) return { ...row, isStaff, visibleFrom: EPOCH };
  return row.isResident ? { ...row, isStaff, visibleFrom: row.occupancyStartedAt ?? EPOCH } : null;
}

export type ApartmentRole = 'any' | 'resident' | 'staff';

/** Throws `not_found` unless the caller is an approved resident or the company's staff, per `role`. */
export function authorizeApartment(
  row: AccessRow,
  caller: Caller,
  role: ApartmentRole,
): ApartmentAccess {
  const access = evaluateAccess(row, caller);
  const hasRole = { any: true, resident: access?.isResident, staff: access?.isStaff }[role];
  if (!access || !hasRole) throw new ApiError('not_found');
  return access;
}

const getAccessQuery = definePreparedQuery((db) =>
  db
    .select(accessColumns)
    .from(apartments)
    .innerJoin(companies, eq(companies.id, apartments.companyId))
    .where(eq(apartments.id, sql.placeholder('apartmentId')))
    .prepare('find_apartment_access'),
);

async function loadAccessRow(
  db: Database,
  caller: Caller,
  apartmentId: string,
): Promise<AccessRow> {
  return requireRow(await getAccessQuery(db).execute({ apartmentId, userId: caller.id }));
}

export async function requireApartmentAccess(
  db: Database,
  caller: Caller,
  apartmentId: string,
  role: ApartmentRole = 'any',
): Promise<ApartmentAccess> {
  return authorizeApartment(await loadAccessRow(db, caller, apartmentId), caller, role);
}

/** Returns null when the caller cannot access the apartment or the record predates their occupancy. */
export async function findPersonalRecordAccess(
  db: Database,
  caller: Caller,
  record: { apartmentId: string | null; createdAt: Date },
): Promise<ApartmentAccess | null> {
  if (!record.apartmentId) return null;
  const access = evaluateAccess(await loadAccessRow(db, caller, record.apartmentId), caller);
  return access && record.createdAt >= access.visibleFrom ? access : null;
}
