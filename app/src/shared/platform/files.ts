import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

/** React Native's XMLHttpRequest streams a `{uri}` object from disk, as a body or as a form part. */
export async function toUploadBody(file: LocalFile): Promise<Blob> {
  return file as unknown as Blob;
}

/** Opens the system share sheet, which also offers saving. */
export async function saveFile(
  name: string,
  mimeType: string,
  content: ArrayBuffer,
): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType });
}
