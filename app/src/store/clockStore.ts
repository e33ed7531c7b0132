import { SECOND_MS } from '@podyezd/domain';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { getPersistOptions } from './persistence';

/** Smaller differences are network latency. */
const MIN_ADJUSTMENT_MS = 20 * SECOND_MS;

interface ClockState {
  serverOffsetMs: number;
}

export const useClockStore = create(
  persist(() => ({ serverOffsetMs: 0 }), getPersistOptions<ClockState>('clock', 1)),
);

export function getServerTime(): Date {
  return new Date(Date.now() + useClockStore.getState().serverOffsetMs);
}

export function synchronizeClock(serverTime: string): void {
  const serverOffsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(serverOffsetMs - useClockStore.getState().serverOffsetMs) > MIN_ADJUSTMENT_MS) {
    useClockStore.setState({ serverOffsetMs });
  }
}
