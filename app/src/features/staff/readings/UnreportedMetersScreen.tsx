import type { ReactNode } from 'react';
import { SERVICE_APPEARANCES } from '@/features/bills/serviceAppearance';
import { getMeterName } from '@/features/meters/meterLabels';
import type { StackScreenProps } from '@/navigation/routes';
import { EmptyState, ItemRow, ListScreen } from '@/shared/components/ui';
import { useUnreportedMeters } from '@/shared/hooks/useMeters';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function UnreportedMetersScreen({
  navigation,
  route,
}: StackScreenProps<'UnreportedMeters'>): ReactNode {
  const t = useTranslation();
  const { formatAddress } = useFormatters();
  const query = useUnreportedMeters(route.params.buildingId);
  return (
    <ListScreen
      isGrouped
      title={t('office.unreported')}
      query={query}
      emptyState={<EmptyState icon="checkmark-done" title={t('office.allReported')} />}
      renderItem={(meter) => (
        <ItemRow
          appearance={SERVICE_APPEARANCES[meter.type]}
          title={formatAddress(meter.apartment)}
          subtitle={`${getMeterName(t, meter)} · ${t('common.number', { number: meter.serial })}`}
          onPress={() =>
            navigation.navigate('Reading', { apartmentId: meter.apartmentId, meterId: meter.id })
          }
        />
      )}
    />
  );
}
