import { stat } from 'node:fs/promises';
import { BYTES_PER_MEGABYTE, MAX_CSV_BYTES, MAX_XLSX_BYTES } from '@podyezd/domain';
import { fileTypeFromFile } from 'file-type';
import { createProblem, FileError } from './problems';

export function createSizeError(maxBytes: number): FileError {
  return new FileError(
    createProblem(0, 'file_too_large', { hint: String(maxBytes / BYTES_PER_MEGABYTE) }),
  );
}

/** Checks the file's signature and size without parsing it. Text has no signature. */
export async function inspectFile(
  path: string,
): Promise<{ format: 'xlsx' | 'text'; byteCount: number }> {
  const { size: byteCount } = await stat(path);
  const fileType = await fileTypeFromFile(path).catch(() => ({ ext: 'damaged' }));
  // The UTF-16 byte-order mark is also the MPEG audio frame signature.
  const extension = fileType?.ext === 'mp1' ? undefined : fileType?.ext;
  if (extension !== undefined && extension !== 'xlsx' && extension !== 'xlsm') {
    throw new FileError(createProblem(0, 'file_not_a_table', { value: extension }));
  }
  const maxBytes = extension ? MAX_XLSX_BYTES : MAX_CSV_BYTES;
  if (byteCount > maxBytes) throw createSizeError(maxBytes);
  return { format: extension ? 'xlsx' : 'text', byteCount };
}
