import type { AlertEvent } from '@podyezd/domain';
import type { Transaction } from '../../db/database';
import { enqueueJobs } from '../../jobs/job';
import type { Channel } from '../../realtime/channels';
import { publishEvent } from '../../realtime/publish';
import { fanOutAlertJob, type AlertAudience } from './fanOutAlert';

/** Alerts open apps over the socket, and closed apps by e-mail or SMS, once `tx` commits. */
export async function publishAlert(
  tx: Transaction,
  audience: AlertAudience,
  event: AlertEvent,
): Promise<void> {
  if (audience.ids.length === 0) return;
  await publishEvent(
    tx,
    audience.ids.map((id): Channel => `${audience.scope}:${id}`),
    event,
  );
  await enqueueJobs(tx, fanOutAlertJob, [{ audience, alert: event.alert, actorId: event.actorId }]);
}
