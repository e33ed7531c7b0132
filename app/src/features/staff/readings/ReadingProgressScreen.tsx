import { useState, type ReactNode } from 'react';
import { useWindowLabel } from '@/features/meters/useWindowLabel';
import { useAppNavigation } from '@/navigation/routes';
import {
  Callout,
  Card,
  EmptyState,
  ItemRow,
  ListScreen,
  ProgressBar,
  SearchField,
} from '@/shared/components/ui';
import { useReadingWindow } from '@/shared/hooks/useClock';
import { useReadingProgress } from '@/shared/hooks/useMeters';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function ReadingProgressScreen(): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const windowLabel = useWindowLabel(useReadingWindow().current);
  const [search, setSearch] = useState('');
  const query = useReadingProgress(search);
  return (
    <ListScreen
      title={t('office.progress')}
      query={query}
      hero={<SearchField label={t('linking.search')} onSearch={setSearch} />}
      emptyState={<EmptyState icon="business" title={t('common.nothingFound')} />}
      renderItem={({ id, addressText, meterCount, reportedCount }) => (
        <Card onPress={() => navigation.navigate('UnreportedMeters', { buildingId: id })}>
          <ItemRow
            hasChevron
            appearance={{ icon: 'business', tone: 'green' }}
            title={addressText}
            subtitle={t('meters.progress', { sentCount: reportedCount, meterCount })}
          />
          <ProgressBar fraction={reportedCount / (meterCount || 1)} label={addressText} />
        </Card>
      )}
    >
      <Callout tone="info" icon="calendar" message={windowLabel} />
    </ListScreen>
  );
}
