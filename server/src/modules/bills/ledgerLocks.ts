import { eq, sql } from 'drizzle-orm';
import { equalsAny } from '../../db/columns';
import type { Transaction } from '../../db/database';
import { apartments } from '../register/tables';

// "No key update" still admits foreign key checks, so payments and requests can be created meanwhile.

/** Take this lock before changing an apartment's bills, payments or opening balance. */
export async function lockLedgers(tx: Transaction, apartmentIds: string[]): Promise<void> {
  await tx
    .select({ id: apartments.id })
    .from(apartments)
    .where(equalsAny(apartments.id, apartmentIds))
    .orderBy(apartments.id)
    .for('no key update');
}

/** Returns false instead of waiting when another transaction holds the lock. */
export async function tryLockLedger(tx: Transaction, apartmentId: string): Promise<boolean> {
  const rows = await tx
    .select({ id: apartments.id })
    .from(apartments)
    .where(eq(apartments.id, apartmentId))
    .for('no key update', { skipLocked: true });
  return rows.length > 0;
}

/** Serializes transactions that lock several of a company's ledgers, which could otherwise deadlock. */
export async function lockCompanyBulkChanges(tx: Transaction, companyId: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${companyId}))`);
}
