import {
  calculateCost,
  getAverageConsumption,
  type Measurement,
  type Meter,
  type ReadingViolation,
} from '@podyezd/domain';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { Callout, Caption, Divider, FieldRow, Stat } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function ViolationCallout({ violation }: { violation: ReadingViolation }): ReactNode {
  const t = useTranslation();
  const isLower = violation === 'reading_lower_than_previous';
  return (
    <Callout
      tone="danger"
      title={t(`errors.${violation}`)}
      message={t(isLower ? 'meters.lowerHint' : 'meters.checkDigits')}
    />
  );
}

/** The consumption and its estimated cost, or the rule that the typed value breaks. */
export function MeasurementSummary({
  meter,
  measurement,
}: {
  meter: Meter;
  measurement: Measurement | null;
}): ReactNode {
  const t = useTranslation();
  const { formatQuantity, formatMoney, formatTariff } = useFormatters();
  const { unit, tariff, history } = meter;
  if (!measurement)
    return (
      <Caption className="text-center">
        {t(unit === 'kWh' ? 'meters.wholeDialHint' : 'meters.dialHint')}
      </Caption>
    );
  if (!measurement.ok) return <ViolationCallout violation={measurement.violation} />;
  if (measurement.consumption === null)
    return <Callout tone="info" message={t('meters.baselineHint')} />;

  const average = getAverageConsumption(history);
  return (
    <>
      <Divider />
      <FieldRow>
        <Stat label={t('meters.consumption')} value={formatQuantity(measurement.consumption, unit)}>
          {average && (
            <Caption>
              {t('meters.usually', {
                quantity: formatQuantity(new Big(average).prec(2).toFixed(), unit),
              })}
            </Caption>
          )}
        </Stat>
        {tariff !== null && (
          <Stat
            label={t('meters.estimatedCost')}
            value={formatMoney(calculateCost(tariff, measurement.consumption))}
          >
            <Caption>
              {formatTariff(tariff)} / {t(`meters.unit_${unit}`)}
            </Caption>
          </Stat>
        )}
      </FieldRow>
    </>
  );
}
