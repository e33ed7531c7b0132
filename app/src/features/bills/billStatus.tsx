import { countDaysBetween, type PeriodStatus, type PeriodSummary } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { Tag, type Appearance } from '@/shared/components/ui';
import { useToday } from '@/shared/hooks/useClock';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

const STATUS_APPEARANCES: Record<PeriodStatus, Appearance> = {
  unpaid: { icon: 'alert-circle', tone: 'danger' },
  partial: { icon: 'contrast', tone: 'warning' },
  paid: { icon: 'checkmark-circle', tone: 'success' },
};

export function BillStatusTag({ status }: { status: PeriodStatus }): ReactNode {
  const t = useTranslation();
  return <Tag {...STATUS_APPEARANCES[status]} label={t(`bills.status_${status}`)} />;
}

export function useDueText(): (bill: PeriodSummary) => string {
  const t = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const today = useToday();
  return ({ total, paid, dueDate }) => {
    if (paid > total) return t('bills.credit', { amount: formatMoney(paid - total) });
    if (paid === total) return t('bills.allPaid');
    const count = countDaysBetween(today, dueDate);
    const date = formatDate(dueDate);
    if (count < 0) return t('bills.overdue', { date });
    return `${t('bills.dueBy', { date })} · ${count === 0 ? t('common.today') : t('common.daysLeft', { count })}`;
  };
}
