import {
  getDueDate,
  PERIODS_PER_PAGE,
  type ChargeLineInput,
  type ChargePeriod,
  type Month,
  type Page,
  type PeriodSummary,
} from '@podyezd/domain';
import { and, desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../../db/database';
import { requireRow } from '../../db/errors';
import {
  requireApartmentAccess,
  type ApartmentAccess,
  type ApartmentRole,
} from '../access/apartmentAccess';
import type { Caller } from '../access/caller';
import { chargeLines, chargePeriods } from './tables';

const AFTER_LAST_MONTH = '9999-12';

const { importId, ...periodColumns } = getTableColumns(chargePeriods);
type PeriodRow = Omit<typeof chargePeriods.$inferSelect, 'importId'>;

function toPeriodSummary(row: PeriodRow, dueDay: number): PeriodSummary {
  return {
    ...row,
    dueDate: getDueDate(row.period, dueDay),
    publishedAt: row.publishedAt.toISOString(),
    revisedAt: row.revisedAt?.toISOString() ?? null,
  };
}

function toChargePeriod(
  row: PeriodRow & { lines: ChargeLineInput[] },
  dueDay: number,
): ChargePeriod {
  const lines = row.lines.map(({ service, tariff, volume, unit, amount }, index) => ({
    id: `${row.id}:${index + 1}`,
    periodId: row.id,
    service,
    tariff,
    volume,
    unit,
    amount,
  }));
  return { ...toPeriodSummary(row, dueDay), lines };
}

const getPeriodPageQuery = definePreparedQuery((db) =>
  db
    .select({ ...periodColumns, lines: chargeLines.lines })
    .from(chargePeriods)
    .innerJoin(chargeLines, eq(chargeLines.periodId, chargePeriods.id))
    .where(
      and(
        eq(chargePeriods.apartmentId, sql.placeholder('apartmentId')),
        lt(chargePeriods.period, sql.placeholder('beforeMonth')),
      ),
    )
    .orderBy(desc(chargePeriods.period))
    .limit(PERIODS_PER_PAGE + 1)
    .prepare('list_periods'),
);

export async function listPeriods(
  db: Database,
  apartment: ApartmentAccess,
  beforeMonth: Month = AFTER_LAST_MONTH,
): Promise<Page<ChargePeriod>> {
  const rows = await getPeriodPageQuery(db).execute({ apartmentId: apartment.id, beforeMonth });
  const items = rows.slice(0, PERIODS_PER_PAGE).map((row) => toChargePeriod(row, apartment.dueDay));
  return { items, next: rows.length > PERIODS_PER_PAGE ? (items.at(-1)?.period ?? null) : null };
}

const getNewestPeriodQuery = definePreparedQuery((db) =>
  db
    .select(periodColumns)
    .from(chargePeriods)
    .where(eq(chargePeriods.apartmentId, sql.placeholder('apartmentId')))
    .orderBy(desc(chargePeriods.period))
    .limit(1)
    .prepare('find_newest_period'),
);

export async function findNewestPeriod(
  db: Database,
  apartment: ApartmentAccess,
): Promise<PeriodSummary | null> {
  const [row] = await getNewestPeriodQuery(db).execute({ apartmentId: apartment.id });
  return row ? toPeriodSummary(row, apartment.dueDay) : null;
}

export async function requirePeriodAccess(
  db: Database,
  caller: Caller,
  periodId: string,
  role: ApartmentRole,
): Promise<{ period: ChargePeriod; apartment: ApartmentAccess }> {
  const row = requireRow(
    await db
      .select({ ...periodColumns, lines: chargeLines.lines })
      .from(chargePeriods)
      .innerJoin(chargeLines, eq(chargeLines.periodId, chargePeriods.id))
      .where(eq(chargePeriods.id, periodId)),
  );
  const apartment = await requireApartmentAccess(db, caller, row.apartmentId, role);
  return { period: toChargePeriod(row, apartment.dueDay), apartment };
}
