import { normalizeSearchText, type Apartment } from '@podyezd/domain';

export function buildApartmentSearchText({
  addressText,
  number,
  accountNumber,
}: Omit<Apartment, 'id' | 'buildingId'>): string {
  // Callers often dictate an account number without its leading zeros.
  return normalizeSearchText(
    `${addressText} ${number} ${accountNumber} ${accountNumber.replace(/^0+(?=\d{4})/, '')}`,
  );
}
