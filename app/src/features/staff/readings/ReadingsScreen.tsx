import type { ReactNode } from 'react';
import { MasterDetail, useSelection } from '@/features/staff/office/MasterDetail';
import { useAppNavigation } from '@/navigation/routes';
import { Card, EmptyState, ItemRow, ListScreen } from '@/shared/components/ui';
import { useLayout } from '@/shared/design/layout';
import { useCompanyReadings } from '@/shared/hooks/useMeters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { CompanyReadingCard } from './CompanyReadingCard';
import { ReadingReview } from './ReadingReviewScreen';

export function ReadingsScreen(): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const query = useCompanyReadings();
  const { isDesktop } = useLayout();
  const { selectedId, selectItem } = useSelection('ReadingReview', 'readingId');
  return (
    <MasterDetail selectedId={selectedId} Detail={ReadingReview}>
      <ListScreen
        isRoot={isDesktop}
        title={t('office.readings')}
        query={query}
        emptyState={<EmptyState icon="speedometer" tone="blue" title={t('meters.noReadings')} />}
        renderItem={(reading) => (
          <CompanyReadingCard
            reading={reading}
            isSelected={reading.id === selectedId}
            onPress={() => selectItem(reading.id)}
          />
        )}
      >
        <Card>
          <ItemRow
            appearance={{ icon: 'stats-chart', tone: 'green' }}
            title={t('office.progress')}
            subtitle={t('office.progressHint')}
            onPress={() => navigation.navigate('ReadingProgress')}
          />
        </Card>
      </ListScreen>
    </MasterDetail>
  );
}
