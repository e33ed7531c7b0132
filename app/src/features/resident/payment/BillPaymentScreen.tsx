import type { Home } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { EmptyState, FactRow, QueryScreen, Screen } from '@/shared/components/ui';
import { useHome } from '@/shared/hooks/useBills';
import { useCurrentApartment } from '@/shared/hooks/useScope';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { AmountScreen } from './AmountScreen';
import { BankDetailsCard } from './BankDetailsCard';

function BillPayment({
  home: { bill, amountDue, isCardPaymentAvailable },
}: {
  home: Home;
}): ReactNode {
  const t = useTranslation();
  const { formatMonth, formatMoney } = useFormatters();
  const { id, company, accountNumber } = useCurrentApartment();

  if (!bill)
    return (
      <Screen title={t('payment.title')}>
        <EmptyState icon="receipt" title={t('bills.empty')} message={t('bills.emptyHint')} />
      </Screen>
    );
  if (!isCardPaymentAvailable) {
    return (
      <Screen title={t('payment.title')}>
        <EmptyState
          icon="card"
          tone="amber"
          title={t('errors.card_payment_not_configured')}
          message={t(company.bankDetails ? 'payment.useBankDetails' : 'payment.usePaperBill')}
        />
        {company.bankDetails && (
          <BankDetailsCard details={company.bankDetails}>
            <FactRow label={t('payment.outstanding')} value={formatMoney(amountDue)} />
            <FactRow label={t('common.accountNumber')} value={accountNumber} />
            <FactRow label={t('payment.payee')} value={company.bankDetails.name} />
          </BankDetailsCard>
        )}
      </Screen>
    );
  }
  return (
    <AmountScreen
      target={id}
      targetInput={{ periodId: bill.id, shownOutstanding: amountDue }}
      payeeName={company.name}
      subtitle={`${formatMonth(bill.period)} · ${t('common.account', { number: accountNumber })}`}
      outstanding={amountDue}
      arrears={Math.min(amountDue, bill.carriedDebt + bill.penalties - bill.paid)}
    />
  );
}

export function BillPaymentScreen(): ReactNode {
  const t = useTranslation();
  const query = useHome(useCurrentApartment().id);
  return (
    <QueryScreen query={query} title={t('payment.title')}>
      {(home) => <BillPayment home={home} />}
    </QueryScreen>
  );
}
