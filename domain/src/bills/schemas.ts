import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  isoDateSchema,
  MAX_AMOUNT,
  moneySchema,
  monthSchema,
  timestampSchema,
} from '../common';
import { PERIOD_STATUSES } from './ledger';

export const PERIODS_PER_PAGE = 12;
export const MAX_LINES_PER_BILL = 200;
export const MAX_SERVICE_LENGTH = 200;
export const MAX_UNIT_LENGTH = 30;
export const VOLUME_DECIMALS = 10;

export const chargeLineInputSchema = z.object({
  service: createTextSchema(1, MAX_SERVICE_LENGTH),
  /** In units of 0.00001 rouble. */
  tariff: z.int().min(-MAX_AMOUNT).max(MAX_AMOUNT).nullable(),
  volume: z
    .string()
    .regex(/^-?\d{1,12}(\.\d{1,10})?$/, 'number_invalid')
    .nullable(),
  unit: createTextSchema(1, MAX_UNIT_LENGTH).nullable(),
  amount: moneySchema,
});
export type ChargeLineInput = z.infer<typeof chargeLineInputSchema>;

export const chargeLineSchema = chargeLineInputSchema
  .extend({ id: z.string(), periodId: idSchema })
  .meta({ id: 'ChargeLine' });
export type ChargeLine = z.infer<typeof chargeLineSchema>;

export const billInputSchema = z.object({
  lines: z.array(chargeLineInputSchema).min(1).max(MAX_LINES_PER_BILL),
  penalties: moneySchema,
});
export type BillInput = z.infer<typeof billInputSchema>;

export const periodSummarySchema = z.object({
  id: idSchema,
  apartmentId: idSchema,
  period: monthSchema,
  /** The sum of the lines. */
  charged: z.int(),
  carriedDebt: z.int(),
  penalties: z.int(),
  total: z.int(),
  paid: z.int(),
  status: z.enum(PERIOD_STATUSES),
  dueDate: isoDateSchema,
  publishedAt: timestampSchema,
  revisedAt: timestampSchema.nullable(),
});
export type PeriodSummary = z.infer<typeof periodSummarySchema>;

export const chargePeriodSchema = periodSummarySchema
  .extend({ lines: z.array(chargeLineSchema) })
  .meta({ id: 'ChargePeriod' });
export type ChargePeriod = z.infer<typeof chargePeriodSchema>;
