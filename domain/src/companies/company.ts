import { z } from 'zod';
import { createTextSchema, idSchema, phoneNumberSchema } from '../common';
import { isValidReadingSchedule } from '../meters/readingWindow';
import { bankDetailsSchema } from './bankDetails';

const dayOfMonthSchema = z.int().min(1).max(31);

const companyFields = {
  name: createTextSchema(1, 160),
  supportEmail: z.email('email_invalid').max(254),
  phone: phoneNumberSchema.nullable(),
  emergencyPhone: phoneNumberSchema.nullable(),
  timeZone: createTextSchema(1, 64),
  windowStartDay: dayOfMonthSchema,
  windowEndDay: dayOfMonthSchema,
  dueDay: dayOfMonthSchema,
  bankDetails: bankDetailsSchema.nullable(),
};

export const companySettingsSchema = z
  .object(companyFields)
  .refine(isValidReadingSchedule, { path: ['windowEndDay'], error: 'window_overlaps' });
export type CompanySettings = z.infer<typeof companySettingsSchema>;

export const companySchema = z
  .object({
    id: idSchema,
    ...companyFields,
    /** The current offset of `timeZone`; phones do not recognize every IANA zone name. */
    utcOffsetMinutes: z.int(),
  })
  .meta({ id: 'Company' });
export type Company = z.infer<typeof companySchema>;

export const inboxCountsSchema = z.object({
  linkCount: z.int(),
  requestCount: z.int(),
  readingCount: z.int(),
  paymentCount: z.int(),
  unreadThreadCount: z.int(),
});
export type InboxCounts = z.infer<typeof inboxCountsSchema>;

/** Inbox counts saturate at this value, which bounds the cost of counting. */
export const MAX_INBOX_COUNT = 100;
