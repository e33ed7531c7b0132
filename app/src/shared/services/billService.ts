import type { BillInput, ChargePeriod, Home, Month, Page } from '@podyezd/domain';
import { fetchJson, sendRequest } from '@/shared/api/httpClient';

export function fetchHome(apartmentId: string): Promise<Home> {
  return fetchJson(`/apartments/${apartmentId}/home`);
}

export function fetchPeriods(apartmentId: string, cursor?: string): Promise<Page<ChargePeriod>> {
  return fetchJson(`/apartments/${apartmentId}/periods`, { cursor });
}

export function saveBill(apartmentId: string, month: Month, input: BillInput): Promise<void> {
  return sendRequest('PUT', `/company/apartments/${apartmentId}/periods/${month}`, input);
}

export function withdrawBill(periodId: string): Promise<void> {
  return sendRequest('DELETE', `/company/periods/${periodId}`);
}
