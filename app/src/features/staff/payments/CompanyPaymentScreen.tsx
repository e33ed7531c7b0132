import type { CompanyPayment } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { PaymentFacts } from '@/features/payments/PaymentFacts';
import { PaymentStatusTag } from '@/features/payments/PaymentRow';
import { AccountPickerButton } from '@/features/staff/register/AccountPickerButton';
import type { StackScreenProps } from '@/navigation/routes';
import {
  Button,
  ButtonRow,
  Callout,
  Card,
  FactRow,
  ItemRow,
  Money,
  PagedRows,
  QueryScreen,
  Screen,
  SpacedRow,
} from '@/shared/components/ui';
import { useReasonPrompt } from '@/shared/forms/useReasonPrompt';
import {
  useAssignPayment,
  useCompanyPayment,
  usePaymentEvents,
  useSettlePayment,
  useVoidPayment,
} from '@/shared/hooks/useCompanyPayments';
import { useCurrentUser } from '@/shared/hooks/useScope';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

function PaymentActions({ payment }: { payment: CompanyPayment }): ReactNode {
  const t = useTranslation();
  const { formatMoney } = useFormatters();
  const { isAdmin } = useCurrentUser();
  const askForReason = useReasonPrompt();
  const assignPayment = useAssignPayment();
  const voidPayment = useVoidPayment();
  const settlePayment = useSettlePayment();
  const { id, apartment } = payment;
  const isCredited = payment.status === 'succeeded' && !payment.voidedAt;
  return (
    <ButtonRow>
      {isCredited && payment.kind !== 'supplier' && (
        <AccountPickerButton
          variant={apartment ? 'secondary' : 'primary'}
          label={t(apartment ? 'office.movePayment' : 'office.assignPayment')}
          onSelect={(apartmentId) => assignPayment(id, apartmentId)}
        />
      )}
      {isAdmin && isCredited && (
        <Button
          variant="danger"
          label={t('office.voidPayment')}
          onPress={() => askForReason(t('office.voidPayment'), (reason) => voidPayment(id, reason))}
        />
      )}
      {isAdmin && payment.problem === 'amount_mismatch' && (
        <Button
          label={t('office.settlePayment', { amount: formatMoney(payment.providerAmount ?? 0) })}
          onPress={() => settlePayment(id)}
        />
      )}
    </ButtonRow>
  );
}

export function CompanyPaymentDetail({ id }: { id: string }): ReactNode {
  const t = useTranslation();
  const { formatDayAndTime, formatMonth, formatMoney } = useFormatters();
  const query = useCompanyPayment(id);
  const events = usePaymentEvents(id);
  return (
    <QueryScreen query={query} title={t('office.payment')}>
      {(payment) => (
        <Screen hasOverlap query={query} title={t('office.payment')}>
          <Card isRaised>
            <SpacedRow>
              <Money amount={payment.amount} />
              <PaymentStatusTag payment={payment} />
            </SpacedRow>
            {payment.problem && (
              <Callout
                tone="warning"
                message={t(`office.hint_${payment.problem}`, {
                  account: payment.statedAccountNumber ?? '—',
                  amount: formatMoney(payment.providerAmount ?? 0),
                })}
              />
            )}
            <FactRow
              label={t('common.date')}
              value={formatDayAndTime(payment.paidAt ?? payment.createdAt)}
            />
            <FactRow
              label={t('common.reason')}
              value={payment.failureReason && t(`payment.reason_${payment.failureReason}`)}
            />
            <FactRow
              label={t('imports.field_period')}
              value={payment.period && formatMonth(payment.period)}
            />
            <PaymentFacts payment={payment} />
            <FactRow label={t('payment.reference')} value={payment.providerRef} />
          </Card>
          <PaymentActions payment={payment} />
          <Card title={t('office.auditTrail')}>
            <PagedRows
              query={events}
              emptyText={t('office.noActions')}
              renderItem={({ action, actorName, detail, at }) => (
                <ItemRow
                  title={`${t(`office.action_${action}`)} ${detail ?? ''}`}
                  subtitle={[actorName, formatDayAndTime(at)].filter(Boolean).join(' · ')}
                />
              )}
            />
          </Card>
        </Screen>
      )}
    </QueryScreen>
  );
}

export function CompanyPaymentScreen({ route }: StackScreenProps<'CompanyPayment'>): ReactNode {
  return <CompanyPaymentDetail id={route.params.paymentId} />;
}
