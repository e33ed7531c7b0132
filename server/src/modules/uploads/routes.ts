import { ApiError, idParamsSchema, MAX_PHOTO_BYTES, uploadSchema } from '@podyezd/domain';
import { limitBodySize } from '../../http/bodyLimit';
import { defineRoute } from '../../http/route';
import { enforceRateLimit } from '../access/rateLimit';
import { readPhoto } from './readPhoto';
import { storePhoto } from './storePhoto';

export const uploadRoutes = [
  defineRoute({
    method: 'post',
    path: '/uploads',
    summary: 'Upload a JPEG, PNG or WebP photo as the form field `file`',
    access: 'user',
    consumes: 'multipart/form-data',
    response: uploadSchema,
    middleware: [limitBodySize(MAX_PHOTO_BYTES)],
    async handle({ context, caller, http }) {
      await enforceRateLimit(context, 'uploadsPerUser', caller.id);
      const form = await http.req.formData().catch(() => null);
      const file = form?.get('file');
      if (!(file instanceof File))
        throw new ApiError('invalid_input', { field: 'file', issue: 'Expected a multipart file' });
      return storePhoto(context, caller.id, new Uint8Array(await file.arrayBuffer()));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/uploads/{id}',
    summary: 'Download a photo',
    access: 'user',
    params: idParamsSchema,
    produces: 'image/jpeg',
    async handle({ context, caller, params }) {
      const headers = {
        'content-type': 'image/jpeg',
        'cache-control': 'private, max-age=86400',
        vary: 'authorization',
      };
      return new Response(await readPhoto(context, caller, params.id), { headers });
    },
  }),
];
