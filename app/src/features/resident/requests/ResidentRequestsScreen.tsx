import type { RequestFilter } from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { CATEGORY_APPEARANCES } from '@/features/requests/requestAppearance';
import { RequestCard } from '@/features/requests/RequestCard';
import { RequestFilters } from '@/features/requests/RequestFilters';
import { ApartmentSwitcher } from '@/features/resident/linking/ApartmentSwitcher';
import { useAppNavigation } from '@/navigation/routes';
import { QueueItemCallout } from '@/shared/components/QueueItemCallout';
import { Button, Card, EmptyState, ItemRow, ListScreen, Tag, Text } from '@/shared/components/ui';
import { useQueueItems } from '@/shared/hooks/useOfflineQueue';
import { useApartmentRequests } from '@/shared/hooks/useRequests';
import { useCurrentApartment } from '@/shared/hooks/useScope';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { QueueItemOf } from '@/store/queueStore';

function QueuedRequestCard({ item }: { item: QueueItemOf<'request'> }): ReactNode {
  const t = useTranslation();
  const { category, description } = item.input;
  return (
    <Card>
      <ItemRow
        appearance={CATEGORY_APPEARANCES[category]}
        title={t(`requests.category_${category}`)}
      >
        {!item.refusal && <Tag tone="info" icon="cloud-upload" label={t('common.queued')} />}
      </ItemRow>
      <Text selectable>{description}</Text>
      <QueueItemCallout item={item} refusalTitle={t('errors.title')} />
    </Card>
  );
}

export function ResidentRequestsScreen(): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { id } = useCurrentApartment();
  const [filter, setFilter] = useState<RequestFilter>('all');
  const query = useApartmentRequests(id, filter);
  const queueItems = useQueueItems('request', id);
  return (
    <ListScreen
      isRoot
      title={t('requests.title')}
      query={query}
      headerRight={<ApartmentSwitcher />}
      hero={
        <RequestFilters
          options={['all', 'active', 'done', 'archive']}
          value={filter}
          onChange={setFilter}
        />
      }
      footer={
        <Button
          size="large"
          icon="add"
          label={t('requests.new')}
          onPress={() => navigation.navigate('NewRequest')}
        />
      }
      emptyState={
        <EmptyState
          icon="construct"
          tone="amber"
          title={t('requests.empty')}
          message={t('requests.emptyHint')}
        />
      }
      renderItem={(request) => <RequestCard request={request} />}
    >
      {queueItems.map((item) => (
        <QueuedRequestCard key={item.input.clientKey} item={item} />
      ))}
    </ListScreen>
  );
}
