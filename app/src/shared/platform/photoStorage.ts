import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

// Keys are file names, not URIs: iOS moves the document directory when the app is updated.

/** Copies a photo out of the cache directory, which the system may clear. Returns its key. */
export async function storePhoto(uri: string): Promise<string> {
  const key = `queued-${randomUUID()}.jpg`;
  await new File(uri).copy(new File(Paths.document, key));
  return key;
}

export async function getStoredPhotoUri(key: string): Promise<string | null> {
  const file = new File(Paths.document, key);
  return file.exists ? file.uri : null;
}

export async function deleteStoredPhoto(key: string): Promise<void> {
  new File(Paths.document, key).delete();
}
