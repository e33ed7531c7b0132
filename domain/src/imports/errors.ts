export const importErrorStatuses = {
  file_not_a_table: 422,
  import_has_errors: 422,
  import_confirmation_required: 422,
  import_state_conflict: 409,
} as const;
