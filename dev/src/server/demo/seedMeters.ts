import type { DialChange, Month } from '@podyezd/domain';
import type { StorageContext } from '@podyezd/server/context';
import { requireRow } from '@podyezd/server/db/errors';
import { acceptReading } from '@podyezd/server/modules/meters/reviewReading';
import { submitReading } from '@podyezd/server/modules/meters/submitReading';
import { meters } from '@podyezd/server/modules/meters/tables';
import Big from 'big.js';
import { getPlannedVolume, HISTORY_LENGTH, type MeterPlan } from './meterPlans';
import type { HouseholdPlan } from './seedBills';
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

interface PlannedReading {
  month: Month;
  value: string;
  dialChange: DialChange | null;
}

function buildReplacement(
  context: StorageContext,
  serial: string,
  oldFinalValue: string,
): DialChange {
  const verifiedUntil = getLocalNow(context).plus({ years: 5 }).toISODate();
  return { kind: 'replacement', serial, startValue: '0', oldFinalValue, verifiedUntil };
}

async function createMeter(
  context: StorageContext,
  household: DemoHousehold,
  { type }: MeterPlan,
): Promise<string> {
  const verifiedUntil = getLocalNow(context)
    .plus(type === 'cold_water' ? { days: 38 } : { years: 3 })
    .toISODate();
  const serial = `${SERIAL_PREFIXES[type]}${household.accountNumber.slice(-3)}`;
  const values = { apartmentId: household.apartmentId, type, serial, verifiedUntil };
  return requireRow(await context.db.insert(meters).values(values).returning()).id;
}

/** A baseline and 14 months of readings that end at `plan.lastValue`. */
function planReadings(context: StorageContext, plan: MeterPlan): PlannedReading[] {
  const getVolume = (monthsAgo: number): string =>
    getPlannedVolume(plan, getPastMonth(context, monthsAgo), monthsAgo);
  let value = new Big(plan.lastValue);
  for (let monthsAgo = 1; monthsAgo <= HISTORY_LENGTH + 1; monthsAgo++)
    value = value.minus(getVolume(monthsAgo));

  const readings = [];
  for (let monthsAgo = HISTORY_LENGTH + 1; monthsAgo >= 1; monthsAgo--) {
    const dialChange =
      monthsAgo === plan.replacedMonthsAgo
        ? buildReplacement(context, '26117101', value.toFixed())
        : null;
    value = (dialChange ? new Big(0) : value).plus(getVolume(monthsAgo));
    if (monthsAgo !== plan.missedMonthsAgo)
      readings.push({
        month: getPastMonth(context, monthsAgo),
        value: value.toFixed(),
        dialChange,
      });
  }
  return readings;
}

/** Leaves a replacement in the staff inbox. */
async function seedPendingReplacement(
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

export async function seedMeters(
  context: StorageContext,
  { staff, households }: DemoCompany,
  plans: HouseholdPlan[],
): Promise<void> {
  const readings = [];
  for (const { household, meters: meterPlans } of plans) {
    for (const plan of meterPlans) {
      const meterId = await createMeter(context, household, plan);
      readings.push(
        ...planReadings(context, plan).map((reading) => ({ ...reading, household, meterId })),
      );
    }
  }

  // Staff see readings in order of arrival.
  readings.sort((first, second) => first.month.localeCompare(second.month));
  for (const { household, meterId, month, ...values } of readings) {
    const input = { ...values, clientKey: month, isSpikeConfirmed: true };
    const reading = await submitReading(
      backdateTo(context, month, 20),
      household.resident,
      meterId,
      input,
      'resident',
    );
    if (reading.dialChange || reading.isSpike)
      await acceptReading(context.db, staff, reading.id, {});
  }

  const { meterId } = requireRow(
    readings.filter(({ household }) => household === households.nextDoor),
  );
  await seedPendingReplacement(context, households.nextDoor, meterId);
}
