import type { ChargePeriod, Home } from '@podyezd/domain';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { AVAILABLE_OFFLINE, BALANCE_TOPICS } from '@/shared/api/queryClient';
import { fetchHome, fetchPeriods, saveBill, withdrawBill } from '@/shared/services/billService';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useResidentCacheOptions } from './useResidentCacheOptions';
import { useServerAction } from './useServerAction';

export function getHomeQueryOptions(apartmentId: string): UseQueryOptions<Home> {
  return {
    queryKey: ['home', apartmentId],
    queryFn: () => fetchHome(apartmentId),
    ...AVAILABLE_OFFLINE,
  };
}

export function useHome(apartmentId: string): UseQueryResult<Home> {
  return useQuery(getHomeQueryOptions(apartmentId));
}

export function usePeriods(apartmentId: string): PagedQuery<ChargePeriod> {
  return usePagedQuery(
    ['bills', apartmentId],
    (cursor) => fetchPeriods(apartmentId, cursor),
    useResidentCacheOptions(),
  );
}

export function useSaveBill(): typeof saveBill {
  return useServerAction(saveBill, BALANCE_TOPICS);
}

export function useWithdrawBill(): typeof withdrawBill {
  return useServerAction(withdrawBill, BALANCE_TOPICS);
}
