import { type ApiError, isOpenPayment, type Payment, type PaymentInput } from '@podyezd/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { BALANCE_TOPICS, invalidateTopics } from '@/shared/api/queryClient';
import { isRefusal } from '@/shared/api/requestErrors';
import { cancelPayment, createPayment, fetchPayment } from '@/shared/services/paymentService';
import { createClientKey } from '@/shared/utils/clientKey';
import {
  addPaymentAttempt,
  removePaymentAttempt,
  updatePaymentAttempt,
  usePaymentAttemptStore,
  type PaymentAttempt,
} from '@/store/paymentAttemptStore';
import { PAYMENT_POLL_INTERVAL_MS } from './usePayments';
import { useCurrentUser } from './useScope';
import { useServerAction } from './useServerAction';

export function useOwnPaymentAttempts(): PaymentAttempt[] {
  const { id } = useCurrentUser();
  return usePaymentAttemptStore((state) => state.attempts).filter(
    (attempt) => attempt.userId === id,
  );
}

export function useStartPaymentAttempt(): (
  target: string,
  input: Omit<PaymentInput, 'idempotencyKey'>,
) => Promise<void> {
  const { id: userId } = useCurrentUser();
  return (target, input) =>
    addPaymentAttempt({
      userId,
      target,
      input: { ...input, idempotencyKey: createClientKey() },
      isDismissed: false,
    });
}

interface AttemptProgress {
  payment: Payment | undefined;
  /** The server's refusal to create the payment. */
  refusal: ApiError | null;
  cancelAttempt(): Promise<void>;
}

function isAttemptFinished(payment: Payment | undefined, error: unknown): boolean {
  return payment ? !isOpenPayment(payment) : isRefusal(error);
}

/** Creates the payment, repeating the request with its stored key if needed, and polls its status. */
export function useAttemptProgress(attempt: PaymentAttempt): AttemptProgress {
  const queryClient = useQueryClient();
  const queryKey = ['paymentAttempt', attempt.input.idempotencyKey];
  const { data: payment, error } = useQuery({
    queryKey,
    async queryFn() {
      const paymentId = queryClient.getQueryData<Payment>(queryKey)?.id;
      return paymentId ? fetchPayment(paymentId) : createPayment(attempt.input);
    },
    retry: false,
    staleTime: 0,
    enabled: ({ state }) => !isAttemptFinished(state.data, state.error),
    refetchInterval: PAYMENT_POLL_INTERVAL_MS,
  });
  const isFinished = isAttemptFinished(payment, error);

  useEffect(() => {
    if (isFinished) void invalidateTopics(queryClient, BALANCE_TOPICS);
  }, [isFinished, queryClient]);

  // Killing the app skips this cleanup, so the next start reopens the attempt.
  const leaveAttempt = useEffectEvent(() => {
    if (isFinished) removePaymentAttempt(attempt);
    else updatePaymentAttempt(attempt, { isDismissed: true });
  });
  useEffect(() => () => leaveAttempt(), []);

  const cancelAttempt = useServerAction(async () => {
    if (!payment) return;
    const result = await cancelPayment(payment.id);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, result);
  });

  return { payment, refusal: !payment && isRefusal(error) ? error : null, cancelAttempt };
}
