import type { ReactNode } from 'react';
import { PaymentRow } from '@/features/payments/PaymentRow';
import { EmptyState, ListScreen } from '@/shared/components/ui';
import { usePaymentHistory } from '@/shared/hooks/usePayments';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function PaymentHistoryScreen(): ReactNode {
  const t = useTranslation();
  const { formatAddress } = useFormatters();
  const query = usePaymentHistory();
  return (
    <ListScreen
      isGrouped
      title={t('payment.history')}
      query={query}
      emptyState={
        <EmptyState icon="card" title={t('payment.empty')} message={t('payment.emptyHint')} />
      }
      renderItem={(payment) => (
        <PaymentRow
          payment={payment}
          title={payment.apartment ? formatAddress(payment.apartment) : payment.payeeName}
        />
      )}
    />
  );
}
