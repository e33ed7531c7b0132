import { expect, test } from 'vitest';
import { addMonths, countMonthsBetween, getDateInMonth, getLocalDate } from './month';

test.each([
  ['2026-12', 1, '2027-01'],
  ['2027-01', -13, '2025-12'],
])('addMonths(%s, %i) is %s', (month, count, expected) => {
  expect(addMonths(month, count)).toBe(expected);
});

test('countMonthsBetween crosses a year boundary', () => {
  expect(countMonthsBetween('2026-11', '2027-02')).toBe(3);
});

test.each([
  ['2027-02', '2027-02-28'],
  ['2028-02', '2028-02-29'],
  ['2027-12', '2027-12-31'],
])('getDateInMonth clamps day 31 of %s to %s', (month, expected) => {
  expect(getDateInMonth(month, 31)).toBe(expected);
});

test('getLocalDate applies the time zone', () => {
  expect(getLocalDate(new Date('2026-12-31T12:00:00Z'), 'Asia/Kamchatka')).toBe('2027-01-01');
});
