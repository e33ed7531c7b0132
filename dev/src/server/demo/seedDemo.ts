import type { StorageContext } from '@podyezd/server/context';
import { sql } from 'drizzle-orm';
import { METER_PLANS } from './meterPlans';
import { seedBills, type HouseholdPlan } from './seedBills';
import { seedChat } from './seedChat';
import { seedCompany } from './seedCompany';
import { seedMeters } from './seedMeters';
import { seedNotices } from './seedNotices';
import { seedRequests } from './seedRequests';

/** Seeds through the server's own use cases, so bills, payments and readings obey its rules. */
export async function seedDemo(context: StorageContext): Promise<void> {
  const demo = await seedCompany(context);
  const { main, second, nextDoor, upstairs, neighbour } = demo.households;
  const { coldWater, hotWater, dayPower, nightPower, singleRatePower, gas, heat } = METER_PLANS;
  const plans: HouseholdPlan[] = [
    {
      household: main,
      area: '41.5',
      meters: [hotWater, coldWater, dayPower, nightPower],
      paymentMethod: 'card',
      isNewestBillPaid: false,
    },
    {
      household: second,
      area: '33.2',
      meters: [singleRatePower, gas, heat],
      paymentMethod: 'card',
      isNewestBillPaid: true,
    },
    {
      household: nextDoor,
      area: '37.8',
      meters: [coldWater],
      paymentMethod: 'bank',
      isNewestBillPaid: true,
    },
    {
      household: upstairs,
      area: '81.6',
      meters: [singleRatePower],
      paymentMethod: 'bank',
      isNewestBillPaid: true,
    },
    {
      household: neighbour,
      area: '58.4',
      meters: [coldWater, singleRatePower],
      paymentMethod: 'card',
      isNewestBillPaid: false,
    },
  ];

  await seedMeters(context, demo, plans);
  await seedBills(context, demo, plans);
  await seedRequests(context, demo);
  await seedChat(context, demo);
  await seedNotices(context, demo);
  // Discards the alerts that the backdated events enqueued.
  await context.db.execute(
    sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
  );
}
