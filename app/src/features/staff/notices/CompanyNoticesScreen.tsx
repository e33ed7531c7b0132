import type { ReactNode } from 'react';
import { NoNoticesState, NoticeCard } from '@/features/notices/NoticeRow';
import { NoticeDetail } from '@/features/notices/NoticeScreen';
import { MasterDetail, useSelection } from '@/features/staff/office/MasterDetail';
import { useAppNavigation } from '@/navigation/routes';
import { Button, ListScreen } from '@/shared/components/ui';
import { useCompanyNotices } from '@/shared/hooks/useNotices';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function CompanyNoticesScreen(): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const query = useCompanyNotices();
  const { selectedId, selectItem } = useSelection('Notice', 'noticeId');
  return (
    <MasterDetail selectedId={selectedId} Detail={NoticeDetail}>
      <ListScreen
        isRoot
        title={t('notices.title')}
        query={query}
        footer={
          <Button
            size="large"
            icon="add"
            label={t('notices.new')}
            onPress={() => navigation.navigate('NoticeEditor')}
          />
        }
        emptyState={<NoNoticesState />}
        renderItem={(notice) => (
          <NoticeCard
            notice={notice}
            isSelected={notice.id === selectedId}
            onPress={() => selectItem(notice.id)}
          />
        )}
      />
    </MasterDetail>
  );
}
