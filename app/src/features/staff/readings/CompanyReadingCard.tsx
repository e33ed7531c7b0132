import type { CompanyReading } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SERVICE_APPEARANCES } from '@/features/bills/serviceAppearance';
import { getMeterName, READING_APPEARANCES, ReadingValue } from '@/features/meters/meterLabels';
import { PhotoGallery } from '@/shared/components/photos/PhotoGallery';
import { Button, Caption, Card, Icon, ItemRow, SpacedRow, Tag, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

function ReadingStatusTag({
  reading: { needsReview, dialChange, status },
}: {
  reading: CompanyReading;
}): ReactNode {
  const t = useTranslation();
  if (!needsReview)
    return <Tag {...READING_APPEARANCES[status]} label={t(`meters.status_${status}`)} />;
  if (dialChange)
    return (
      <Tag tone="violet" icon="swap-horizontal" label={t(`meters.change_${dialChange.kind}`)} />
    );
  return <Tag tone="warning" icon="trending-up" label={t('office.spike')} />;
}

export function CompanyReadingCard({
  reading,
  isSelected,
  onPress,
}: {
  reading: CompanyReading;
  isSelected?: boolean;
  onPress?(): void;
}): ReactNode {
  const t = useTranslation();
  const { formatAddress, formatDay, formatQuantity } = useFormatters();
  const { meter, previousValue, photoUrl } = reading;
  return (
    <Card isSelected={isSelected}>
      <ItemRow
        appearance={SERVICE_APPEARANCES[meter.type]}
        title={getMeterName(t, meter)}
        subtitle={formatAddress(reading.apartment)}
        onPress={onPress}
      />
      <View className="flex-row items-center gap-2">
        <SpacedRow className="min-h-11 flex-1 content-center rounded-field bg-surfaceMuted px-3 py-2">
          {previousValue && (
            <>
              <Text color="textSecondary">{formatQuantity(previousValue, meter.unit)}</Text>
              <Icon name="arrow-forward" size={16} />
            </>
          )}
          <ReadingValue value={reading.value} unit={meter.unit} />
        </SpacedRow>
        {onPress && photoUrl && <PhotoGallery urls={[photoUrl]} thumbnailClassName="h-11 w-11" />}
      </View>
      <SpacedRow>
        <Caption>
          {[reading.submitterName, formatDay(reading.submittedAt)].filter(Boolean).join(' · ')}
        </Caption>
        <ReadingStatusTag reading={reading} />
      </SpacedRow>
      {onPress && reading.needsReview && <Button label={t('meters.review')} onPress={onPress} />}
    </Card>
  );
}
