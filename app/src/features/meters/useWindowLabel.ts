import type { ReadingWindow } from '@podyezd/domain';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

/** "Readings from 15 to 25 January"; a window that spans two months names both. */
export function useWindowLabel({ month, startDate, endDate }: ReadingWindow): string {
  const t = useTranslation();
  const { formatDate, formatDatePattern } = useFormatters();
  return t('meters.windowDates', {
    start: endDate.startsWith(month) ? formatDatePattern(startDate, 'd') : formatDate(startDate),
    end: formatDate(endDate),
  });
}
