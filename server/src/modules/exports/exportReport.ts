import { randomUUID } from 'node:crypto';
import { open, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import type { ExportQuery, Language } from '@podyezd/domain';
import { sql } from 'drizzle-orm';
import { readInBatches } from '../../db/cursor';
import { runTransaction, type PoolDatabase, type Transaction } from '../../db/database';
import { encodeTable, type TableCell } from '../../spreadsheets/encodeTable';
import type { TeamCaller } from '../access/caller';
import { loadCompany } from '../companies/companySettings';
import { REPORT_BUILDERS, type Report } from './reports';

const ROWS_PER_BATCH = 500;

async function* readReportRows(
  tx: Transaction,
  { columns, source }: Report,
  language: Language,
): AsyncGenerator<TableCell[]> {
  yield columns.map((column) => column[language]);
  const cells = sql.join(
    columns.map((column) => column.value),
    sql`, `,
  );
  const query = sql`select json_build_array(${cells}) as cells ${source}`;
  for await (const batch of readInBatches<{ cells: TableCell[] }>(tx, query, ROWS_PER_BATCH)) {
    for (const row of batch) yield row.cells;
  }
}

/**
 * Writes the report to a temporary file first: a failure is then an error response instead of a
 * truncated file, and a slow download holds no database connection.
 */
export async function exportReport(
  db: PoolDatabase,
  { companyId, language }: TeamCaller,
  { kind, month, format }: ExportQuery,
): Promise<Readable> {
  const path = join(tmpdir(), `podyezd-export-${randomUUID()}`);
  try {
    await runTransaction(db, async (tx) => {
      const report = REPORT_BUILDERS[kind]({
        company: await loadCompany(tx, companyId),
        month,
        language,
      });
      await writeFile(path, encodeTable(format, readReportRows(tx, report, language)), {
        mode: 0o600,
      });
    });
    return (await open(path)).createReadStream();
  } finally {
    // The open descriptor keeps the content readable.
    await rm(path, { force: true });
  }
}
