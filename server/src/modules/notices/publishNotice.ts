import { OUTAGE_KINDS, type Notice, type NoticeInput } from '@podyezd/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { DatabaseContext } from '../../context';
import { parseTimestamp } from '../../db/columns';
import { runTransaction, type Transaction } from '../../db/database';
import { requireRow } from '../../db/errors';
import type { Channel } from '../../realtime/channels';
import { publishEvent } from '../../realtime/publish';
import type { TeamCaller } from '../access/caller';
import { publishAlert } from '../alerts/publishAlert';
import { loadCompany } from '../companies/companySettings';
import { resolveBuildingIds } from './noticeAudience';
import { getNotice } from './readNotices';
import { formatSchedule } from './schedule';
import { noticeBuildings, notices, type NoticeRow } from './tables';

function toContentValues({
  kind,
  title,
  body,
  startsAt,
  endsAt,
}: NoticeInput): Pick<NoticeRow, 'kind' | 'title' | 'body' | 'startsAt' | 'endsAt'> {
  return { kind, title, body, startsAt: parseTimestamp(startsAt), endsAt: parseTimestamp(endsAt) };
}

/** Returns the previous building ids. */
async function replaceBuildings(
  tx: Transaction,
  notice: NoticeRow,
  buildingIds: string[],
): Promise<string[]> {
  const previousRows = await tx
    .delete(noticeBuildings)
    .where(eq(noticeBuildings.noticeId, notice.id))
    .returning();
  await tx.execute(sql`
    insert into ${noticeBuildings} (building_id, notice_id)
    select unnest(${sql.param(buildingIds)}::uuid[]), ${notice.id}::uuid`);

  const previousIds = previousRows.map((row) => row.buildingId);
  const channels = previousIds.map((id): Channel => `building:${id}`);
  await publishEvent(tx, [...channels, `staff:${notice.companyId}`], {
    type: 'notice.updated',
    noticeId: notice.id,
  });
  return previousIds;
}

async function alertBuildings(
  tx: Transaction,
  caller: TeamCaller,
  notice: NoticeRow,
  buildingIds: string[],
): Promise<void> {
  const { id: noticeId, title, kind } = notice;
  const { timeZone } = await loadCompany(tx, caller.companyId);
  const alert = {
    kind: 'notice',
    noticeId,
    title,
    schedule: formatSchedule(notice, timeZone),
    isOutage: OUTAGE_KINDS.includes(kind),
  } as const;
  await publishAlert(
    tx,
    { scope: 'building', ids: buildingIds },
    { type: 'notice.new', noticeId, alert, actorId: caller.id },
  );
}

async function lockNotice(
  tx: Transaction,
  caller: TeamCaller,
  noticeId: string,
): Promise<NoticeRow> {
  return requireRow(
    await tx
      .select()
      .from(notices)
      .where(and(eq(notices.id, noticeId), eq(notices.companyId, caller.companyId)))
      .for('update'),
  );
}

export function publishNotice(
  { db, clock }: DatabaseContext,
  caller: TeamCaller,
  input: NoticeInput,
): Promise<Notice> {
  const { companyId } = caller;
  const { clientKey } = input;
  return runTransaction(db, async (tx) => {
    const buildingIds = await resolveBuildingIds(tx, companyId, input);
    const [notice] = await tx
      .insert(notices)
      .values({ ...toContentValues(input), companyId, clientKey, publishedAt: clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!notice) {
      const known = requireRow(
        await tx
          .select()
          .from(notices)
          .where(and(eq(notices.companyId, companyId), eq(notices.clientKey, clientKey ?? ''))),
      );
      return getNotice(tx, caller, known.id);
    }
    await replaceBuildings(tx, notice, buildingIds);
    await alertBuildings(tx, caller, notice, buildingIds);
    return getNotice(tx, caller, notice.id);
  });
}

/** Alerts newly added buildings, or all of them when the start or end time changed. */
export function correctNotice(
  { db, clock }: DatabaseContext,
  caller: TeamCaller,
  noticeId: string,
  input: NoticeInput,
): Promise<Notice> {
  return runTransaction(db, async (tx) => {
    const previous = await lockNotice(tx, caller, noticeId);
    const buildingIds = await resolveBuildingIds(tx, caller.companyId, input);
    const notice = requireRow(
      await tx
        .update(notices)
        .set({ ...toContentValues(input), correctedAt: clock.now() })
        .where(eq(notices.id, noticeId))
        .returning(),
    );
    const previousIds = new Set(await replaceBuildings(tx, notice, buildingIds));
    const isRescheduled = formatSchedule(notice, 'UTC') !== formatSchedule(previous, 'UTC');
    await alertBuildings(
      tx,
      caller,
      notice,
      buildingIds.filter((id) => isRescheduled || !previousIds.has(id)),
    );
    return getNotice(tx, caller, noticeId);
  });
}

export function withdrawNotice(
  { db }: DatabaseContext,
  caller: TeamCaller,
  noticeId: string,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    await replaceBuildings(tx, await lockNotice(tx, caller, noticeId), []);
    await tx.delete(notices).where(eq(notices.id, noticeId));
  });
}
