import { deriveLedger, sumAmounts, type ChargeLineInput, type Month } from '@podyezd/domain';
import { and, eq, sql } from 'drizzle-orm';
import { bindColumn, equalsAny } from '../../db/columns';
import type { Database, Transaction } from '../../db/database';
import { publishAlert } from '../alerts/publishAlert';
import { loadCarriedDebts, recalculateLedgers } from './ledger';
import { lockLedgers } from './ledgerLocks';
import { chargeLines, chargePeriods } from './tables';

export interface BillDraft {
  apartmentId: string;
  lines: ChargeLineInput[];
  /** Null keeps the penalties of an existing bill. */
  penalties: number | null;
}

interface StoredBill extends BillDraft {
  penalties: number;
}

interface Publication {
  month: Month;
  importId: string | null;
  now: Date;
  /** Receives the bills that are about to be revised, and throws to abort the publication. */
  checkRevisions?(storedBills: Map<string, StoredBill>): void;
}

export async function loadStoredBills(
  db: Database,
  apartmentIds: string[],
  month: Month,
): Promise<Map<string, StoredBill>> {
  const rows = await db
    .select({
      apartmentId: chargePeriods.apartmentId,
      penalties: chargePeriods.penalties,
      lines: chargeLines.lines,
    })
    .from(chargePeriods)
    .innerJoin(chargeLines, eq(chargeLines.periodId, chargePeriods.id))
    .where(
      and(equalsAny(chargePeriods.apartmentId, apartmentIds), eq(chargePeriods.period, month)),
    );
  return new Map(rows.map((row) => [row.apartmentId, row]));
}

export function serializeLine({ service, tariff, volume, unit, amount }: ChargeLineInput): string {
  return `${service}\0${tariff}\0${volume}\0${unit}\0${amount}`;
}

/** The order of the lines is not significant. */
function isSameBill(left: StoredBill, right: StoredBill): boolean {
  const serializeLines = (bill: StoredBill): string =>
    bill.lines.map(serializeLine).sort().join('\0');
  return left.penalties === right.penalties && serializeLines(left) === serializeLines(right);
}

async function upsertBills(
  tx: Transaction,
  bills: StoredBill[],
  carriedDebts: Map<string, number>,
  { month, importId, now }: Publication,
): Promise<void> {
  const rows = bills.flatMap(({ apartmentId, lines, penalties }) =>
    deriveLedger(carriedDebts.get(apartmentId) ?? 0, [
      { apartmentId, charged: sumAmounts(lines), penalties, paid: 0 },
    ]),
  );
  const linesJson = JSON.stringify(bills.map((bill) => bill.lines));
  await tx.execute(sql`
    with bill as (
      select * from rows from (
        unnest(${bindColumn(rows, 'apartmentId')}::uuid[]),
        unnest(${bindColumn(rows, 'charged')}::bigint[]),
        unnest(${bindColumn(rows, 'penalties')}::bigint[]),
        unnest(${bindColumn(rows, 'carriedDebt')}::bigint[]),
        unnest(${bindColumn(rows, 'total')}::bigint[]),
        unnest(${bindColumn(rows, 'status')}::text[]),
        json_array_elements(${linesJson})
      ) as bill(apartment_id, charged, penalties, carried_debt, total, status, lines)
    ), saved as (
      insert into ${chargePeriods}
        (apartment_id, period, charged, penalties, carried_debt, total, status, import_id, published_at)
      select apartment_id, ${month}, charged, penalties, carried_debt, total, status,
        ${importId}::uuid, ${now}::timestamptz
      from bill
      on conflict (apartment_id, period) do update
        set charged = excluded.charged, penalties = excluded.penalties, revised_at = excluded.published_at
      returning id, apartment_id
    )
    insert into ${chargeLines} (period_id, lines)
    select saved.id, bill.lines from saved join bill using (apartment_id)
    on conflict (period_id) do update set lines = excluded.lines`);
}

/** Creates or revises one month's bills and alerts their residents. Returns how many changed. */
export async function publishBills(
  tx: Transaction,
  drafts: BillDraft[],
  publication: Publication,
): Promise<number> {
  const { month } = publication;
  const apartmentIds = drafts.map((draft) => draft.apartmentId);
  await lockLedgers(tx, apartmentIds);
  // A bill that follows the apartment's newest one changes no other period, and is written once.
  const carriedDebts = await loadCarriedDebts(tx, apartmentIds, month);
  const needsRecalculation = (apartmentId: string): boolean => !carriedDebts.has(apartmentId);
  const storedBills = await loadStoredBills(tx, apartmentIds.filter(needsRecalculation), month);
  publication.checkRevisions?.(storedBills);

  const changedBills = drafts.flatMap((draft) => {
    const stored = storedBills.get(draft.apartmentId);
    const bill = { ...draft, penalties: draft.penalties ?? stored?.penalties ?? 0 };
    return stored && isSameBill(stored, bill) ? [] : [bill];
  });
  if (changedBills.length === 0) return 0;

  const changedIds = changedBills.map((bill) => bill.apartmentId);
  await upsertBills(tx, changedBills, carriedDebts, publication);
  await recalculateLedgers(tx, changedIds.filter(needsRecalculation), month);

  for (const change of ['published', 'revised'] as const) {
    const ids = changedIds.filter((id) => storedBills.has(id) === (change === 'revised'));
    const alert = { kind: 'bill', period: month, change } as const;
    await publishAlert(
      tx,
      { scope: 'apartment', ids },
      { type: 'bills.updated', alert, actorId: null },
    );
  }
  return changedBills.length;
}
