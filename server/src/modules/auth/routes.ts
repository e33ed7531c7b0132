import {
  sessionSchema,
  signInChallengeSchema,
  signInOptionsSchema,
  startSignInSchema,
  verifySignInSchema,
} from '@podyezd/domain';
import { getClientAddress } from '../../http/addresses';
import { defineRoute } from '../../http/route';
import { endSession } from './sessions';
import { startSignIn } from './startSignIn';
import { verifySignIn } from './verifySignIn';

export const authRoutes = [
  defineRoute({
    method: 'get',
    path: '/auth/options',
    summary: 'List the available sign-in channels',
    access: 'public',
    response: signInOptionsSchema,
    handle: async ({ context }) => ({ isSmsAvailable: context.smsSender !== null }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/start',
    summary: 'Send a sign-in code to a phone or e-mail',
    access: 'public',
    body: startSignInSchema,
    response: signInChallengeSchema,
    handle: ({ context, body, http }) =>
      startSignIn(context, body, getClientAddress(context, http)),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    body: verifySignInSchema,
    response: sessionSchema,
    handle: ({ context, body }) => verifySignIn(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End the current session',
    access: 'user',
    handle: ({ context, caller }) => endSession(context, caller),
  }),
];
