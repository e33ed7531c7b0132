import type { Clock } from '@podyezd/server/context';
import { DateTime } from 'luxon';
import { createAdjustableClock } from './adjustableClock';
import type { DevState } from './devState';

export const DEMO_TIME_ZONE = 'Europe/Moscow';

/** Inside the default reading window of days 15 to 25. */
const START_DAY = 20;
const START_HOUR = 10;

export interface DemoClock extends Clock {
  advanceToDay(day: number): Promise<void>;
}

/** Starts on a 20th. It never moves backwards between runs, so stored records stay in the past. */
export async function createDemoClock(state: DevState): Promise<DemoClock> {
  const savedOffsetMs = await state.loadValue<number>('clockOffsetMs');
  const clock = createAdjustableClock(new Date(Date.now() + (savedOffsetMs ?? 0)));
  const getLocalTime = (): DateTime => DateTime.fromJSDate(clock.now(), { zone: DEMO_TIME_ZONE });

  async function setDay(month: DateTime, day: number): Promise<void> {
    clock.setTime(month.set({ day, hour: START_HOUR }).startOf('hour').toJSDate());
    await state.saveValue('clockOffsetMs', clock.now().getTime() - Date.now());
  }

  function advanceToDay(day: number): Promise<void> {
    const now = getLocalTime();
    return setDay(now.day < day ? now : now.plus({ months: 1 }), day);
  }

  if (savedOffsetMs === undefined) await setDay(getLocalTime(), START_DAY);
  else if (getLocalTime().day !== START_DAY) await advanceToDay(START_DAY);
  return { now: clock.now, advanceToDay };
}
