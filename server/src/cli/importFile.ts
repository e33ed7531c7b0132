import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import {
  importOptionsSchema,
  type FileImport,
  type ImportConfirmation,
  type ImportOptions,
} from '@podyezd/domain';
import type { StorageContext } from '../context';
import { loadCompany } from '../modules/companies/companySettings';
import { advanceImport } from '../modules/imports/advanceImport';
import { createImport } from '../modules/imports/createImport';
import { schedulePublication } from '../modules/imports/importCommands';
import { getImport, listImportProblems } from '../modules/imports/readImports';
import { prepareUploadsDirectory } from '../modules/uploads/storage';
import { printProblem } from './checkCharges';

export interface ImportFileOptions extends Omit<ImportOptions, 'fileName'> {
  company: string;
  confirm: ImportConfirmation[];
  dryRun?: boolean;
}

async function printProblems({ db }: StorageContext, importId: string): Promise<void> {
  let cursor: string | undefined;
  do {
    const page = await listImportProblems(db, importId, { cursor });
    page.items.forEach(printProblem);
    cursor = page.next ?? undefined;
  } while (cursor);
}

/** Runs the same steps as an import from the app, in this process. */
export async function importFile(
  context: StorageContext,
  path: string,
  options: ImportFileOptions,
): Promise<FileImport> {
  const company = await loadCompany(context.db, options.company);
  const actor = { id: null, companyId: company.id };
  const importOptions = importOptionsSchema.parse({ ...options, fileName: basename(path) });
  const declaredByteCount = (await stat(path)).size;
  await prepareUploadsDirectory(context.uploadsDirectory);

  const importId = await createImport(context, actor, importOptions, {
    declaredByteCount,
    chunks: createReadStream(path),
  });
  await advanceImport(context, importId);
  await printProblems(context, importId);
  if (!options.dryRun) {
    await schedulePublication(context.db, actor, importId, options.confirm);
    await advanceImport(context, importId);
  }
  return getImport(context.db, company.id, importId);
}
