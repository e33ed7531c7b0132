import type { ReactNode } from 'react';
import { EmptyState, ListScreen } from '@/shared/components/ui';
import { usePendingLinks } from '@/shared/hooks/useLinks';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { LinkRequestCard } from './LinkRequestCard';

export function PendingLinksScreen(): ReactNode {
  const t = useTranslation();
  const query = usePendingLinks();
  return (
    <ListScreen
      title={t('office.linkRequests')}
      query={query}
      emptyState={<EmptyState icon="key" title={t('office.nothingWaiting')} />}
      renderItem={(link) => <LinkRequestCard link={link} />}
    />
  );
}
