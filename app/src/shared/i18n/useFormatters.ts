import {
  countDaysBetween,
  DAY_MS,
  formatDecimal,
  formatMoney,
  formatMonth,
  formatTariff,
  READING_DECIMALS,
  type Apartment,
  type IsoDate,
  type Language,
  type MeterUnit,
  type Month,
} from '@podyezd/domain';
import Big from 'big.js';
import { DateTime, type Zone } from 'luxon';
import { useMemo } from 'react';
import { useCompanyZone } from '@/shared/hooks/useClock';
import { capitalizeText } from '@/shared/utils/text';
import { getServerTime } from '@/store/clockStore';
import { TRANSLATORS, type MessageKey } from './translate';
import { useLanguage } from './useTranslation';

/** Date and time arguments are ISO strings. */
export interface Formatters {
  formatMoney(kopecks: number): string;
  formatMoneyChange(kopecks: number): string;
  formatTariff(tariff: number): string;
  formatDecimal(decimal: string | number): string;
  formatQuantity(decimal: string, unit: MeterUnit): string;
  /** "October 2026", capitalized. */
  formatMonth(month: Month): string;
  /** "October"; lowercase in Russian. */
  formatMonthName(month: Month): string;
  /** Includes the year unless the date is within six months of today. */
  formatDate(date: string): string;
  /** Like `formatDate`, but with "today", "yesterday" and "tomorrow". */
  formatDay(date: string): string;
  formatTime(time: string): string;
  formatDayAndTime(time: string): string;
  formatTimeRange(start: string, end: string | null): string;
  /** `pattern` is a Luxon format string. */
  formatDatePattern(date: string, pattern: string): string;
  formatAddress(apartment: Pick<Apartment, 'addressText' | 'number'>): string;
}

const YEARLESS_RANGE_MS = 183 * DAY_MS;
const RELATIVE_DAY_KEYS: Record<number, MessageKey> = {
  [-1]: 'common.yesterday',
  0: 'common.today',
  1: 'common.tomorrow',
};

function createFormatters(language: Language, zone: Zone): Formatters {
  const t = TRANSLATORS[language];
  const formatDatePattern = (date: string, pattern: string): string =>
    DateTime.fromISO(date, { zone, locale: language }).toFormat(pattern);
  const formatTime = (time: string): string => formatDatePattern(time, 'HH:mm');
  const toLocalDate = (time: string): IsoDate => formatDatePattern(time, 'yyyy-MM-dd');

  function formatDate(date: string): string {
    const isNear = Math.abs(Date.parse(date) - getServerTime().getTime()) < YEARLESS_RANGE_MS;
    return formatDatePattern(date, isNear ? 'd MMMM' : 'd MMMM yyyy');
  }

  function formatDay(date: string): string {
    const key =
      RELATIVE_DAY_KEYS[
        countDaysBetween(toLocalDate(getServerTime().toISOString()), toLocalDate(date))
      ];
    return key ? t(key) : formatDate(date);
  }

  const formatDayAndTime = (time: string): string => `${formatDay(time)}, ${formatTime(time)}`;

  return {
    formatDatePattern,
    formatDate,
    formatDay,
    formatTime,
    formatDayAndTime,
    formatMoney: (kopecks) => formatMoney(kopecks, language),
    formatMoneyChange: (kopecks) => `${kopecks > 0 ? '+' : ''}${formatMoney(kopecks, language)}`,
    formatTariff: (tariff) => formatTariff(tariff, language),
    formatDecimal: (decimal) => formatDecimal(String(decimal), language),
    formatQuantity: (decimal, unit) =>
      `${formatDecimal(new Big(decimal).round(READING_DECIMALS).toFixed(), language)}\u00a0${t(`meters.unit_${unit}`)}`,
    formatMonth: (month) => capitalizeText(formatMonth(month, language)),
    formatMonthName: (month) => formatDatePattern(month, 'LLLL'),
    formatAddress: ({ addressText, number }) =>
      `${addressText}, ${t('common.apartment', { number })}`,
    formatTimeRange(start, end) {
      if (!end) return formatDayAndTime(start);
      const isSameDay = toLocalDate(start) === toLocalDate(end);
      return `${formatDayAndTime(start)}${isSameDay ? `–${formatTime(end)}` : ` – ${formatDayAndTime(end)}`}`;
    },
  };
}

export function useFormatters(): Formatters {
  const language = useLanguage();
  const zone = useCompanyZone();
  return useMemo(() => createFormatters(language, zone), [language, zone]);
}
