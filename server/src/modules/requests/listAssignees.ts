import { ACTIVE_REQUEST_STATUSES, type Assignee, type Page, type PageQuery } from '@podyezd/domain';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { defineKeyset, selectPage } from '../../db/pagination';
import { users } from '../accounts/tables';
import { requests } from './tables';

/** The average covers recent work only, which also bounds its cost. */
const RATING_SAMPLE_SIZE = 50;

const keyset = defineKeyset('asc', users.name, users.id);

export function listAssignees(
  db: Database,
  companyId: string,
  { cursor }: PageQuery,
): Promise<Page<Assignee>> {
  const isAssigned = eq(requests.assigneeId, users.id);
  const selection = db
    .select({
      id: users.id,
      name: users.name,
      role: users.role,
      activeRequestCount: db.$count(
        requests,
        and(isAssigned, inArray(requests.status, ACTIVE_REQUEST_STATUSES)),
      ),
      averageRating: sql<number | null>`(
        select round(avg(rating), 1)::float from (
          select rating from ${requests} where ${isAssigned} and status = 'closed' and rating is not null
          order by number desc limit ${RATING_SAMPLE_SIZE}) as recent)`,
      cursor: keyset.cursor,
    })
    .from(users);
  return selectPage(selection, {
    keyset,
    cursor,
    where: eq(users.companyId, companyId),
    toItem: (row) => row,
  });
}
