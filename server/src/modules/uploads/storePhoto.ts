import { writeFile } from 'node:fs/promises';
import { ApiError, MAX_PHOTO_DIMENSION, type Upload } from '@podyezd/domain';
import { fileTypeFromBuffer } from 'file-type';
import type { StorageContext } from '../../context';
import { requireRow } from '../../db/errors';
import { getStoredFilePath } from './storage';
import { photos } from './tables';

export const PHOTO_URL_PREFIX = '/uploads/';

const ACCEPTED_MEDIA_TYPES = new Set(['image/jpeg', 'image/png', 'image/webp']);
const MAX_INPUT_PIXELS = 120_000_000;

/** sharp drops all metadata, including location, unless told to keep it. */
async function reencodePhoto(bytes: Uint8Array): Promise<Buffer> {
  // Loaded on first use, which keeps the native library out of start-up time.
  const { default: sharp } = await import('sharp');
  try {
    const mediaType = (await fileTypeFromBuffer(bytes))?.mime ?? '';
    if (!ACCEPTED_MEDIA_TYPES.has(mediaType))
      throw new Error(`Unsupported media type "${mediaType}"`);
    return await sharp(bytes, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_INPUT_PIXELS,
    })
      .resize(MAX_PHOTO_DIMENSION, MAX_PHOTO_DIMENSION, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    throw new ApiError('photo_unreadable');
  }
}

export async function storePhoto(
  context: StorageContext,
  ownerId: string,
  bytes: Uint8Array,
): Promise<Upload> {
  const jpeg = await reencodePhoto(bytes);
  const { id } = requireRow(
    await context.db.insert(photos).values({ ownerId, createdAt: context.clock.now() }).returning(),
  );
  await writeFile(getStoredFilePath(context, 'photos', id), jpeg, { flush: true });
  return { url: `${PHOTO_URL_PREFIX}${id}` };
}
