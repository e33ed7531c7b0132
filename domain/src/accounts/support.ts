import { z } from 'zod';
import { createTextSchema, idSchema } from '../common';

export const SUPPORT_TOPICS = ['question', 'payment', 'problem', 'suggestion'] as const;
export type SupportTopic = (typeof SUPPORT_TOPICS)[number];

export const MAX_SUPPORT_MESSAGE_LENGTH = 2000;

export const supportMessageInputSchema = z.object({
  topic: z.enum(SUPPORT_TOPICS),
  message: createTextSchema(10, MAX_SUPPORT_MESSAGE_LENGTH),
  /** Selects the recipient company when the user has apartments in several. */
  apartmentId: idSchema.optional(),
});
export type SupportMessageInput = z.infer<typeof supportMessageInputSchema>;
