import { z } from 'zod';
import { USER_ROLES } from '../accounts';
import {
  clientKeySchema,
  createTextSchema,
  idSchema,
  isOrderedRange,
  personSchema,
  phoneNumberSchema,
  searchQuerySchema,
  timestampSchema,
} from '../common';
import { apartmentSchema } from '../linking';
import { photoUrlSchema } from '../uploads';
import { ACTIVE_REQUEST_STATUSES, REQUEST_STATUSES, type RequestStatus } from './transitions';

export const REQUEST_TYPES = ['work', 'complaint'] as const;
export type RequestType = (typeof REQUEST_TYPES)[number];

export const REQUEST_CATEGORIES = [
  'plumbing',
  'electrical',
  'carpentry',
  'cleaning',
  'complaint',
  'other',
] as const;
export type RequestCategory = (typeof REQUEST_CATEGORIES)[number];

export const MAX_REQUEST_PHOTOS = 5;
export const MAX_REQUEST_TEXT_LENGTH = 1000;

export const requestContentSchema = z.object({
  type: z.enum(REQUEST_TYPES),
  category: z.enum(REQUEST_CATEGORIES),
  description: createTextSchema(10, MAX_REQUEST_TEXT_LENGTH),
});

export const requestInputSchema = requestContentSchema
  .extend({
    apartmentId: idSchema,
    clientKey: clientKeySchema,
    photoUrls: z.array(photoUrlSchema).max(MAX_REQUEST_PHOTOS).default([]),
    /** Lets the tradesperson call a resident who signs in by e-mail. */
    contactPhone: phoneNumberSchema.nullish(),
    preferredFrom: timestampSchema.nullish(),
    preferredTo: timestampSchema.nullish(),
  })
  .refine((input) => isOrderedRange(input.preferredFrom, input.preferredTo), {
    path: ['preferredTo'],
    error: 'end_before_start',
  });
export type RequestInput = z.infer<typeof requestInputSchema>;

const commentTextSchema = createTextSchema(1, MAX_REQUEST_TEXT_LENGTH);
export const requestCommentSchema = z.object({ text: commentTextSchema });

const transitionFields = {
  /** The `version` that the caller saw; the server answers 409 if the request has changed since. */
  version: z.int().optional(),
  text: commentTextSchema.optional(),
};

export const requestTransitionSchema = z.discriminatedUnion('action', [
  z.object({ ...transitionFields, action: z.literal('assign'), assigneeId: idSchema }),
  z.object({ ...transitionFields, action: z.literal('start') }),
  z.object({
    ...transitionFields,
    action: z.literal('complete'),
    photoUrl: photoUrlSchema.optional(),
  }),
  z.object({ ...transitionFields, action: z.literal('rate'), rating: z.int().min(1).max(5) }),
  z.object({ ...transitionFields, action: z.literal('close'), text: commentTextSchema }),
  z.object({ ...transitionFields, action: z.literal('cancel') }),
]);
export type RequestTransition = z.infer<typeof requestTransitionSchema>;

const participantSchema = personSchema.extend({ role: z.enum(USER_ROLES) });

export const serviceRequestSchema = requestContentSchema
  .extend({
    id: idSchema,
    number: z.int(),
    version: z.int(),
    apartmentId: idSchema,
    apartment: apartmentSchema,
    createdBy: idSchema.nullable(),
    creatorName: z.string().nullable(),
    /** Returned only while the request is active. */
    contactPhone: z.string().nullable(),
    photoUrls: z.array(z.string()),
    preferredFrom: timestampSchema.nullable(),
    preferredTo: timestampSchema.nullable(),
    status: z.enum(REQUEST_STATUSES),
    assigneeId: idSchema.nullable(),
    assignee: participantSchema.nullable(),
    rating: z.int().nullable(),
    ratingComment: z.string().nullable(),
    createdAt: timestampSchema,
    /** The time of the last status change. */
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Request' });
export type ServiceRequest = z.infer<typeof serviceRequestSchema>;

export const REQUEST_EVENT_KINDS = ['status', 'comment'] as const;

export const requestEventSchema = z
  .object({
    id: idSchema,
    requestId: idSchema,
    actorId: idSchema.nullable(),
    actorName: z.string().nullable(),
    kind: z.enum(REQUEST_EVENT_KINDS),
    toStatus: z.enum(REQUEST_STATUSES).nullable(),
    text: z.string().nullable(),
    photoUrl: z.string().nullable(),
    at: timestampSchema,
  })
  .meta({ id: 'RequestEvent' });
export type RequestEvent = z.infer<typeof requestEventSchema>;

export const REQUEST_FILTERS = ['all', 'active', 'new', 'done', 'archive'] as const;
export type RequestFilter = (typeof REQUEST_FILTERS)[number];

export const REQUEST_FILTER_STATUSES: Record<RequestFilter, readonly RequestStatus[]> = {
  all: REQUEST_STATUSES,
  active: ACTIVE_REQUEST_STATUSES,
  new: ['new'],
  done: ['done'],
  archive: ['closed', 'cancelled'],
};

export const requestQuerySchema = searchQuerySchema.extend({
  filter: z.enum(REQUEST_FILTERS).default('all'),
});
export type RequestQuery = z.infer<typeof requestQuerySchema>;

export const assigneeSchema = participantSchema.extend({
  activeRequestCount: z.int(),
  averageRating: z.number().nullable(),
});
export type Assignee = z.infer<typeof assigneeSchema>;
