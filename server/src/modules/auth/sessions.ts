import { DAY_MS } from '@podyezd/domain';
import { eq } from 'drizzle-orm';
import type { DatabaseContext } from '../../context';
import { generateToken, hashText } from '../../crypto';
import { runTransaction } from '../../db/database';
import { publishAccessChange } from '../../realtime/publish';
import type { Caller } from '../access/caller';
import { sessions } from './tables';

const SESSION_LIFETIME_MS = 365 * DAY_MS;

/** Returns the bearer token; only its hash is stored. */
export async function createSession(
  { db, clock }: DatabaseContext,
  userId: string,
): Promise<string> {
  const token = generateToken();
  const expiresAt = new Date(clock.now().getTime() + SESSION_LIFETIME_MS);
  await db.insert(sessions).values({ tokenHash: hashText(token), userId, expiresAt });
  return token;
}

export function endSession({ db }: DatabaseContext, caller: Caller): Promise<void> {
  return runTransaction(db, async (tx) => {
    await tx.delete(sessions).where(eq(sessions.tokenHash, caller.tokenHash));
    await publishAccessChange(tx, [caller.id]);
  });
}
