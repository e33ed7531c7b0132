import { rm } from 'node:fs/promises';
import { DAY_MS, RUNNING_IMPORT_STATUSES } from '@podyezd/domain';
import { and, inArray, lt, notInArray } from 'drizzle-orm';
import { runTransaction } from '../../db/database';
import type { Job } from '../../jobs/job';
import { getStoredFilePath } from '../uploads/storage';
import { fileImports, importProblems, stagedRows } from './tables';

const RETENTION_MS = 7 * DAY_MS;

/** Uploaded files can hold residents' names, so they are kept only while staff may need them. */
export const purgeImportFilesJob: Job = {
  name: 'purge_import_files',
  workerPool: 'imports',
  schedule: '30 1 * * *',
  async run(context) {
    const cutoff = new Date(context.clock.now().getTime() - RETENTION_MS);
    const isObsolete = and(
      lt(fileImports.createdAt, cutoff),
      notInArray(fileImports.status, [...RUNNING_IMPORT_STATUSES]),
    );
    const obsoleteImports = await runTransaction(context.db, async (tx) => {
      const obsoleteIds = tx.select({ id: fileImports.id }).from(fileImports).where(isObsolete);
      await tx
        .update(fileImports)
        .set({ status: 'expired' })
        .where(and(isObsolete, inArray(fileImports.status, ['checked', 'failed'])));
      await tx.delete(stagedRows).where(inArray(stagedRows.importId, obsoleteIds));
      await tx.delete(importProblems).where(inArray(importProblems.importId, obsoleteIds));
      return obsoleteIds;
    });
    for (const { id } of obsoleteImports)
      await rm(getStoredFilePath(context, 'imports', id), { force: true });
  },
};
