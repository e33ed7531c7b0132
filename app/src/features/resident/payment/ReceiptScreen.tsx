import type { ReactNode } from 'react';
import type { StackScreenProps } from '@/navigation/routes';
import { QueryScreen } from '@/shared/components/ui';
import { usePayment } from '@/shared/hooks/usePayments';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { PaymentOutcome } from './PaymentOutcome';

export function ReceiptScreen({ route }: StackScreenProps<'Receipt'>): ReactNode {
  const t = useTranslation();
  const query = usePayment(route.params.paymentId);
  return (
    <QueryScreen query={query} title={t('payment.receipt')}>
      {(payment) => <PaymentOutcome payment={payment} />}
    </QueryScreen>
  );
}
