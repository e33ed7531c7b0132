import type { RequestFilter } from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { ProfileButton } from '@/features/profile/ProfileButton';
import { RequestCard } from '@/features/requests/RequestCard';
import { RequestFilters } from '@/features/requests/RequestFilters';
import { EmptyState, ListScreen } from '@/shared/components/ui';
import { useAssignedRequests } from '@/shared/hooks/useRequests';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { JobCard } from './JobCard';

export function JobsScreen(): ReactNode {
  const t = useTranslation();
  const [filter, setFilter] = useState<RequestFilter>('active');
  const query = useAssignedRequests(filter);
  return (
    <ListScreen
      isRoot
      title={t('requests.myJobs')}
      query={query}
      headerRight={<ProfileButton />}
      hero={
        <RequestFilters
          options={['active', 'done', 'archive']}
          value={filter}
          onChange={setFilter}
        />
      }
      emptyState={
        <EmptyState
          icon="checkmark-done"
          title={t('requests.empty')}
          message={t('requests.noJobsHint')}
        />
      }
      renderItem={(request) =>
        filter === 'active' ? <JobCard request={request} /> : <RequestCard request={request} />
      }
    />
  );
}
