export const meterErrorStatuses = {
  reading_window_closed: 422,
  reading_lower_than_previous: 422,
  reading_lower_than_start: 422,
  final_value_lower_than_previous: 422,
  rollover_invalid: 422,
  spike_confirmation_required: 422,
  correction_reason_required: 422,
  reading_not_withdrawable: 422,
  meter_retired: 422,
  reading_pending: 409,
  reading_not_newest: 409,
} as const;
