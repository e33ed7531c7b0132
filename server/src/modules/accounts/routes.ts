import {
  createTextSchema,
  supportMessageInputSchema,
  updateProfileSchema,
  userSchema,
} from '@podyezd/domain';
import { z } from 'zod';
import { defineRoute } from '../../http/route';
import { contactSupport } from './contactSupport';
import { deleteAccount } from './deleteAccount';
import { addPushToken, getUser, updateProfile } from './profile';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: "Get the caller's profile",
    access: 'user',
    response: userSchema,
    handle: ({ context, caller }) => getUser(context.db, caller.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    summary: "Update the caller's name, language or notification settings",
    access: 'user',
    body: updateProfileSchema,
    response: userSchema,
    handle: ({ context, caller, body }) => updateProfile(context.db, caller.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    summary: "Delete the caller's account",
    access: 'user',
    handle: ({ context, caller }) => deleteAccount(context, caller),
  }),
  defineRoute({
    method: 'post',
    path: '/me/push-tokens',
    summary: 'Register a push token',
    access: 'user',
    body: z.object({ token: createTextSchema(1, 500) }),
    handle: ({ context, caller, body }) => addPushToken(context.db, caller.id, body.token),
  }),
  defineRoute({
    method: 'post',
    path: '/support-messages',
    summary: 'Send a message to support',
    access: 'user',
    body: supportMessageInputSchema,
    handle: ({ context, caller, body }) => contactSupport(context, caller, body),
  }),
];
