import Big from 'big.js';
import { countMonthsBetween, type Month } from '../common';
import { getAverageConsumption } from './consumption';
import type { MonthlyConsumption } from './meter';
import type { DialChange, Reading } from './reading';
import type { ReadingWindowState } from './readingWindow';

const SPIKE_FACTOR = 10;

export type ReadingViolation =
  | 'reading_lower_than_previous'
  | 'reading_lower_than_start'
  | 'final_value_lower_than_previous'
  | 'rollover_invalid';

export type Measurement =
  { ok: true; consumption: string | null } | { ok: false; violation: ReadingViolation };

/** Computes the consumption between two readings. A null `previousValue` makes a baseline. */
export function measureConsumption(
  previousValue: string | null,
  value: string,
  dialChange?: DialChange | null,
): Measurement {
  const current = new Big(value);

  if (dialChange?.kind === 'replacement') {
    const { startValue, oldFinalValue } = dialChange;
    const oldMeterPart =
      previousValue && oldFinalValue ? new Big(oldFinalValue).minus(previousValue) : new Big(0);
    if (current.lt(startValue)) return { ok: false, violation: 'reading_lower_than_start' };
    if (oldMeterPart.lt(0)) return { ok: false, violation: 'final_value_lower_than_previous' };
    if (previousValue === null) return { ok: true, consumption: null };
    return { ok: true, consumption: current.minus(startValue).plus(oldMeterPart).toFixed() };
  }

  if (dialChange?.kind === 'rollover') {
    const capacity = new Big(10).pow(dialChange.digitCount);
    if (previousValue === null || capacity.lte(previousValue) || current.gte(previousValue)) {
      return { ok: false, violation: 'rollover_invalid' };
    }
    return { ok: true, consumption: capacity.minus(previousValue).plus(current).toFixed() };
  }

  if (previousValue === null) return { ok: true, consumption: null };
  if (current.lt(previousValue)) return { ok: false, violation: 'reading_lower_than_previous' };
  return { ok: true, consumption: current.minus(previousValue).toFixed() };
}

export function countIntegerDigits(value: string): number {
  return value.replace(/\..*/, '').length;
}

export interface MeterHistory {
  lastReading: Pick<Reading, 'value' | 'month'> | null;
  history: readonly MonthlyConsumption[];
}

/** Returns the per-month consumption that `month` would have after adding `consumption`. */
export function getMonthlyRate(meter: MeterHistory, month: Month, consumption: string): string {
  const { lastReading, history } = meter;
  if (lastReading && lastReading.month < month) {
    return new Big(consumption).div(countMonthsBetween(lastReading.month, month)).toFixed();
  }
  const coveredMonths = history.slice(getSettledHistory(history, month).length);
  const sum = coveredMonths.reduce(
    (total, entry) => total.plus(entry.consumption),
    new Big(consumption),
  );
  return sum.div(Math.max(1, coveredMonths.length)).toFixed();
}

/** The prefix of `history` that a reading for `month` cannot change. */
function getSettledHistory(
  history: readonly MonthlyConsumption[],
  month: Month,
): MonthlyConsumption[] {
  const lastReported = history.filter((entry) => entry.month < month && !entry.isEstimated).at(-1);
  return lastReported ? history.filter((entry) => entry.month <= lastReported.month) : [];
}

export interface Spike {
  monthlyRate: string;
  average: string;
}

/** Returns the figures to confirm when `consumption` exceeds ten times the average, else null. */
export function detectSpike(
  meter: MeterHistory,
  month: Month,
  consumption: string | null,
): Spike | null {
  const average = getAverageConsumption(getSettledHistory(meter.history, month));
  if (consumption === null || average === null || new Big(average).eq(0)) return null;
  const monthlyRate = getMonthlyRate(meter, month, consumption);
  return new Big(monthlyRate).gt(new Big(average).times(SPIKE_FACTOR))
    ? { monthlyRate, average }
    : null;
}

/** `reading` must be the meter's newest accepted or pending reading. */
export function canWithdrawReading(
  reading: Pick<Reading, 'status' | 'source' | 'month' | 'originalValue'>,
  windowState: ReadingWindowState,
): boolean {
  if (reading.status === 'pending') return true;
  const isResidentValue = reading.source === 'resident' && reading.originalValue === null;
  const isWindowOpen = windowState.isOpen && windowState.current.month === reading.month;
  return reading.status === 'accepted' && isResidentValue && isWindowOpen;
}
