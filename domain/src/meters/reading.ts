import { z } from 'zod';
import {
  clientKeySchema,
  createTextSchema,
  idSchema,
  isoDateSchema,
  monthSchema,
  parseDecimal,
  reasonInputSchema,
  timestampSchema,
} from '../common';
import { photoUrlSchema } from '../uploads';

export const READING_DECIMALS = 3;
export const MAX_DIAL_DIGITS = 9;
export const MAX_SERIAL_LENGTH = 40;

/** Accepts a comma or a point, spaces and leading zeros; outputs a canonical decimal string. */
export const readingValueSchema = z
  .string()
  .max(40, { abort: true })
  .overwrite((text) => parseDecimal(text) ?? text)
  .regex(/^\d{1,9}(\.\d{1,3})?$/, 'reading_invalid');

export const serialSchema = createTextSchema(1, MAX_SERIAL_LENGTH);

export const replacementSchema = z.object({
  kind: z.literal('replacement'),
  serial: serialSchema,
  startValue: readingValueSchema.default('0'),
  verifiedUntil: isoDateSchema.nullable().default(null),
  oldFinalValue: readingValueSchema.nullable().default(null),
});

export const rolloverSchema = z.object({
  kind: z.literal('rollover'),
  /** The number of integer digits on the dial. */
  digitCount: z.int().min(1).max(MAX_DIAL_DIGITS),
});

/** Explains why a reading does not continue from the previous one. */
export const dialChangeSchema = z.discriminatedUnion('kind', [replacementSchema, rolloverSchema]);
export type DialChange = z.infer<typeof dialChangeSchema>;

export const readingInputSchema = z.object({
  value: readingValueSchema,
  clientKey: clientKeySchema,
  photoUrl: photoUrlSchema.optional(),
  isSpikeConfirmed: z.boolean().optional(),
  dialChange: dialChangeSchema.nullish(),
  /** The month of the window in which a queued reading was entered. */
  month: monthSchema.optional(),
});
export type ReadingInput = z.infer<typeof readingInputSchema>;

/** Omitted fields keep the submitted values. `reason` is required when `value` changes. */
export const readingApprovalSchema = z.object({
  value: readingValueSchema.optional(),
  dialChange: dialChangeSchema.nullish(),
  reason: reasonInputSchema.shape.reason.optional(),
});
export type ReadingApproval = z.infer<typeof readingApprovalSchema>;

export const READING_STATUSES = ['accepted', 'pending', 'rejected', 'withdrawn'] as const;
export type ReadingStatus = (typeof READING_STATUSES)[number];

export const READING_SOURCES = ['resident', 'staff', 'register'] as const;

export const readingSchema = z
  .object({
    id: idSchema,
    meterId: idSchema,
    month: monthSchema,
    value: z.string(),
    /** Since the previous accepted reading; null for a baseline and while pending. */
    consumption: z.string().nullable(),
    status: z.enum(READING_STATUSES),
    source: z.enum(READING_SOURCES),
    dialChange: dialChangeSchema.nullable(),
    isSpike: z.boolean(),
    /** The submitted value, when staff corrected it. */
    originalValue: z.string().nullable(),
    reviewReason: z.string().nullable(),
    photoUrl: z.string().nullable(),
    submittedBy: idSchema.nullable(),
    submitterName: z.string().nullable(),
    submittedAt: timestampSchema,
  })
  .meta({ id: 'Reading' });
export type Reading = z.infer<typeof readingSchema>;
