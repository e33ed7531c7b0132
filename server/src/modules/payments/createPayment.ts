import {
  ApiError,
  getPaymentLimits,
  isWithinLimits,
  type Payment,
  type PaymentInput,
} from '@podyezd/domain';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { generateToken, hashText } from '../../crypto';
import { runTransaction, type Database } from '../../db/database';
import type { Caller } from '../access/caller';
import { enforceRateLimit } from '../access/rateLimit';
import { openOrder } from './openOrder';
import { loadPaymentRecord, toPayment } from './paymentRecords';
import { resolvePaymentTarget } from './paymentTarget';
import { cancelPayment } from './syncPayment';
import { paymentIsOpen, payments, type PaymentRow } from './tables';

function hashRequest({ amount, periodId, supplierPayload }: PaymentInput): string {
  return hashText(JSON.stringify([amount, periodId, supplierPayload]));
}

async function findPaymentByKey(
  db: Database,
  userId: string,
  idempotencyKey: string,
): Promise<PaymentRow | undefined> {
  const [payment] = await db
    .select()
    .from(payments)
    .where(and(eq(payments.userId, userId), eq(payments.idempotencyKey, idempotencyKey)));
  return payment;
}

function assertPayable(
  amount: number,
  outstanding: number | null,
  shownOutstanding?: number | null,
): void {
  if (outstanding !== null && outstanding < (shownOutstanding ?? 0))
    throw new ApiError('outstanding_changed', { outstanding });
  const limits = getPaymentLimits(outstanding);
  if (!isWithinLimits(amount, limits)) throw new ApiError('amount_out_of_range', { ...limits });
}

/** Resolves to undefined when a unique index rejects the payment: a repeated key or an open sibling. */
async function insertPayment(
  context: ServerContext,
  caller: Caller,
  input: PaymentInput,
): Promise<PaymentRow | undefined> {
  const { db, clock } = context;
  const { amount, idempotencyKey, shownOutstanding } = input;
  const target = await resolvePaymentTarget(db, caller, input);
  if (!context.cardProvider) throw new ApiError('card_payment_not_configured');
  const initialOutstanding = await target.getOutstanding(db);
  assertPayable(amount, initialOutstanding, shownOutstanding);
  await enforceRateLimit(context, 'paymentsPerUser', caller.id);

  const [sibling] = await db
    .select()
    .from(payments)
    .where(and(target.siblingCondition, paymentIsOpen));
  if (sibling?.userId === caller.id && sibling.idempotencyKey === idempotencyKey) return sibling;
  if (sibling) await cancelPayment(context, sibling);

  return runTransaction(db, async (tx) => {
    const [payment] = await tx
      .insert(payments)
      .values({
        ...target.values,
        userId: caller.id,
        amount,
        status: 'created',
        idempotencyKey,
        requestHash: hashRequest(input),
        sheetToken: generateToken(),
        createdAt: clock.now(),
      })
      .onConflictDoNothing()
      .returning();
    // The insert succeeds only after any sibling has left the one-open-payment index, so this
    // second read sees a sibling that settled since the first one.
    if (payment)
      assertPayable(
        amount,
        await target.getOutstanding(tx),
        shownOutstanding ?? initialOutstanding,
      );
    return payment;
  });
}

export async function createPayment(
  context: ServerContext,
  caller: Caller,
  input: PaymentInput,
  origin: string,
): Promise<Payment> {
  let payment = await findPaymentByKey(context.db, caller.id, input.idempotencyKey);
  payment ??= await insertPayment(context, caller, input);
  // A concurrent request with the same key may have inserted it first.
  payment ??= await findPaymentByKey(context.db, caller.id, input.idempotencyKey);
  if (!payment) throw new ApiError('payment_in_progress');
  if (payment.requestHash !== hashRequest(input)) throw new ApiError('idempotency_key_reused');

  await openOrder(context, caller, payment, origin);
  return toPayment(await loadPaymentRecord(context, payment.id), { userId: caller.id, origin });
}
