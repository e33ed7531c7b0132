import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { usePalette } from '@/shared/design/theme';
import type { ColorName } from '@/shared/design/tokens';

const VARIANT_CLASSES = {
  sum: 'text-sum font-bold tracking-tight',
  title: 'text-title font-bold',
  heading: 'text-heading font-bold',
  button: 'text-heading font-semibold',
  body: 'text-body font-normal',
  bodyStrong: 'text-body font-semibold',
  small: 'text-small font-normal',
  smallStrong: 'text-small font-semibold',
  tiny: 'text-tiny font-normal',
  tinyStrong: 'text-tiny font-semibold',
  chart: 'text-chart font-normal',
  chartStrong: 'text-chart font-bold',
};
type TextVariant = keyof typeof VARIANT_CLASSES;

/** Display sizes are already large; at 200% a single word would no longer fit on a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  sum: 1.1,
  title: 1.4,
  chart: 1.1,
  chartStrong: 1.1,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  className,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      className={clsx('min-w-0 shrink', VARIANT_CLASSES[variant], className)}
      style={[{ color: palette[color] }, style]}
    />
  );
}

export function Caption(props: TextProps): ReactNode {
  return <Text variant="small" color="textMuted" {...props} />;
}
