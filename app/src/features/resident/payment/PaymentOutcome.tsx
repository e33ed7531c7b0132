import {
  type ApiError,
  isOpenPayment,
  SECOND_MS,
  type ErrorCode,
  type Payment,
} from '@podyezd/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { useAppNavigation } from '@/navigation/routes';
import { Button, Callout, Card, ItemRow, Screen, Text } from '@/shared/components/ui';
import { getErrorMessage } from '@/shared/i18n/errorMessage';
import type { MessageKey } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { PaymentHero } from './PaymentHero';
import { ReceiptCard } from './ReceiptCard';

/** After this long without a final status, the user is told that they may leave. */
const UNCONFIRMED_AFTER_MS = 20 * SECOND_MS;

const REFUSAL_TITLE_KEYS: Partial<Record<ErrorCode, MessageKey>> = {
  outstanding_changed: 'payment.amountChanged',
  payment_in_progress: 'payment.beingPaid',
};

export function PendingPayment({ amount }: { amount: number }): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const [isDelayed, setIsDelayed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDelayed(true), UNCONFIRMED_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  const state = isDelayed ? 'unconfirmed' : 'processing';
  const footer = isDelayed ? (
    <Button
      size="large"
      variant="secondary"
      label={t('payment.checkLater')}
      onPress={navigation.goBack}
    />
  ) : (
    <Button size="large" isDisabled isBusy label={t('payment.status_processing')} />
  );
  return (
    <Screen
      hasOverlap
      hero={<PaymentHero outcome="pending" title={t(`payment.${state}`)} amount={amount} />}
      footer={footer}
    >
      <Card isRaised>
        <ItemRow
          appearance={{ icon: 'shield-checkmark', tone: 'blue' }}
          title={t('payment.noNeedToRepeat')}
          subtitle={t(`payment.${state}Hint`)}
        />
      </Card>
    </Screen>
  );
}

export function PaymentOutcome({
  payment,
  onRetry,
}: {
  payment: Payment;
  onRetry?(): void;
}): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { amount, failureReason, voidedAt } = payment;
  const doneButton = <Button size="large" label={t('common.done')} onPress={navigation.goBack} />;

  if (isOpenPayment(payment)) return <PendingPayment amount={amount} />;
  if (!failureReason) {
    const hero = (
      <PaymentHero
        outcome={voidedAt ? 'notice' : 'success'}
        title={t(voidedAt ? 'payment.status_voided' : 'payment.succeeded')}
        amount={amount}
      />
    );
    return (
      <Screen hasOverlap hero={hero} footer={doneButton}>
        <ReceiptCard payment={payment} />
      </Screen>
    );
  }

  const canRetry = onRetry && failureReason !== 'payee_unsupported';
  return (
    <Screen
      hasOverlap
      hero={
        <PaymentHero
          outcome="failure"
          title={t(failureReason === 'cancelled' ? 'payment.cancelled' : 'payment.failed')}
          amount={amount}
        />
      }
      footer={
        canRetry ? (
          <Button size="large" icon="refresh" label={t('common.retry')} onPress={onRetry} />
        ) : (
          doneButton
        )
      }
    >
      <Card isRaised>
        <ItemRow
          appearance={{ icon: 'card', tone: 'rose' }}
          title={t(`payment.reason_${failureReason}`)}
          subtitle={payment.payeeName}
        />
        <Callout tone="success" icon="shield-checkmark" message={t('payment.notCharged')} />
      </Card>
    </Screen>
  );
}

export function PaymentRefusal({
  refusal,
  onRetry,
}: {
  refusal: ApiError;
  onRetry(): void;
}): ReactNode {
  const t = useTranslation();
  const newOutstanding =
    refusal.code === 'outstanding_changed' ? Number(refusal.params.outstanding) : undefined;
  return (
    <Screen
      hasOverlap
      hero={
        <PaymentHero
          outcome="notice"
          title={t(REFUSAL_TITLE_KEYS[refusal.code] ?? 'payment.failed')}
          amount={newOutstanding}
        />
      }
      footer={
        <Button
          size="large"
          variant="secondary"
          label={t('payment.backToPayment')}
          onPress={onRetry}
        />
      }
    >
      <Card isRaised>
        <Text>{getErrorMessage(t, refusal)}</Text>
        <Callout tone="success" icon="shield-checkmark" message={t('payment.notCharged')} />
      </Card>
    </Screen>
  );
}
