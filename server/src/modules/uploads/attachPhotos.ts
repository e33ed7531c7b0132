import { ApiError } from '@podyezd/domain';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { PHOTO_URL_PREFIX } from './storePhoto';
import { photos } from './tables';

/** Gives the owner's unattached photos the access rules of the record that references them. */
export async function attachPhotos(
  tx: Transaction,
  ownerId: string,
  photoUrls: (string | null | undefined)[],
  record: { apartmentId: string; requestId?: string },
): Promise<void> {
  const photoIds = photoUrls.flatMap((url) => url?.slice(PHOTO_URL_PREFIX.length) ?? []);
  if (photoIds.length === 0) return;
  const { rowCount } = await tx
    .update(photos)
    .set(record)
    .where(
      and(inArray(photos.id, photoIds), eq(photos.ownerId, ownerId), isNull(photos.apartmentId)),
    );
  if (rowCount !== photoIds.length) throw new ApiError('photo_unavailable');
}
