import type { Page } from '@podyezd/domain';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { QueryTopic } from '@/shared/api/queryClient';

/** `data` holds the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

type PageFetcher<Item> = (cursor?: string) => Promise<Page<Item>>;

interface PagedQueryOptions {
  enabled?: boolean;
  gcTime?: number;
  staleTime?: number | 'static';
  refetchInterval?: number;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

export function usePagedQuery<Item>(
  queryKey: [QueryTopic, ...unknown[]],
  fetchPage: PageFetcher<Item>,
  options?: PagedQueryOptions,
): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
    select: flattenPages<Item>,
  });
}

export function loadNextPage(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
}

/** Loads further pages while `isIncomplete` holds. */
export function useMorePages(query: PagedQuery<unknown>, isIncomplete: boolean): void {
  useEffect(() => {
    if (isIncomplete && !query.isError && !query.isPaused) loadNextPage(query);
  }, [query, isIncomplete]);
}

/** For lists that are short by nature and are needed whole. */
export async function fetchAllPages<Item>(
  fetchPage: PageFetcher<Item>,
  cursor?: string,
): Promise<Item[]> {
  const { items, next } = await fetchPage(cursor);
  return next ? [...items, ...(await fetchAllPages(fetchPage, next))] : items;
}
