import {
  findMeterTariff,
  HISTORY_MONTH_COUNT,
  METER_TYPES,
  spreadConsumption,
  type Meter,
  type Page,
  type PageQuery,
  type Reading,
} from '@podyezd/domain';
import { desc, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database';
import { defineKeyset, selectPage } from '../../db/pagination';
import type { ApartmentAccess } from '../access/apartmentAccess';
import { chargeLines, chargePeriods } from '../bills/tables';
import { toReading } from './listReadings';
import {
  meterSummaryColumns,
  reportedMonths,
  selectNewestReadingId,
  toMeterSummary,
} from './meterColumns';
import { meters, readings, type ReadingRow } from './tables';

const keyset = defineKeyset('asc', meters.type, meters.serial);
const lastAccepted = alias(readings, 'last_accepted');
const newest = alias(readings, 'newest');

function getDisplayIndex(meter: Meter): number {
  return METER_TYPES.indexOf(meter.type) + (meter.retiredAt ? METER_TYPES.length : 0);
}

export async function listMeters(
  db: Database,
  apartment: ApartmentAccess,
  { cursor }: PageQuery,
): Promise<Page<Meter>> {
  const [newestBill] = await db
    .select({ lines: chargeLines.lines })
    .from(chargePeriods)
    .innerJoin(chargeLines, eq(chargeLines.periodId, chargePeriods.id))
    .where(eq(chargePeriods.apartmentId, apartment.id))
    .orderBy(desc(chargePeriods.period))
    .limit(1);

  const selection = db
    .select({
      meter: meterSummaryColumns,
      lastAccepted,
      newest,
      reportedMonths,
      cursor: keyset.cursor,
    })
    .from(meters)
    .leftJoin(lastAccepted, eq(lastAccepted.id, selectNewestReadingId(sql`status = 'accepted'`)))
    .leftJoin(newest, eq(newest.id, selectNewestReadingId(sql`status <> 'withdrawn'`)));
  const toVisibleReading = (row: ReadingRow | null): Reading | null =>
    row && toReading(row, null, apartment.visibleFrom);

  const page = await selectPage(selection, {
    keyset,
    cursor,
    where: eq(meters.apartmentId, apartment.id),
    toItem: (row) => ({
      ...toMeterSummary(row.meter),
      lastReading: toVisibleReading(row.lastAccepted),
      unacceptedReading: row.newest?.status === 'accepted' ? null : toVisibleReading(row.newest),
      history: spreadConsumption(row.reportedMonths).slice(-HISTORY_MONTH_COUNT),
      tariff: findMeterTariff(row.meter.type, newestBill?.lines ?? []),
    }),
  });
  return {
    ...page,
    items: page.items.toSorted((left, right) => getDisplayIndex(left) - getDisplayIndex(right)),
  };
}
