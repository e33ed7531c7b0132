import { KOPECKS_PER_ROUBLE } from '../common';

const MIN_PAYMENT_AMOUNT = KOPECKS_PER_ROUBLE;
const MAX_ADVANCE_AMOUNT = 10_000 * KOPECKS_PER_ROUBLE;
const MAX_AMOUNT_WITHOUT_SUM = 500_000 * KOPECKS_PER_ROUBLE;

export interface PaymentLimits {
  min: number;
  max: number;
}

/** `outstanding` is null for a supplier code without a `Sum`. */
export function getPaymentLimits(outstanding: number | null): PaymentLimits {
  const max = outstanding === null ? MAX_AMOUNT_WITHOUT_SUM : outstanding + MAX_ADVANCE_AMOUNT;
  return { min: MIN_PAYMENT_AMOUNT, max };
}

export function isWithinLimits(amount: number, limits: PaymentLimits): boolean {
  return amount >= limits.min && amount <= limits.max;
}
