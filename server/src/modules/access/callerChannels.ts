import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../../db/database';
import type { Channel } from '../../realtime/channels';
import { apartmentLinks, linkIsApproved } from '../linking/tables';
import { apartments } from '../register/tables';
import type { Caller } from './caller';

const getLinkedApartmentsQuery = definePreparedQuery((db) =>
  db
    .select({ id: apartments.id, buildingId: apartments.buildingId })
    .from(apartmentLinks)
    .innerJoin(apartments, eq(apartments.id, apartmentLinks.apartmentId))
    .where(and(eq(apartmentLinks.userId, sql.placeholder('userId')), linkIsApproved))
    .prepare('list_channel_apartments'),
);

export async function listCallerChannels(db: Database, caller: Caller): Promise<Channel[]> {
  const linkedApartments = await getLinkedApartmentsQuery(db).execute({ userId: caller.id });
  const channels = linkedApartments.flatMap(({ id, buildingId }): Channel[] => [
    `apartment:${id}`,
    `building:${buildingId}`,
  ]);
  return caller.role === 'staff' ? [...channels, `staff:${caller.companyId}`] : channels;
}
