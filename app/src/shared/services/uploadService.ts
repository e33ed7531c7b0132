import { MINUTE_MS, type Upload } from '@podyezd/domain';
import { sendRequest } from '@/shared/api/httpClient';
import { toUploadBody } from '@/shared/platform/files';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

/** Returns the photo's URL on the server. */
export async function uploadPhoto(
  uri: string,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const form = new FormData();
  form.append('file', await toUploadBody({ uri, name: 'photo.jpg', type: 'image/jpeg' }));
  const upload = await sendRequest<Upload>('POST', '/uploads', form, {
    timeout: UPLOAD_TIMEOUT_MS,
    // Android rejects a form that has axios's default content type; browsers replace this value.
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return upload.url;
}
