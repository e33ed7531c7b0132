import { LANGUAGES, MONTHS_PER_YEAR } from '@podyezd/domain';
import { DateTime } from 'luxon';
import { CellFault } from './problems';

const TIME_SUFFIX_PATTERN = /(?:T|,? )(\d{1,2})[:-](\d\d)(?:[:-](\d\d)(?:\.\d+)?)?$/;
const YEAR_FIRST_PATTERN = /^(?<year>\d{4})([-./])(?<month>\d{1,2})\2(?<day>\d{1,2})$/;
const DAY_FIRST_PATTERN =
  /^(?<day>\d{1,2})(?<separator>[-./])(?<month>\d{1,2})\2(?<year>\d{4}|\d\d)$/;
const NAMED_MONTH_FORMATS = [
  'd MMMM yyyy',
  'd MMM yyyy',
  'd-MMM-yyyy',
  'd-MMM-yy',
  'MMMM d, yyyy',
  'MMM d, yyyy',
];

function parseDatePart(text: string): DateTime | CellFault | undefined {
  const parts = (YEAR_FIRST_PATTERN.exec(text) ?? DAY_FIRST_PATTERN.exec(text))?.groups;
  if (!parts) {
    return LANGUAGES.flatMap((locale) =>
      NAMED_MONTH_FORMATS.map((format) =>
        DateTime.fromFormat(text, format, { locale, zone: 'utc' }),
      ),
    ).find((date) => date.isValid);
  }

  const [day, month] = [Number(parts.day), Number(parts.month)];
  const year = Number(parts.year?.padStart(4, '20'));
  if (parts.separator !== '/' || day > MONTHS_PER_YEAR || day === month)
    return DateTime.utc(year, month, day);
  // Slashes are written day-first in some locales and month-first in others.
  return month > MONTHS_PER_YEAR ? DateTime.utc(year, day, month) : new CellFault('ambiguous');
}

/** Returns an ISO date and time without a zone; the time defaults to midnight. */
export function parseDateTimeCell(text: string): string | CellFault {
  const [timeText = '', hour = 0, minute = 0, second = 0] = TIME_SUFFIX_PATTERN.exec(text) ?? [];
  const date = parseDatePart(text.slice(0, text.length - timeText.length).replace(/\s*г\.?$/, ''));
  if (date instanceof CellFault) return date;

  const dateTime =
    date?.isValid &&
    DateTime.utc(date.year, date.month, date.day, Number(hour), Number(minute), Number(second));
  const isoText = dateTime && dateTime.toISO({ includeOffset: false, suppressMilliseconds: true });
  return isoText && /^(19|20)/.test(isoText) ? isoText : new CellFault('not_a_date');
}

export function parseDateCell(text: string): string | CellFault {
  const dateTime = parseDateTimeCell(text);
  return dateTime instanceof CellFault ? dateTime : dateTime.slice(0, 10);
}
