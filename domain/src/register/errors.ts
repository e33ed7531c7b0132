export const registerErrorStatuses = {
  building_exists: 409,
  account_number_exists: 409,
  meter_exists: 409,
} as const;
