import type { Alert } from '@podyezd/domain';
import { and, eq } from 'drizzle-orm';
import { splitIntoBatches } from '../../db/batches';
import { equalsAny } from '../../db/columns';
import { runTransaction, type Database } from '../../db/database';
import { enqueueJobs, type Job } from '../../jobs/job';
import { apartmentLinks, linkIsApproved } from '../linking/tables';
import { apartments } from '../register/tables';
import { deliverAlertJob, getAlertPriority } from './deliverAlert';

const JOBS_PER_STATEMENT = 500;

export interface AlertAudience {
  scope: 'user' | 'apartment' | 'building';
  ids: string[];
}

async function listRecipientIds(db: Database, { scope, ids }: AlertAudience): Promise<string[]> {
  if (scope === 'user') return ids;
  const rows = await db
    .selectDistinct({ userId: apartmentLinks.userId })
    .from(apartmentLinks)
    .innerJoin(apartments, eq(apartments.id, apartmentLinks.apartmentId))
    .where(
      and(
        linkIsApproved,
        equalsAny(scope === 'building' ? apartments.buildingId : apartments.id, ids),
      ),
    );
  return rows.map((row) => row.userId);
}

/** Creates one delivery job per recipient, so that a failure is retried for that recipient only. */
export const fanOutAlertJob: Job<{
  audience: AlertAudience;
  alert: Alert;
  actorId: string | null;
}> = {
  name: 'fan_out_alert',
  workerPool: 'mail',
  getPriority: getAlertPriority,
  run: ({ db }, { audience, alert, actorId }) =>
    runTransaction(db, async (tx) => {
      const recipientIds = await listRecipientIds(tx, audience);
      const payloads = recipientIds
        .filter((id) => id !== actorId)
        .map((userId) => ({ userId, alert }));
      for (const batch of splitIntoBatches(payloads, JOBS_PER_STATEMENT))
        await enqueueJobs(tx, deliverAlertJob, batch);
    }),
};
