import type { PaymentInput } from '@podyezd/domain';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { getPersistOptions } from './persistence';

/** A payment whose final status the user has not seen yet. */
export interface PaymentAttempt {
  userId: string;
  /** The apartment id or the supplier payload; a user has one attempt per target. */
  target: string;
  input: PaymentInput;
  /** The user left the progress screen, so a restart does not reopen it. */
  isDismissed: boolean;
}

interface AttemptState {
  attempts: PaymentAttempt[];
}

export const usePaymentAttemptStore = create(
  persist(
    (): AttemptState => ({ attempts: [] }),
    getPersistOptions<AttemptState>('paymentAttempts', 1),
  ),
);

function isSameTarget(left: PaymentAttempt, right: PaymentAttempt): boolean {
  return left.userId === right.userId && left.target === right.target;
}

/** Keeps an existing attempt and its key, so a double tap pays once. Resolves once it is stored. */
export async function addPaymentAttempt(attempt: PaymentAttempt): Promise<void> {
  await usePaymentAttemptStore.setState(({ attempts }) => ({
    attempts: attempts.some((other) => isSameTarget(other, attempt))
      ? attempts
      : [...attempts, attempt],
  }));
}

export function updatePaymentAttempt(
  attempt: PaymentAttempt,
  changes: Partial<PaymentAttempt>,
): void {
  usePaymentAttemptStore.setState(({ attempts }) => ({
    attempts: attempts.map((other) =>
      other.input.idempotencyKey === attempt.input.idempotencyKey
        ? { ...other, ...changes }
        : other,
    ),
  }));
}

export function removePaymentAttempt(attempt: PaymentAttempt): void {
  usePaymentAttemptStore.setState(({ attempts }) => ({
    attempts: attempts.filter(
      (other) => other.input.idempotencyKey !== attempt.input.idempotencyKey,
    ),
  }));
}
