import type { Notice, NoticeAudience, NoticeReach, Page } from '@podyezd/domain';
import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';
import { AVAILABLE_OFFLINE, NOTICE_TOPICS } from '@/shared/api/queryClient';
import {
  correctNotice,
  fetchApartmentNotices,
  fetchCompanyNotices,
  fetchNotice,
  fetchNoticeReach,
  publishNotice,
  withdrawNotice,
} from '@/shared/services/noticeService';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useServerAction } from './useServerAction';

export function useApartmentNotices(apartmentId: string): PagedQuery<Notice> {
  return usePagedQuery(
    ['notices', 'list', apartmentId],
    (cursor) => fetchApartmentNotices(apartmentId, cursor),
    AVAILABLE_OFFLINE,
  );
}

export function useCompanyNotices(): PagedQuery<Notice> {
  return usePagedQuery(['notices', 'list', 'company'], fetchCompanyNotices);
}

/** Starts from the cached lists, so a notice opens at once and offline. */
export function useNotice(noticeId: string): UseQueryResult<Notice> {
  const cachedLists = useQueryClient().getQueriesData<InfiniteData<Page<Notice>>>({
    queryKey: ['notices', 'list'],
  });
  const cachedNotices = cachedLists.flatMap(
    ([, list]) => list?.pages.flatMap((page) => page.items) ?? [],
  );
  return useQuery({
    queryKey: ['notices', noticeId],
    queryFn: () => fetchNotice(noticeId),
    placeholderData: cachedNotices.find((notice) => notice.id === noticeId),
  });
}

export function useNoticeReach({ buildingIds }: NoticeAudience): UseQueryResult<NoticeReach> {
  return useQuery({
    queryKey: ['notices', 'reach', buildingIds],
    queryFn: () => fetchNoticeReach({ buildingIds }),
    enabled: buildingIds?.length !== 0,
  });
}

export function usePublishNotice(): typeof publishNotice {
  return useServerAction(publishNotice, NOTICE_TOPICS);
}

export function useCorrectNotice(): typeof correctNotice {
  return useServerAction(correctNotice, NOTICE_TOPICS);
}

export function useWithdrawNotice(): typeof withdrawNotice {
  return useServerAction(withdrawNotice, NOTICE_TOPICS);
}
