import { SECOND_MS } from '@podyezd/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { useSessionStore } from '@/store/sessionStore';
import { isRefusal } from './requestErrors';

/** The first element of every query key; invalidation works on whole topics. */
export type QueryTopic =
  | 'profile'
  | 'links'
  | 'home'
  | 'bills'
  | 'payments'
  | 'meters'
  | 'requests'
  | 'chat'
  | 'notices'
  | 'company'
  | 'inbox'
  | 'register'
  | 'imports';

export const BALANCE_TOPICS: QueryTopic[] = ['home', 'bills', 'payments', 'register', 'inbox'];
export const READING_TOPICS: QueryTopic[] = ['home', 'meters', 'inbox'];
export const REQUEST_TOPICS: QueryTopic[] = ['requests', 'inbox'];
export const NOTICE_TOPICS: QueryTopic[] = ['home', 'notices'];
export const CHAT_TOPICS: QueryTopic[] = ['home', 'chat', 'inbox'];
export const LINK_TOPICS: QueryTopic[] = ['links', 'inbox'];

/** Query options that keep the data on the device for offline use. */
export const AVAILABLE_OFFLINE = { gcTime: Infinity, meta: { isPersisted: true } };

const CACHE_KEY = 'podyezd.queryCache';

/** Increment when a cached response changes shape; the old cache is then discarded. */
const CACHE_VERSION = 1;
const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Socket events invalidate changed data, so it can be considered fresh for a while.
      queries: {
        staleTime: 60 * SECOND_MS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && !isRefusal(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
}

export async function invalidateTopics(
  queryClient: QueryClient,
  topics: QueryTopic[] | 'all',
): Promise<void> {
  const predicate = ({ queryKey }: Query): boolean =>
    topics === 'all' || topics.includes(queryKey[0] as QueryTopic);
  // Invalidation does not restart a query's first fetch, whose response may predate the change.
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}

export function createCachePersistence(
  userId: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const storage = {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    // Writes are throttled, so one can arrive after sign-out has deleted the cache.
    setItem: (key: string, value: string) =>
      useSessionStore.getState().user?.id === userId && AsyncStorage.setItem(key, value),
  };
  return {
    persister: createAsyncStoragePersister({ storage, key: CACHE_KEY }),
    buster: `${CACHE_VERSION}:${userId}`,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: AVAILABLE_OFFLINE } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
  };
}

export function deletePersistedCache(): Promise<void> {
  return AsyncStorage.removeItem(CACHE_KEY);
}
