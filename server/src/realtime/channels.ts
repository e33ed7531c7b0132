/** `staff:` is keyed by company id and reaches that company's staff. */
export type Channel = `${'user' | 'apartment' | 'building' | 'staff'}:${string}`;

export function getApartmentChannels(apartment: { id: string; companyId: string }): Channel[] {
  return [`apartment:${apartment.id}`, `staff:${apartment.companyId}`];
}
