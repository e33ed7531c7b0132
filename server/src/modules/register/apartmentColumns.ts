import { apartments, buildings } from './tables';

/** Selects an `Apartment`. Requires joins on `apartments` and `buildings`. */
export const apartmentColumns = {
  id: apartments.id,
  buildingId: apartments.buildingId,
  addressText: buildings.addressText,
  number: apartments.number,
  accountNumber: apartments.accountNumber,
};
