import { getLastClosedMonth, type MeterInput, type MeterUpdate } from '@podyezd/domain';
import { eq } from 'drizzle-orm';
import type { DatabaseContext } from '../../context';
import { runTransaction } from '../../db/database';
import { rejectDuplicate, requireRow } from '../../db/errors';
import { publishEvent } from '../../realtime/publish';
import type { ApartmentAccess } from '../access/apartmentAccess';
import type { Caller } from '../access/caller';
import { getWindowState, lockMeter } from '../meters/meterAccess';
import { meters, readings } from '../meters/tables';

export function createMeter(
  { db, clock }: DatabaseContext,
  apartment: ApartmentAccess,
  input: MeterInput,
): Promise<void> {
  const { initialValue, ...values } = input;
  const now = clock.now();
  return runTransaction(db, async (tx) => {
    const insert = tx
      .insert(meters)
      .values({ ...values, apartmentId: apartment.id })
      .returning();
    const meter = requireRow(await rejectDuplicate('meter_exists', insert));
    if (initialValue !== null) {
      await tx.insert(readings).values({
        meterId: meter.id,
        companyId: apartment.companyId,
        month: getLastClosedMonth(getWindowState(apartment, now)),
        value: initialValue,
        status: 'accepted',
        source: 'register',
        submittedAt: now,
      });
    }
    await publishEvent(tx, [`apartment:${apartment.id}`], { type: 'readings.updated' });
  });
}

export function updateMeter(
  { db, clock }: DatabaseContext,
  caller: Caller,
  meterId: string,
  update: MeterUpdate,
): Promise<void> {
  const { isRetired, ...details } = update;
  return runTransaction(db, async (tx) => {
    const { meter, apartment } = await lockMeter(tx, caller, meterId, 'staff');
    const retiredAt = isRetired ? (meter.retiredAt ?? clock.now()) : null;
    await rejectDuplicate(
      'meter_exists',
      tx
        .update(meters)
        .set({ ...details, retiredAt })
        .where(eq(meters.id, meterId)),
    );
    await publishEvent(tx, [`apartment:${apartment.id}`], { type: 'readings.updated' });
  });
}
