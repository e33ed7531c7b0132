export const accountErrorStatuses = {
  contact_invalid: 422,
  sms_not_configured: 422,
  code_incorrect: 422,
  code_expired: 422,
  code_delivery_failed: 503,
} as const;
