import { FAILURE_REASONS, PAYMENT_ACTIONS, PAYMENT_KINDS, PAYMENT_STATUSES } from '@podyezd/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  jsonb,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { SAFE_INTEGER, TIME_ORDERED_UUID, TIMESTAMP } from '../../db/columns';
import type { Payee } from '../../gateways/cardProvider';
import { users } from '../accounts/tables';
import { chargePeriods } from '../bills/tables';
import { companies } from '../companies/tables';
import { apartments } from '../register/tables';

export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey().default(TIME_ORDERED_UUID),
    number: bigint(SAFE_INTEGER).notNull().generatedAlwaysAsIdentity({ startWith: 100001 }),
    kind: text({ enum: PAYMENT_KINDS }).notNull(),
    /** For a supplier payment, the company whose administrators resolve its problems. */
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    /** Null for a supplier payment and for a bank payment that staff have not assigned. */
    apartmentId: uuid().references(() => apartments.id),
    periodId: uuid().references(() => chargePeriods.id, { onDelete: 'set null' }),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    amount: bigint(SAFE_INTEGER).notNull(),
    status: text({ enum: PAYMENT_STATUSES }).notNull(),
    failureReason: text({ enum: FAILURE_REASONS }),
    payee: jsonb().$type<Payee>(),
    purpose: text(),
    /** The payer's account number with the payee; for a bank payment, as the bank stated it. */
    payerAccountNumber: text(),
    supplierPayload: text(),
    /** Equal for scans of one supplier code, however each scanner decoded its text. */
    supplierCodeHash: text(),
    idempotencyKey: text(),
    /** Detects reuse of `idempotencyKey` for another request. */
    requestHash: text(),
    sheetToken: text(),
    formUrl: text(),
    providerRef: text(),
    /** Set when the provider reports the order as paid with an amount other than `amount`. */
    providerAmount: bigint(SAFE_INTEGER),
    cardLast4: text('card_last4'),
    bankReference: text(),
    createdAt: timestamp(TIMESTAMP).notNull(),
    paidAt: timestamp(TIMESTAMP),
    voidedAt: timestamp(TIMESTAMP),
    voidReason: text(),
  },
  (table) => [
    uniqueIndex('payments_idempotency_key')
      .on(table.userId, table.idempotencyKey)
      .where(sql`idempotency_key is not null`),
    uniqueIndex('payments_one_open_per_apartment')
      .on(table.apartmentId)
      .where(sql`status in ('created', 'processing')`),
    uniqueIndex('payments_one_open_per_supplier_code')
      .on(table.userId, table.supplierCodeHash)
      .where(sql`status in ('created', 'processing')`),
    uniqueIndex('payments_bank_reference')
      .on(table.companyId, table.bankReference)
      .where(sql`bank_reference is not null`),
    uniqueIndex('payments_sheet_token')
      .on(table.sheetToken)
      .where(sql`sheet_token is not null`),
    index().on(table.apartmentId, table.number),
    index().on(table.periodId),
    index()
      .on(table.userId, table.number)
      .where(sql`user_id is not null`),
    index().on(table.companyId, table.number),
    index().on(table.companyId, table.kind, table.number),
    index().on(table.companyId, table.paidAt),
    index('payments_unresolved')
      .on(table.companyId, table.number)
      .where(sql`status in ('created', 'processing') or (kind = 'bank' and apartment_id is null)`),
    check('payments_amount_positive', sql`amount > 0`),
    check('payments_succeeded_has_time', sql`(status = 'succeeded') = (paid_at is not null)`),
    check(
      'payments_supplier_has_no_apartment',
      sql`kind <> 'supplier' or (apartment_id is null and period_id is null)`,
    ),
  ],
);

export type PaymentRow = typeof payments.$inferSelect;

// The literals are inlined so that the planner can match the partial indexes above.
export const paymentIsOpen = sql`${payments.status} in ('created', 'processing')`;
export const paymentIsCredited = sql`(${payments.status} = 'succeeded' and ${payments.voidedAt} is null)`;

/** The audit trail of staff actions. */
export const paymentEvents = pgTable(
  'payment_events',
  {
    id: bigint(SAFE_INTEGER).primaryKey().generatedAlwaysAsIdentity(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    actorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    action: text({ enum: PAYMENT_ACTIONS }).notNull(),
    detail: text(),
    at: timestamp(TIMESTAMP).notNull(),
  },
  (table) => [index().on(table.paymentId), index().on(table.actorId)],
);
