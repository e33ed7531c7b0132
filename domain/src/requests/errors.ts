export const requestErrorStatuses = {
  assignee_unavailable: 422,
  request_changed: 409,
} as const;
