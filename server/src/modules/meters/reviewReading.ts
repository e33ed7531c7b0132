import { ApiError, type ReadingApproval } from '@podyezd/domain';
import { runTransaction, type PoolDatabase, type Transaction } from '../../db/database';
import type { Caller } from '../access/caller';
import { publishAlert } from '../alerts/publishAlert';
import { applyDialChange, requireConsumption } from './dialChanges';
import { lockNewestReading, resolveReading, revertReplacement } from './newestReading';
import type { MeterRow } from './tables';

function alertResidents(
  tx: Transaction,
  caller: Caller,
  meter: MeterRow,
  change: 'accepted' | 'corrected' | 'rejected',
): Promise<void> {
  const { id: meterId, apartmentId, serial } = meter;
  const alert = { kind: 'reading', change, apartmentId, meterId, serial } as const;
  return publishAlert(
    tx,
    { scope: 'apartment', ids: [apartmentId] },
    { type: 'readings.updated', alert, actorId: caller.id },
  );
}

/** Accepts a pending reading, confirms a spike, or corrects the newest accepted reading. */
export function acceptReading(
  db: PoolDatabase,
  caller: Caller,
  readingId: string,
  approval: ReadingApproval,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const newest = await lockNewestReading(tx, caller, readingId, 'staff');
    const { reading, meter } = newest;
    const { value = reading.value, dialChange = reading.dialChange, reason } = approval;
    const isCorrection = value !== reading.value;
    if (isCorrection && !reason) throw new ApiError('correction_reason_required');

    await revertReplacement(tx, reading);
    await resolveReading(tx, newest, {
      status: 'accepted',
      value,
      dialChange,
      consumption: requireConsumption(newest.previousValue, value, dialChange),
      replacedDevice: await applyDialChange(
        tx,
        { ...meter, ...reading.replacedDevice },
        dialChange,
      ),
      originalValue: reading.originalValue ?? (isCorrection ? reading.value : null),
      reviewReason: reason ?? reading.reviewReason,
      reviewedBy: caller.id,
    });
    if (isCorrection) await alertResidents(tx, caller, meter, 'corrected');
    else if (reading.status === 'pending') await alertResidents(tx, caller, meter, 'accepted');
  });
}

export function rejectReading(
  db: PoolDatabase,
  caller: Caller,
  readingId: string,
  reviewReason: string,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const newest = await lockNewestReading(tx, caller, readingId, 'staff');
    await revertReplacement(tx, newest.reading);
    await resolveReading(tx, newest, {
      status: 'rejected',
      consumption: null,
      reviewReason,
      reviewedBy: caller.id,
    });
    await alertResidents(tx, caller, newest.meter, 'rejected');
  });
}
