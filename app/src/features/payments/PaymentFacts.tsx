import type { Payment } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { Callout, FactRow } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function PaymentFacts({ payment }: { payment: Payment }): ReactNode {
  const t = useTranslation();
  const { formatAddress } = useFormatters();
  const { apartment } = payment;
  return (
    <>
      {payment.voidReason && (
        <Callout tone="warning" title={t('payment.status_voided')} message={payment.voidReason} />
      )}
      <FactRow label={t('payment.payee')} value={payment.payeeName} />
      <FactRow label={t('common.address')} value={apartment && formatAddress(apartment)} />
      <FactRow label={t('common.accountNumber')} value={apartment?.accountNumber} />
      <FactRow label={t('payment.bankAccount')} value={!apartment && payment.payeeAccount} />
      <FactRow label={t('payment.purpose')} value={!apartment && payment.purpose} />
      <FactRow label={t('payment.payer')} value={payment.payerName} />
      <FactRow
        label={t('payment.kind_card')}
        value={payment.cardLast4 && `•••• ${payment.cardLast4}`}
      />
      <FactRow label={t('payment.reference')} value={payment.bankReference} />
      <FactRow label={t('payment.number')} value={String(payment.number)} />
    </>
  );
}
