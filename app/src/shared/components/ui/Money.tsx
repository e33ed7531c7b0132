import { DECIMAL_SEPARATORS } from '@podyezd/domain';
import type { ReactNode } from 'react';
import type { ColorName } from '@/shared/design/tokens';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useLanguage } from '@/shared/i18n/useTranslation';
import { Text } from './Text';

const FRACTION_VARIANTS = { sum: 'title', title: 'heading' } as const;

/** A large amount with smaller kopecks. */
export function Money({
  amount,
  variant = 'sum',
  color,
}: {
  amount: number;
  variant?: 'sum' | 'title';
  color?: ColorName;
}): ReactNode {
  const text = useFormatters().formatMoney(amount);
  const fractionIndex = text.lastIndexOf(DECIMAL_SEPARATORS[useLanguage()]);
  return (
    <Text variant={variant} color={color}>
      {text.slice(0, fractionIndex)}
      <Text variant={FRACTION_VARIANTS[variant]} color={color}>
        {text.slice(fractionIndex)}
      </Text>
    </Text>
  );
}
