import { ApiError, canWithdrawReading } from '@podyezd/domain';
import type { DatabaseContext } from '../../context';
import { runTransaction } from '../../db/database';
import type { Caller } from '../access/caller';
import { getWindowState } from './meterAccess';
import { lockNewestReading, resolveReading, revertReplacement } from './newestReading';

export function withdrawReading(
  { db, clock }: DatabaseContext,
  caller: Caller,
  readingId: string,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const newest = await lockNewestReading(tx, caller, readingId, 'resident');
    if (!canWithdrawReading(newest.reading, getWindowState(newest.apartment, clock.now()))) {
      throw new ApiError('reading_not_withdrawable');
    }
    await revertReplacement(tx, newest.reading);
    await resolveReading(tx, newest, { status: 'withdrawn', consumption: null });
  });
}
