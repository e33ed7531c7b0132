import { expect, test } from 'vitest';
import { parseDateTimeCell } from './dateCells';

test.each([
  ['09.11.2026', '2026-11-09T00:00:00'],
  ['9.11.26 8:14', '2026-11-09T08:14:00'],
  ['2026-11-09T08:14:52', '2026-11-09T08:14:52'],
  ['09-11-2026 08-14-52', '2026-11-09T08:14:52'],
  ['9 ноября 2026 г.', '2026-11-09T00:00:00'],
  ['25/11/2026', '2026-11-25T00:00:00'],
  ['11/25/2026', '2026-11-25T00:00:00'],
])('%j is %s', (text, expected) => {
  expect(parseDateTimeCell(text)).toBe(expected);
});

test.each([
  ['01/02/2026', 'ambiguous'],
  ['31.02.2026', 'not_a_date'],
  ['46335', 'not_a_date'],
])('%j is refused as %s', (text, fault) => {
  expect(parseDateTimeCell(text)).toMatchObject({ fault });
});
