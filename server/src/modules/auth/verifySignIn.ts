import type { Session, VerifySignInInput } from '@podyezd/domain';
import type { DatabaseContext } from '../../context';
import { findOrCreateUser } from '../accounts/profile';
import { normalizeContact } from './contact';
import { createSession } from './sessions';
import { consumeSignInCode } from './signInCodes';

export async function verifySignIn(
  context: DatabaseContext,
  input: VerifySignInInput,
): Promise<Session> {
  const authId = normalizeContact(input.contact);
  await consumeSignInCode(context, authId, input.code);
  const user = await findOrCreateUser(context.db, {
    authId,
    language: input.language,
    createdAt: context.clock.now(),
  });
  return { token: await createSession(context, user.id), user };
}
