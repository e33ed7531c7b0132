import { clsx } from 'clsx';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/shared/design/theme';
import { SHADOWS } from '@/shared/design/tokens';
import type { PressHandler } from '@/shared/hooks/useAsyncPress';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** For a card that overlaps the header. */
  isRaised?: boolean;
  isSelected?: boolean;
  onPress?: PressHandler;
  className?: string;
}

export function Card({
  title,
  isRaised,
  isSelected,
  onPress,
  className,
  children,
}: CardProps): ReactNode {
  const palette = usePalette();
  const shadow = isRaised ? SHADOWS.raised : SHADOWS.card;
  const props = {
    className: clsx('gap-3 rounded-card bg-surface p-4', className),
    style: isSelected ? { boxShadow: `0 0 0 2px ${palette.link}` } : shadow,
    children: (
      <>
        {title && (
          <Text variant="heading" role="heading">
            {title}
          </Text>
        )}
        {children}
      </>
    ),
  };
  return onPress ? <Touchable {...props} onPress={onPress} /> : <View {...props} />;
}

export function Divider(): ReactNode {
  return <View className="h-px bg-divider" />;
}

/** A card that draws a divider between its children. */
export function CardList({ children, ...props }: CardProps): ReactNode {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Card {...props}>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

export function SectionHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="-mb-2 -mt-1 min-h-11 flex-row items-center justify-between gap-3 px-1">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
