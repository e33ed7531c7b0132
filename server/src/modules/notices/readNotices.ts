import { ApiError, OUTAGE_KINDS, type Notice, type Page, type PageQuery } from '@podyezd/domain';
import { and, desc, eq, exists, inArray, sql } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../../db/database';
import { requireRow } from '../../db/errors';
import { defineKeyset, selectPage } from '../../db/pagination';
import { matchApartmentsOfResident } from '../access/apartmentAccess';
import { isStaffOf, type Caller } from '../access/caller';
import { apartments } from '../register/tables';
import { noticeBuildings, notices, type NoticeRow } from './tables';

const HOME_NOTICE_COUNT = 3;

const keyset = defineKeyset('desc', notices.publishedAt, notices.id);

function toNotice({ clientKey, ...row }: NoticeRow, buildingIds: string[]): Notice {
  return {
    ...row,
    buildingIds,
    startsAt: row.startsAt?.toISOString() ?? null,
    endsAt: row.endsAt?.toISOString() ?? null,
    publishedAt: row.publishedAt.toISOString(),
    correctedAt: row.correctedAt?.toISOString() ?? null,
  };
}

export async function getNotice(db: Database, caller: Caller, noticeId: string): Promise<Notice> {
  const notice = requireRow(await db.select().from(notices).where(eq(notices.id, noticeId)));
  const hasOwnApartment = exists(
    db
      .select({ id: apartments.id })
      .from(apartments)
      .where(
        and(
          eq(apartments.buildingId, noticeBuildings.buildingId),
          matchApartmentsOfResident(caller.id),
        ),
      ),
  );
  const visibleBuildings = await db
    .select()
    .from(noticeBuildings)
    .where(
      and(
        eq(noticeBuildings.noticeId, noticeId),
        isStaffOf(caller, notice.companyId) ? undefined : hasOwnApartment,
      ),
    );
  if (visibleBuildings.length === 0) throw new ApiError('not_found');
  return toNotice(
    notice,
    visibleBuildings.map((row) => row.buildingId),
  );
}

export function listBuildingNotices(
  db: Database,
  buildingId: string,
  { cursor }: PageQuery,
): Promise<Page<Notice>> {
  const selection = db
    .select({ notice: notices, cursor: keyset.cursor })
    .from(noticeBuildings)
    .innerJoin(notices, eq(notices.id, noticeBuildings.noticeId));
  return selectPage(selection, {
    keyset,
    cursor,
    where: eq(noticeBuildings.buildingId, buildingId),
    toItem: (row) => toNotice(row.notice, [buildingId]),
  });
}

export function listCompanyNotices(
  db: Database,
  companyId: string,
  { cursor }: PageQuery,
): Promise<Page<Notice>> {
  const buildingIds = sql<string[]>`(
    select json_agg(building_id) from ${noticeBuildings} where ${eq(noticeBuildings.noticeId, notices.id)})`;
  const selection = db
    .select({ notice: notices, buildingIds, cursor: keyset.cursor })
    .from(notices);
  return selectPage(selection, {
    keyset,
    cursor,
    where: eq(notices.companyId, companyId),
    toItem: (row) => toNotice(row.notice, row.buildingIds),
  });
}

const getHomeNoticesQuery = definePreparedQuery((db) => {
  const now = sql`${sql.placeholder('now')}::timestamptz`;
  const isOutageInForce = sql`(${inArray(notices.kind, OUTAGE_KINDS)} and tstzrange(${notices.startsAt}, ${notices.endsAt}) @> ${now})`;
  return db
    .select({ notice: notices })
    .from(noticeBuildings)
    .innerJoin(notices, eq(notices.id, noticeBuildings.noticeId))
    .where(eq(noticeBuildings.buildingId, sql.placeholder('buildingId')))
    .orderBy(desc(isOutageInForce), desc(notices.publishedAt))
    .limit(HOME_NOTICE_COUNT)
    .prepare('list_home_notices');
});

/** The latest notices, with any outage in force first. */
export async function listHomeNotices(
  db: Database,
  buildingId: string,
  now: Date,
): Promise<Notice[]> {
  const rows = await getHomeNoticesQuery(db).execute({ buildingId, now });
  return rows.map((row) => toNotice(row.notice, [buildingId]));
}
