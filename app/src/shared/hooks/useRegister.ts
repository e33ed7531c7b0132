import type { ApartmentAccount, Building } from '@podyezd/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { BALANCE_TOPICS, READING_TOPICS } from '@/shared/api/queryClient';
import {
  createApartment,
  createBuilding,
  createMeter,
  fetchAccount,
  renameBuilding,
  searchAccounts,
  searchCompanyBuildings,
  updateApartment,
  updateMeter,
} from '@/shared/services/registerService';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useServerAction } from './useServerAction';

export function useCompanyBuildings(query: string): PagedQuery<Building> {
  return usePagedQuery(['register', 'buildings', query], (cursor) =>
    searchCompanyBuildings({ query, cursor }),
  );
}

export function useAccountSearch(query: string): PagedQuery<ApartmentAccount> {
  return usePagedQuery(
    ['register', 'search', query],
    (cursor) => searchAccounts({ query, cursor }),
    { staleTime: 0 },
  );
}

export function useApartmentAccount(apartmentId: string): UseQueryResult<ApartmentAccount> {
  return useQuery({
    queryKey: ['register', apartmentId],
    queryFn: () => fetchAccount(apartmentId),
    staleTime: 0,
  });
}

export function useCreateBuilding(): typeof createBuilding {
  return useServerAction(createBuilding, ['register']);
}

export function useRenameBuilding(): typeof renameBuilding {
  return useServerAction(renameBuilding, ['register']);
}

export function useCreateApartment(): typeof createApartment {
  return useServerAction(createApartment, BALANCE_TOPICS);
}

export function useUpdateApartment(): typeof updateApartment {
  return useServerAction(updateApartment, BALANCE_TOPICS);
}

export function useCreateMeter(): typeof createMeter {
  return useServerAction(createMeter, READING_TOPICS);
}

export function useUpdateMeter(): typeof updateMeter {
  return useServerAction(updateMeter, READING_TOPICS);
}
