import { z } from 'zod';
import { clientKeySchema, idSchema, moneySchema, monthSchema, timestampSchema } from '../common';
import { payeeNameSchema } from '../companies';
import { apartmentSchema } from '../linking';
import { supplierPayloadSchema } from '../supplierQr';

export const PAYMENT_STATUSES = ['created', 'processing', 'succeeded', 'failed'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export function isOpenPayment(payment: { status: PaymentStatus }): boolean {
  return payment.status === 'created' || payment.status === 'processing';
}

/** `card` and `bank` pay the company's bill; `supplier` is a card payment by QR code. */
export const PAYMENT_KINDS = ['card', 'bank', 'supplier'] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

export const DECLINE_REASONS = [
  'declined',
  'insufficient_funds',
  'card_expired',
  'authentication_failed',
] as const;

export const FAILURE_REASONS = [
  ...DECLINE_REASONS,
  'cancelled',
  'expired',
  'payee_unsupported',
  'provider_unavailable',
] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

/** Posted by the card sheet to its host after the provider redirects to the return URL. */
export const SHEET_RETURN_MESSAGE = 'podyezd:card-form-returned';

export const paymentInputSchema = z
  .object({
    amount: moneySchema,
    idempotencyKey: clientKeySchema,
    periodId: idSchema.optional(),
    /** The outstanding amount that the payer saw; the server answers 409 if it has decreased. */
    shownOutstanding: z.int().optional(),
    supplierPayload: supplierPayloadSchema.optional(),
    /** Required when the name in `supplierPayload` is unreadable. */
    payeeName: payeeNameSchema.optional(),
  })
  .refine((input) => (input.periodId === undefined) !== (input.supplierPayload === undefined), {
    path: ['periodId'],
    error: 'Exactly one of periodId and supplierPayload is required',
  });
export type PaymentInput = z.infer<typeof paymentInputSchema>;

export const paymentSchema = z
  .object({
    id: idSchema,
    number: z.int(),
    kind: z.enum(PAYMENT_KINDS),
    userId: idSchema.nullable(),
    payerName: z.string().nullable(),
    apartment: apartmentSchema.nullable(),
    periodId: idSchema.nullable(),
    period: monthSchema.nullable(),
    supplierPayload: z.string().nullable(),
    payeeName: z.string(),
    payeeAccount: z.string().nullable(),
    purpose: z.string().nullable(),
    amount: z.int(),
    currency: z.literal('RUB'),
    status: z.enum(PAYMENT_STATUSES),
    failureReason: z.enum(FAILURE_REASONS).nullable(),
    providerRef: z.string().nullable(),
    bankReference: z.string().nullable(),
    cardLast4: z.string().nullable(),
    /** Returned to the payer only. */
    idempotencyKey: z.string().nullable(),
    /** Returned to the payer only, while the payment is open. */
    sheetUrl: z.string().nullable(),
    createdAt: timestampSchema,
    paidAt: timestampSchema.nullable(),
    voidedAt: timestampSchema.nullable(),
    voidReason: z.string().nullable(),
  })
  .meta({ id: 'Payment' });
export type Payment = z.infer<typeof paymentSchema>;

export const supplierCodeStatusSchema = z.object({
  /** Set when the code names the caller's own company and account. */
  ownBill: z.object({ apartmentId: idSchema, periodId: idSchema.nullable() }).nullable(),
  /** The caller's latest succeeded or processing payment of the same code. */
  previousPayment: z
    .object({ id: idSchema, amount: z.int(), createdAt: timestampSchema })
    .nullable(),
});
export type SupplierCodeStatus = z.infer<typeof supplierCodeStatusSchema>;
