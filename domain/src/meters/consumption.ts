import Big from 'big.js';
import { addMonths, countMonthsBetween, type Month } from '../common';
import type { MonthlyConsumption } from './meter';
import { READING_DECIMALS } from './reading';

export const HISTORY_MONTH_COUNT = 24;
export const AVERAGE_MONTH_COUNT = 12;

/** The aggregate of one month's accepted readings. */
export interface ReportedMonth {
  month: Month;
  /** Null when the month holds only the baseline reading. */
  consumption: string | null;
  hasReplacement: boolean;
}

/**
 * Spreads each reported month's consumption evenly over the months missed before it; the reported
 * month takes the remainder. `reportedMonths` is ordered oldest first.
 */
export function spreadConsumption(reportedMonths: readonly ReportedMonth[]): MonthlyConsumption[] {
  const history: MonthlyConsumption[] = [];
  for (const [index, { month, consumption, hasReplacement }] of reportedMonths.entries()) {
    if (consumption === null) continue;

    const previousMonth = reportedMonths[index - 1]?.month;
    const missedCount = previousMonth ? countMonthsBetween(previousMonth, month) - 1 : 0;
    if (missedCount === 0) {
      history.push({ month, consumption, isEstimated: false, hasReplacement });
      continue;
    }

    const share = new Big(consumption).div(missedCount + 1).round(READING_DECIMALS, Big.roundDown);
    for (let offset = -missedCount; offset < 0; offset++) {
      history.push({
        month: addMonths(month, offset),
        consumption: share.toFixed(),
        isEstimated: true,
        hasReplacement: false,
      });
    }
    const remainder = new Big(consumption).minus(share.times(missedCount)).toFixed();
    history.push({ month, consumption: remainder, isEstimated: false, hasReplacement });
  }
  return history;
}

/** The mean of the last 12 months of `history`, or null when it is empty. */
export function getAverageConsumption(history: readonly MonthlyConsumption[]): string | null {
  const months = history.slice(-AVERAGE_MONTH_COUNT);
  if (months.length === 0) return null;
  const sum = months.reduce((total, month) => total.plus(month.consumption), new Big(0));
  return sum.div(months.length).toFixed();
}
