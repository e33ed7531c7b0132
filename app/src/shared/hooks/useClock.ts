import {
  getReadingWindowState,
  SECOND_MS,
  type IsoDate,
  type ReadingWindowState,
} from '@podyezd/domain';
import { DateTime, FixedOffsetZone, SystemZone, type Zone } from 'luxon';
import { useContext, useMemo, useSyncExternalStore } from 'react';
import { getServerTime, useClockStore } from '@/store/clockStore';
import { CompanyContext, useCurrentCompany } from './useScope';

const TICK_INTERVAL_MS = 30 * SECOND_MS;

export function useCompanyZone(): Zone {
  const offsetMinutes = useContext(CompanyContext)?.utcOffsetMinutes;
  return useMemo(
    () =>
      offsetMinutes === undefined ? SystemZone.instance : FixedOffsetZone.instance(offsetMinutes),
    [offsetMinutes],
  );
}

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  const unsubscribe = useClockStore.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** The company's date by the server's clock. */
export function useToday(): IsoDate {
  const zone = useCompanyZone();
  return useSyncExternalStore(
    subscribeToClock,
    () => DateTime.fromJSDate(getServerTime(), { zone }).toISODate() ?? '',
  );
}

export function useReadingWindow(): ReadingWindowState {
  return getReadingWindowState(useCurrentCompany(), useToday());
}
