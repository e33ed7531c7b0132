import type { Assignee, RequestEvent, RequestFilter, ServiceRequest } from '@podyezd/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { AVAILABLE_OFFLINE, REQUEST_TOPICS } from '@/shared/api/queryClient';
import {
  addRequestComment,
  fetchApartmentRequests,
  fetchAssignedRequests,
  fetchAssignees,
  fetchCompanyRequests,
  fetchRequest,
  fetchRequestEvents,
  transitionRequest,
} from '@/shared/services/requestService';
import { fetchAllPages, usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useResidentCacheOptions } from './useResidentCacheOptions';
import { useServerAction } from './useServerAction';

export function useApartmentRequests(
  apartmentId: string,
  filter: RequestFilter,
): PagedQuery<ServiceRequest> {
  return usePagedQuery(
    ['requests', 'apartment', apartmentId, filter],
    (cursor) => fetchApartmentRequests(apartmentId, { filter, cursor }),
    useResidentCacheOptions(),
  );
}

export function useCompanyRequests(filter: RequestFilter, query = ''): PagedQuery<ServiceRequest> {
  return usePagedQuery(['requests', 'company', filter, query], (cursor) =>
    fetchCompanyRequests({ filter, query, cursor }),
  );
}

export function useAssignedRequests(filter: RequestFilter): PagedQuery<ServiceRequest> {
  return usePagedQuery(
    ['requests', 'assigned', filter],
    (cursor) => fetchAssignedRequests({ filter, cursor }),
    AVAILABLE_OFFLINE,
  );
}

export function useRequest(requestId: string): UseQueryResult<ServiceRequest> {
  return useQuery({ queryKey: ['requests', requestId], queryFn: () => fetchRequest(requestId) });
}

export function useRequestEvents(requestId: string): UseQueryResult<RequestEvent[]> {
  return useQuery({
    queryKey: ['requests', requestId, 'events'],
    queryFn: () => fetchAllPages((cursor) => fetchRequestEvents(requestId, cursor)),
  });
}

export function useAssignees(): PagedQuery<Assignee> {
  return usePagedQuery(['requests', 'assignees'], fetchAssignees, { staleTime: 0 });
}

export function useTransitionRequest(): typeof transitionRequest {
  return useServerAction(transitionRequest, REQUEST_TOPICS);
}

export function useAddRequestComment(): typeof addRequestComment {
  return useServerAction(addRequestComment, REQUEST_TOPICS);
}
