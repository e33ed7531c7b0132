import { isOpenPayment, MINUTE_MS, type FailureReason } from '@podyezd/domain';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction, type Database } from '../../db/database';
import type { Order } from '../../gateways/cardProvider';
import { publishEvent } from '../../realtime/publish';
import { tryLockLedger } from '../bills/ledgerLocks';
import { toOrderId } from './orderId';
import { settlePayment } from './settlePayment';
import { paymentIsOpen, payments, type PaymentRow } from './tables';

/** A payment that has no card form after this long was interrupted while opening its order. */
const ORDER_OPENING_TIMEOUT_MS = MINUTE_MS;

/** Final statuses are immutable, so a late or repeated provider answer changes nothing. */
export async function updateOpenPayment(
  db: Database,
  paymentId: string,
  values: Partial<PaymentRow>,
  condition?: SQL,
): Promise<boolean> {
  const { rowCount } = await db
    .update(payments)
    .set(values)
    .where(and(eq(payments.id, paymentId), paymentIsOpen, condition));
  return rowCount === 1;
}

function buildFailure(failureReason: FailureReason): Partial<PaymentRow> {
  return { status: 'failed', failureReason, sheetToken: null };
}

/** Safe without the provider's answer: a card form is shown only after its address is stored. */
export function failPaymentWithoutForm(
  db: Database,
  paymentId: string,
  reason: FailureReason,
): Promise<boolean> {
  return updateOpenPayment(db, paymentId, buildFailure(reason), isNull(payments.formUrl));
}

function applyPaidOrder(
  { db, clock }: ServerContext,
  payment: PaymentRow,
  { amount, cardLast4 }: Order,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    if (amount !== payment.amount) {
      const values = { status: 'processing', providerAmount: amount, cardLast4 } as const;
      await updateOpenPayment(tx, payment.id, values);
      if (payment.providerAmount === null)
        await publishEvent(tx, [`staff:${payment.companyId}`], { type: 'payments.updated' });
      return;
    }
    // A large import holds ledger locks for many seconds. Waiting for them would exhaust the
    // connection pool, so the next poll or reconciliation settles the payment instead.
    const isLocked = payment.apartmentId === null || (await tryLockLedger(tx, payment.apartmentId));
    if (isLocked) await settlePayment(tx, payment.id, { amount, cardLast4, paidAt: clock.now() });
    else await updateOpenPayment(tx, payment.id, { status: 'processing' });
  });
}

async function applyOrder(
  context: ServerContext,
  payment: PaymentRow,
  order: Order | undefined,
): Promise<unknown> {
  const { db } = context;
  switch (order?.status) {
    case 'paid':
      return applyPaidOrder(context, payment, order);
    case 'declined':
      return updateOpenPayment(db, payment.id, {
        ...buildFailure(order.declineReason ?? 'declined'),
        cardLast4: order.cardLast4,
      });
    case 'cancelled':
    case 'expired':
      return updateOpenPayment(db, payment.id, buildFailure(order.status));
    case 'open':
      return updateOpenPayment(
        db,
        payment.id,
        { status: 'created' },
        eq(payments.status, 'processing'),
      );
    // An unanswered query is not a failure: the card may have been charged.
    case 'processing':
    case undefined:
      return updateOpenPayment(
        db,
        payment.id,
        { status: 'processing' },
        eq(payments.status, 'created'),
      );
  }
}

async function queryProvider(
  context: ServerContext,
  payment: PaymentRow,
  method: 'getOrder' | 'cancelOrder',
): Promise<void> {
  let order: Order | undefined;
  try {
    order = await context.cardProvider?.[method](toOrderId(payment.id));
  } catch (error) {
    context.logger.warn({ error, method, paymentId: payment.id }, 'Card provider did not answer');
  }
  await applyOrder(context, payment, order);
}

/** Updates an open payment from the provider's answer to a status query. */
export async function syncPayment(context: ServerContext, payment: PaymentRow): Promise<void> {
  if (!isOpenPayment(payment)) return;
  if (payment.formUrl !== null) return queryProvider(context, payment, 'getOrder');

  const ageMs = context.clock.now().getTime() - payment.createdAt.getTime();
  if (ageMs > ORDER_OPENING_TIMEOUT_MS)
    await failPaymentWithoutForm(context.db, payment.id, 'provider_unavailable');
}

/** Has no effect once the card is submitted; the payment then takes the order's actual status. */
export async function cancelPayment(context: ServerContext, payment: PaymentRow): Promise<void> {
  if (!isOpenPayment(payment)) return;
  const isCancelled = await failPaymentWithoutForm(context.db, payment.id, 'cancelled');
  if (!isCancelled) await queryProvider(context, payment, 'cancelOrder');
}
