import { ApiError, type ErrorBody } from '@podyezd/domain';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';
import type { ZodError } from 'zod';
import { isDatabaseUnavailable } from '../db/errors';

export function createValidationError({ issues: [issue] }: ZodError): ApiError {
  return new ApiError('invalid_input', {
    field: issue?.path.join('.') ?? '',
    issue: issue?.message ?? '',
  });
}

/** Logs unexpected errors; their details never reach the client. */
export function toErrorBody(error: unknown, logger: Logger): ErrorBody {
  if (error instanceof ApiError) return { code: error.code, params: error.params };
  if (error instanceof HTTPException && error.status < 500) {
    return { code: 'malformed_request', params: { issue: error.message } };
  }
  logger.error({ error }, 'Request failed');
  return {
    code: isDatabaseUnavailable(error) ? 'database_unavailable' : 'internal_error',
    params: {},
  };
}
