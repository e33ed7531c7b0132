export const linkErrorStatuses = {
  apartment_details_mismatch: 422,
  link_already_decided: 409,
} as const;
