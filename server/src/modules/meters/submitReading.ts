import {
  ApiError,
  detectSpike,
  spreadConsumption,
  type Reading,
  type ReadingInput,
  type ReadingWindowState,
} from '@podyezd/domain';
import { eq, sql } from 'drizzle-orm';
import type { DatabaseContext } from '../../context';
import { definePreparedQuery, runTransaction } from '../../db/database';
import { requireRow } from '../../db/errors';
import { getApartmentChannels } from '../../realtime/channels';
import { publishEvent } from '../../realtime/publish';
import type { Caller } from '../access/caller';
import { attachPhotos } from '../uploads/attachPhotos';
import { applyDialChange, requireConsumption } from './dialChanges';
import { toReading } from './listReadings';
import { getWindowState, lockMeter } from './meterAccess';
import { reportedMonths, selectNewestReadingId } from './meterColumns';
import { meters, readings } from './tables';

// Separate from the locking query: its snapshot must be taken after the lock is granted.
const getMeterStateQuery = definePreparedQuery((db) =>
  db
    .select({
      lastReading: { value: readings.value, month: readings.month, status: readings.status },
      reportedMonths,
      knownReadingId: sql<string | null>`(
        select id from ${readings} as known
        where meter_id = ${meters.id} and client_key = ${sql.placeholder('clientKey')})`,
    })
    .from(meters)
    .leftJoin(
      readings,
      eq(readings.id, selectNewestReadingId(sql`status in ('accepted', 'pending')`)),
    )
    .where(eq(meters.id, sql.placeholder('meterId')))
    .prepare('load_meter_state'),
);

const getInsertQuery = definePreparedQuery((db) =>
  db
    .insert(readings)
    .values({
      meterId: sql.placeholder('meterId'),
      companyId: sql.placeholder('companyId'),
      month: sql.placeholder('month'),
      value: sql.placeholder('value'),
      consumption: sql.placeholder('consumption'),
      status: sql.placeholder('status'),
      source: sql.placeholder('source'),
      // Wrapped to bypass Drizzle's JSON encoder, which turns a null placeholder into JSON null.
      dialChange: sql`${sql.placeholder('dialChange')}`,
      replacedDevice: sql`${sql.placeholder('replacedDevice')}`,
      isSpike: sql.placeholder('isSpike'),
      needsReview: sql.placeholder('needsReview'),
      photoUrl: sql.placeholder('photoUrl'),
      clientKey: sql.placeholder('clientKey'),
      submittedBy: sql.placeholder('submittedBy'),
      submittedAt: sql.placeholder('submittedAt'),
    })
    .returning()
    .prepare('insert_reading'),
);

function assertWindowOpen(
  { isOpen, current, next }: ReadingWindowState,
  enteredMonth = current.month,
): void {
  if (isOpen && enteredMonth === current.month) return;
  const { startDate, endDate } = isOpen ? current : next;
  throw new ApiError('reading_window_closed', { startDate, endDate });
}

/** Staff enter phoned-in readings: those ignore the window and need no review. */
export function submitReading(
  { db, clock }: DatabaseContext,
  caller: Caller,
  meterId: string,
  input: ReadingInput,
  source: 'resident' | 'staff',
): Promise<Reading> {
  const { value, clientKey, photoUrl = null, dialChange = null } = input;
  const isResident = source === 'resident';
  const now = clock.now();

  return runTransaction(db, async (tx) => {
    const { meter, apartment } = await lockMeter(tx, caller, meterId, source);
    const state = requireRow(await getMeterStateQuery(tx).execute({ meterId, clientKey }));
    if (state.knownReadingId) {
      const known = requireRow(
        await tx.select().from(readings).where(eq(readings.id, state.knownReadingId)),
      );
      return toReading(known, caller.name, apartment.visibleFrom);
    }

    const { lastReading } = state;
    const windowState = getWindowState(apartment, now);
    if (meter.retiredAt) throw new ApiError('meter_retired');
    if (isResident) assertWindowOpen(windowState, input.month);
    if (lastReading?.status === 'pending') throw new ApiError('reading_pending');

    // Changing the company's window can move the current month backwards; history must not follow.
    const currentMonth = windowState.current.month;
    const month =
      lastReading && lastReading.month > currentMonth ? lastReading.month : currentMonth;
    const consumption = requireConsumption(lastReading?.value ?? null, value, dialChange);
    const isPending = isResident && dialChange !== null;
    const history = spreadConsumption(state.reportedMonths);
    const spike = isPending ? null : detectSpike({ lastReading, history }, month, consumption);
    if (spike && !input.isSpikeConfirmed)
      throw new ApiError('spike_confirmation_required', { ...spike });

    await attachPhotos(tx, caller.id, [photoUrl], { apartmentId: apartment.id });
    const values: typeof readings.$inferInsert = {
      meterId,
      month,
      value,
      source,
      dialChange,
      photoUrl,
      clientKey,
      companyId: apartment.companyId,
      status: isPending ? 'pending' : 'accepted',
      consumption: isPending ? null : consumption,
      replacedDevice: isPending ? null : await applyDialChange(tx, meter, dialChange),
      isSpike: spike !== null,
      needsReview: isPending || (isResident && spike !== null),
      submittedBy: caller.id,
      submittedAt: now,
    };
    const reading = requireRow(await getInsertQuery(tx).execute(values));

    // NOTIFY serializes commits, so routine readings publish no event; the staff list polls instead.
    if (reading.needsReview || !isResident)
      await publishEvent(tx, getApartmentChannels(apartment), { type: 'readings.updated' });
    return toReading(reading, caller.name);
  });
}
