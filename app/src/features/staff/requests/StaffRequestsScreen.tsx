import type { RequestFilter } from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { RequestCard } from '@/features/requests/RequestCard';
import { RequestFilters } from '@/features/requests/RequestFilters';
import { RequestDetail } from '@/features/requests/RequestScreen';
import { MasterDetail, useSelection } from '@/features/staff/office/MasterDetail';
import { EmptyState, ListScreen, SearchField } from '@/shared/components/ui';
import { useCompanyRequests } from '@/shared/hooks/useRequests';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function StaffRequestsScreen(): ReactNode {
  const t = useTranslation();
  const [filter, setFilter] = useState<RequestFilter>('active');
  const [search, setSearch] = useState('');
  const query = useCompanyRequests(search ? 'all' : filter, search);
  const { selectedId, selectItem } = useSelection('Request', 'requestId');
  return (
    <MasterDetail selectedId={selectedId} Detail={RequestDetail}>
      <ListScreen
        isRoot
        title={t('requests.title')}
        query={query}
        hero={
          <>
            <SearchField label={t('requests.search')} onSearch={setSearch} />
            {!search && (
              <RequestFilters
                options={['active', 'new', 'done', 'archive']}
                value={filter}
                onChange={setFilter}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="construct"
            tone="amber"
            title={t(search ? 'common.nothingFound' : 'requests.empty')}
          />
        }
        renderItem={(request) => (
          <RequestCard
            request={request}
            isSelected={request.id === selectedId}
            onSelect={selectItem}
          />
        )}
      />
    </MasterDetail>
  );
}
