import type { AlertEvent, RecordEvent } from '@podyezd/domain';
import { sql } from 'drizzle-orm';
import { splitIntoBatches } from '../db/batches';
import type { Database } from '../db/database';
import type { Channel } from './channels';

export const NOTIFY_CHANNEL = 'podyezd_events';

/** A NOTIFY payload is limited to 8,000 bytes. */
const CHANNELS_PER_NOTIFICATION = 120;

export interface Broadcast {
  channels: Channel[];
  /** `access.changed` is handled by the server: it reloads the sockets' sessions and channels. */
  event: RecordEvent | AlertEvent | { type: 'access.changed' };
}

/** When `db` is a transaction, every server process delivers the events after it commits. */
export async function publishBroadcasts(db: Database, broadcasts: Broadcast[]): Promise<void> {
  const payloads = broadcasts.flatMap(({ channels, event }) =>
    splitIntoBatches(channels, CHANNELS_PER_NOTIFICATION).map((batch) =>
      JSON.stringify({ channels: batch, event }),
    ),
  );
  if (payloads.length === 0) return;
  await db.execute(
    sql`select pg_notify(${NOTIFY_CHANNEL}, unnest(${sql.param(payloads)}::text[]))`,
  );
}

export function publishEvent(
  db: Database,
  channels: Channel[],
  event: Broadcast['event'],
): Promise<void> {
  return publishBroadcasts(db, [{ channels, event }]);
}

/** Call after changing the users' sessions, links or team membership. */
export async function publishAccessChange(db: Database, userIds: string[]): Promise<void> {
  await publishEvent(
    db,
    userIds.map((id): Channel => `user:${id}`),
    { type: 'access.changed' },
  );
}
