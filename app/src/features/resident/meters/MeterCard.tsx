import { getReportStatus, type Meter } from '@podyezd/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SERVICE_APPEARANCES } from '@/features/bills/serviceAppearance';
import { useOpenChat } from '@/features/chat/useOpenChat';
import { getMeterName, ReadingValue } from '@/features/meters/meterLabels';
import { VerificationCallout } from '@/features/meters/VerificationCallout';
import { useAppNavigation } from '@/navigation/routes';
import { QueueItemCallout } from '@/shared/components/QueueItemCallout';
import { Button, Callout, Card, IconTile, Tag, Text, Touchable } from '@/shared/components/ui';
import { useHasLargeText, useIsCompact } from '@/shared/design/layout';
import { useReadingWindow } from '@/shared/hooks/useClock';
import { useQueueItems } from '@/shared/hooks/useOfflineQueue';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { QueueItemOf } from '@/store/queueStore';

const STATUS_TAGS = {
  queued: { tone: 'info', icon: 'cloud-upload', labelKey: 'common.queued' },
  sent: { tone: 'success', icon: 'checkmark-circle', labelKey: 'meters.status_accepted' },
  pending: { tone: 'warning', icon: 'time', labelKey: 'meters.status_pending' },
  retired: { tone: 'neutral', icon: 'archive', labelKey: 'meters.retired' },
} as const;

function QueuedReading({ meter, item }: { meter: Meter; item: QueueItemOf<'reading'> }): ReactNode {
  const t = useTranslation();
  const { formatQuantity } = useFormatters();
  const openChat = useOpenChat(meter.apartmentId);
  const value = formatQuantity(item.input.value, meter.unit);
  return (
    <QueueItemCallout item={item} refusalTitle={t('meters.notAccepted', { value })}>
      {item.refusal && (
        <Button
          variant="text"
          label={t('meters.sendInChat')}
          onPress={() =>
            openChat(
              t('meters.refusedDraft', {
                meter: getMeterName(t, meter),
                serial: meter.serial,
                value,
              }),
            )
          }
        />
      )}
    </QueueItemCallout>
  );
}

export function MeterCard({ meter }: { meter: Meter }): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { formatDay } = useFormatters();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const { isOpen, current } = useReadingWindow();
  const queueItems = useQueueItems('reading', meter.apartmentId).filter(
    (item) => item.meterId === meter.id,
  );
  const queuedItem = queueItems.filter((item) => !item.refusal).at(-1);

  const name = getMeterName(t, meter);
  const params = { apartmentId: meter.apartmentId, meterId: meter.id };
  const status = queuedItem ? 'queued' : getReportStatus(meter, current.month);
  const reading = status === 'pending' ? meter.unacceptedReading : meter.lastReading;
  const value = queuedItem?.input.value ?? reading?.value;
  const details = [
    t('common.number', { number: meter.serial }),
    reading && !queuedItem && formatDay(reading.submittedAt),
  ];
  const actionLabel = t(isOpen ? 'meters.submit' : 'meters.dates');

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <Touchable
          accessibilityHint={t('meters.history')}
          onPress={() => navigation.navigate('MeterHistory', params)}
          className={clsx(
            'flex-1 flex-row items-center gap-3',
            hasLargeText ? 'min-w-full' : 'min-w-[55%]',
          )}
        >
          {!isCompact && <IconTile {...SERVICE_APPEARANCES[meter.type]} size={44} />}
          <View className="flex-1">
            <Text variant="bodyStrong">{name}</Text>
            {value ? (
              <ReadingValue value={value} unit={meter.unit} />
            ) : (
              <Text color="textSecondary">{t('meters.noReadings')}</Text>
            )}
            <Text variant="tiny" color="textMuted">
              {details.filter(Boolean).join(' · ')}
            </Text>
          </View>
        </Touchable>
        {status === 'due' || status === 'rejected' ? (
          <Button
            variant={isOpen ? 'primary' : 'secondary'}
            label={actionLabel}
            accessibilityLabel={`${actionLabel}: ${name}`}
            onPress={() => navigation.navigate('Reading', params)}
          />
        ) : (
          <Tag {...STATUS_TAGS[status]} label={t(STATUS_TAGS[status].labelKey)} />
        )}
      </View>
      {status === 'rejected' && (
        <Callout
          tone="danger"
          title={t('meters.status_rejected')}
          message={meter.unacceptedReading?.reviewReason ?? ''}
        />
      )}
      {queueItems.map((item) => (
        <QueuedReading key={item.input.clientKey} meter={meter} item={item} />
      ))}
      <VerificationCallout meter={meter} />
    </Card>
  );
}
