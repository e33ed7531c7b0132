import { z } from 'zod';
import {
  clientKeySchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common';
import { apartmentSchema } from '../linking';
import { photoUrlSchema } from '../uploads';

export const MAX_MESSAGE_LENGTH = 4000;

/** Read state is shared within a side: by the household, and by the company's staff. */
export const CHAT_SIDES = ['resident', 'staff'] as const;
export type ChatSide = (typeof CHAT_SIDES)[number];

const sequenceSchema = z.int32().min(0);

/** Needed only by a staff member who also lives in the thread's apartment. */
const preferredSideSchema = z.enum(CHAT_SIDES).optional();

/** The frame that a client sends over `/ws`. */
export const messageInputSchema = z
  .object({
    type: z.literal('message'),
    threadId: idSchema,
    text: createTextSchema(0, MAX_MESSAGE_LENGTH).default(''),
    photoUrl: photoUrlSchema.optional(),
    clientKey: clientKeySchema.optional(),
    side: preferredSideSchema,
  })
  .refine((input) => input.text !== '' || input.photoUrl !== undefined, {
    path: ['text'],
    error: 'Either text or photoUrl is required',
  });
export type MessageInput = z.infer<typeof messageInputSchema>;

export const readMarkSchema = z.object({ sequence: sequenceSchema, side: preferredSideSchema });
export type ReadMark = z.infer<typeof readMarkSchema>;

export const messageQuerySchema = pageQuerySchema.extend({
  /** Selects messages with a greater `sequence`, oldest first. The default order is newest first. */
  after: z.coerce.number().pipe(sequenceSchema).optional(),
});
export type MessageQuery = z.infer<typeof messageQuerySchema>;

export const chatMessageSchema = z
  .object({
    id: idSchema,
    threadId: idSchema,
    /** Consecutive within the thread, starting at 1. */
    sequence: z.int(),
    clientKey: z.string(),
    side: z.enum(CHAT_SIDES),
    senderId: idSchema.nullable(),
    senderName: z.string().nullable(),
    text: z.string(),
    photoUrl: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ChatMessage' });
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const chatThreadSchema = z
  .object({
    id: idSchema,
    apartmentId: idSchema,
    companyId: idSchema,
    /** The realtime channel that carries the thread's events to residents. */
    externalChannelId: z.string(),
    apartment: apartmentSchema,
    lastSequence: z.int(),
    readSequences: z.record(z.enum(CHAT_SIDES), z.int()),
  })
  .meta({ id: 'ChatThread' });
export type ChatThread = z.infer<typeof chatThreadSchema>;

export const threadPreviewSchema = z.object({
  ...chatThreadSchema.shape,
  lastMessage: chatMessageSchema.pick({ side: true, text: true, createdAt: true }),
});
export type ThreadPreview = z.infer<typeof threadPreviewSchema>;
