import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  isoDateSchema,
  moneySchema,
  pageQuerySchema,
  timestampSchema,
} from '../common';
import { paymentSchema } from './payment';

export const MAX_BANK_REFERENCE_LENGTH = 64;

const FORMATTED_INTEGER_PATTERN = /^(\d{1,3}(?:[\s,.]\d{3})+|\d+)(?:[.,]00?)?$/;

/** Undoes a spreadsheet's number format ("410 017,00"), so that a known payment is recognized. */
export function normalizeBankReference(reference: string): string {
  return FORMATTED_INTEGER_PATTERN.exec(reference)?.[1]?.replace(/\D/g, '') ?? reference;
}

export const PAYMENT_PROBLEMS = ['unassigned', 'amount_mismatch', 'unconfirmed'] as const;
export type PaymentProblem = (typeof PAYMENT_PROBLEMS)[number];

/** A payment as staff see it. */
export const companyPaymentSchema = z
  .object({
    ...paymentSchema.shape,
    problem: z.enum(PAYMENT_PROBLEMS).nullable(),
    /** The amount that the provider reported, when it differs from `amount`. */
    providerAmount: z.int().nullable(),
    /** The account number as written in the bank's file. */
    statedAccountNumber: z.string().nullable(),
  })
  .meta({ id: 'CompanyPayment' });
export type CompanyPayment = z.infer<typeof companyPaymentSchema>;

export const COMPANY_PAYMENT_FILTERS = ['all', 'problems', 'card', 'bank'] as const;
export type CompanyPaymentFilter = (typeof COMPANY_PAYMENT_FILTERS)[number];

export const companyPaymentQuerySchema = pageQuerySchema.extend({
  filter: z.enum(COMPANY_PAYMENT_FILTERS).default('all'),
});
export type CompanyPaymentQuery = z.infer<typeof companyPaymentQuerySchema>;

export const PAYMENT_ACTIONS = [
  'entered',
  'imported',
  'assigned',
  'moved',
  'settled',
  'voided',
] as const;
export type PaymentAction = (typeof PAYMENT_ACTIONS)[number];

export const paymentEventSchema = z.object({
  id: z.int(),
  action: z.enum(PAYMENT_ACTIONS),
  actorName: z.string().nullable(),
  /** The account numbers involved in an assignment or a move. */
  detail: z.string().nullable(),
  at: timestampSchema,
});
export type PaymentEvent = z.infer<typeof paymentEventSchema>;

export const bankPaymentInputSchema = z.object({
  apartmentId: idSchema,
  amount: moneySchema.positive('amount_not_positive'),
  bankReference: createTextSchema(1, MAX_BANK_REFERENCE_LENGTH).overwrite(normalizeBankReference),
  paidOn: isoDateSchema,
});
export type BankPaymentInput = z.infer<typeof bankPaymentInputSchema>;
