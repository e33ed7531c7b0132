import {
  ACTIVE_REQUEST_STATUSES,
  REQUEST_FILTER_STATUSES,
  type Page,
  type RequestQuery,
  type ServiceRequest,
} from '@podyezd/domain';
import { and, eq, getTableColumns, gte, inArray, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database';
import { requireRow } from '../../db/errors';
import { defineKeyset, limitToPage, selectPage, type Keyset } from '../../db/pagination';
import { matchSearchQuery } from '../../db/search';
import type { ApartmentAccess } from '../access/apartmentAccess';
import type { TeamCaller } from '../access/caller';
import { users } from '../accounts/tables';
import { apartmentColumns } from '../register/apartmentColumns';
import { apartments, buildings } from '../register/tables';
import { requests } from './tables';

const { companyId, clientKey, searchText, searchVector, ...requestColumns } =
  getTableColumns(requests);
const assignees = alias(users, 'assignees');
const newestFirst = defineKeyset('desc', requests.number);
const oldestFirst = defineKeyset('asc', requests.number);

function selectRequests(
  db: Database,
  scope: SQL | undefined,
  { filter, query, cursor }: RequestQuery,
  keyset: Keyset,
): Promise<Page<ServiceRequest>> {
  const where = and(
    scope,
    inArray(requests.status, REQUEST_FILTER_STATUSES[filter]),
    matchSearchQuery(searchVector, query),
  );
  // A search is limited before the joins; their estimated cost makes the planner skip the GIN index.
  const pageIds = limitToPage(db.select({ id: requests.id }).from(requests), {
    keyset,
    cursor,
    where,
  });
  const selection = db
    .select({
      ...requestColumns,
      apartment: apartmentColumns,
      creatorName: users.name,
      assignee: { id: assignees.id, name: assignees.name, role: assignees.role },
      cursor: keyset.cursor,
    })
    .from(requests)
    .innerJoin(apartments, eq(apartments.id, requests.apartmentId))
    .innerJoin(buildings, eq(buildings.id, apartments.buildingId))
    .leftJoin(users, eq(users.id, requests.createdBy))
    .leftJoin(assignees, eq(assignees.id, requests.assigneeId));
  return selectPage(selection, {
    keyset,
    cursor,
    where: query ? inArray(requests.id, pageIds) : where,
    toItem: (row) => ({
      ...row,
      contactPhone: ACTIVE_REQUEST_STATUSES.includes(row.status) ? row.contactPhone : null,
      preferredFrom: row.preferredFrom?.toISOString() ?? null,
      preferredTo: row.preferredTo?.toISOString() ?? null,
      createdAt: row.createdAt.toISOString(),
      updatedAt: row.updatedAt.toISOString(),
    }),
  });
}

/** Unfinished work is listed with the longest-waiting request first. */
function getWorkQueueOrder({ filter }: RequestQuery): Keyset {
  const isUnfinished = REQUEST_FILTER_STATUSES[filter].every((status) =>
    ACTIVE_REQUEST_STATUSES.includes(status),
  );
  return isUnfinished ? oldestFirst : newestFirst;
}

export async function getRequest(db: Database, requestId: string): Promise<ServiceRequest> {
  return requireRow(
    (await selectRequests(db, eq(requests.id, requestId), { filter: 'all' }, newestFirst)).items,
  );
}

export function listApartmentRequests(
  db: Database,
  apartment: ApartmentAccess,
  query: RequestQuery,
): Promise<Page<ServiceRequest>> {
  const scope = and(
    eq(requests.apartmentId, apartment.id),
    gte(requests.createdAt, apartment.visibleFrom),
  );
  return selectRequests(db, scope, query, newestFirst);
}

export function listCompanyRequests(
  db: Database,
  caller: TeamCaller,
  query: RequestQuery,
): Promise<Page<ServiceRequest>> {
  return selectRequests(db, eq(companyId, caller.companyId), query, getWorkQueueOrder(query));
}

export function listAssignedRequests(
  db: Database,
  caller: TeamCaller,
  query: RequestQuery,
): Promise<Page<ServiceRequest>> {
  const scope = and(eq(requests.assigneeId, caller.id), eq(companyId, caller.companyId));
  return selectRequests(db, scope, query, getWorkQueueOrder(query));
}
