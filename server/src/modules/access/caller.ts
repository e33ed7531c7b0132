import { ApiError, type User } from '@podyezd/domain';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { DatabaseContext } from '../../context';
import { hashText } from '../../crypto';
import { definePreparedQuery } from '../../db/database';
import { users } from '../accounts/tables';
import { sessions } from '../auth/tables';

export interface Caller extends Pick<
  User,
  'id' | 'authId' | 'name' | 'role' | 'companyId' | 'isAdmin' | 'language'
> {
  tokenHash: string;
}

export interface TeamCaller extends Caller {
  companyId: string;
}

interface CallerByAccessLevel {
  public: null;
  user: Caller;
  /** Staff and tradespeople. */
  team: TeamCaller;
  staff: TeamCaller;
  admin: TeamCaller;
}

export type AccessLevel = keyof CallerByAccessLevel;
export type CallerOf<Access extends AccessLevel> = CallerByAccessLevel[Access];

const getCallerQuery = definePreparedQuery((db) =>
  db
    .select({
      id: users.id,
      authId: users.authId,
      name: users.name,
      role: users.role,
      companyId: users.companyId,
      isAdmin: users.isAdmin,
      language: users.language,
      tokenHash: sessions.tokenHash,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('find_caller'),
);

export async function findCaller(
  { db, clock }: DatabaseContext,
  token: string,
): Promise<Caller | null> {
  const [caller] = await getCallerQuery(db).execute({
    tokenHash: hashText(token),
    now: clock.now(),
  });
  return caller ?? null;
}

export async function requireCaller(context: DatabaseContext, token?: string): Promise<Caller> {
  const caller = token ? await findCaller(context, token) : null;
  if (!caller) throw new ApiError('unauthorized');
  return caller;
}

export async function authorizeCaller(
  context: DatabaseContext,
  access: AccessLevel,
  token?: string,
): Promise<Caller | null> {
  if (access === 'public') return null;
  const caller = await requireCaller(context, token);
  const hasAccessByLevel = {
    user: true,
    team: caller.companyId !== null,
    staff: caller.role === 'staff',
    admin: caller.isAdmin,
  };
  if (!hasAccessByLevel[access]) throw new ApiError('forbidden');
  return caller;
}

export function isStaffOf(caller: Caller, companyId: string): boolean {
  return caller.role === 'staff' && caller.companyId === companyId;
}
