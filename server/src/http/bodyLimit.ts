import { ApiError, BYTES_PER_MEGABYTE } from '@podyezd/domain';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

export function createPayloadTooLargeError(maxBytes: number): ApiError {
  return new ApiError('payload_too_large', { maxMegabytes: maxBytes / BYTES_PER_MEGABYTE });
}

export function limitBodySize(maxBytes: number): MiddlewareHandler {
  const enforceLimit = bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw createPayloadTooLargeError(maxBytes);
    },
  });
  // `bodyLimit` always builds a web stream for the body, which a declared length makes unnecessary.
  return (http, next) =>
    Number(http.req.header('content-length')) <= maxBytes ? next() : enforceLimit(http, next);
}
