import { ApiError, isOpenPayment, type PaymentAction } from '@podyezd/domain';
import { and, eq } from 'drizzle-orm';
import type { DatabaseContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { requireRow } from '../../db/errors';
import { publishEvent } from '../../realtime/publish';
import type { TeamCaller } from '../access/caller';
import { lockCompanyBulkChanges, lockLedgers } from '../bills/ledgerLocks';
import { applyPaymentChanges, settlePayment } from '../payments/settlePayment';
import { paymentEvents, payments, type PaymentRow } from '../payments/tables';
import { getApartmentAccount } from '../register/apartmentAccounts';
import { matchCompanyPayments } from './readCompanyPayments';

type Correction = (
  tx: Transaction,
  payment: PaymentRow,
) => Promise<{ action: PaymentAction; detail?: string }>;

/** Runs `correction` under the company lock and records who made it. */
function correctPayment(
  { db, clock }: DatabaseContext,
  caller: TeamCaller,
  paymentId: string,
  correction: Correction,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    await lockCompanyBulkChanges(tx, caller.companyId);
    const payment = requireRow(
      await tx
        .select()
        .from(payments)
        .where(
          and(eq(payments.id, paymentId), matchCompanyPayments(caller.companyId, clock.now())),
        ),
    );
    const event = await correction(tx, payment);
    await tx
      .insert(paymentEvents)
      .values({ ...event, paymentId, actorId: caller.id, at: clock.now() });
    await publishEvent(tx, [`staff:${caller.companyId}`], { type: 'payments.updated' });
  });
}

async function updateCreditedPayment(
  tx: Transaction,
  payment: PaymentRow,
  values: Partial<PaymentRow>,
): Promise<void> {
  if (payment.status !== 'succeeded' || payment.voidedAt)
    throw new ApiError('payment_state_conflict');
  const apartmentIds = [payment.apartmentId, values.apartmentId].flatMap((id) => id ?? []);
  await lockLedgers(tx, apartmentIds);
  await tx.update(payments).set(values).where(eq(payments.id, payment.id));
  await applyPaymentChanges(tx, apartmentIds);
}

/** Assigns a bank payment that has no apartment, or moves a payment to another apartment. */
export function assignPayment(
  context: DatabaseContext,
  caller: TeamCaller,
  paymentId: string,
  apartmentId: string,
): Promise<void> {
  return correctPayment(context, caller, paymentId, async (tx, payment) => {
    const target = await getApartmentAccount(tx, caller.companyId, apartmentId);
    if (payment.kind === 'supplier' || payment.apartmentId === target.id)
      throw new ApiError('payment_state_conflict');
    await updateCreditedPayment(tx, payment, { apartmentId, periodId: null });
    if (!payment.apartmentId) return { action: 'assigned', detail: target.accountNumber };

    const source = await getApartmentAccount(tx, caller.companyId, payment.apartmentId);
    return { action: 'moved', detail: `${source.accountNumber} → ${target.accountNumber}` };
  });
}

export function voidPayment(
  context: DatabaseContext,
  caller: TeamCaller,
  paymentId: string,
  reason: string,
): Promise<void> {
  return correctPayment(context, caller, paymentId, async (tx, payment) => {
    await updateCreditedPayment(tx, payment, { voidedAt: context.clock.now(), voidReason: reason });
    return { action: 'voided' };
  });
}

export function settleAtProviderAmount(
  context: DatabaseContext,
  caller: TeamCaller,
  paymentId: string,
): Promise<void> {
  return correctPayment(context, caller, paymentId, async (tx, payment) => {
    const { providerAmount, cardLast4, apartmentId } = payment;
    if (!isOpenPayment(payment) || providerAmount === null)
      throw new ApiError('payment_state_conflict');
    if (apartmentId) await lockLedgers(tx, [apartmentId]);
    await settlePayment(tx, paymentId, {
      amount: providerAmount,
      cardLast4,
      paidAt: context.clock.now(),
    });
    return { action: 'settled' };
  });
}
