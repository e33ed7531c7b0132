import type { SupplierCode } from '@podyezd/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card, FactRow } from '@/shared/components/ui';
import { useTranslation } from '@/shared/i18n/useTranslation';

type PayeeDetails = Pick<
  SupplierCode,
  'account' | 'bankName' | 'bic' | 'correspondentAccount' | 'taxId'
>;

export function BankDetailsCard({
  details,
  children,
}: PropsWithChildren<{ details: PayeeDetails }>): ReactNode {
  const t = useTranslation();
  return (
    <Card title={t('payment.bankDetails')}>
      {children}
      <FactRow label={t('payment.bankAccount')} value={details.account} />
      <FactRow label={t('payment.bankName')} value={details.bankName} />
      <FactRow label={t('payment.bic')} value={details.bic} />
      <FactRow label={t('payment.correspondentAccount')} value={details.correspondentAccount} />
      <FactRow label={t('payment.taxId')} value={details.taxId} />
    </Card>
  );
}
