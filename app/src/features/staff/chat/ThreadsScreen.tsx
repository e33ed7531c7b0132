import type { ThreadPreview } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { MasterDetail, useSelection } from '@/features/staff/office/MasterDetail';
import { Card, CountBadge, EmptyState, ItemRow, ListScreen, Text } from '@/shared/components/ui';
import { useCompanyThreads } from '@/shared/hooks/useChat';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { truncateText } from '@/shared/utils/text';
import { ThreadDetail } from './ThreadScreen';

const MAX_PREVIEW_LENGTH = 70;

function ThreadRow({ thread }: { thread: ThreadPreview }): ReactNode {
  const t = useTranslation();
  const { formatAddress, formatDay } = useFormatters();
  const unreadCount = thread.lastSequence - thread.readSequences.staff;
  const text = thread.lastMessage.text.replace(/\s+/g, ' ') || t('photos.title');
  return (
    <ItemRow
      appearance={{ icon: 'chatbubble-ellipses', tone: unreadCount > 0 ? 'blue' : 'neutral' }}
      title={formatAddress(thread.apartment)}
      subtitle={truncateText(text, MAX_PREVIEW_LENGTH)}
    >
      <Text variant="tiny" color="textMuted">
        {formatDay(thread.lastMessage.createdAt)}
      </Text>
      <CountBadge count={unreadCount} />
    </ItemRow>
  );
}

export function ThreadsScreen(): ReactNode {
  const t = useTranslation();
  const query = useCompanyThreads();
  const { selectedId, selectItem } = useSelection('Thread', 'apartmentId');
  return (
    <MasterDetail selectedId={selectedId} Detail={ThreadDetail}>
      <ListScreen
        isRoot
        title={t('chat.title')}
        query={query}
        emptyState={
          <EmptyState
            icon="chatbubbles"
            tone="blue"
            title={t('chat.empty')}
            message={t('chat.noThreadsHint')}
          />
        }
        renderItem={(thread) => (
          <Card
            isSelected={thread.apartmentId === selectedId}
            onPress={() => selectItem(thread.apartmentId)}
          >
            <ThreadRow thread={thread} />
          </Card>
        )}
      />
    </MasterDetail>
  );
}
