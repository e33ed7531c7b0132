import type { Company, CompanySettings, ExportQuery, InboxCounts } from '@podyezd/domain';
import { downloadFile, fetchJson, sendRequest } from '@/shared/api/httpClient';

export function fetchCompany(): Promise<Company> {
  return fetchJson('/company');
}

export function updateCompany(settings: CompanySettings): Promise<Company> {
  return sendRequest('PUT', '/company', settings);
}

export function fetchInboxCounts(): Promise<InboxCounts> {
  return fetchJson('/company/inbox');
}

export function downloadExport(query: ExportQuery): Promise<ArrayBuffer> {
  return downloadFile('/company/exports', query);
}
