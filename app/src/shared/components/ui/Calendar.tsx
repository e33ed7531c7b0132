import {
  addMonths,
  countDaysInMonth,
  getDateInMonth,
  type IsoDate,
  type Month,
} from '@podyezd/domain';
import { clsx } from 'clsx';
import { DateTime, Info } from 'luxon';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/shared/design/tokens';
import { useToday } from '@/shared/hooks/useClock';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useLanguage, useTranslation } from '@/shared/i18n/useTranslation';
import { IconButton } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DAYS_PER_WEEK = 7;

interface CalendarProps {
  month: Month;
  /** The highlighted dates, inclusive. */
  range: { startDate: IsoDate; endDate: IsoDate };
  onSelect?(date: IsoDate): void;
}

function CalendarDay({
  date,
  range,
  onSelect,
}: Omit<CalendarProps, 'month'> & { date: IsoDate }): ReactNode {
  const { formatDate } = useFormatters();
  const isToday = useToday() === date;
  const isInRange = date >= range.startDate && date <= range.endDate;
  const isEdge = date === range.startDate || date === range.endDate;

  let color: ColorName = isInRange ? 'success' : 'textSecondary';
  if (isToday) color = 'surface';
  if (isEdge) color = 'onPrimary';
  const content = (
    <View
      className={clsx('h-9 w-9 items-center justify-center rounded-full', {
        'bg-primary': isEdge,
        'bg-textPrimary': isToday && !isEdge,
        'bg-greenTint': isInRange && !isEdge && !isToday,
      })}
    >
      <Text
        variant={isInRange || isToday ? 'bodyStrong' : 'body'}
        color={color}
        maxFontSizeMultiplier={1.4}
      >
        {Number(date.slice(8))}
      </Text>
    </View>
  );
  const className = 'h-11 w-[14.28%] items-center justify-center';
  return onSelect ? (
    <Touchable className={className} aria-label={formatDate(date)} onPress={() => onSelect(date)}>
      {content}
    </Touchable>
  ) : (
    <View className={className}>{content}</View>
  );
}

export function Calendar({ month, ...props }: CalendarProps): ReactNode {
  const weekdayNames = Info.weekdays('short', { locale: useLanguage() });
  const dates = listMonthDates(month);
  const leadingDayCount = DateTime.fromISO(month).weekday - 1;
  return (
    <View className="flex-row flex-wrap" aria-hidden={!props.onSelect}>
      {weekdayNames.map((name) => (
        <Text key={name} variant="chart" color="textMuted" className="w-[14.28%] pb-1 text-center">
          {name}
        </Text>
      ))}
      <View style={{ width: `${(leadingDayCount / DAYS_PER_WEEK) * 100}%` }} />
      {dates.map((date) => (
        <CalendarDay key={date} date={date} {...props} />
      ))}
    </View>
  );
}

export function listMonthDates(month: Month): IsoDate[] {
  return Array.from({ length: countDaysInMonth(month) }, (_, index) =>
    getDateInMonth(month, index + 1),
  );
}

export function MonthStepper({
  month,
  onChange,
}: {
  month: Month;
  onChange(month: Month): void;
}): ReactNode {
  const t = useTranslation();
  const { formatMonth } = useFormatters();
  return (
    <View className="flex-row items-center justify-between rounded-field bg-surfaceMuted">
      <IconButton
        icon="chevron-back"
        label={t('common.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text variant="bodyStrong" aria-live="polite">
        {formatMonth(month)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('common.nextMonth')}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}
