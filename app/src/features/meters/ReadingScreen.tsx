import { countDaysBetween, getReportStatus, type Meter } from '@podyezd/domain';
import type { ReactNode } from 'react';
import type { StackScreenProps } from '@/navigation/routes';
import {
  Button,
  Calendar,
  Card,
  ItemRow,
  QueryScreen,
  SpacedRow,
  Tag,
  Text,
} from '@/shared/components/ui';
import { useReadingWindow } from '@/shared/hooks/useClock';
import { useMeters } from '@/shared/hooks/useMeters';
import { useQueueItems } from '@/shared/hooks/useOfflineQueue';
import { useAppMode } from '@/shared/hooks/useScope';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { DialInput } from './DialInput';
import { ReadingEntry } from './ReadingEntry';
import { ReadingLayout } from './ReadingLayout';
import { useWindowLabel } from './useWindowLabel';
import { VerificationCallout } from './VerificationCallout';

function ClosedWindow({ meter }: { meter: Meter }): ReactNode {
  const t = useTranslation();
  const { formatMonthName } = useFormatters();
  const { today, next } = useReadingWindow();
  const windowLabel = useWindowLabel(next);
  return (
    <ReadingLayout
      meter={meter}
      footer={
        <Button size="large" icon="lock-closed" isDisabled label={t('meters.submitReading')} />
      }
    >
      <Card isRaised>
        <SpacedRow>
          <Text variant="heading">
            {t('meters.readingFor', { month: formatMonthName(next.month) })}
          </Text>
          <Tag tone="neutral" icon="lock-closed" label={t('meters.closed')} />
        </SpacedRow>
        <DialInput text={meter.lastReading?.value ?? ''} unit={meter.unit} />
      </Card>
      <Card>
        <ItemRow
          appearance={{ icon: 'calendar', tone: 'green' }}
          title={windowLabel}
          subtitle={t('meters.opensIn', { count: countDaysBetween(today, next.startDate) })}
        />
        <Calendar month={next.month} range={next} />
      </Card>
      <VerificationCallout meter={meter} />
    </ReadingLayout>
  );
}

export function ReadingScreen({
  navigation,
  route: { params },
}: StackScreenProps<'Reading'>): ReactNode {
  const t = useTranslation();
  const isResident = useAppMode() === 'resident';
  const { isOpen, current } = useReadingWindow();
  const query = useMeters(params.apartmentId);
  const queuedMeterIds = useQueueItems('reading', params.apartmentId)
    .filter((item) => !item.refusal)
    .map((item) => item.meterId);
  const meter = query.data?.find(({ id }) => id === params.meterId);
  const isAwaitingReading = (other: Meter): boolean =>
    other !== meter &&
    !queuedMeterIds.includes(other.id) &&
    ['due', 'rejected'].includes(getReportStatus(other, current.month));
  const nextMeter = isResident ? query.data?.find(isAwaitingReading) : undefined;

  function openNextMeter(): void {
    if (nextMeter) navigation.setParams({ meterId: nextMeter.id });
    else if (navigation.isFocused()) navigation.goBack();
  }

  if (meter && isResident && !isOpen) return <ClosedWindow meter={meter} />;
  return (
    <QueryScreen query={query} title={t('meters.reading')}>
      {() =>
        meter && (
          <ReadingEntry
            key={meter.id}
            meter={meter}
            nextMeter={nextMeter}
            onSubmitted={openNextMeter}
          />
        )
      }
    </QueryScreen>
  );
}
