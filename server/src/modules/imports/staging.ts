import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { isWarningFault, type ImportProblem } from '@podyezd/domain';
import { eq, sql } from 'drizzle-orm';
import { from as copyFrom } from 'pg-copy-streams';
import { bindColumn } from '../../db/columns';
import { readInBatches } from '../../db/cursor';
import type { Database, Transaction } from '../../db/database';
import type { NumberedRow } from '../../spreadsheets/parseFile';
import type { Importer, RowGroup } from './importer';
import { importProblems, stagedRows } from './tables';

const GROUPS_PER_BATCH = 250;

/** Keys and JSON contain no raw tabs or line breaks, so only backslashes need escaping for COPY. */
function escapeCopyText(text: string): string {
  return text.replaceAll('\\', '\\\\');
}

export async function stageRows<Data>(
  tx: Transaction,
  importId: string,
  rows: NumberedRow<Data>[],
  { getGroupKey, codec }: Importer<Data>,
): Promise<void> {
  const groups = new Map<string, RowGroup<Data>>();
  for (const row of rows) {
    const key = getGroupKey(row.data);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }

  const lines = [...groups].map(([key, group]) => {
    const rowsJson = JSON.stringify(
      group.map(({ row, data }) => [row, codec?.encodeRow(data) ?? data]),
    ).slice(1, -1);
    return `${importId}\t${escapeCopyText(key)}\t${group[0].row}\t${escapeCopyText(rowsJson)}\n`;
  });
  const copyStream = tx.$client.query(
    copyFrom('copy staged_rows (import_id, group_key, first_row, rows_json) from stdin'),
  );
  await pipeline(Readable.from([lines.join('')]), copyStream);
}

export async function* readStagedGroups<Data>(
  tx: Transaction,
  importId: string,
  { codec }: Importer<Data>,
): AsyncGenerator<RowGroup<Data>[]> {
  const query = sql`
    select string_agg(rows_json, ',' order by first_row) as "rowsJson"
    from ${stagedRows} where import_id = ${importId} group by group_key collate "C"`;
  for await (const batch of readInBatches<{ rowsJson: string }>(tx, query, GROUPS_PER_BATCH)) {
    yield batch.map(({ rowsJson }) =>
      JSON.parse(`[${rowsJson}]`).map(([row, staged]: [number, unknown]) => ({
        row,
        data: codec?.decodeRow(staged) ?? staged,
      })),
    );
  }
}

export async function deleteStagedRows(db: Database, importId: string): Promise<void> {
  await db.delete(stagedRows).where(eq(stagedRows.importId, importId));
}

export async function storeProblems(
  tx: Transaction,
  importId: string,
  problems: ImportProblem[],
): Promise<void> {
  if (problems.length === 0) return;
  const rows = problems.map((problem) => ({
    ...problem,
    isWarning: isWarningFault(problem.fault),
  }));
  await tx.execute(sql`
    insert into ${importProblems} (import_id, is_warning, row, field, fault, account, value, hint)
    select ${importId}::uuid, * from unnest(
      ${bindColumn(rows, 'isWarning')}::boolean[],
      ${bindColumn(rows, 'row')}::integer[],
      ${bindColumn(rows, 'field')}::text[],
      ${bindColumn(rows, 'fault')}::text[],
      ${bindColumn(rows, 'account')}::text[],
      ${bindColumn(rows, 'value')}::text[],
      ${bindColumn(rows, 'hint')}::text[])`);
}
