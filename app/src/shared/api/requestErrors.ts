import { ApiError, ERROR_STATUSES, type ErrorBody } from '@podyezd/domain';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** The server did not answer, so the request may or may not have been applied. */
export class NetworkError extends Error {}

export class ResponseError extends ApiError {
  readonly status: number;

  /** `body` may come from a proxy or a newer server, so its code may be unknown. */
  constructor(status: number, body?: Partial<ErrorBody>) {
    const fallbackCode = status < 500 ? 'malformed_request' : 'internal_error';
    super(body?.code && body.code in ERROR_STATUSES ? body.code : fallbackCode, body?.params);
    this.status = status;
  }
}

/** True when repeating the same request cannot succeed. */
export function isRefusal(error: unknown): error is ResponseError {
  return (
    error instanceof ResponseError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

export function hasErrorCode(error: unknown, code: ErrorBody['code']): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
