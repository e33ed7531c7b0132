import { Readable } from 'node:stream';
import { getLocalDate } from '@podyezd/domain';
import { and, eq, sql } from 'drizzle-orm';
import { readInBatches } from '../../db/cursor';
import { parseFile, type ParsedBatch } from '../../spreadsheets/parseFile';
import { chargePeriods } from '../bills/tables';
import { withdrawBills } from '../bills/withdrawBills';
import type { ImportRun } from './importer';
import { IMPORTERS } from './importers';
import { deleteStagedRows, readStagedGroups, stageRows, storeProblems } from './staging';
import { importProblems, type FileImportRow } from './tables';

export interface StepOptions {
  filePath: string;
  /** `fraction` is between 0 and 1. */
  reportProgress(fraction: number): Promise<void>;
}

/** Runs inside one transaction and returns the changes to the import record. */
export type ImportStep = (run: ImportRun, options: StepOptions) => Promise<Partial<FileImportRow>>;

/** The share of checking time that parsing takes; the review takes the rest. */
const PARSING_SHARE = 0.75;

export const checkFile: ImportStep = async (run, { filePath, reportProgress }) => {
  const {
    tx,
    fileImport: { id, kind, encoding },
  } = run;
  const importer = IMPORTERS[kind];
  const isOwnProblem = eq(importProblems.importId, id);
  await deleteStagedRows(tx, id);
  await tx.delete(importProblems).where(isOwnProblem);

  const parser = importer.createParser(getLocalDate(run.now, run.company.timeZone));
  let validRowCount = 0;
  // The stream reads ahead, so the next batch is parsed while the database stores this one.
  const batches: AsyncIterable<ParsedBatch<unknown>> = Readable.from(
    parseFile(filePath, encoding, parser),
    { highWaterMark: 1 },
  );
  for await (const batch of batches) {
    validRowCount += batch.rows.length;
    await stageRows(tx, id, batch.rows, importer);
    await storeProblems(tx, id, batch.problems);
    await reportProgress(batch.progress * PARSING_SHARE);
  }

  const review = importer.createReview(run);
  let reviewedRowCount = 0;
  for await (const groups of readStagedGroups(tx, id, importer)) {
    await storeProblems(tx, id, await review.reviewGroups(groups));
    reviewedRowCount += groups.flat().length;
    await reportProgress(PARSING_SHARE + ((1 - PARSING_SHARE) * reviewedRowCount) / validRowCount);
  }

  const preview = {
    ...(await review.getTotals()),
    ...parser.describeColumns(),
    validRowCount,
    errorCount: await tx.$count(
      importProblems,
      and(isOwnProblem, eq(importProblems.isWarning, false)),
    ),
    warningCount: await tx.$count(
      importProblems,
      and(isOwnProblem, eq(importProblems.isWarning, true)),
    ),
  };
  return { status: 'checked', preview, confirmations: [] };
};

export const publishFile: ImportStep = async (run, { reportProgress }) => {
  const {
    tx,
    fileImport: { id, kind, preview },
  } = run;
  let changedCount = 0;
  let publishedRowCount = 0;
  for await (const groups of readStagedGroups(tx, id, IMPORTERS[kind])) {
    changedCount += await IMPORTERS[kind].publishGroups(run, groups);
    publishedRowCount += groups.flat().length;
    await reportProgress(publishedRowCount / (preview?.validRowCount ?? publishedRowCount));
  }
  await deleteStagedRows(tx, id);
  return { status: 'published', changedCount };
};

const BILLS_PER_WITHDRAWAL_BATCH = 250;

export const withdrawCreatedBills: ImportStep = async ({ tx, fileImport }, { reportProgress }) => {
  const query = sql`select id, apartment_id as "apartmentId" from ${chargePeriods} where import_id = ${fileImport.id}`;
  let withdrawnCount = 0;
  for await (const periods of readInBatches<{ id: string; apartmentId: string }>(
    tx,
    query,
    BILLS_PER_WITHDRAWAL_BATCH,
  )) {
    await withdrawBills(tx, periods);
    withdrawnCount += periods.length;
    await reportProgress(withdrawnCount / (fileImport.changedCount ?? withdrawnCount));
  }
  return { status: 'withdrawn', changedCount: withdrawnCount };
};
