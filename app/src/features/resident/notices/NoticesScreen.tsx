import type { ReactNode } from 'react';
import { NoNoticesState, NoticeCard } from '@/features/notices/NoticeRow';
import type { StackScreenProps } from '@/navigation/routes';
import { ListScreen } from '@/shared/components/ui';
import { useApartmentNotices } from '@/shared/hooks/useNotices';
import { useCurrentApartment } from '@/shared/hooks/useScope';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function NoticesScreen({ navigation }: StackScreenProps<'Notices'>): ReactNode {
  const t = useTranslation();
  const query = useApartmentNotices(useCurrentApartment().id);
  return (
    <ListScreen
      title={t('notices.title')}
      query={query}
      emptyState={<NoNoticesState />}
      renderItem={(notice) => (
        <NoticeCard
          notice={notice}
          onPress={() => navigation.navigate('Notice', { noticeId: notice.id })}
        />
      )}
    />
  );
}
