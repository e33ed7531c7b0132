import type {
  ApartmentAccount,
  ApartmentInput,
  Building,
  MeterInput,
  MeterUpdate,
  Page,
  SearchQuery,
} from '@podyezd/domain';
import { fetchJson, sendRequest } from '@/shared/api/httpClient';

export function searchCompanyBuildings(query: SearchQuery): Promise<Page<Building>> {
  return fetchJson('/company/buildings', query);
}

export function createBuilding(addressText: string): Promise<Pick<Building, 'id'>> {
  return sendRequest('POST', '/company/buildings', { addressText });
}

export function renameBuilding(buildingId: string, addressText: string): Promise<void> {
  return sendRequest('PUT', `/company/buildings/${buildingId}`, { addressText });
}

export function searchAccounts(query: SearchQuery): Promise<Page<ApartmentAccount>> {
  return fetchJson('/company/apartments', query);
}

export function fetchAccount(apartmentId: string): Promise<ApartmentAccount> {
  return fetchJson(`/company/apartments/${apartmentId}`);
}

export function createApartment(input: ApartmentInput): Promise<ApartmentAccount> {
  return sendRequest('POST', '/company/apartments', input);
}

export function updateApartment(
  apartmentId: string,
  input: ApartmentInput,
): Promise<ApartmentAccount> {
  return sendRequest('PUT', `/company/apartments/${apartmentId}`, input);
}

export function createMeter(apartmentId: string, input: MeterInput): Promise<void> {
  return sendRequest('POST', `/company/apartments/${apartmentId}/meters`, input);
}

export function updateMeter(meterId: string, update: MeterUpdate): Promise<void> {
  return sendRequest('PUT', `/company/meters/${meterId}`, update);
}
