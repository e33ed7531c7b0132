import { DateTime } from 'luxon';
import type { NoticeRow } from './tables';

/** A language-neutral form that fits an SMS: "17.11 09:00 – 17:00". Null when there are no times. */
export function formatSchedule({ startsAt, endsAt }: NoticeRow, timeZone: string): string | null {
  const start = startsAt && DateTime.fromJSDate(startsAt, { zone: timeZone });
  const end = endsAt && DateTime.fromJSDate(endsAt, { zone: timeZone });
  const startText = start?.toFormat('dd.MM HH:mm');
  if (!end) return startText ?? null;
  return `${startText ?? '…'} – ${end.toFormat(start?.hasSame(end, 'day') ? 'HH:mm' : 'dd.MM HH:mm')}`;
}
