import type { ImportPreview } from '@podyezd/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Caption,
  Card,
  Icon,
  ItemRow,
  Money,
  SpacedRow,
  SplitBar,
  Tag,
  Text,
} from '@/shared/components/ui';
import { useLayout, useHasLargeText } from '@/shared/design/layout';
import { usePalette } from '@/shared/design/theme';
import { TONES, type Tone } from '@/shared/design/tokens';
import type { MessageKey } from '@/shared/i18n/translate';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

const SERVICE_COLORS = ['chartGreen', 'chartRose', 'chartAmber', 'chartCyan'] as const;

interface SummaryProps {
  fileName: string;
  preview: ImportPreview;
  className?: string;
}

function CountTile({
  count,
  labelKey,
  tone,
}: {
  count: number;
  labelKey: MessageKey;
  tone: Tone;
}): ReactNode {
  const t = useTranslation();
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const { formatDecimal } = useFormatters();
  const { foreground, background } = TONES[count > 0 ? tone : 'neutral'];
  return (
    <View
      className={clsx(
        'flex-1 rounded-field px-3 py-2',
        hasLargeText ? 'min-w-full' : 'min-w-[120px]',
      )}
      style={{ backgroundColor: palette[background] }}
    >
      <Text variant="title" color={foreground}>
        {formatDecimal(count)}
      </Text>
      <Text variant="tiny" color={foreground}>
        {t(labelKey, { count })}
      </Text>
    </View>
  );
}

function ChangeTag({
  amount,
  previousAmount,
}: {
  amount: number;
  previousAmount?: number | null;
}): ReactNode {
  const t = useTranslation();
  const { formatDecimal } = useFormatters();
  if (!previousAmount) return null;
  const percent = ((amount - previousAmount) / Math.abs(previousAmount)) * 100;
  return (
    <Tag
      tone="neutral"
      icon={percent < 0 ? 'trending-down' : 'trending-up'}
      label={t('imports.change', {
        percent: `${percent > 0 ? '+' : ''}${formatDecimal(percent.toFixed(1))}`,
      })}
    />
  );
}

function TotalsCard({ preview, className }: Omit<SummaryProps, 'fileName'>): ReactNode {
  const t = useTranslation();
  const { formatMoney } = useFormatters();
  const { amount, charges } = preview;
  const serviceParts = charges?.largestServices.map((entry, index) => ({
    label: entry.service,
    valueText: formatMoney(entry.amount),
    weight: entry.amount,
    color: SERVICE_COLORS[index] ?? SERVICE_COLORS[0],
  }));
  return (
    <Card className={className}>
      {amount !== null && (
        <SpacedRow>
          <View className="shrink">
            <Text variant="smallStrong" color="textSecondary">
              {t('imports.total')}
            </Text>
            <Money amount={amount} />
          </View>
          <ChangeTag amount={amount} previousAmount={charges?.previousAmount} />
        </SpacedRow>
      )}
      {serviceParts && <SplitBar parts={serviceParts} />}
      <View className="flex-row flex-wrap gap-2">
        <CountTile count={preview.accountCount} labelKey="imports.accounts" tone="neutral" />
        <CountTile count={preview.validRowCount} labelKey="imports.validRows" tone="success" />
        <CountTile count={preview.warningCount} labelKey="imports.warnings" tone="warning" />
        <CountTile count={preview.errorCount} labelKey="imports.errors" tone="danger" />
      </View>
      <Caption>
        {t('imports.recordCounts', {
          newCount: preview.newRecordCount,
          existingCount: preview.existingRecordCount,
        })}
      </Caption>
    </Card>
  );
}

function ColumnsCard({ fileName, preview, className }: SummaryProps): ReactNode {
  const t = useTranslation();
  return (
    <Card className={className}>
      <ItemRow
        appearance={{ icon: 'document-text', tone: 'green' }}
        title={fileName}
        subtitle={t('imports.recognizedColumns')}
      />
      <View className="gap-1.5">
        {preview.columns.map(({ field, header, sample }) => (
          <View key={field} className="flex-row items-center gap-2">
            {header !== '' && (
              <>
                <Text
                  variant="tiny"
                  color="textSecondary"
                  className="w-[30%] rounded-lg bg-surfaceMuted px-2 py-1"
                >
                  {header}
                </Text>
                <Icon name="arrow-forward" size={14} />
              </>
            )}
            <Text variant="smallStrong">{t(`imports.field_${field}`)}</Text>
            <Caption numberOfLines={1} className="flex-1 text-right">
              {sample}
            </Caption>
          </View>
        ))}
      </View>
      {preview.ignoredHeaders.length > 0 && (
        <Caption>
          {t('imports.ignoredColumns', { headers: preview.ignoredHeaders.join(', ') })}
        </Caption>
      )}
    </Card>
  );
}

export function ImportSummary(props: SummaryProps): ReactNode {
  const { isDesktop } = useLayout();
  return (
    <View className={clsx('gap-3', isDesktop && 'flex-row')}>
      <TotalsCard {...props} className={clsx(isDesktop && 'flex-[3]')} />
      <ColumnsCard {...props} className={clsx(isDesktop && 'flex-[2]')} />
    </View>
  );
}
