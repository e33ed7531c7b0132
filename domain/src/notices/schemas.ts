import { z } from 'zod';
import {
  clientKeySchema,
  createTextSchema,
  idSchema,
  isOrderedRange,
  timestampSchema,
} from '../common';

export const NOTICE_KINDS = ['water_outage', 'power_outage', 'planned_work', 'news'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export const OUTAGE_KINDS: readonly NoticeKind[] = ['water_outage', 'power_outage'];

export const MAX_NOTICE_TITLE_LENGTH = 120;
export const MAX_NOTICE_BODY_LENGTH = 4000;

export const noticeAudienceSchema = z.object({
  /** Null addresses every building of the company. */
  buildingIds: z.array(idSchema).min(1, 'buildings_required').max(5000).nullable(),
});
export type NoticeAudience = z.infer<typeof noticeAudienceSchema>;

export const noticeReachSchema = z.object({ residentCount: z.int() });
export type NoticeReach = z.infer<typeof noticeReachSchema>;

const contentFields = {
  kind: z.enum(NOTICE_KINDS),
  title: createTextSchema(3, MAX_NOTICE_TITLE_LENGTH),
  body: createTextSchema(1, MAX_NOTICE_BODY_LENGTH),
  startsAt: timestampSchema.nullable().default(null),
  endsAt: timestampSchema.nullable().default(null),
};

export const noticeInputSchema = noticeAudienceSchema
  .extend({ ...contentFields, clientKey: clientKeySchema.optional() })
  .refine((input) => isOrderedRange(input.startsAt, input.endsAt), {
    path: ['endsAt'],
    error: 'end_before_start',
  });
export type NoticeInput = z.infer<typeof noticeInputSchema>;

export const noticeSchema = z
  .object({
    id: idSchema,
    companyId: idSchema,
    /** For a resident, only the buildings in which they have an apartment. */
    buildingIds: z.array(idSchema),
    ...contentFields,
    publishedAt: timestampSchema,
    correctedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Notice' });
export type Notice = z.infer<typeof noticeSchema>;
