import type { Payment, PaymentKind, PaymentProblem, PaymentStatus } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { useAppNavigation } from '@/navigation/routes';
import { ItemRow, Tag, Text, type Appearance } from '@/shared/components/ui';
import { useAppMode } from '@/shared/hooks/useScope';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

const KIND_APPEARANCES: Record<PaymentKind, Appearance> = {
  card: { icon: 'card', tone: 'green' },
  bank: { icon: 'wallet', tone: 'blue' },
  supplier: { icon: 'qr-code', tone: 'violet' },
};

const STATUS_APPEARANCES: Record<PaymentStatus | 'voided', Appearance> = {
  created: { icon: 'time', tone: 'warning' },
  processing: { icon: 'time', tone: 'warning' },
  succeeded: { icon: 'checkmark-circle', tone: 'success' },
  failed: { icon: 'close-circle', tone: 'danger' },
  voided: { icon: 'ban', tone: 'neutral' },
};

export function PaymentStatusTag({
  payment,
}: {
  payment: Payment & { problem?: PaymentProblem | null };
}): ReactNode {
  const t = useTranslation();
  if (payment.problem)
    return <Tag icon="warning" tone="danger" label={t(`payment.problem_${payment.problem}`)} />;
  const status = payment.voidedAt ? 'voided' : payment.status;
  return <Tag {...STATUS_APPEARANCES[status]} label={t(`payment.status_${status}`)} />;
}

export function PaymentRow({
  payment,
  title,
  onPress,
}: {
  payment: Payment;
  title?: string;
  onPress?(): void;
}): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney, formatDate } = useFormatters();
  const screenName = useAppMode() === 'staff' ? 'CompanyPayment' : 'Receipt';
  const method = `${t(`payment.kind_${payment.kind}`)}${payment.cardLast4 ? ` ••\u00a0${payment.cardLast4}` : ''}`;
  return (
    <ItemRow
      appearance={KIND_APPEARANCES[payment.kind]}
      title={title ?? method}
      subtitle={formatDate(payment.paidAt ?? payment.createdAt)}
      onPress={onPress ?? (() => navigation.navigate(screenName, { paymentId: payment.id }))}
    >
      <Text variant="bodyStrong">{formatMoney(payment.amount)}</Text>
      <PaymentStatusTag payment={payment} />
    </ItemRow>
  );
}
