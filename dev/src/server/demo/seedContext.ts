import { addMonths, getDateInMonth, type Month } from '@podyezd/domain';
import type { StorageContext } from '@podyezd/server/context';
import { storePhoto } from '@podyezd/server/modules/uploads/storePhoto';
import { readFile } from 'node:fs/promises';
import { DateTime, type DurationLike } from 'luxon';
import sharp from 'sharp';
import { DEMO_TIME_ZONE } from '../demoClock';

export function getLocalNow({ clock }: StorageContext): DateTime {
  return DateTime.fromJSDate(clock.now(), { zone: DEMO_TIME_ZONE });
}

export function getPastMonth(context: StorageContext, monthsAgo: number): Month {
  return addMonths(getLocalNow(context).toFormat('yyyy-MM'), -monthsAgo);
}

function freezeClock(context: StorageContext, time: DateTime): StorageContext {
  return { ...context, clock: { now: () => time.toJSDate() } };
}

export function backdateBy(context: StorageContext, duration: DurationLike): StorageContext {
  return freezeClock(context, getLocalNow(context).minus(duration));
}

export function backdateTo(context: StorageContext, month: Month, day: number): StorageContext {
  return freezeClock(
    context,
    DateTime.fromISO(`${getDateInMonth(month, day)}T09:30`, { zone: DEMO_TIME_ZONE }),
  );
}

/** Returns the photo's URL. */
export async function uploadDemoPhoto(
  context: StorageContext,
  ownerId: string,
  name: 'leak' | 'pool' | 'fixed' | 'meter',
): Promise<string> {
  const svg = await readFile(new URL(`../../../assets/demo-${name}.svg`, import.meta.url));
  return (await storePhoto(context, ownerId, await sharp(svg).resize(800).jpeg().toBuffer())).url;
}
