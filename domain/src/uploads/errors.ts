export const uploadErrorStatuses = {
  photo_unreadable: 422,
  photo_unavailable: 422,
} as const;
