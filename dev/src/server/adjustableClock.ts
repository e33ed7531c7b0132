import type { Clock } from '@podyezd/server/context';

export interface AdjustableClock extends Clock {
  setTime(time: Date): void;
}

/** A clock that keeps running from the time to which it was last set. */
export function createAdjustableClock(startTime: Date): AdjustableClock {
  let offsetMs = startTime.getTime() - Date.now();
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = time.getTime() - Date.now();
    },
  };
}
