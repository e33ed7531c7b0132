import { z } from 'zod';
import { createTextSchema, languageSchema } from '../common';
import { userSchema } from './user';

export const SIGN_IN_CODE_LENGTH = 6;

export const contactSchema = createTextSchema(1, 254);

export const signInOptionsSchema = z.object({ isSmsAvailable: z.boolean() });
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

export const startSignInSchema = z.object({
  contact: contactSchema,
  language: languageSchema.optional(),
});
export type StartSignInInput = z.infer<typeof startSignInSchema>;

export const signInChallengeSchema = z.object({
  contact: z.string(),
  channel: z.enum(['email', 'sms']),
});
export type SignInChallenge = z.infer<typeof signInChallengeSchema>;

export const verifySignInSchema = startSignInSchema.extend({
  code: createTextSchema(SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LENGTH),
});
export type VerifySignInInput = z.infer<typeof verifySignInSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
