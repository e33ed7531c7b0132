import { countDaysBetween, getMonthOfDate, type ReadingWindowState } from '@podyezd/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWindowLabel } from '@/features/meters/useWindowLabel';
import {
  Callout,
  Caption,
  Card,
  ItemRow,
  listMonthDates,
  SpacedRow,
  Tag,
  Text,
} from '@/shared/components/ui';
import { useReadingWindow } from '@/shared/hooks/useClock';
import { useQueueItems } from '@/shared/hooks/useOfflineQueue';
import { useCurrentApartment } from '@/shared/hooks/useScope';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

function WindowStrip({ today, current, next }: ReadingWindowState): ReactNode {
  const windows = [current, next];
  const dates = listMonthDates(getMonthOfDate(today));
  const labeledDates = [
    dates[0],
    dates.at(-1),
    ...windows.flatMap(({ startDate, endDate }) => [startDate, endDate]),
  ];
  return (
    <View aria-hidden className="flex-row justify-between pb-4">
      {dates.map((date, index) => {
        const isOpen = windows.some(
          ({ startDate, endDate }) => date >= startDate && date <= endDate,
        );
        if (date === today) {
          return (
            <View
              key={date}
              className="h-6 w-6 items-center justify-center rounded-full bg-textPrimary"
            >
              <Text variant="chartStrong" color="surface">
                {index + 1}
              </Text>
            </View>
          );
        }
        return (
          <View key={date} className="h-6 items-center justify-center">
            <View
              className={clsx(
                'w-1.5 rounded-full',
                isOpen ? 'h-5 bg-chartGreen' : 'h-2 bg-divider',
              )}
            />
            {labeledDates.includes(date) && (
              <Text
                variant={isOpen ? 'chartStrong' : 'chart'}
                color={isOpen ? 'primary' : 'textMuted'}
                className="absolute top-7 w-6 text-center"
              >
                {index + 1}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

export function ReadingWindowCard({
  meterCount,
  sentCount,
  onPress,
}: {
  meterCount: number;
  sentCount: number;
  onPress?(): void;
}): ReactNode {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  const windowState = useReadingWindow();
  const queuedCount = useQueueItems('reading', useCurrentApartment().id).filter(
    (item) => !item.refusal,
  ).length;
  const { isOpen, today, current, next } = windowState;
  const nextWindowLabel = useWindowLabel(next);
  const remainingDays = countDaysBetween(today, current.endDate);
  const progress = [
    t('meters.progress', { sentCount, meterCount }),
    queuedCount > 0 && t('meters.queuedCount', { queuedCount }),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Card onPress={onPress}>
      {isOpen ? (
        <View>
          <SpacedRow>
            <Text variant="bodyStrong">
              {t('meters.openUntil', { date: formatDate(current.endDate) })}
            </Text>
            <Tag
              tone={remainingDays > 0 ? 'success' : 'warning'}
              label={
                remainingDays > 0
                  ? t('common.daysLeft', { count: remainingDays })
                  : t('meters.lastDay')
              }
            />
          </SpacedRow>
          <Caption>{progress}</Caption>
        </View>
      ) : (
        <ItemRow
          title={nextWindowLabel}
          subtitle={t('meters.opensIn', { count: countDaysBetween(today, next.startDate) })}
          hasChevron={Boolean(onPress)}
        />
      )}
      <WindowStrip {...windowState} />
      {isOpen && remainingDays === 0 && queuedCount > 0 && (
        <Callout tone="warning" message={t('meters.sendByMidnight')} />
      )}
    </Card>
  );
}
