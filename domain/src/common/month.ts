import { DateTime } from 'luxon';

/** A calendar month as `YYYY-MM`. String comparison orders months chronologically. */
export type Month = string;

/** A calendar date as `YYYY-MM-DD`, without a time zone. */
export type IsoDate = string;

export const MONTHS_PER_YEAR = 12;

function getMonthIndex(month: Month): number {
  return Number(month.slice(0, 4)) * MONTHS_PER_YEAR + Number(month.slice(5, 7)) - 1;
}

export function addMonths(month: Month, count: number): Month {
  const index = getMonthIndex(month) + count;
  const monthNumber = String((index % MONTHS_PER_YEAR) + 1).padStart(2, '0');
  return `${Math.floor(index / MONTHS_PER_YEAR)}-${monthNumber}`;
}

/** Negative when `to` precedes `from`. */
export function countMonthsBetween(from: Month, to: Month): number {
  return getMonthIndex(to) - getMonthIndex(from);
}

export function countDaysInMonth(month: Month): number {
  // Day 0 of the following month is the last day of this one.
  return new Date(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5, 7)), 0)).getUTCDate();
}

/** Clamps `day` to the length of `month`, so 31 selects the last day of any month. */
export function getDateInMonth(month: Month, day: number): IsoDate {
  return `${month}-${String(Math.min(day, countDaysInMonth(month))).padStart(2, '0')}`;
}

export function getMonthOfDate(date: IsoDate): Month {
  return date.slice(0, 7);
}

export function getLocalDate(instant: Date, timeZone: string): IsoDate {
  const date = DateTime.fromJSDate(instant, { zone: timeZone }).toISODate();
  if (date === null) throw new Error(`Cannot convert instant ${instant} to timeZone "${timeZone}"`);
  return date;
}
