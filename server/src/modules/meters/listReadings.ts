import type { Page, PageQuery, Reading } from '@podyezd/domain';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { defineKeyset, selectPage } from '../../db/pagination';
import { users } from '../accounts/tables';
import type { MeterAccess } from './meterAccess';
import { readings, type ReadingRow } from './tables';

/** A reading from before `visibleFrom` keeps its values but loses its personal details. */
export function toReading(
  row: ReadingRow,
  submitterName: string | null,
  visibleFrom?: Date,
): Reading {
  const isHidden = visibleFrom !== undefined && row.submittedAt < visibleFrom;
  return {
    id: row.id,
    meterId: row.meterId,
    month: row.month,
    value: row.value,
    consumption: row.consumption,
    status: row.status,
    source: row.source,
    dialChange: row.dialChange,
    isSpike: row.isSpike,
    originalValue: row.originalValue,
    submittedAt: row.submittedAt.toISOString(),
    reviewReason: isHidden ? null : row.reviewReason,
    photoUrl: isHidden ? null : row.photoUrl,
    submittedBy: isHidden ? null : row.submittedBy,
    submitterName: isHidden ? null : submitterName,
  };
}

const keyset = defineKeyset('desc', readings.month, readings.sequence);

export function listReadings(
  db: Database,
  { meter, apartment }: MeterAccess,
  { cursor }: PageQuery,
): Promise<Page<Reading>> {
  const selection = db
    .select({ reading: readings, submitterName: users.name, cursor: keyset.cursor })
    .from(readings)
    .leftJoin(users, eq(users.id, readings.submittedBy));
  return selectPage(selection, {
    keyset,
    cursor,
    where: eq(readings.meterId, meter.id),
    toItem: (row) => toReading(row.reading, row.submitterName, apartment.visibleFrom),
  });
}
