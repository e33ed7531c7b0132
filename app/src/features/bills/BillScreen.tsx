import { getOutstandingAmount, sumAmounts, type ChargePeriod } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PaymentRow } from '@/features/payments/PaymentRow';
import type { StackScreenProps } from '@/navigation/routes';
import {
  Callout,
  CardList,
  Money,
  QueryScreen,
  Screen,
  SpacedRow,
  Text,
} from '@/shared/components/ui';
import { usePeriods } from '@/shared/hooks/useBills';
import { useMorePages, type PagedQuery } from '@/shared/hooks/usePagedQuery';
import { useApartmentPayments } from '@/shared/hooks/usePayments';
import { useAppMode } from '@/shared/hooks/useScope';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { BillActions } from './BillActions';
import { BillChangeCard } from './BillChangeCard';
import { BillLinesCard } from './BillLinesCard';
import { BillStatusTag } from './billStatus';

function BillPayments({ bill }: { bill: ChargePeriod }): ReactNode {
  const t = useTranslation();
  const query = useApartmentPayments(bill.apartmentId);
  const payments = query.data?.filter((payment) => payment.periodId === bill.id) ?? [];
  useMorePages(query, sumAmounts(payments.filter((payment) => !payment.voidedAt)) < bill.paid);
  return (
    <CardList title={t('payment.history')}>
      {payments.map((payment) => (
        <PaymentRow key={payment.id} payment={payment} />
      ))}
    </CardList>
  );
}

function BillDetail({
  bills,
  bill,
  query,
}: {
  bills: ChargePeriod[];
  bill: ChargePeriod;
  query: PagedQuery<ChargePeriod>;
}): ReactNode {
  const t = useTranslation();
  const mode = useAppMode();
  const { formatMonth, formatMonthName, formatDate, formatMoney } = useFormatters();
  const [newestBill = bill] = bills;
  const nextBill = bills[bills.indexOf(bill) - 1];
  const previousBill = bills[bills.indexOf(bill) + 1];
  const remainder = getOutstandingAmount(bill);
  const hasAction =
    mode === 'staff' || !nextBill || (remainder > 0 && newestBill.status !== 'paid');
  const hero = (
    <SpacedRow className="px-1">
      <Money amount={bill.total} color="onHeader" />
      <View className="items-center gap-1">
        <BillStatusTag status={bill.status} />
        <Text variant="tinyStrong" color="onHeader">
          {t('bills.dueBy', { date: formatDate(bill.dueDate) })}
        </Text>
      </View>
    </SpacedRow>
  );
  return (
    <Screen
      title={formatMonth(bill.period)}
      query={query}
      hero={hero}
      footer={hasAction && <BillActions bill={bill} newestBill={newestBill} />}
    >
      {bill.revisedAt && (
        <Callout
          tone="info"
          title={t('bills.revised')}
          message={t('bills.revisedOn', { date: formatDate(bill.revisedAt) })}
        />
      )}
      {nextBill && remainder > 0 && (
        <Callout
          tone="warning"
          icon="arrow-redo"
          message={t('bills.carriedInto', {
            month: formatMonthName(nextBill.period),
            amount: formatMoney(remainder),
          })}
        />
      )}
      {previousBill && <BillChangeCard bill={bill} previous={previousBill} />}
      <BillLinesCard bill={bill} />
      <BillPayments bill={bill} />
    </Screen>
  );
}

export function BillScreen({ route: { params } }: StackScreenProps<'Bill'>): ReactNode {
  const t = useTranslation();
  const query = usePeriods(params.apartmentId);
  const bill = query.data?.find(({ id }) => id === params.periodId);
  // The explanation also needs the preceding bill, which may be on the next page.
  useMorePages(query, !bill || bill === query.data?.at(-1));
  return (
    <QueryScreen query={query} title={t('bills.title')}>
      {(bills) => bill && <BillDetail bills={bills} bill={bill} query={query} />}
    </QueryScreen>
  );
}
