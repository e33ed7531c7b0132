import { readFile } from 'node:fs/promises';
import { ApiError } from '@podyezd/domain';
import { eq } from 'drizzle-orm';
import type { StorageContext } from '../../context';
import type { Database } from '../../db/database';
import { getErrorCode, requireRow } from '../../db/errors';
import { findPersonalRecordAccess } from '../access/apartmentAccess';
import type { Caller } from '../access/caller';
import { requireRequestAccess } from '../requests/requestAccess';
import { getStoredFilePath } from './storage';
import { photos } from './tables';

async function canReadPhoto(
  db: Database,
  caller: Caller,
  photo: typeof photos.$inferSelect,
): Promise<boolean> {
  if (photo.requestId) return Boolean(await requireRequestAccess(db, caller, photo.requestId));
  if (photo.apartmentId) return Boolean(await findPersonalRecordAccess(db, caller, photo));
  return photo.ownerId === caller.id;
}

export async function readPhoto(
  context: StorageContext,
  caller: Caller,
  photoId: string,
): Promise<Buffer> {
  const photo = requireRow(await context.db.select().from(photos).where(eq(photos.id, photoId)));
  if (!(await canReadPhoto(context.db, caller, photo))) throw new ApiError('not_found');
  return readFile(getStoredFilePath(context, 'photos', photo.id)).catch((error) => {
    throw getErrorCode(error) === 'ENOENT' ? new ApiError('not_found') : error;
  });
}
