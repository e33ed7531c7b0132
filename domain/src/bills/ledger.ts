import { addMonths, getDateInMonth, type IsoDate, type Month } from '../common';

export const PERIOD_STATUSES = ['unpaid', 'partial', 'paid'] as const;
export type PeriodStatus = (typeof PERIOD_STATUSES)[number];

export interface LedgerEntry {
  /** The sum of the period's lines. */
  charged: number;
  penalties: number;
  paid: number;
}

export interface DerivedTotals {
  carriedDebt: number;
  total: number;
  status: PeriodStatus;
}

export function getPeriodStatus(total: number, paid: number): PeriodStatus {
  if (paid >= total) return 'paid';
  return paid > 0 ? 'partial' : 'unpaid';
}

/** `entries` are one apartment's consecutive periods, oldest first. */
export function deriveLedger<Entry extends LedgerEntry>(
  openingBalance: number,
  entries: readonly Entry[],
): (Entry & DerivedTotals)[] {
  const derivedEntries: (Entry & DerivedTotals)[] = [];
  let carriedDebt = openingBalance;
  for (const entry of entries) {
    const total = entry.charged + entry.penalties + carriedDebt;
    derivedEntries.push({
      ...entry,
      carriedDebt,
      total,
      status: getPeriodStatus(total, entry.paid),
    });
    carriedDebt = total - entry.paid;
  }
  return derivedEntries;
}

export function getOutstandingAmount(period: { total: number; paid: number }): number {
  return Math.max(0, period.total - period.paid);
}

export function getDueDate(period: Month, dueDay: number): IsoDate {
  return getDateInMonth(addMonths(period, 1), dueDay);
}
