import {
  HISTORY_MONTH_COUNT,
  METER_UNITS,
  type MeterSummary,
  type Month,
  type ReportedMonth,
} from '@podyezd/domain';
import { getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { meters, readings, type MeterRow } from './tables';

// These expressions are correlated with a `meters` row of the enclosing query. `offset 0` keeps
// an `exists` a per-row index lookup; without it PostgreSQL may hash the whole table for one page.

export const meterSummaryColumns = {
  ...getTableColumns(meters),
  isSingleRate: sql<boolean>`(${meters.type} = 'electricity_day' and not exists (
    select from ${meters} as night
    where night.apartment_id = ${meters.apartmentId}
      and night.type = 'electricity_night' and night.retired_at is null offset 0))`,
};

export function toMeterSummary(row: MeterRow & { isSingleRate: boolean }): MeterSummary {
  return { ...row, unit: METER_UNITS[row.type], retiredAt: row.retiredAt?.toISOString() ?? null };
}

export function selectNewestReadingId(statusCondition: SQL): SQL {
  return sql`(
    select id from ${readings} as candidate where meter_id = ${meters.id} and ${statusCondition}
    order by month desc, sequence desc limit 1)`;
}

/** The extra oldest month only anchors the gap before the next one. */
export const reportedMonths = sql<ReportedMonth[]>`(
  select coalesce(json_agg(reported order by month), '[]') from (
    select month, trim_scale(sum(consumption))::text as consumption,
      bool_or(replaced_device is not null) as "hasReplacement"
    from ${readings} as accepted where meter_id = ${meters.id} and status = 'accepted'
    group by month order by month desc limit ${sql.raw(String(HISTORY_MONTH_COUNT + 1))}) as reported)`;

export function matchReportedMeters(month: Month | Placeholder): SQL {
  return sql`exists (
    select from ${readings}
    where meter_id = ${meters.id} and month >= ${month} and status in ('accepted', 'pending')
    offset 0)`;
}

/** Counts the active meters that match `meterCondition`, and those of them that reported in `month`. */
export function selectReportCounts(
  meterCondition: SQL,
  month: Month | Placeholder,
): SQL<{ meterCount: number; reportedCount: number }> {
  return sql`(
    select json_build_object(
      'meterCount', count(*),
      'reportedCount', count(*) filter (where ${matchReportedMeters(month)}))
    from ${meters} where ${meterCondition} and retired_at is null)`;
}
