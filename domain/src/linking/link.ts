import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';
import { accountNumberSchema, apartmentNumberSchema, apartmentSchema } from './apartment';

export const LINK_STATUSES = ['pending', 'approved', 'rejected', 'revoked'] as const;

export const linkInputSchema = z.object({
  buildingId: idSchema,
  number: apartmentNumberSchema,
  accountNumber: accountNumberSchema,
});
export type LinkInput = z.infer<typeof linkInputSchema>;

export const linkDecisionSchema = z.object({
  status: z.enum(['approved', 'rejected', 'revoked']),
  /** With `approved`: revokes the other links and hides the previous occupants' records. */
  isOccupantChange: z.boolean().optional(),
});
export type LinkDecision = z.infer<typeof linkDecisionSchema>;

export const apartmentLinkSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    apartmentId: idSchema,
    status: z.enum(LINK_STATUSES),
    createdAt: timestampSchema,
    userName: z.string(),
    userContact: z.string(),
    apartment: apartmentSchema,
    /** The apartment's approved links; returned only to staff, for pending links. */
    residentCount: z.int().nullable(),
  })
  .meta({ id: 'ApartmentLink' });
export type ApartmentLink = z.infer<typeof apartmentLinkSchema>;
