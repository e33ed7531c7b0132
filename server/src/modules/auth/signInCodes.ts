import { randomInt } from 'node:crypto';
import { ApiError, MINUTE_MS, SIGN_IN_CODE_LENGTH } from '@podyezd/domain';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { DatabaseContext } from '../../context';
import { hashText } from '../../crypto';
import { signInCodes } from './tables';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

function hashCode(contact: string, code: string): string {
  return hashText(`${contact}:${code}`);
}

/** Replaces any earlier code for `contact`. */
export async function issueSignInCode(
  { db, clock }: DatabaseContext,
  contact: string,
): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const values = {
    contactHash: hashText(contact),
    codeHash: hashCode(contact, code),
    attemptCount: 0,
    expiresAt: new Date(clock.now().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await db
    .insert(signInCodes)
    .values(values)
    .onConflictDoUpdate({ target: signInCodes.contactHash, set: values });
  return code;
}

export async function consumeSignInCode(
  { db, clock }: DatabaseContext,
  contact: string,
  code: string,
): Promise<void> {
  const matchesContact = eq(signInCodes.contactHash, hashText(contact));
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const [stored] = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        matchesContact,
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, clock.now()),
      ),
    )
    .returning();
  if (!stored) throw new ApiError('code_expired');
  if (stored.codeHash !== hashCode(contact, code)) {
    throw new ApiError('code_incorrect', {
      remainingAttempts: MAX_ATTEMPT_COUNT - stored.attemptCount,
    });
  }

  const { rowCount } = await db
    .delete(signInCodes)
    .where(and(matchesContact, eq(signInCodes.codeHash, stored.codeHash)));
  if (rowCount === 0) throw new ApiError('code_expired');
}
