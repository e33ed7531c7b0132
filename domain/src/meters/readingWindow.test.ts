import { expect, test } from 'vitest';
import { addMonths, getLocalDate } from '../common';
import { getReadingWindow, getReadingWindowState, isValidReadingSchedule } from './readingWindow';

const defaultSchedule = { windowStartDay: 15, windowEndDay: 25 };
const wrappingSchedule = { windowStartDay: 25, windowEndDay: 5 };

test.each([
  ['Europe/Kaliningrad', '2027-01-14T21:59:00Z', false],
  ['Europe/Kaliningrad', '2027-01-14T22:00:00Z', true],
  ['Europe/Kaliningrad', '2027-01-25T21:59:00Z', true],
  ['Europe/Kaliningrad', '2027-01-25T22:00:00Z', false],
  ['Asia/Kamchatka', '2027-01-14T11:59:00Z', false],
  ['Asia/Kamchatka', '2027-01-14T12:00:00Z', true],
  ['Asia/Kamchatka', '2027-01-25T11:59:00Z', true],
  ['Asia/Kamchatka', '2027-01-25T12:00:00Z', false],
])('in %s at %s isOpen is %s', (timeZone, instant, expected) => {
  const today = getLocalDate(new Date(instant), timeZone);
  expect(getReadingWindowState(defaultSchedule, today).isOpen).toBe(expected);
});

test.each([
  ['2026-12-24', false, '2026-11'],
  ['2026-12-25', true, '2026-12'],
  ['2027-01-05', true, '2026-12'],
  ['2027-01-06', false, '2026-12'],
])('a 25-5 window on %s has isOpen %s and month %s', (today, isOpen, month) => {
  expect(getReadingWindowState(wrappingSchedule, today)).toMatchObject({
    isOpen,
    current: { month },
  });
});

test.each([
  ['2027-02-27', false],
  ['2027-02-28', true],
  ['2027-03-01', false],
  ['2028-02-28', false],
  ['2028-02-29', true],
])('a 30-31 window on %s has isOpen %s', (today, expected) => {
  const schedule = { windowStartDay: 30, windowEndDay: 31 };
  expect(getReadingWindowState(schedule, today).isOpen).toBe(expected);
});

test('a schedule is valid exactly when consecutive windows never overlap', () => {
  const months = Array.from({ length: 24 }, (_, index) => addMonths('2027-01', index));
  for (let windowStartDay = 1; windowStartDay <= 31; windowStartDay++) {
    for (let windowEndDay = 1; windowEndDay <= 31; windowEndDay++) {
      const schedule = { windowStartDay, windowEndDay };
      const isDisjoint = months.every(
        (month) =>
          getReadingWindow(schedule, month).endDate <
          getReadingWindow(schedule, addMonths(month, 1)).startDate,
      );
      expect(isValidReadingSchedule(schedule)).toBe(isDisjoint);
    }
  }
});
