import type { PaymentStatus } from '@podyezd/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation, type StackScreenProps } from '@/navigation/routes';
import { ScreenFrame, useBottomInset } from '@/shared/components/ui';
import { useAsyncPress } from '@/shared/hooks/useAsyncPress';
import { useAttemptProgress, useOwnPaymentAttempts } from '@/shared/hooks/usePaymentAttempt';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { CardSheet } from '@/shared/platform/CardSheet';
import { playHaptic } from '@/shared/platform/haptics';
import { removePaymentAttempt, type PaymentAttempt } from '@/store/paymentAttemptStore';
import { selectApartment } from '@/store/sessionStore';
import { PaymentHistoryScreen } from './PaymentHistoryScreen';
import { PaymentOutcome, PaymentRefusal, PendingPayment } from './PaymentOutcome';

function AttemptProgress({ attempt }: { attempt: PaymentAttempt }): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const bottomInset = useBottomInset();
  const { payment, refusal, cancelAttempt } = useAttemptProgress(attempt);
  const status = payment?.status;

  // The sheet stays open while `processing`, because 3-D Secure runs inside it.
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [previousStatus, setPreviousStatus] = useState<PaymentStatus>();
  if (status !== previousStatus) {
    setPreviousStatus(status);
    if (status === 'created') setIsSheetOpen(true);
  }
  const sheetUrl = isSheetOpen ? payment?.sheetUrl : null;

  const { handlePress: closeSheet } = useAsyncPress(() =>
    cancelAttempt().finally(() => setIsSheetOpen(false)),
  );
  usePreventRemove(Boolean(sheetUrl), closeSheet);
  useEffect(() => {
    if (status === 'succeeded') playHaptic('success');
    if (status === 'failed') playHaptic('error');
  }, [status]);

  function retryPayment(): void {
    const { supplierPayload: payload, payeeName = '' } = attempt.input;
    removePaymentAttempt(attempt);
    if (payload) return navigation.replace('SupplierPayment', { payload, payeeName });
    selectApartment(attempt.target);
    navigation.replace('BillPayment');
  }

  if (refusal) return <PaymentRefusal refusal={refusal} onRetry={retryPayment} />;
  if (!payment) return <PendingPayment amount={attempt.input.amount} />;
  if (!sheetUrl) return <PaymentOutcome payment={payment} onRetry={retryPayment} />;
  return (
    <ScreenFrame title={t('payment.cardTitle')} onClose={closeSheet}>
      <View className="flex-1" style={{ paddingBottom: bottomInset }}>
        <CardSheet
          url={sheetUrl}
          title={t('payment.cardTitle')}
          onReturn={() => setIsSheetOpen(false)}
        />
      </View>
    </ScreenFrame>
  );
}

export function PaymentProgressScreen({ route }: StackScreenProps<'PaymentProgress'>): ReactNode {
  const attempts = useOwnPaymentAttempts();
  // Kept in state, because a retry removes the attempt before this screen has left.
  const [attempt] = useState(() => attempts.find(({ target }) => target === route.params?.target));
  return attempt ? <AttemptProgress attempt={attempt} /> : <PaymentHistoryScreen />;
}
