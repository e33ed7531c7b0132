import type { UpdateProfileInput, User } from '@podyezd/domain';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { requireRow } from '../../db/errors';
import { isEmailContact } from '../auth/contact';
import { users } from './tables';

const MAX_PUSH_TOKEN_COUNT = 10;

function toUser(row: typeof users.$inferSelect): User {
  const isEmail = isEmailContact(row.authId);
  return {
    ...row,
    email: isEmail ? row.authId : null,
    phone: isEmail ? null : row.authId,
    createdAt: row.createdAt.toISOString(),
  };
}

/** `values` apply only when no user has `values.authId` yet. */
export async function findOrCreateUser(
  db: Database,
  values: typeof users.$inferInsert,
): Promise<User> {
  await db.insert(users).values(values).onConflictDoNothing();
  return toUser(requireRow(await db.select().from(users).where(eq(users.authId, values.authId))));
}

export async function getUser(db: Database, userId: string): Promise<User> {
  return toUser(requireRow(await db.select().from(users).where(eq(users.id, userId))));
}

export async function updateProfile(
  db: Database,
  userId: string,
  input: UpdateProfileInput,
): Promise<User> {
  if (Object.keys(input).length > 0) await db.update(users).set(input).where(eq(users.id, userId));
  return getUser(db, userId);
}

/** Keeps the most recently registered tokens, newest first. */
export async function addPushToken(db: Database, userId: string, token: string): Promise<void> {
  const tokens = sql`array_prepend(${token}::text, array_remove(${users.pushTokens}, ${token}))`;
  await db
    .update(users)
    .set({ pushTokens: sql`(${tokens})[1:${MAX_PUSH_TOKEN_COUNT}]` })
    .where(eq(users.id, userId));
}
