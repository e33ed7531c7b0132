import type {
  Assignee,
  Page,
  RequestEvent,
  RequestInput,
  RequestQuery,
  RequestTransition,
  ServiceRequest,
} from '@podyezd/domain';
import { fetchJson, sendRequest } from '@/shared/api/httpClient';

export function createRequest(input: RequestInput): Promise<ServiceRequest> {
  return sendRequest('POST', '/requests', input);
}

export function fetchApartmentRequests(
  apartmentId: string,
  query: RequestQuery,
): Promise<Page<ServiceRequest>> {
  return fetchJson(`/apartments/${apartmentId}/requests`, query);
}

export function fetchCompanyRequests(query: RequestQuery): Promise<Page<ServiceRequest>> {
  return fetchJson('/company/requests', query);
}

export function fetchAssignedRequests(query: RequestQuery): Promise<Page<ServiceRequest>> {
  return fetchJson('/assigned-requests', query);
}

export function fetchRequest(requestId: string): Promise<ServiceRequest> {
  return fetchJson(`/requests/${requestId}`);
}

export function fetchRequestEvents(
  requestId: string,
  cursor?: string,
): Promise<Page<RequestEvent>> {
  return fetchJson(`/requests/${requestId}/events`, { cursor });
}

export function addRequestComment(requestId: string, text: string): Promise<void> {
  return sendRequest('POST', `/requests/${requestId}/comments`, { text });
}

export function transitionRequest(
  { id, version }: ServiceRequest,
  transition: RequestTransition,
): Promise<ServiceRequest> {
  return sendRequest('POST', `/requests/${id}/transitions`, { ...transition, version });
}

export function fetchAssignees(cursor?: string): Promise<Page<Assignee>> {
  return fetchJson('/company/assignees', { cursor });
}
