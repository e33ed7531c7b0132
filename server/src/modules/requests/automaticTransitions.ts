import { ACTIVE_REQUEST_STATUSES, AUTO_CLOSE_DAYS, DAY_MS } from '@podyezd/domain';
import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { bindColumn } from '../../db/columns';
import { runTransaction, type Transaction } from '../../db/database';
import type { Job } from '../../jobs/job';
import { getApartmentChannels } from '../../realtime/channels';
import { publishBroadcasts } from '../../realtime/publish';
import { requestEvents, requests, type RequestRow } from './tables';

type StatusChange = Pick<RequestRow, 'status' | 'updatedAt'> & Partial<RequestRow>;

async function changeStatuses(
  tx: Transaction,
  where: SQL | undefined,
  change: StatusChange,
): Promise<void> {
  const rows = await tx
    .update(requests)
    .set({ ...change, version: sql`${requests.version} + 1` })
    .where(where)
    .returning({ requestId: requests.id, id: requests.apartmentId, companyId: requests.companyId });
  await tx.execute(sql`
    insert into ${requestEvents} (request_id, kind, to_status, at)
    select unnest(${bindColumn(rows, 'requestId')}::uuid[]), 'status', ${change.status}, ${change.updatedAt}::timestamptz`);
  await publishBroadcasts(
    tx,
    rows.map(({ requestId, ...apartment }) => ({
      channels: getApartmentChannels(apartment),
      event: { type: 'request.updated', requestId },
    })),
  );
}

/** Returns a departing team member's unfinished requests to staff. */
export function unassignRequests(tx: Transaction, assigneeId: string, now: Date): Promise<void> {
  const where = and(
    eq(requests.assigneeId, assigneeId),
    inArray(requests.status, ACTIVE_REQUEST_STATUSES),
  );
  return changeStatuses(tx, where, { status: 'new', assigneeId: null, updatedAt: now });
}

export const closeUnratedRequestsJob: Job = {
  name: 'close_unrated_requests',
  workerPool: 'urgent',
  schedule: '*/10 * * * *',
  run({ db, clock }) {
    const now = clock.now();
    const cutoff = new Date(now.getTime() - AUTO_CLOSE_DAYS * DAY_MS);
    const where = and(eq(requests.status, 'done'), lte(requests.updatedAt, cutoff));
    return runTransaction(db, (tx) =>
      changeStatuses(tx, where, { status: 'closed', updatedAt: now }),
    );
  },
};
