import type { RecordEvent } from '@podyezd/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  BALANCE_TOPICS,
  CHAT_TOPICS,
  invalidateTopics,
  LINK_TOPICS,
  NOTICE_TOPICS,
  READING_TOPICS,
  REQUEST_TOPICS,
  type QueryTopic,
} from '@/shared/api/queryClient';
import { maintainSocket, subscribeToServerEvents } from '@/shared/api/socket';

const TOPICS_BY_EVENT: Record<RecordEvent['type'], QueryTopic[]> = {
  'message.new': CHAT_TOPICS,
  'message.read': CHAT_TOPICS,
  'request.updated': REQUEST_TOPICS,
  'notice.new': NOTICE_TOPICS,
  'notice.updated': NOTICE_TOPICS,
  'bills.updated': BALANCE_TOPICS,
  'payments.updated': BALANCE_TOPICS,
  'readings.updated': READING_TOPICS,
  'links.updated': LINK_TOPICS,
};

/** Staff of a large company receive bursts of events; each burst causes one refetch. */
const COALESCING_DELAY_MS = 150;

/** Keeps the socket open and refetches what its events say has changed. */
export function useLiveUpdates(token: string): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    const staleTopics = new Set<QueryTopic>();
    let isScheduled = false;

    function scheduleRefetch(): void {
      if (isScheduled || staleTopics.size === 0) return;
      isScheduled = true;
      setTimeout(async () => {
        const topics = [...staleTopics];
        staleTopics.clear();
        await invalidateTopics(queryClient, topics);
        isScheduled = false;
        scheduleRefetch();
      }, COALESCING_DELAY_MS);
    }

    return subscribeToServerEvents((event) => {
      if (event.type === 'heartbeat' || event.type === 'error') return;
      if (event.type === 'ready') return void invalidateTopics(queryClient, 'all');
      for (const topic of TOPICS_BY_EVENT[event.type]) staleTopics.add(topic);
      scheduleRefetch();
    });
  }, [queryClient]);

  useEffect(() => maintainSocket(token), [token]);
}
