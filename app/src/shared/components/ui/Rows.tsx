import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText, useIsCompact } from '@/shared/design/layout';
import type { ColorName } from '@/shared/design/tokens';
import type { PressHandler } from '@/shared/hooks/useAsyncPress';
import { Icon, IconTile, type Appearance } from './Icon';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

/** Pushes its children to both edges, wrapping when they do not fit. */
export function SpacedRow({
  children,
  className,
}: PropsWithChildren<{ className?: string }>): ReactNode {
  return (
    <View
      className={clsx('flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1', className)}
    >
      {children}
    </View>
  );
}

interface ItemRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string | null;
  appearance?: Appearance;
  leading?: ReactNode;
  titleColor?: ColorName;
  onPress?: PressHandler;
  /** Defaults to true for a pressable row without children. */
  hasChevron?: boolean;
}

/** `children` are shown at the trailing edge. */
export function ItemRow({
  title,
  subtitle,
  appearance,
  leading,
  titleColor,
  onPress,
  children,
  hasChevron = Boolean(onPress && !children),
}: ItemRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const isIconHidden = useIsCompact() && Boolean(children);
  const className = 'min-h-11 flex-row items-center gap-3';
  const content = (
    <>
      {appearance && !isIconHidden ? <IconTile {...appearance} /> : leading}
      <View className="flex-1">
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
        {hasLargeText && <View className="items-start gap-1">{children}</View>}
      </View>
      {!hasLargeText && Boolean(children) && (
        <View className="max-w-[50%] items-end gap-1">{children}</View>
      )}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );
  return onPress ? (
    <Touchable className={className} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View className={className}>{content}</View>
  );
}

interface FactRowProps {
  label: string;
  /** The row is omitted when this is empty. */
  value: ReactNode;
  color?: ColorName;
}

export function FactRow({ label, value, color }: FactRowProps): ReactNode {
  if (!value) return null;
  return (
    <SpacedRow>
      <Text color="textSecondary">{label}</Text>
      {typeof value === 'string' ? (
        <Text variant="bodyStrong" color={color} selectable>
          {value}
        </Text>
      ) : (
        value
      )}
    </SpacedRow>
  );
}

interface StatProps extends PropsWithChildren {
  label: string;
  value: string;
  color?: ColorName;
  className?: string;
}

export function Stat({ label, value, color, className, children }: StatProps): ReactNode {
  return (
    <View className={clsx('shrink', className)}>
      <Caption color={color ?? 'textMuted'}>{label}</Caption>
      <Text variant="heading" color={color}>
        {value}
      </Text>
      {children}
    </View>
  );
}
