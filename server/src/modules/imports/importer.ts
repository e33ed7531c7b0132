import type { ImportProblem, ImportTotals, IsoDate, Language } from '@podyezd/domain';
import type { Transaction } from '../../db/database';
import type { NumberedRow } from '../../spreadsheets/parseFile';
import type { RowParser } from '../../spreadsheets/rowParser';
import type { CompanyRow } from '../companies/tables';
import type { FileImportRow } from './tables';

export interface ImportRun {
  tx: Transaction;
  fileImport: FileImportRow;
  company: CompanyRow;
  now: Date;
}

/** All rows of the file that share one group key, in file order. */
export type RowGroup<Data> = [NumberedRow<Data>, ...NumberedRow<Data>[]];

/** Compares a file with the stored records, one batch of groups at a time. */
export interface ImportReview<Data> {
  reviewGroups(groups: RowGroup<Data>[]): Promise<ImportProblem[]>;
  getTotals(): Promise<ImportTotals>;
}

/** Converts a row to and from the JSON value that is staged. */
export interface RowCodec<Data, Encoded = unknown> {
  encodeRow(data: Data): Encoded;
  decodeRow(encoded: Encoded): Data;
}

/** What is specific to one kind of file. Reading, staging, progress and reports are shared. */
export interface Importer<Data> {
  /** The header and an example row. */
  template: Record<Language, string[][]>;
  createParser(today: IsoDate): RowParser<Data>;
  getGroupKey(data: Data): string;
  /** A compact staged form, for kinds of file that reach a million rows. */
  codec?: RowCodec<Data>;
  createReview(run: ImportRun): ImportReview<Data>;
  /** Returns the number of records created or changed. */
  publishGroups(run: ImportRun, groups: RowGroup<Data>[]): Promise<number>;
}

export function createEmptyTotals(): ImportTotals {
  return {
    accountCount: 0,
    amount: null,
    newRecordCount: 0,
    existingRecordCount: 0,
    requiredConfirmations: [],
  };
}

/** Thrown while publishing when the stored records no longer match the confirmed preview. */
export class StalePreviewError extends Error {}
