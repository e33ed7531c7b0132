import { deriveLedger, type DerivedTotals, type LedgerEntry, type Month } from '@podyezd/domain';
import { and, isNull, sql } from 'drizzle-orm';
import { bindColumn, equalsAny } from '../../db/columns';
import type { Transaction } from '../../db/database';
import { paymentIsCredited, payments } from '../payments/tables';
import { apartments } from '../register/tables';
import { chargePeriods } from './tables';

const FIRST_MONTH = '0000-01';

/** What the joined `apartments` row owes; negative for a credit. */
export const apartmentBalance = sql`coalesce(
  (select total - paid from ${chargePeriods}
   where ${chargePeriods.apartmentId} = ${apartments.id} order by period desc limit 1),
  ${apartments.openingBalance} - (
    select coalesce(sum(amount), 0) from ${payments}
    where ${payments.apartmentId} = ${apartments.id} and ${paymentIsCredited}))`.mapWith(Number);

/** The first period to derive: a month, or each apartment's newest period. */
export type LedgerStart = Month | 'newest';

type PeriodEntry = LedgerEntry & { id: string };

/** Returns total − paid of the newest period, for each apartment where that precedes `month`. */
export async function loadCarriedDebts(
  tx: Transaction,
  apartmentIds: string[],
  month: Month,
): Promise<Map<string, number>> {
  const { rows } = await tx.execute<{ id: string; debt: string }>(sql`
    select listed.id, newest.debt
    from unnest(${sql.param(apartmentIds)}::uuid[]) as listed(id), lateral (
      select period, total - paid as debt from ${chargePeriods}
      where apartment_id = listed.id order by period desc limit 1) as newest
    where newest.period < ${month}`);
  return new Map(rows.map(({ id, debt }) => [id, Number(debt)]));
}

/** Credits payments that have no period (new, moved, or of a withdrawn bill) to the newest one. */
async function allocatePayments(tx: Transaction, apartmentIds: string[]): Promise<void> {
  const newestPeriodId = sql`(
    select id from ${chargePeriods}
    where ${chargePeriods.apartmentId} = ${payments.apartmentId} order by period desc limit 1)`;
  await tx
    .update(payments)
    .set({ periodId: newestPeriodId })
    .where(
      and(
        equalsAny(payments.apartmentId, apartmentIds),
        isNull(payments.periodId),
        paymentIsCredited,
      ),
    );
}

async function loadLedgers(
  tx: Transaction,
  apartmentIds: string[],
  start: LedgerStart,
): Promise<{ balance: string; entries: PeriodEntry[] }[]> {
  const fromMonth =
    start === 'newest'
      ? sql`(select max(period) from ${chargePeriods} where apartment_id = ${apartments.id})`
      : start;
  const { rows } = await tx.execute<{ balance: string; entries: PeriodEntry[] }>(sql`
    select
      coalesce(
        (select total - paid from ${chargePeriods}
         where apartment_id = ${apartments.id} and period < ${fromMonth}
         order by period desc limit 1),
        opening_balance) as balance,
      (select coalesce(json_agg(entry order by period), '[]') from (
         select id, period, charged, penalties,
           (select coalesce(sum(amount), 0) from ${payments}
            where period_id = ${chargePeriods.id} and ${paymentIsCredited}) as paid
         from ${chargePeriods}
         where apartment_id = ${apartments.id} and period >= ${fromMonth}) as entry) as entries
    from ${apartments} where ${equalsAny(apartments.id, apartmentIds)}`);
  return rows;
}

async function storeTotals(
  tx: Transaction,
  entries: (PeriodEntry & DerivedTotals)[],
): Promise<void> {
  await tx.execute(sql`
    update ${chargePeriods} as stored
    set (carried_debt, total, paid, status) = (derived.carried_debt, derived.total, derived.paid, derived.status)
    from unnest(
      ${bindColumn(entries, 'id')}::uuid[],
      ${bindColumn(entries, 'carriedDebt')}::bigint[],
      ${bindColumn(entries, 'total')}::bigint[],
      ${bindColumn(entries, 'paid')}::bigint[],
      ${bindColumn(entries, 'status')}::text[]
    ) as derived(id, carried_debt, total, paid, status)
    where stored.id = derived.id
      and (stored.carried_debt, stored.total, stored.paid, stored.status)
       <> (derived.carried_debt, derived.total, derived.paid, derived.status)`);
}

/**
 * Derives carried debt, total, paid and status. Call it in the transaction that changed their
 * inputs, holding `lockLedgers`. `start` skips earlier periods that are known to be unaffected.
 */
export async function recalculateLedgers(
  tx: Transaction,
  apartmentIds: string[],
  start: LedgerStart = FIRST_MONTH,
): Promise<void> {
  if (apartmentIds.length === 0) return;
  await allocatePayments(tx, apartmentIds);
  const ledgers = await loadLedgers(tx, apartmentIds, start);
  await storeTotals(
    tx,
    ledgers.flatMap(({ balance, entries }) => deriveLedger(Number(balance), entries)),
  );
}
