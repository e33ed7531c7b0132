import type { FileImport, ImportProblem, ImportQuery, Page, PageQuery } from '@podyezd/domain';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { requireRow } from '../../db/errors';
import { defineKeyset, selectPage } from '../../db/pagination';
import { fileImports, importProblems, type FileImportRow } from './tables';

function toFileImport({ companyId, actorId, confirmations, ...row }: FileImportRow): FileImport {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function getImport(
  db: Database,
  companyId: string,
  importId: string,
): Promise<FileImport> {
  return toFileImport(
    requireRow(
      await db
        .select()
        .from(fileImports)
        .where(and(eq(fileImports.id, importId), eq(fileImports.companyId, companyId))),
    ),
  );
}

const importKeyset = defineKeyset('desc', fileImports.createdAt, fileImports.id);

export function listImports(
  db: Database,
  companyId: string,
  { kind, cursor }: ImportQuery,
): Promise<Page<FileImport>> {
  return selectPage(
    db.select({ row: fileImports, cursor: importKeyset.cursor }).from(fileImports),
    {
      keyset: importKeyset,
      cursor,
      where: and(eq(fileImports.companyId, companyId), eq(fileImports.kind, kind)),
      toItem: ({ row }) => toFileImport(row),
    },
  );
}

const problemKeyset = defineKeyset(
  'asc',
  importProblems.isWarning,
  importProblems.row,
  importProblems.id,
);

/** Errors come before warnings. */
export function listImportProblems(
  db: Database,
  importId: string,
  { cursor }: PageQuery,
): Promise<Page<ImportProblem>> {
  const { row, field, fault, account, value, hint } = importProblems;
  const selection = db
    .select({ row, field, fault, account, value, hint, cursor: problemKeyset.cursor })
    .from(importProblems);
  return selectPage(selection, {
    keyset: problemKeyset,
    cursor,
    where: eq(importProblems.importId, importId),
    toItem: (problem) => problem,
  });
}
