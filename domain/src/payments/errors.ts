export const paymentErrorStatuses = {
  amount_out_of_range: 422,
  card_payment_not_configured: 422,
  supplier_code_invalid: 422,
  supplier_code_is_own_bill: 422,
  payee_name_required: 422,
  apartment_link_required: 422,
  date_in_future: 422,
  idempotency_key_reused: 409,
  payment_in_progress: 409,
  outstanding_changed: 409,
  payment_state_conflict: 409,
  bank_reference_exists: 409,
} as const;
