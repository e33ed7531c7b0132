import { ApiError, type ErrorCode } from '@podyezd/domain';
import { DrizzleQueryError } from 'drizzle-orm';

const UNIQUE_VIOLATION = '23505';

/** SQLSTATE classes 08, 53 and 57P (connection, resources, shutdown) and socket error codes. */
const UNAVAILABLE_CODE_PATTERN =
  /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EHOSTUNREACH|EAI_AGAIN)/;

/** node-postgres reports these conditions without a code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /Connection terminated|not queryable|timeout exceeded when trying/;

function unwrapDriverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getErrorCode(error: unknown): string {
  const cause = unwrapDriverError(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : '';
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapDriverError(error);
  if (!(cause instanceof Error)) return false;
  return (
    UNAVAILABLE_CODE_PATTERN.test(getErrorCode(cause)) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(cause.message)
  );
}

/** Awaits `statement`, converting a unique violation to an `ApiError` with `code`. */
export async function rejectDuplicate<Result>(
  code: ErrorCode,
  statement: PromiseLike<Result>,
): Promise<Result> {
  try {
    return await statement;
  } catch (error) {
    throw getErrorCode(error) === UNIQUE_VIOLATION ? new ApiError(code) : error;
  }
}

/** Returns the first row, or throws `not_found`. */
export function requireRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new ApiError('not_found');
  return row;
}
