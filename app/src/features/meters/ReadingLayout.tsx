import type { Meter } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { useAppNavigation } from '@/navigation/routes';
import { HeaderButton, Screen, SpacedRow, Stat, type ScreenProps } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { getMeterName } from './meterLabels';

export function ReadingLayout({
  meter,
  ...props
}: { meter: Meter } & Pick<ScreenProps, 'children' | 'footer'>): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate, formatQuantity } = useFormatters();
  const { id: meterId, apartmentId, lastReading } = meter;
  const hero = (
    <SpacedRow className="px-1">
      {lastReading && (
        <Stat
          color="onHeader"
          label={`${t('meters.previous')}, ${formatDate(lastReading.submittedAt)}`}
          value={formatQuantity(lastReading.value, meter.unit)}
        />
      )}
      <Stat
        color="onHeader"
        label={t('meters.meter')}
        value={t('common.number', { number: meter.serial })}
      />
    </SpacedRow>
  );
  return (
    <Screen
      {...props}
      hasOverlap
      title={getMeterName(t, meter)}
      hero={hero}
      headerRight={
        <HeaderButton
          icon="stats-chart"
          label={t('meters.history')}
          onPress={() => navigation.navigate('MeterHistory', { apartmentId, meterId })}
        />
      }
    />
  );
}
