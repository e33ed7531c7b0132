import { PERIODS_PER_PAGE, type ChargePeriod, type Month } from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PayBillButton } from '@/features/bills/BillActions';
import { BillRow } from '@/features/bills/BillRow';
import { BillStatusTag, useDueText } from '@/features/bills/billStatus';
import { ApartmentSwitcher } from '@/features/resident/linking/ApartmentSwitcher';
import { useAppNavigation } from '@/navigation/routes';
import {
  Button,
  ButtonRow,
  Caption,
  Card,
  EmptyState,
  HeaderButton,
  ListScreen,
  Money,
  MonthBars,
  SectionHeader,
  SpacedRow,
  Stat,
  Text,
} from '@/shared/components/ui';
import { usePeriods } from '@/shared/hooks/useBills';
import { useCurrentApartment } from '@/shared/hooks/useScope';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

function CurrentBillCard({ bill }: { bill: ChargePeriod }): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { formatMonth, formatMoney } = useFormatters();
  const getDueText = useDueText();
  const details = [
    `${t('bills.paid')} ${formatMoney(bill.paid)}`,
    getDueText(bill),
    bill.revisedAt && t('bills.revised'),
  ];
  return (
    <Card isRaised>
      <SpacedRow>
        <Text variant="heading">{formatMonth(bill.period)}</Text>
        <BillStatusTag status={bill.status} />
      </SpacedRow>
      <View className="-mt-1 gap-1">
        <Money amount={bill.total} />
        <Caption>{details.filter(Boolean).join(' · ')}</Caption>
      </View>
      <ButtonRow>
        <PayBillButton bill={bill} />
        <Button
          variant="secondary"
          label={t('common.details')}
          onPress={() =>
            navigation.navigate('Bill', { apartmentId: bill.apartmentId, periodId: bill.id })
          }
        />
      </ButtonRow>
    </Card>
  );
}

function YearChartCard({ bills }: { bills: ChargePeriod[] }): ReactNode {
  const t = useTranslation();
  const { formatMoney, formatMonthName } = useFormatters();
  const [selectedMonth, setSelectedMonth] = useState<Month>();
  const yearBills = bills.slice(0, PERIODS_PER_PAGE).reverse();
  const selected = yearBills.find((bill) => bill.period === selectedMonth) ?? bills[0];
  if (!selected) return null;

  const average = Math.round(
    yearBills.reduce((sum, bill) => sum + bill.charged, 0) / yearBills.length,
  );
  return (
    <Card>
      <SpacedRow>
        <Stat
          label={t('bills.charged', { month: formatMonthName(selected.period) })}
          value={formatMoney(selected.charged)}
        />
        <Stat label={t('common.monthlyAverage')} value={formatMoney(average)} />
      </SpacedRow>
      <MonthBars
        bars={yearBills.map((bill) => ({
          month: bill.period,
          value: bill.charged,
          description: formatMoney(bill.charged),
        }))}
        selectedMonth={selected.period}
        onSelect={setSelectedMonth}
      />
    </Card>
  );
}

export function BillsScreen(): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const query = usePeriods(useCurrentApartment().id);
  const bills = query.data ?? [];
  const [currentBill, ...earlierBills] = bills;
  return (
    <ListScreen
      isRoot
      isGrouped
      hasOverlap
      title={t('bills.title')}
      query={query}
      items={earlierBills}
      headerRight={
        <>
          <HeaderButton
            icon="time-outline"
            label={t('payment.history')}
            onPress={() => navigation.navigate('PaymentHistory')}
          />
          <ApartmentSwitcher />
        </>
      }
      emptyState={
        !currentBill && (
          <EmptyState icon="receipt" title={t('bills.empty')} message={t('bills.emptyHint')} />
        )
      }
      renderItem={(bill, index) => <BillRow bill={bill} nextBill={bills[index]} />}
    >
      {currentBill && <CurrentBillCard bill={currentBill} />}
      {earlierBills.length > 0 && (
        <>
          <YearChartCard bills={bills} />
          <SectionHeader title={t('bills.earlier')} />
        </>
      )}
    </ListScreen>
  );
}
