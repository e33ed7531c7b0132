import type { Payment } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BillStatusTag } from '@/features/bills/billStatus';
import { PaymentFacts } from '@/features/payments/PaymentFacts';
import { Button, Card, Divider, FactRow, getUsableData, ItemRow } from '@/shared/components/ui';
import { useHome } from '@/shared/hooks/useBills';
import { useSaveReceipt } from '@/shared/hooks/usePayments';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

function BillBalanceRows({
  apartmentId,
  periodId,
}: {
  apartmentId: string;
  periodId: string | null;
}): ReactNode {
  const t = useTranslation();
  const { formatMoney, formatMonthName } = useFormatters();
  const home = getUsableData(useHome(apartmentId));
  if (!home?.bill || home.bill.id !== periodId) return null;
  return (
    <>
      <Divider />
      <FactRow
        label={t('payment.billFor', { month: formatMonthName(home.bill.period) })}
        value={<BillStatusTag status={home.bill.status} />}
      />
      <FactRow label={t('payment.remainder')} value={formatMoney(home.amountDue)} />
    </>
  );
}

export function ReceiptCard({ payment }: { payment: Payment }): ReactNode {
  const t = useTranslation();
  const { formatDatePattern } = useFormatters();
  const saveReceipt = useSaveReceipt();
  return (
    <>
      <Card isRaised>
        <ItemRow
          appearance={{ icon: 'receipt', tone: 'green' }}
          title={t('payment.receipt')}
          subtitle={formatDatePattern(payment.paidAt ?? payment.createdAt, 'd MMMM yyyy, HH:mm')}
        />
        <View className="-mx-6 -my-1 flex-row items-center gap-2">
          <View className="h-4 w-4 rounded-full bg-background" />
          <View className="flex-1">
            <Divider />
          </View>
          <View className="h-4 w-4 rounded-full bg-background" />
        </View>
        <PaymentFacts payment={payment} />
        {payment.apartment && (
          <BillBalanceRows apartmentId={payment.apartment.id} periodId={payment.periodId} />
        )}
      </Card>
      <Button
        variant="text"
        icon="share-outline"
        label={t('payment.shareReceipt')}
        onPress={() => saveReceipt(payment)}
      />
    </>
  );
}
