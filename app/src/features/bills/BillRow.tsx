import { getOutstandingAmount, type ChargePeriod } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { useAppNavigation } from '@/navigation/routes';
import { Caption, ProgressBar, SpacedRow, Text, Touchable } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { BillStatusTag } from './billStatus';

export function BillRow({
  bill,
  nextBill,
}: {
  bill: ChargePeriod;
  nextBill?: ChargePeriod;
}): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney, formatMonth, formatMonthName } = useFormatters();
  const remainder = getOutstandingAmount(bill);
  return (
    <Touchable
      className="gap-1.5"
      onPress={() =>
        navigation.navigate('Bill', { apartmentId: bill.apartmentId, periodId: bill.id })
      }
    >
      <SpacedRow>
        <Text variant="bodyStrong">{formatMonth(bill.period)}</Text>
        <Text variant="bodyStrong">{formatMoney(bill.total)}</Text>
      </SpacedRow>
      <SpacedRow>
        <Caption>
          {t('bills.paid')} {formatMoney(bill.paid)}
          {bill.revisedAt && ` · ${t('bills.revised')}`}
        </Caption>
        <BillStatusTag status={bill.status} />
      </SpacedRow>
      {bill.status === 'partial' && (
        <ProgressBar fraction={bill.paid / bill.total} label={t('bills.paid')} />
      )}
      {nextBill && remainder > 0 && (
        <Text variant="tiny" color="textSecondary">
          {t('bills.carriedInto', {
            month: formatMonthName(nextBill.period),
            amount: formatMoney(remainder),
          })}
        </Text>
      )}
    </Touchable>
  );
}
