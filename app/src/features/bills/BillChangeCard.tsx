import {
  CHANGE_CAUSES,
  explainBillChange,
  type ChargePeriod,
  type ServiceChange,
} from '@podyezd/domain';
import { Fragment, useState, type ReactNode } from 'react';
import { Card, Divider, Icon, ItemRow, SplitBar, Text, Touchable } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

const CAUSE_COLORS = {
  consumption: 'chartBlue',
  tariff: 'chartAmber',
  recalculation: 'chartViolet',
} as const;

function ServiceChangeRow({ change }: { change: ServiceChange }): ReactNode {
  const t = useTranslation();
  const { formatMoneyChange } = useFormatters();
  const causeTexts = CHANGE_CAUSES.filter((cause) => change[cause] !== 0).map(
    (cause) => `${t(`bills.cause_${cause}`)} ${formatMoneyChange(change[cause])}`,
  );
  return (
    <ItemRow
      title={change.service}
      subtitle={
        change.presence === 'both' ? causeTexts.join('\n') : t(`bills.line_${change.presence}`)
      }
    >
      <Text variant="bodyStrong">{formatMoneyChange(change.amount)}</Text>
    </ItemRow>
  );
}

export function BillChangeCard({
  bill,
  previous,
}: {
  bill: ChargePeriod;
  previous: ChargePeriod;
}): ReactNode {
  const t = useTranslation();
  const { formatMoney, formatMoneyChange, formatMonthName } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const change = explainBillChange(previous.lines, bill.lines);
  if (change.services.length === 0) return null;

  const parts = CHANGE_CAUSES.filter((cause) => change[cause] !== 0).map((cause) => ({
    label: t(`bills.cause_${cause}`),
    valueText: formatMoneyChange(change[cause]),
    weight: change[cause],
    color: CAUSE_COLORS[cause],
  }));
  const titleKey = change.amount > 0 ? 'bills.whyMore' : 'bills.whyLess';
  const title =
    change.amount === 0
      ? t('bills.whyDifferent')
      : t(titleKey, { amount: formatMoney(Math.abs(change.amount)) });
  return (
    <Card>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ItemRow
          title={title}
          subtitle={t('bills.comparedWith', { month: formatMonthName(previous.period) })}
        >
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
        </ItemRow>
      </Touchable>
      <SplitBar parts={parts} />
      {isExpanded &&
        change.services.map((service) => (
          <Fragment key={service.service}>
            <Divider />
            <ServiceChangeRow change={service} />
          </Fragment>
        ))}
    </Card>
  );
}
