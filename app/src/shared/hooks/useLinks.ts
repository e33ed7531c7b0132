import type { ApartmentLink, Building, LinkedApartment } from '@podyezd/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { AVAILABLE_OFFLINE, LINK_TOPICS } from '@/shared/api/queryClient';
import {
  decideLink,
  deleteLink,
  fetchApartments,
  fetchOwnLinks,
  fetchPendingLinks,
  fetchResidentLinks,
  requestLink,
  searchBuildings,
} from '@/shared/services/linkService';
import { fetchAllPages, usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useServerAction } from './useServerAction';

export function useApartments(): UseQueryResult<LinkedApartment[]> {
  return useQuery({
    queryKey: ['links', 'apartments'],
    queryFn: () => fetchAllPages(fetchApartments),
    ...AVAILABLE_OFFLINE,
  });
}

export function useOwnLinks(): UseQueryResult<ApartmentLink[]> {
  return useQuery({
    queryKey: ['links', 'own'],
    queryFn: () => fetchAllPages(fetchOwnLinks),
    ...AVAILABLE_OFFLINE,
  });
}

export function useBuildingSearch(query: string): PagedQuery<Building> {
  return usePagedQuery(['links', 'buildings', query], (cursor) =>
    searchBuildings({ query, cursor }),
  );
}

export function usePendingLinks(): PagedQuery<ApartmentLink> {
  return usePagedQuery(['links', 'pending'], fetchPendingLinks);
}

export function useResidentLinks(apartmentId: string): PagedQuery<ApartmentLink> {
  return usePagedQuery(['links', 'residents', apartmentId], (cursor) =>
    fetchResidentLinks(apartmentId, cursor),
  );
}

export function useRequestLink(): typeof requestLink {
  return useServerAction(requestLink, LINK_TOPICS);
}

export function useDeleteLink(): typeof deleteLink {
  return useServerAction(deleteLink, LINK_TOPICS);
}

export function useDecideLink(): typeof decideLink {
  return useServerAction(decideLink, LINK_TOPICS);
}
