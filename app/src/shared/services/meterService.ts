import type {
  BuildingProgress,
  CompanyReading,
  Meter,
  Page,
  Reading,
  ReadingApproval,
  ReadingInput,
  SearchQuery,
  UnreportedMeter,
} from '@podyezd/domain';
import { fetchJson, sendRequest } from '@/shared/api/httpClient';

export function fetchMeters(apartmentId: string, cursor?: string): Promise<Page<Meter>> {
  return fetchJson(`/apartments/${apartmentId}/meters`, { cursor });
}

export function fetchReadings(meterId: string, cursor?: string): Promise<Page<Reading>> {
  return fetchJson(`/meters/${meterId}/readings`, { cursor });
}

export function submitReading(meterId: string, input: ReadingInput): Promise<Reading> {
  return sendRequest('POST', `/meters/${meterId}/readings`, input);
}

export function withdrawReading(readingId: string): Promise<void> {
  return sendRequest('POST', `/readings/${readingId}/withdraw`);
}

export function enterStaffReading(meterId: string, input: ReadingInput): Promise<Reading> {
  return sendRequest('POST', `/company/meters/${meterId}/readings`, input);
}

export function fetchCompanyReadings(cursor?: string): Promise<Page<CompanyReading>> {
  return fetchJson('/company/readings', { cursor });
}

export function fetchCompanyReading(readingId: string): Promise<CompanyReading> {
  return fetchJson(`/company/readings/${readingId}`);
}

export function acceptReading(readingId: string, approval: ReadingApproval): Promise<void> {
  return sendRequest('POST', `/company/readings/${readingId}/accept`, approval);
}

export function rejectReading(readingId: string, reason: string): Promise<void> {
  return sendRequest('POST', `/company/readings/${readingId}/reject`, { reason });
}

export function fetchReadingProgress(query: SearchQuery): Promise<Page<BuildingProgress>> {
  return fetchJson('/company/reading-progress', query);
}

export function fetchUnreportedMeters(
  buildingId: string,
  cursor?: string,
): Promise<Page<UnreportedMeter>> {
  return fetchJson(`/company/buildings/${buildingId}/unreported-meters`, { cursor });
}
