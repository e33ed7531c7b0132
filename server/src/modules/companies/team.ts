import {
  ApiError,
  getTeamRole,
  type Page,
  type PageQuery,
  type TeamMember,
  type TeamRole,
  type User,
} from '@podyezd/domain';
import { and, eq, isNull, or } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database';
import { requireRow } from '../../db/errors';
import { defineKeyset, selectPage } from '../../db/pagination';
import { publishAccessChange } from '../../realtime/publish';
import { users } from '../accounts/tables';
import { unassignRequests } from '../requests/automaticTransitions';
import { companies } from './tables';

const keyset = defineKeyset('asc', users.name, users.id);

export function listTeamMembers(
  db: Database,
  companyId: string,
  { cursor }: PageQuery,
): Promise<Page<TeamMember>> {
  return selectPage(db.select({ user: users, cursor: keyset.cursor }).from(users), {
    keyset,
    cursor,
    where: eq(users.companyId, companyId),
    toItem: ({ user }) => ({
      id: user.id,
      name: user.name,
      contact: user.authId,
      teamRole: getTeamRole(user),
    }),
  });
}

function getRoleColumns(
  companyId: string,
  teamRole: TeamRole | null,
): Pick<User, 'role' | 'isAdmin' | 'companyId'> {
  if (teamRole === null) return { role: 'resident', isAdmin: false, companyId: null };
  if (teamRole === 'admin') return { role: 'staff', isAdmin: true, companyId };
  return { role: teamRole, isAdmin: false, companyId };
}

interface Membership {
  companyId: string;
  userId: string;
  teamRole: TeamRole;
}

/** Fails for a member of another team. A member of this team can only be promoted to `admin`. */
export async function joinTeam(
  tx: Transaction,
  { companyId, userId, teamRole }: Membership,
): Promise<void> {
  const isPromotable = teamRole === 'admin' ? eq(users.companyId, companyId) : undefined;
  const { rowCount } = await tx
    .update(users)
    .set(getRoleColumns(companyId, teamRole))
    .where(and(eq(users.id, userId), or(isNull(users.companyId), isPromotable)));
  if (rowCount === 0) throw new ApiError('already_team_member');
  await publishAccessChange(tx, [userId]);
}

interface RoleChange extends Omit<Membership, 'teamRole'> {
  /** Null removes the member from the team. */
  teamRole: TeamRole | null;
  now: Date;
}

export async function setTeamRole(
  tx: Transaction,
  { companyId, userId, teamRole, now }: RoleChange,
): Promise<void> {
  // The lock prevents two administrators from demoting each other concurrently.
  await tx
    .select({ id: companies.id })
    .from(companies)
    .where(eq(companies.id, companyId))
    .for('no key update');
  const isMember = eq(users.companyId, companyId);
  requireRow(
    await tx
      .update(users)
      .set(getRoleColumns(companyId, teamRole))
      .where(and(isMember, eq(users.id, userId)))
      .returning({ id: users.id }),
  );
  const adminCount = await tx.$count(users, and(isMember, eq(users.isAdmin, true)));
  if (adminCount === 0) throw new ApiError('last_administrator');

  if (teamRole === null) await unassignRequests(tx, userId, now);
  await publishAccessChange(tx, [userId]);
}
