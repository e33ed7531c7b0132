import { getOutstandingAmount, type ChargePeriod } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { useAppNavigation } from '@/navigation/routes';
import { Button, ButtonRow, type ButtonProps } from '@/shared/components/ui';
import { useWithdrawBill } from '@/shared/hooks/useBills';
import { useAppMode } from '@/shared/hooks/useScope';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { confirmAction } from '@/store/overlayStore';
import { selectApartment } from '@/store/sessionStore';

export function PayBillButton({
  bill,
  size,
}: { bill: ChargePeriod } & Pick<ButtonProps, 'size'>): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const outstanding = getOutstandingAmount(bill);
  const payLabel =
    size === 'large'
      ? t('payment.payAmount', { amount: formatMoney(outstanding) })
      : t('payment.pay');

  function openPayment(): void {
    selectApartment(bill.apartmentId);
    navigation.navigate('BillPayment');
  }
  return (
    <Button
      size={size}
      icon={size && 'card'}
      label={outstanding > 0 ? payLabel : t('payment.payAhead')}
      onPress={openPayment}
    />
  );
}

function StaffBillActions({
  bill: { id: periodId, apartmentId },
}: {
  bill: ChargePeriod;
}): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const withdrawBill = useWithdrawBill();

  async function confirmWithdrawal(): Promise<void> {
    if (
      !(await confirmAction({
        title: t('bills.withdrawTitle'),
        message: t('bills.withdrawHint'),
        label: t('common.withdraw'),
      }))
    )
      return;
    await withdrawBill(periodId);
    navigation.goBack();
  }
  return (
    <ButtonRow>
      <Button variant="danger" label={t('common.withdraw')} onPress={confirmWithdrawal} />
      <Button
        label={t('common.correct')}
        onPress={() => navigation.navigate('BillEditor', { apartmentId, periodId })}
      />
    </ButtonRow>
  );
}

export function BillActions({
  bill,
  newestBill,
}: {
  bill: ChargePeriod;
  newestBill: ChargePeriod;
}): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { formatMonthName } = useFormatters();
  const mode = useAppMode();
  if (mode === 'staff') return <StaffBillActions bill={bill} />;
  if (bill === newestBill) return <PayBillButton bill={bill} size="large" />;
  return (
    <Button
      size="large"
      label={t('bills.payInNewest', { month: formatMonthName(newestBill.period) })}
      onPress={() =>
        navigation.push('Bill', { apartmentId: bill.apartmentId, periodId: newestBill.id })
      }
    />
  );
}
