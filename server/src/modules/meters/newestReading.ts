import { ApiError } from '@podyezd/domain';
import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { requireRow } from '../../db/errors';
import { getApartmentChannels } from '../../realtime/channels';
import { publishEvent } from '../../realtime/publish';
import type { ApartmentRole } from '../access/apartmentAccess';
import type { Caller } from '../access/caller';
import { installDevice } from './dialChanges';
import { lockMeter, type MeterAccess } from './meterAccess';
import { readings, type ReadingRow } from './tables';

export interface NewestReading extends MeterAccess {
  reading: ReadingRow;
  previousValue: string | null;
}

/** Only a meter's newest pending or accepted reading can change, since later ones build on it. */
export async function lockNewestReading(
  tx: Transaction,
  caller: Caller,
  readingId: string,
  role: ApartmentRole,
): Promise<NewestReading> {
  const { meterId } = requireRow(
    await tx.select({ meterId: readings.meterId }).from(readings).where(eq(readings.id, readingId)),
  );
  const access = await lockMeter(tx, caller, meterId, role);
  const [reading, previous] = await tx
    .select()
    .from(readings)
    .where(and(eq(readings.meterId, meterId), inArray(readings.status, ['accepted', 'pending'])))
    .orderBy(desc(readings.month), desc(readings.sequence))
    .limit(2);
  if (reading?.id !== readingId) throw new ApiError('reading_not_newest');
  return { ...access, reading, previousValue: previous?.value ?? null };
}

export async function resolveReading(
  tx: Transaction,
  { reading, apartment }: NewestReading,
  values: Partial<ReadingRow>,
): Promise<void> {
  await tx
    .update(readings)
    .set({ ...values, needsReview: false })
    .where(eq(readings.id, reading.id));
  await publishEvent(tx, getApartmentChannels(apartment), { type: 'readings.updated' });
}

/** Restores the device that an accepted replacement had removed. */
export async function revertReplacement(
  tx: Transaction,
  { meterId, replacedDevice }: ReadingRow,
): Promise<void> {
  if (replacedDevice) await installDevice(tx, meterId, replacedDevice);
}
