import type {
  ApartmentLink,
  Building,
  LinkDecision,
  LinkInput,
  LinkedApartment,
  Page,
  SearchQuery,
} from '@podyezd/domain';
import { fetchJson, sendRequest } from '@/shared/api/httpClient';

export function fetchApartments(cursor?: string): Promise<Page<LinkedApartment>> {
  return fetchJson('/apartments', { cursor });
}

export function searchBuildings(query: SearchQuery): Promise<Page<Building>> {
  return fetchJson('/buildings', query);
}

export function fetchOwnLinks(cursor?: string): Promise<Page<ApartmentLink>> {
  return fetchJson('/links', { cursor });
}

export function requestLink(input: LinkInput): Promise<ApartmentLink> {
  return sendRequest('POST', '/links', input);
}

export function deleteLink(linkId: string): Promise<void> {
  return sendRequest('DELETE', `/links/${linkId}`);
}

export function fetchPendingLinks(cursor?: string): Promise<Page<ApartmentLink>> {
  return fetchJson('/company/links', { cursor });
}

export function fetchResidentLinks(
  apartmentId: string,
  cursor?: string,
): Promise<Page<ApartmentLink>> {
  return fetchJson(`/company/apartments/${apartmentId}/links`, { cursor });
}

export function decideLink(linkId: string, decision: LinkDecision): Promise<void> {
  return sendRequest('PUT', `/company/links/${linkId}`, decision);
}
