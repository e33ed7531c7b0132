import { z } from 'zod';
import { createTextSchema, idSchema, languageSchema, timestampSchema } from '../common';

export const USER_ROLES = ['resident', 'staff', 'tradesperson'] as const;
export type UserRole = (typeof USER_ROLES)[number];

/** `email` and `sms` enable delivery channels; the other keys enable alert topics. */
export const notificationSettingsSchema = z.object({
  email: z.boolean(),
  sms: z.boolean(),
  notices: z.boolean(),
  requests: z.boolean(),
  bills: z.boolean(),
  readings: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  email: true,
  sms: true,
  notices: true,
  requests: true,
  bills: true,
  readings: true,
};

export const userSchema = z
  .object({
    id: idSchema,
    /** The normalized phone or e-mail that the user signs in with. */
    authId: z.string(),
    /** Empty until the user enters it after the first sign-in. */
    name: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    role: z.enum(USER_ROLES),
    companyId: idSchema.nullable(),
    isAdmin: z.boolean(),
    language: languageSchema,
    notificationSettings: notificationSettingsSchema,
    pushTokens: z.array(z.string()),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const MAX_NAME_LENGTH = 100;
export const personNameSchema = createTextSchema(1, MAX_NAME_LENGTH);

export const updateProfileSchema = z.object({
  name: personNameSchema.optional(),
  language: languageSchema.optional(),
  notificationSettings: notificationSettingsSchema.optional(),
});
export type UpdateProfileInput = z.infer<typeof updateProfileSchema>;
