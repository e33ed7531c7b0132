import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { subscribeToResume } from '@/shared/api/connectivity';
import { OfflineQueue } from '@/shared/api/offlineQueue';
import { invalidateTopics, READING_TOPICS, REQUEST_TOPICS } from '@/shared/api/queryClient';
import { useQueueStore, type QueueItemOf, type Submission } from '@/store/queueStore';
import { requireProvided, useCurrentUser } from './useScope';

export const OfflineQueueContext = createContext<OfflineQueue | null>(null);

/** Creates the user's queue and flushes it at start and on every reconnect. */
export function useOfflineQueueRunner(userId: string): OfflineQueue {
  const queryClient = useQueryClient();
  const [queue] = useState(
    () =>
      new OfflineQueue(userId, ({ kind }) =>
        invalidateTopics(queryClient, kind === 'reading' ? READING_TOPICS : REQUEST_TOPICS),
      ),
  );

  useEffect(() => {
    void queue.flush();
    const unsubscribe = subscribeToResume(() => queue.flush());
    return () => {
      unsubscribe();
      queue.cancelRetry();
    };
  }, [queue]);
  return queue;
}

export function useOfflineQueue(): OfflineQueue {
  return requireProvided(useContext(OfflineQueueContext), 'OfflineQueueContext');
}

export function useQueueItems<Kind extends Submission['kind']>(
  kind: Kind,
  apartmentId: string,
): QueueItemOf<Kind>[] {
  const { id: userId } = useCurrentUser();
  return useQueueStore((state) => state.items).filter(
    (item): item is QueueItemOf<Kind> =>
      item.kind === kind && item.userId === userId && item.apartmentId === apartmentId,
  );
}

export function useUnsentItemCount(): number {
  const { id: userId } = useCurrentUser();
  return useQueueStore(
    (state) => state.items.filter((item) => item.userId === userId && !item.refusal).length,
  );
}
