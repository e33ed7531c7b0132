import { ApiError, type Page, type Payment } from '@podyezd/domain';
import { and, eq, gte, or } from 'drizzle-orm';
import type { DatabaseContext } from '../../context';
import { findPersonalRecordAccess, type ApartmentAccess } from '../access/apartmentAccess';
import type { Caller } from '../access/caller';
import { apartmentLinks, linkIsApproved } from '../linking/tables';
import { apartments } from '../register/tables';
import {
  listPaymentRecords,
  loadPaymentRecord,
  toPayment,
  type PaymentRecord,
  type PaymentViewer,
} from './paymentRecords';
import { payments } from './tables';

const paymentIsSucceeded = eq(payments.status, 'succeeded');

/** Payers always keep access to their own payments, even after their link is revoked. */
export async function requirePaymentAccess(
  context: DatabaseContext,
  caller: Caller,
  paymentId: string,
): Promise<PaymentRecord> {
  const record = await loadPaymentRecord(context, paymentId);
  const { userId, apartmentId, paidAt, createdAt } = record.payment;
  if (userId === caller.id) return record;
  if (
    await findPersonalRecordAccess(context.db, caller, {
      apartmentId,
      createdAt: paidAt ?? createdAt,
    })
  )
    return record;
  throw new ApiError('not_found');
}

/** The viewer's own payments of any status, and the succeeded payments of their apartments. */
export async function listPaymentHistory(
  context: DatabaseContext,
  viewer: PaymentViewer,
  cursor?: string,
): Promise<Page<Payment>> {
  const linkedApartments = await context.db
    .select({ id: apartments.id, occupancyStartedAt: apartments.occupancyStartedAt })
    .from(apartmentLinks)
    .innerJoin(apartments, eq(apartments.id, apartmentLinks.apartmentId))
    .where(and(eq(apartmentLinks.userId, viewer.userId), linkIsApproved));
  const householdConditions = linkedApartments.map(({ id, occupancyStartedAt }) =>
    and(
      eq(payments.apartmentId, id),
      paymentIsSucceeded,
      occupancyStartedAt ? gte(payments.paidAt, occupancyStartedAt) : undefined,
    ),
  );
  const page = await listPaymentRecords(
    context,
    or(eq(payments.userId, viewer.userId), ...householdConditions),
    cursor,
  );
  return { ...page, items: page.items.map((record) => toPayment(record, viewer)) };
}

export async function listApartmentPayments(
  context: DatabaseContext,
  apartment: ApartmentAccess,
  cursor?: string,
): Promise<Page<Payment>> {
  const where = and(
    eq(payments.apartmentId, apartment.id),
    paymentIsSucceeded,
    gte(payments.paidAt, apartment.visibleFrom),
  );
  const page = await listPaymentRecords(context, where, cursor);
  return { ...page, items: page.items.map((record) => toPayment(record)) };
}
