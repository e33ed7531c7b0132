import { RUNNING_IMPORT_STATUSES, type ImportStatus } from '@podyezd/domain';
import { and, eq, inArray } from 'drizzle-orm';
import type { StorageContext } from '../../context';
import { runTransaction, type Database } from '../../db/database';
import { isDatabaseUnavailable, requireRow } from '../../db/errors';
import { enqueueJobs, type Job } from '../../jobs/job';
import { lockCompanyBulkChanges } from '../bills/ledgerLocks';
import { loadCompany } from '../companies/companySettings';
import { getStoredFilePath } from '../uploads/storage';
import { StalePreviewError } from './importer';
import {
  checkFile,
  publishFile,
  withdrawCreatedBills,
  type ImportStep,
  type StepOptions,
} from './importSteps';
import { fileImports, type FileImportRow } from './tables';

const STEP_BY_STATUS: Partial<Record<ImportStatus, ImportStep>> = {
  checking: checkFile,
  publishing: publishFile,
  withdrawing: withdrawCreatedBills,
};

const PROGRESS_INTERVAL_MS = 500;

const importIsRunning = inArray(fileImports.status, RUNNING_IMPORT_STATUSES);

async function loadImport(db: Database, importId: string): Promise<FileImportRow> {
  return requireRow(await db.select().from(fileImports).where(eq(fileImports.id, importId)));
}

async function updateRunningImport(
  db: Database,
  importId: string,
  values: Partial<FileImportRow>,
): Promise<void> {
  await db
    .update(fileImports)
    .set(values)
    .where(and(eq(fileImports.id, importId), importIsRunning));
}

/** Writes outside the step's transaction, so that progress is visible before it commits. */
function createProgressReporter(db: Database, importId: string): StepOptions['reportProgress'] {
  let lastWriteTime = -Infinity;
  return async (fraction) => {
    if (performance.now() - lastWriteTime < PROGRESS_INTERVAL_MS) return;
    lastWriteTime = performance.now();
    await updateRunningImport(db, importId, { progressPercent: Math.floor(fraction * 100) });
  };
}

/** Runs the step that the import's status calls for, in one transaction: all or nothing. */
export async function advanceImport(context: StorageContext, importId: string): Promise<void> {
  const { db, clock } = context;
  const { companyId } = await loadImport(db, importId);
  const options = {
    filePath: getStoredFilePath(context, 'imports', importId),
    reportProgress: createProgressReporter(db, importId),
  };
  try {
    await runTransaction(db, async (tx) => {
      await lockCompanyBulkChanges(tx, companyId);
      // Another process may have completed the step while this one waited for the lock.
      const fileImport = await loadImport(tx, importId);
      const runStep = STEP_BY_STATUS[fileImport.status];
      if (!runStep) return;
      const company = await loadCompany(tx, companyId);
      await updateRunningImport(
        tx,
        importId,
        await runStep({ tx, fileImport, company, now: clock.now() }, options),
      );
    });
  } catch (error) {
    if (error instanceof StalePreviewError) {
      await updateRunningImport(db, importId, { status: 'checking', progressPercent: 0 });
      return advanceImport(context, importId);
    }
    if (!isDatabaseUnavailable(error))
      await updateRunningImport(db, importId, { status: 'failed' });
    throw error;
  }
}

export const advanceImportJob: Job<{ importId: string }> = {
  name: 'advance_import',
  workerPool: 'imports',
  getKey: ({ importId }) => importId,
  run: (context, { importId }) => advanceImport(context, importId),
};

/** The queue keeps a killed process's job locked for hours; this restarts its import sooner. */
export const resumeImportsJob: Job = {
  name: 'resume_imports',
  workerPool: 'imports',
  schedule: '* * * * *',
  async run({ db }) {
    await enqueueJobs(
      db,
      advanceImportJob,
      await db.select({ importId: fileImports.id }).from(fileImports).where(importIsRunning),
    );
  },
};
