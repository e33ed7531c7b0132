import { ApiError, measureConsumption, type DialChange } from '@podyezd/domain';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { rejectDuplicate } from '../../db/errors';
import { meters, type MeterRow, type ReadingRow } from './tables';

type Device = NonNullable<ReadingRow['replacedDevice']>;

export function requireConsumption(
  previousValue: string | null,
  value: string,
  dialChange: DialChange | null,
): string | null {
  const measurement = measureConsumption(previousValue, value, dialChange);
  if (!measurement.ok) throw new ApiError(measurement.violation, { previousValue });
  return measurement.consumption;
}

export async function installDevice(
  tx: Transaction,
  meterId: string,
  { serial, verifiedUntil }: Device,
): Promise<void> {
  await rejectDuplicate(
    'meter_exists',
    tx.update(meters).set({ serial, verifiedUntil }).where(eq(meters.id, meterId)),
  );
}

/** Applies an accepted replacement to the meter. Returns the replaced device, or null if none. */
export async function applyDialChange(
  tx: Transaction,
  meter: MeterRow,
  dialChange: DialChange | null,
): Promise<Device | null> {
  if (dialChange?.kind !== 'replacement') return null;
  await installDevice(tx, meter.id, dialChange);
  return { serial: meter.serial, verifiedUntil: meter.verifiedUntil };
}
