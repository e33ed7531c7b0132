import type { ChatSide, ChatThread } from '@podyezd/domain';
import { useIsFocused } from '@react-navigation/native';
import { focusManager, type UseQueryResult } from '@tanstack/react-query';
import { clsx } from 'clsx';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { FlatList, ScrollView } from 'react-native';
import {
  EmptyState,
  getUsableData,
  QueryContent,
  QueryPlaceholder,
  Screen,
  ScreenFrame,
  useContentWidthClass,
  type HeaderBarProps,
} from '@/shared/components/ui';
import { useMarkThreadRead, useMessages } from '@/shared/hooks/useChat';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { loadNextPage } from '@/shared/hooks/usePagedQuery';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Composer } from './Composer';
import { MessageBubble } from './MessageBubble';

/** Marks the thread as read only while it is actually on screen. */
function useReadMark(thread: ChatThread, side: ChatSide, sequence: number): void {
  const markRead = useMarkThreadRead();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnline = useIsOnline();
  const shouldMark =
    useIsFocused() && isAppActive && isOnline && sequence > thread.readSequences[side];
  useEffect(() => {
    // A failure only leaves the unread badge in place.
    if (shouldMark) markRead(thread.id, { sequence, side }).catch(() => undefined);
  }, [shouldMark, markRead, thread.id, sequence, side]);
}

function MessageList({ thread, side }: { thread: ChatThread; side: ChatSide }): ReactNode {
  const t = useTranslation();
  const widthClass = useContentWidthClass(true);
  const { history, messages } = useMessages(thread.id);
  const otherSideReadSequence = thread.readSequences[side === 'staff' ? 'resident' : 'staff'];
  useReadMark(thread, side, messages[0]?.sequence ?? 0);

  if (messages.length === 0) {
    return (
      <ScrollView contentContainerClassName={clsx('pt-3', widthClass)}>
        <QueryContent query={history}>
          {() => (
            <EmptyState
              icon="chatbubbles"
              tone="blue"
              title={t('chat.empty')}
              message={side === 'resident' ? t('chat.emptyHint') : undefined}
            />
          )}
        </QueryContent>
      </ScrollView>
    );
  }
  return (
    <FlatList
      inverted
      tabIndex={0}
      data={messages}
      keyExtractor={(message) => message.id}
      windowSize={7}
      onEndReached={() => loadNextPage(history)}
      renderItem={({ item, index }) => (
        <MessageBubble
          message={item}
          isOutgoing={item.side === side}
          isRead={item.sequence <= otherSideReadSequence}
          previousTime={messages[index + 1]?.createdAt}
        />
      )}
    />
  );
}

export function Conversation({
  query,
  side,
  ...headerProps
}: { query: UseQueryResult<ChatThread>; side: ChatSide } & HeaderBarProps): ReactNode {
  const thread = getUsableData(query);
  if (!thread)
    return (
      <Screen {...headerProps}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  return (
    <ScreenFrame
      key={thread.id}
      {...headerProps}
      isWide
      query={query}
      footer={<Composer thread={thread} side={side} />}
    >
      <MessageList thread={thread} side={side} />
    </ScreenFrame>
  );
}
