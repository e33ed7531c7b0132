import { ApiError, type ImportConfirmation, type TextEncoding } from '@podyezd/domain';
import { and, eq } from 'drizzle-orm';
import { runTransaction, type PoolDatabase } from '../../db/database';
import { requireRow } from '../../db/errors';
import { enqueueJobs } from '../../jobs/job';
import { advanceImportJob } from './advanceImport';
import type { ImportActor } from './createImport';
import { fileImports, type FileImportRow } from './tables';

/** Stores the status that `getChanges` returns and enqueues the step for it. */
function scheduleStep(
  db: PoolDatabase,
  actor: ImportActor,
  importId: string,
  getChanges: (fileImport: FileImportRow) => Partial<FileImportRow>,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const matchesImport = and(
      eq(fileImports.id, importId),
      eq(fileImports.companyId, actor.companyId),
    );
    const fileImport = requireRow(
      await tx.select().from(fileImports).where(matchesImport).for('no key update'),
    );
    await tx
      .update(fileImports)
      .set({ ...getChanges(fileImport), actorId: actor.id, progressPercent: 0 })
      .where(matchesImport);
    await enqueueJobs(tx, advanceImportJob, [{ importId }]);
  });
}

export function scheduleRecheck(
  db: PoolDatabase,
  actor: ImportActor,
  importId: string,
  encoding: TextEncoding,
): Promise<void> {
  return scheduleStep(db, actor, importId, ({ status }) => {
    if (status !== 'checked' && status !== 'failed')
      throw new ApiError('import_state_conflict', { status });
    return { status: 'checking', encoding };
  });
}

export function schedulePublication(
  db: PoolDatabase,
  actor: ImportActor,
  importId: string,
  confirmations: ImportConfirmation[],
): Promise<void> {
  return scheduleStep(db, actor, importId, ({ status, preview }) => {
    if (status !== 'checked' || !preview) throw new ApiError('import_state_conflict', { status });
    if (preview.errorCount > 0)
      throw new ApiError('import_has_errors', { errorCount: preview.errorCount });
    const confirmation = preview.requiredConfirmations.find(
      (required) => !confirmations.includes(required),
    );
    if (confirmation) throw new ApiError('import_confirmation_required', { confirmation });
    return { status: 'publishing', confirmations };
  });
}

export function scheduleWithdrawal(
  db: PoolDatabase,
  actor: ImportActor,
  importId: string,
): Promise<void> {
  return scheduleStep(db, actor, importId, ({ status, kind }) => {
    if (status !== 'published' || kind !== 'charges')
      throw new ApiError('import_state_conflict', { status });
    return { status: 'withdrawing' };
  });
}
