import { ApiError, HOUR_MS, MINUTE_MS, SECOND_MS } from '@podyezd/domain';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { RateLimits, ServerContext } from '../../context';
import { hashText } from '../../crypto';
import { rateLimitCounters } from './tables';

/** Counts one attempt by `subject` (a contact, address or user id), which is stored hashed. */
export async function enforceRateLimit(
  context: ServerContext,
  limitName: keyof RateLimits,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: context.db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimitCounters),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: context.rateLimits[limitName],
    duration: HOUR_MS / SECOND_MS,
  });
  try {
    await limiter.consume(hashText(subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError('rate_limited', {
      retryAfterMinutes: Math.ceil(error.msBeforeNext / MINUTE_MS),
    });
  }
}
