import { addMonths, getDateInMonth, getMonthOfDate, type IsoDate, type Month } from '../common';

export interface ReadingSchedule {
  windowStartDay: number;
  /** When less than `windowStartDay`, the window ends in the following month. */
  windowEndDay: number;
}

export interface ReadingWindow {
  /** The month that readings submitted in this window belong to. */
  month: Month;
  startDate: IsoDate;
  /** Inclusive. */
  endDate: IsoDate;
}

export interface ReadingWindowState {
  today: IsoDate;
  isOpen: boolean;
  /** The window that opened last; it may already have closed. */
  current: ReadingWindow;
  next: ReadingWindow;
}

const SHORTEST_MONTH_LENGTH = 28;

/** A wrapping window must end before the next one starts, in February too. */
export function isValidReadingSchedule({ windowStartDay, windowEndDay }: ReadingSchedule): boolean {
  return windowStartDay <= windowEndDay || windowEndDay < SHORTEST_MONTH_LENGTH;
}

export function getReadingWindow(schedule: ReadingSchedule, month: Month): ReadingWindow {
  const endMonth = schedule.windowEndDay < schedule.windowStartDay ? addMonths(month, 1) : month;
  return {
    month,
    startDate: getDateInMonth(month, schedule.windowStartDay),
    endDate: getDateInMonth(endMonth, schedule.windowEndDay),
  };
}

/** `today` is the date in the company's time zone. */
export function getReadingWindowState(
  schedule: ReadingSchedule,
  today: IsoDate,
): ReadingWindowState {
  const calendarMonth = getMonthOfDate(today);
  const hasOpenedThisMonth = today >= getDateInMonth(calendarMonth, schedule.windowStartDay);
  const month = hasOpenedThisMonth ? calendarMonth : addMonths(calendarMonth, -1);
  const current = getReadingWindow(schedule, month);
  const next = getReadingWindow(schedule, addMonths(month, 1));
  return { today, isOpen: today <= current.endDate, current, next };
}

/** The month of an undated baseline reading, chosen so that an open window still expects a reading. */
export function getLastClosedMonth({ isOpen, current }: ReadingWindowState): Month {
  return isOpen ? addMonths(current.month, -1) : current.month;
}
