import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { invalidateTopics, type QueryTopic } from '@/shared/api/queryClient';

/**
 * Wraps a service call in a mutation that resolves after `topics` are refetched. They are refetched
 * after a failure too, because a conflict means that the cached data is stale.
 */
export function useServerAction<Args extends unknown[], Result>(
  callService: (...args: Args) => Promise<Result>,
  topics: QueryTopic[] = [],
): (...args: Args) => Promise<Result> {
  const queryClient = useQueryClient();
  const { mutateAsync } = useMutation({
    mutationFn: (args: Args) => callService(...args),
    onSuccess: () => invalidateTopics(queryClient, topics),
    onError: () => void invalidateTopics(queryClient, topics),
  });
  return useCallback((...args) => mutateAsync(args), [mutateAsync]);
}
