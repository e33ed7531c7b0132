import {
  getLocalDate,
  getReadingWindowState,
  type ReadingSchedule,
  type ReadingWindowState,
} from '@podyezd/domain';
import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Database, type Transaction } from '../../db/database';
import { requireRow } from '../../db/errors';
import {
  accessColumns,
  authorizeApartment,
  requireApartmentAccess,
  type ApartmentAccess,
  type ApartmentRole,
} from '../access/apartmentAccess';
import type { Caller } from '../access/caller';
import { companies } from '../companies/tables';
import { apartments } from '../register/tables';
import { meters, type MeterRow } from './tables';

export interface MeterAccess {
  meter: MeterRow;
  apartment: ApartmentAccess;
}

export function getWindowState(
  company: ReadingSchedule & { timeZone: string },
  now: Date,
): ReadingWindowState {
  return getReadingWindowState(company, getLocalDate(now, company.timeZone));
}

const getLockQuery = definePreparedQuery((db) =>
  db
    .select({ meter: meters, apartment: accessColumns })
    .from(meters)
    .innerJoin(apartments, eq(apartments.id, meters.apartmentId))
    .innerJoin(companies, eq(companies.id, apartments.companyId))
    .where(eq(meters.id, sql.placeholder('meterId')))
    .for('no key update', { of: meters })
    .prepare('lock_meter'),
);

/** Authorizes the caller and serializes all changes to the meter's readings. */
export async function lockMeter(
  tx: Transaction,
  caller: Caller,
  meterId: string,
  role: ApartmentRole,
): Promise<MeterAccess> {
  const { meter, apartment } = requireRow(
    await getLockQuery(tx).execute({ meterId, userId: caller.id }),
  );
  return { meter, apartment: authorizeApartment(apartment, caller, role) };
}

export async function requireMeterAccess(
  db: Database,
  caller: Caller,
  meterId: string,
): Promise<MeterAccess> {
  const meter = requireRow(await db.select().from(meters).where(eq(meters.id, meterId)));
  return { meter, apartment: await requireApartmentAccess(db, caller, meter.apartmentId) };
}
