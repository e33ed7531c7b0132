import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import type { Channel } from '../../realtime/channels';
import { publishEvent } from '../../realtime/publish';
import { recalculateLedgers, type LedgerStart } from '../bills/ledger';
import { paymentIsOpen, payments, type PaymentRow } from './tables';

/** Call after payments were credited, moved or voided, holding the apartments' ledger locks. */
export async function applyPaymentChanges(
  tx: Transaction,
  apartmentIds: string[],
  start?: LedgerStart,
): Promise<void> {
  await recalculateLedgers(tx, apartmentIds, start);
  await publishEvent(
    tx,
    apartmentIds.map((id): Channel => `apartment:${id}`),
    { type: 'payments.updated' },
  );
}

/** Credits an open payment exactly once. The caller holds the apartment's ledger lock. */
export async function settlePayment(
  tx: Transaction,
  paymentId: string,
  result: Pick<PaymentRow, 'amount' | 'cardLast4' | 'paidAt'>,
): Promise<void> {
  // Clearing `periodId` makes the ledger credit whichever period is newest now.
  const [settled] = await tx
    .update(payments)
    .set({ ...result, status: 'succeeded', periodId: null, sheetToken: null })
    .where(and(eq(payments.id, paymentId), paymentIsOpen))
    .returning();
  if (settled?.apartmentId) await applyPaymentChanges(tx, [settled.apartmentId], 'newest');
}
