import type { AlertEvent, Page, PageQuery, RequestEvent } from '@podyezd/domain';
import { eq, getTableColumns } from 'drizzle-orm';
import type { DatabaseContext } from '../../context';
import { runTransaction, type Database, type Transaction } from '../../db/database';
import { defineKeyset, selectPage } from '../../db/pagination';
import { publishEvent } from '../../realtime/publish';
import type { Caller } from '../access/caller';
import { users } from '../accounts/tables';
import { publishAlert } from '../alerts/publishAlert';
import { listParticipantIds } from './participants';
import { requireRequestAccess } from './requestAccess';
import { requestEvents, type RequestRow } from './tables';

type TimelineEntry = Omit<typeof requestEvents.$inferInsert, 'requestId' | 'kind'>;

/** Records a status change (`toStatus` set) or a comment, and alerts the other participants. */
export async function appendTimelineEvent(
  tx: Transaction,
  request: RequestRow,
  entry: TimelineEntry,
): Promise<void> {
  const requestId = request.id;
  await tx
    .insert(requestEvents)
    .values({ ...entry, requestId, kind: entry.toStatus ? 'status' : 'comment' });
  await publishEvent(tx, [`staff:${request.companyId}`], { type: 'request.updated', requestId });

  const event: AlertEvent = {
    type: 'request.updated',
    requestId,
    alert: {
      kind: 'request',
      requestId,
      requestNumber: request.number,
      change: entry.toStatus ?? 'comment',
    },
    actorId: entry.actorId ?? null,
  };
  await publishAlert(tx, { scope: 'user', ids: await listParticipantIds(tx, request) }, event);
}

export function addComment(
  { db, clock }: DatabaseContext,
  caller: Caller,
  requestId: string,
  text: string,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const { request } = await requireRequestAccess(tx, caller, requestId);
    await appendTimelineEvent(tx, request, { actorId: caller.id, text, at: clock.now() });
  });
}

const { sequence, ...eventColumns } = getTableColumns(requestEvents);
const keyset = defineKeyset('asc', sequence);

export function listTimelineEvents(
  db: Database,
  requestId: string,
  { cursor }: PageQuery,
): Promise<Page<RequestEvent>> {
  const selection = db
    .select({ ...eventColumns, actorName: users.name, cursor: keyset.cursor })
    .from(requestEvents)
    .leftJoin(users, eq(users.id, requestEvents.actorId));
  return selectPage(selection, {
    keyset,
    cursor,
    where: eq(requestEvents.requestId, requestId),
    toItem: (row) => ({ ...row, at: row.at.toISOString() }),
  });
}
