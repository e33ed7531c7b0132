import { HOUR_MS, type PaymentProblem } from '@podyezd/domain';
import { sql, type SQL } from 'drizzle-orm';
import { paymentIsOpen, payments } from './tables';

const UNCONFIRMED_AFTER_MS = HOUR_MS;

const paymentIsUnassigned = sql`(${payments.kind} = 'bank' and ${payments.apartmentId} is null)`;

/** The reason that a payment needs staff attention, or null. */
export function selectPaymentProblem(now: Date): SQL<PaymentProblem | null> {
  const unconfirmedBefore = new Date(now.getTime() - UNCONFIRMED_AFTER_MS);
  return sql`case
    when ${paymentIsUnassigned} and ${payments.voidedAt} is null then 'unassigned'
    when ${paymentIsOpen} and ${payments.providerAmount} is not null then 'amount_mismatch'
    when ${paymentIsOpen} and ${payments.createdAt} <= ${unconfirmedBefore} then 'unconfirmed'
  end`;
}

export function matchPaymentsWithProblem(now: Date): SQL {
  // The first condition repeats the predicate of the `payments_unresolved` index.
  return sql`((${paymentIsOpen} or ${paymentIsUnassigned}) and ${selectPaymentProblem(now)} is not null)`;
}
