import type { CompanyReading, Page, PageQuery } from '@podyezd/domain';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { requireRow } from '../../db/errors';
import { defineKeyset, selectPage } from '../../db/pagination';
import { users } from '../accounts/tables';
import { apartmentColumns } from '../register/apartmentColumns';
import { apartments, buildings } from '../register/tables';
import { toReading } from './listReadings';
import { meterSummaryColumns, toMeterSummary } from './meterColumns';
import { meters, readingIsFromResident, readings } from './tables';

const keyset = defineKeyset('desc', readings.needsReview, readings.sequence);

const previousValue = sql<string | null>`(
  select value from ${readings} as previous
  where meter_id = ${meters.id} and status = 'accepted' and sequence < ${readings.sequence}
  order by month desc, sequence desc limit 1)`;

function selectCompanyReadings(
  db: Database,
  companyId: string,
  condition: SQL,
  cursor?: string,
): Promise<Page<CompanyReading>> {
  const selection = db
    .select({
      reading: readings,
      previousValue,
      submitterName: users.name,
      meter: meterSummaryColumns,
      apartment: apartmentColumns,
      cursor: keyset.cursor,
    })
    .from(readings)
    .innerJoin(meters, eq(meters.id, readings.meterId))
    .innerJoin(apartments, eq(apartments.id, meters.apartmentId))
    .innerJoin(buildings, eq(buildings.id, apartments.buildingId))
    .leftJoin(users, eq(users.id, readings.submittedBy));
  return selectPage(selection, {
    keyset,
    cursor,
    where: and(eq(readings.companyId, companyId), condition),
    toItem: (row) => ({
      ...toReading(row.reading, row.submitterName),
      needsReview: row.reading.needsReview,
      previousValue: row.previousValue,
      meter: toMeterSummary(row.meter),
      apartment: row.apartment,
    }),
  });
}

/** Residents' readings: those that need review first, then the newest. */
export function listCompanyReadings(
  db: Database,
  companyId: string,
  query: PageQuery,
): Promise<Page<CompanyReading>> {
  return selectCompanyReadings(db, companyId, readingIsFromResident, query.cursor);
}

export async function getCompanyReading(
  db: Database,
  companyId: string,
  readingId: string,
): Promise<CompanyReading> {
  return requireRow((await selectCompanyReadings(db, companyId, eq(readings.id, readingId))).items);
}
