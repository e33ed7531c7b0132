import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { ApiError, getImportSizeLimit, MAX_XLSX_BYTES, type ImportOptions } from '@podyezd/domain';
import type { StorageContext } from '../../context';
import { runTransaction } from '../../db/database';
import { createPayloadTooLargeError } from '../../http/bodyLimit';
import { enqueueJobs } from '../../jobs/job';
import { inspectFile } from '../../spreadsheets/fileFormat';
import { FileError } from '../../spreadsheets/problems';
import { getStoredFilePath } from '../uploads/storage';
import { advanceImportJob } from './advanceImport';
import { fileImports } from './tables';

export interface ImportActor {
  /** Null for the command line. */
  id: string | null;
  companyId: string;
}

interface UploadedFile {
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
  declaredByteCount: number;
}

/** Streams the file to disk; Hono's `bodyLimit` would buffer a chunked body in memory. */
async function storeFile(
  path: string,
  { chunks, declaredByteCount }: UploadedFile,
  maxBytes: number,
): Promise<void> {
  if (declaredByteCount > maxBytes) throw createPayloadTooLargeError(maxBytes);

  async function* readLimitedChunks(): AsyncGenerator<Uint8Array> {
    let byteCount = 0;
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      if (byteCount > maxBytes) throw createPayloadTooLargeError(maxBytes);
      yield chunk;
    }
  }

  try {
    await pipeline(readLimitedChunks, createWriteStream(path, { flush: true }));
    await inspectFile(path);
  } catch (error) {
    await rm(path, { force: true });
    if (!(error instanceof FileError)) throw error;
    const isTooLarge = error.problems.some(({ fault }) => fault === 'file_too_large');
    throw isTooLarge
      ? createPayloadTooLargeError(MAX_XLSX_BYTES)
      : new ApiError('file_not_a_table');
  }
}

/** Stores the file, enqueues its check and returns the import's id. */
export async function createImport(
  context: StorageContext,
  actor: ImportActor,
  options: ImportOptions,
  file: UploadedFile,
): Promise<string> {
  const id = randomUUID();
  await storeFile(
    getStoredFilePath(context, 'imports', id),
    file,
    getImportSizeLimit(options.fileName),
  );
  await runTransaction(context.db, async (tx) => {
    await tx.insert(fileImports).values({
      ...options,
      id,
      companyId: actor.companyId,
      actorId: actor.id,
      status: 'checking',
      createdAt: context.clock.now(),
    });
    await enqueueJobs(tx, advanceImportJob, [{ importId: id }]);
  });
  return id;
}
