import {
  COMPANY_PAYMENT_FILTERS,
  type CompanyPayment,
  type CompanyPaymentFilter,
} from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { PaymentRow, PaymentStatusTag } from '@/features/payments/PaymentRow';
import { MasterDetail, useSelection } from '@/features/staff/office/MasterDetail';
import { TableHeader, TableRow, type TableColumn } from '@/features/staff/office/Table';
import { AccountPickerButton } from '@/features/staff/register/AccountPickerButton';
import { useAppNavigation } from '@/navigation/routes';
import { Button, ButtonRow, ChipGroup, EmptyState, ListScreen } from '@/shared/components/ui';
import { useLayout } from '@/shared/design/layout';
import { useInboxCounts } from '@/shared/hooks/useCompany';
import { useCompanyPayments } from '@/shared/hooks/useCompanyPayments';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { CompanyPaymentDetail } from './CompanyPaymentScreen';

function usePaymentColumns(): TableColumn<CompanyPayment>[] {
  const t = useTranslation();
  const { formatMoney, formatAddress, formatDatePattern } = useFormatters();
  return [
    {
      titleKey: 'common.date',
      flex: 2,
      renderCell: (payment) => formatDatePattern(payment.paidAt ?? payment.createdAt, 'dd.MM.yyyy'),
    },
    {
      titleKey: 'common.accountNumber',
      flex: 2.5,
      renderCell: (payment) => payment.apartment?.accountNumber ?? payment.statedAccountNumber,
    },
    {
      titleKey: 'common.address',
      flex: 4,
      renderCell: (payment) => payment.apartment && formatAddress(payment.apartment),
    },
    {
      titleKey: 'office.method',
      flex: 1.5,
      renderCell: (payment) => t(`payment.kind_${payment.kind}`),
    },
    {
      titleKey: 'office.status',
      flex: 3,
      renderCell: (payment) => <PaymentStatusTag payment={payment} />,
    },
    {
      titleKey: 'imports.field_amount',
      flex: 2.5,
      isNumeric: true,
      renderCell: (payment) => formatMoney(payment.amount),
    },
  ];
}

export function PaymentsScreen(): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { formatAddress } = useFormatters();
  const { isDesktop } = useLayout();
  const columns = usePaymentColumns();
  const hasProblems = Boolean(useInboxCounts().data?.paymentCount);
  const [filter, setFilter] = useState<CompanyPaymentFilter>(hasProblems ? 'problems' : 'all');
  const query = useCompanyPayments(filter);
  const { selectedId, selectItem } = useSelection('CompanyPayment', 'paymentId');
  const isTable = isDesktop && !selectedId;
  const footer = (
    <ButtonRow>
      <AccountPickerButton
        variant="secondary"
        label={t('office.enterPayment')}
        onSelect={(apartmentId) => navigation.navigate('BankPaymentEditor', { apartmentId })}
      />
      <Button
        label={t('imports.importFile')}
        onPress={() => navigation.navigate('Imports', { kind: 'payments' })}
      />
    </ButtonRow>
  );
  return (
    <MasterDetail isTable selectedId={selectedId} Detail={CompanyPaymentDetail}>
      <ListScreen
        isGrouped
        isWide
        isRoot={isDesktop}
        title={t('office.payments')}
        query={query}
        footer={footer}
        hero={
          <ChipGroup
            placement="header"
            label={t('common.filter')}
            options={COMPANY_PAYMENT_FILTERS}
            value={filter}
            getLabel={(option) => t(`office.filter_${option}`)}
            onChange={setFilter}
          />
        }
        emptyState={
          <EmptyState
            icon="card"
            title={t(filter === 'problems' ? 'office.nothingWaiting' : 'payment.empty')}
          />
        }
        renderItem={(payment) =>
          isTable ? (
            <TableRow columns={columns} item={payment} onPress={() => selectItem(payment.id)} />
          ) : (
            <PaymentRow
              payment={payment}
              title={payment.apartment ? formatAddress(payment.apartment) : undefined}
              onPress={() => selectItem(payment.id)}
            />
          )
        }
      >
        {isTable && <TableHeader columns={columns} className="px-4" />}
      </ListScreen>
    </MasterDetail>
  );
}
