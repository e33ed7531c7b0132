import { rm } from 'node:fs/promises';
import { DAY_MS } from '@podyezd/domain';
import { and, isNull, lt } from 'drizzle-orm';
import type { Job } from '../../jobs/job';
import { getStoredFilePath } from './storage';
import { photos } from './tables';

export const purgeUnattachedPhotosJob: Job = {
  name: 'purge_unattached_photos',
  workerPool: 'mail',
  schedule: '20 * * * *',
  async run(context) {
    const cutoff = new Date(context.clock.now().getTime() - DAY_MS);
    const rows = await context.db
      .delete(photos)
      .where(and(isNull(photos.apartmentId), lt(photos.createdAt, cutoff)))
      .returning();
    for (const { id } of rows) await rm(getStoredFilePath(context, 'photos', id), { force: true });
  },
};
