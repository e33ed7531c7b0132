import { z } from 'zod';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_PHOTO_BYTES = 15 * BYTES_PER_MEGABYTE;

/** Photos are downscaled to this many pixels on their longer side. */
export const MAX_PHOTO_DIMENSION = 1600;

export const photoUrlSchema = z
  .string()
  .regex(/^\/uploads\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);

export const uploadSchema = z.object({ url: photoUrlSchema });
export type Upload = z.infer<typeof uploadSchema>;
