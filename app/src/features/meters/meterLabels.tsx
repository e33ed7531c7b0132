import {
  DECIMAL_SEPARATORS,
  READING_DECIMALS,
  type MeterSummary,
  type MeterUnit,
  type ReadingStatus,
} from '@podyezd/domain';
import type { ReactNode } from 'react';
import { Caption, Text, type Appearance } from '@/shared/components/ui';
import type { Translate } from '@/shared/i18n/translate';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useLanguage, useTranslation } from '@/shared/i18n/useTranslation';

export const READING_APPEARANCES: Record<ReadingStatus, Appearance> = {
  accepted: { icon: 'checkmark', tone: 'green' },
  pending: { icon: 'time', tone: 'amber' },
  rejected: { icon: 'close', tone: 'danger' },
  withdrawn: { icon: 'arrow-undo', tone: 'neutral' },
};

export function getMeterName(t: Translate, { type, isSingleRate }: MeterSummary): string {
  return t(isSingleRate ? 'meters.electricity' : `meters.type_${type}`);
}

/** Water, gas and heat dials have three decimal digits; electricity is read in whole units. */
export function getDialDecimals(unit: MeterUnit): number {
  return unit === 'kWh' ? 0 : READING_DECIMALS;
}

/** A reading with its decimals in red, as on the dial. */
export function ReadingValue({ value, unit }: { value: string; unit: MeterUnit }): ReactNode {
  const t = useTranslation();
  const separator = DECIMAL_SEPARATORS[useLanguage()];
  const { formatDecimal } = useFormatters();
  const [integerPart = '', fractionPart = ''] = value.split('.');
  const paddedFraction = fractionPart.padEnd(getDialDecimals(unit), '0');
  return (
    <Text variant="heading">
      {formatDecimal(integerPart)}
      {paddedFraction !== '' && (
        <Text variant="heading" color="danger">
          {separator}
          {paddedFraction}
        </Text>
      )}
      <Caption>{`\u00a0${t(`meters.unit_${unit}`)}`}</Caption>
    </Text>
  );
}
