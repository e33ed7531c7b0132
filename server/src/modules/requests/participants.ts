import { and, eq, isNull, lte, or } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { users } from '../accounts/tables';
import { apartmentLinks, linkIsApproved } from '../linking/tables';
import { apartments } from '../register/tables';
import type { RequestRow } from './tables';

/** The residents who can see the request, and its assignee while they are on the team. */
export async function listParticipantIds(db: Database, request: RequestRow): Promise<string[]> {
  const { apartmentId, assigneeId, companyId, createdAt } = request;
  const residents = await db
    .select({ id: apartmentLinks.userId })
    .from(apartmentLinks)
    .innerJoin(apartments, eq(apartments.id, apartmentLinks.apartmentId))
    .where(
      and(
        eq(apartments.id, apartmentId),
        linkIsApproved,
        or(isNull(apartments.occupancyStartedAt), lte(apartments.occupancyStartedAt, createdAt)),
      ),
    );
  const assignees = assigneeId
    ? await db
        .select({ id: users.id })
        .from(users)
        .where(and(eq(users.id, assigneeId), eq(users.companyId, companyId)))
    : [];
  return [...new Set([...residents, ...assignees].map((user) => user.id))];
}
