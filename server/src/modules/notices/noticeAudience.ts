import { ApiError, type NoticeAudience, type NoticeReach } from '@podyezd/domain';
import { and, countDistinct, eq } from 'drizzle-orm';
import { equalsAny } from '../../db/columns';
import type { Database } from '../../db/database';
import { requireRow } from '../../db/errors';
import { apartmentLinks, linkIsApproved } from '../linking/tables';
import { apartments, buildings } from '../register/tables';

/** Throws `not_found` when any listed building belongs to another company. */
export async function resolveBuildingIds(
  db: Database,
  companyId: string,
  { buildingIds }: NoticeAudience,
): Promise<string[]> {
  const rows = await db
    .select({ id: buildings.id })
    .from(buildings)
    .where(
      and(
        eq(buildings.companyId, companyId),
        buildingIds ? equalsAny(buildings.id, buildingIds) : undefined,
      ),
    );
  if (rows.length === 0 || rows.length < new Set(buildingIds).size) throw new ApiError('not_found');
  return rows.map((row) => row.id);
}

export async function getNoticeReach(
  db: Database,
  companyId: string,
  audience: NoticeAudience,
): Promise<NoticeReach> {
  const buildingIds = await resolveBuildingIds(db, companyId, audience);
  return requireRow(
    await db
      .select({ residentCount: countDistinct(apartmentLinks.userId) })
      .from(apartmentLinks)
      .innerJoin(apartments, eq(apartments.id, apartmentLinks.apartmentId))
      .where(and(equalsAny(apartments.buildingId, buildingIds), linkIsApproved)),
  );
}
