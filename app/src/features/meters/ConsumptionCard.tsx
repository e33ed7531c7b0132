import {
  addMonths,
  getAverageConsumption,
  MONTHS_PER_YEAR,
  type Meter,
  type Month,
  type MonthlyConsumption,
} from '@podyezd/domain';
import Big from 'big.js';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  BarMarker,
  BarShape,
  Caption,
  Card,
  Divider,
  FactRow,
  MonthBars,
  SpacedRow,
  Stat,
  type MonthBar,
} from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function ConsumptionCard({ meter: { history, unit } }: { meter: Meter }): ReactNode {
  const t = useTranslation();
  const { formatQuantity, formatDecimal, formatMonth, formatMonthName } = useFormatters();
  const [selectedMonth, setSelectedMonth] = useState<Month>();
  const months = history.slice(-MONTHS_PER_YEAR);
  const selected = months.find(({ month }) => month === selectedMonth) ?? months.at(-1);
  const average = getAverageConsumption(history);
  if (!selected || average === null) return null;

  const yearEarlier = history.find(
    ({ month }) => month === addMonths(selected.month, -MONTHS_PER_YEAR),
  );
  const formatEntry = (entry: MonthlyConsumption): string =>
    `${entry.isEstimated ? '≈ ' : ''}${formatQuantity(entry.consumption, unit)}`;
  const bars = months.map((entry): MonthBar => {
    const value = Number(entry.consumption);
    const notes = [
      formatEntry(entry),
      entry.isEstimated && t('meters.estimated'),
      entry.hasReplacement && t('meters.replaced'),
    ];
    return {
      ...entry,
      value,
      hasMarker: entry.hasReplacement,
      shortText: formatDecimal(value.toFixed(value < 10 ? 1 : 0)),
      description: notes.filter(Boolean).join(', '),
    };
  });

  return (
    <Card>
      <SpacedRow>
        <Stat
          label={t('meters.consumptionFor', { month: formatMonthName(selected.month) })}
          value={formatEntry(selected)}
        />
        <Stat
          label={t('common.monthlyAverage')}
          value={formatQuantity(new Big(average).prec(3).toFixed(), unit)}
        />
      </SpacedRow>
      <MonthBars bars={bars} selectedMonth={selected.month} onSelect={setSelectedMonth} />
      {bars.some((bar) => bar.isEstimated || bar.hasMarker) && (
        <View className="flex-row flex-wrap items-center gap-1.5">
          <View className="h-4 w-4">
            <BarShape isEstimated />
          </View>
          <Caption className="mr-3">{t('meters.estimated')}</Caption>
          <BarMarker />
          <Caption>{t('meters.replaced')}</Caption>
        </View>
      )}
      {yearEarlier && (
        <>
          <Divider />
          <FactRow label={formatMonth(yearEarlier.month)} value={formatEntry(yearEarlier)} />
        </>
      )}
    </Card>
  );
}
