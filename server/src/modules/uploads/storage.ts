import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { StorageContext } from '../../context';
import { StartupError } from '../../lifecycle';

const STORAGE_AREAS = ['photos', 'imports'] as const;

export async function prepareUploadsDirectory(uploadsDirectory: string): Promise<void> {
  try {
    for (const area of STORAGE_AREAS)
      await mkdir(join(uploadsDirectory, area), { recursive: true });
  } catch (error) {
    throw new StartupError(`UPLOADS_DIR "${uploadsDirectory}" is not writable. ${String(error)}`);
  }
}

export function getStoredFilePath(
  { uploadsDirectory }: StorageContext,
  area: (typeof STORAGE_AREAS)[number],
  id: string,
): string {
  return join(uploadsDirectory, area, id);
}
