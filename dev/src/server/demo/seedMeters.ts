import type { DialChange } from '@podyezd/domain';
import type { StorageContext } from '@podyezd/server/context';
import { requireRow } from '@podyezd/server/db/errors';
import { acceptReading } from '@podyezd/server/modules/meters/reviewReading';
import { submitReading } from '@podyezd/server/modules/meters/submitReading';
import { meters } from '@podyezd/server/modules/meters/tables';
import Big from 'big.js';
import { getPlannedVolume, HISTORY_LENGTH, type MeterPlan } from './meterPlans';
import type { DemoCompany, DemoHousehold } from './seedCompany';
import { backdateBy, backdateTo, getLocalNow, getPastMonth, uploadDemoPhoto } from './seedContext';

const SERIAL_PREFIXES = {
  cold_water: '20481',
  hot_water: '18804',
  electricity_day: '41730',
  electricity_night: '41730',
  gas: '77215',
  heat: '90336',
};

function buildReplacement(
  context: StorageContext,
  serial: string,
  oldFinalValue: string,
): DialChange {
  const verifiedUntil = getLocalNow(context).plus({ years: 5 }).toISODate();
  return { kind: 'replacement', serial, startValue: '0', oldFinalValue, verifiedUntil };
}

/** Creates the meter with a baseline and 14 months of readings. Returns its id. */
export async function seedMeter(
  context: StorageContext,
  { staff }: DemoCompany,
  household: DemoHousehold,
  plan: MeterPlan,
): Promise<string> {
  const serialSuffix = household.accountNumber.slice(-3);
  const verifiedUntil = getLocalNow(context)
    .plus(plan.type === 'cold_water' ? { days: 38 } : { years: 3 })
    .toISODate();
  const meter = requireRow(
    await context.db
      .insert(meters)
      .values({
        apartmentId: household.apartmentId,
        type: plan.type,
        serial: `${SERIAL_PREFIXES[plan.type]}${serialSuffix}`,
        verifiedUntil,
      })
      .returning(),
  );

  const getVolume = (monthsAgo: number): string =>
    getPlannedVolume(plan, getPastMonth(context, monthsAgo), monthsAgo);
  let value = new Big(plan.lastValue);
  for (let monthsAgo = 1; monthsAgo <= HISTORY_LENGTH + 1; monthsAgo++)
    value = value.minus(getVolume(monthsAgo));

  for (let monthsAgo = HISTORY_LENGTH + 1; monthsAgo >= 1; monthsAgo--) {
    const month = getPastMonth(context, monthsAgo);
    const dialChange =
      monthsAgo === plan.replacedMonthsAgo
        ? buildReplacement(context, `26117${serialSuffix}`, value.toFixed())
        : null;
    value = (dialChange ? new Big(0) : value).plus(getVolume(monthsAgo));
    if (monthsAgo === plan.missedMonthsAgo) continue;

    const input = { value: value.toFixed(), clientKey: month, dialChange, isSpikeConfirmed: true };
    const reading = await submitReading(
      backdateTo(context, month, 20),
      household.resident,
      meter.id,
      input,
      'resident',
    );
    if (dialChange || reading.isSpike) await acceptReading(context.db, staff, reading.id, {});
  }
  return meter.id;
}

/** Leaves a replacement in the staff inbox. */
export async function seedPendingReplacement(
  context: StorageContext,
  { resident }: DemoHousehold,
  meterId: string,
): Promise<void> {
  const yesterday = backdateBy(context, { hours: 15 });
  const photoUrl = await uploadDemoPhoto(yesterday, resident.id, 'meter');
  const dialChange = buildReplacement(context, '30552817', '123');
  await submitReading(
    yesterday,
    resident,
    meterId,
    { value: '1.42', clientKey: 'replacement', dialChange, photoUrl },
    'resident',
  );
}
