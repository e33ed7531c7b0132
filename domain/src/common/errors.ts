export const commonErrorStatuses = {
  malformed_request: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  invalid_input: 422,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
} as const;
