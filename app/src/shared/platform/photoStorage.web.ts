import { del, get, set } from 'idb-keyval';
import { createClientKey } from '@/shared/utils/clientKey';

/** Stores the bytes, because a `blob:` URI does not survive a reload. Returns the photo's key. */
export async function storePhoto(uri: string): Promise<string> {
  const key = createClientKey();
  await set(key, await (await fetch(uri)).blob());
  return key;
}

export async function getStoredPhotoUri(key: string): Promise<string | null> {
  const blob = await get<Blob>(key);
  return blob ? URL.createObjectURL(blob) : null;
}

export function deleteStoredPhoto(key: string): Promise<void> {
  return del(key);
}
