import type {
  BuildingProgress,
  Month,
  Page,
  PageQuery,
  SearchQuery,
  UnreportedMeter,
} from '@podyezd/domain';
import { and, eq, isNull, not, sql } from 'drizzle-orm';
import type { DatabaseContext } from '../../context';
import { defineKeyset, selectPage } from '../../db/pagination';
import { matchSearchQuery } from '../../db/search';
import { loadCompany } from '../companies/companySettings';
import { apartmentColumns } from '../register/apartmentColumns';
import { buildingKeyset, requireBuilding } from '../register/buildings';
import { apartments, buildings } from '../register/tables';
import { getWindowState } from './meterAccess';
import {
  matchReportedMeters,
  meterSummaryColumns,
  selectReportCounts,
  toMeterSummary,
} from './meterColumns';
import { meters } from './tables';

async function getCurrentMonth({ db, clock }: DatabaseContext, companyId: string): Promise<Month> {
  return getWindowState(await loadCompany(db, companyId), clock.now()).current.month;
}

export async function listBuildingProgress(
  context: DatabaseContext,
  companyId: string,
  { query, cursor }: SearchQuery,
): Promise<Page<BuildingProgress>> {
  const month = await getCurrentMonth(context, companyId);
  const apartmentIds = sql`array(select id from ${apartments} where building_id = ${buildings.id})`;
  const counts = selectReportCounts(sql`${meters.apartmentId} = any(${apartmentIds})`, month);
  const selection = context.db
    .select({
      id: buildings.id,
      addressText: buildings.addressText,
      counts,
      cursor: buildingKeyset.cursor,
    })
    .from(buildings);
  return selectPage(selection, {
    keyset: buildingKeyset,
    cursor,
    where: and(eq(buildings.companyId, companyId), matchSearchQuery(buildings.searchVector, query)),
    toItem: (row) => ({ id: row.id, addressText: row.addressText, ...row.counts }),
  });
}

const meterKeyset = defineKeyset('asc', apartments.accountNumber, meters.type, meters.serial);

export async function listUnreportedMeters(
  context: DatabaseContext,
  companyId: string,
  buildingId: string,
  { cursor }: PageQuery,
): Promise<Page<UnreportedMeter>> {
  await requireBuilding(context.db, companyId, buildingId);
  const month = await getCurrentMonth(context, companyId);
  const selection = context.db
    .select({ meter: meterSummaryColumns, apartment: apartmentColumns, cursor: meterKeyset.cursor })
    .from(meters)
    .innerJoin(apartments, eq(apartments.id, meters.apartmentId))
    .innerJoin(buildings, eq(buildings.id, apartments.buildingId));
  return selectPage(selection, {
    keyset: meterKeyset,
    cursor,
    where: and(
      eq(buildings.id, buildingId),
      isNull(meters.retiredAt),
      not(matchReportedMeters(month)),
    ),
    toItem: (row) => ({ ...toMeterSummary(row.meter), apartment: row.apartment }),
  });
}
