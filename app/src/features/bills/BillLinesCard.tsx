import { getServiceKind, type ChargeLine, type ChargePeriod } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider, FactRow, IconTile, ItemRow, SpacedRow, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { SERVICE_APPEARANCES } from './serviceAppearance';

export function BillLinesCard({ bill }: { bill: ChargePeriod }): ReactNode {
  const t = useTranslation();
  const { formatMoney, formatTariff, formatDecimal, formatMonthName } = useFormatters();

  function describePricing({ tariff, volume, unit }: ChargeLine): string {
    const volumeText = volume && `${formatDecimal(volume)}\u00a0${unit ?? ''}`;
    return [tariff !== null && formatTariff(tariff), volumeText].filter(Boolean).join(' × ');
  }

  return (
    <Card>
      <View className="gap-1.5">
        {bill.lines.map((line) => (
          <ItemRow
            key={line.id}
            leading={<IconTile {...SERVICE_APPEARANCES[getServiceKind(line.service)]} size={34} />}
            title={line.service}
            subtitle={describePricing(line)}
          >
            <Text variant="bodyStrong">{formatMoney(line.amount)}</Text>
          </ItemRow>
        ))}
      </View>
      <Divider />
      <FactRow
        label={t('bills.charged', { month: formatMonthName(bill.period) })}
        value={formatMoney(bill.charged)}
      />
      <FactRow
        label={t(bill.carriedDebt < 0 ? 'bills.carriedCredit' : 'bills.carriedDebt')}
        value={bill.carriedDebt !== 0 && formatMoney(bill.carriedDebt)}
      />
      <FactRow
        label={t('bills.penalties')}
        value={bill.penalties !== 0 && formatMoney(bill.penalties)}
      />
      <SpacedRow>
        <Text variant="heading">{t('bills.total')}</Text>
        <Text variant="heading">{formatMoney(bill.total)}</Text>
      </SpacedRow>
      <FactRow
        label={t('bills.paid')}
        color="success"
        value={bill.paid !== 0 && formatMoney(bill.paid)}
      />
    </Card>
  );
}
