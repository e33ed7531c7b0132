import { MAX_INBOX_COUNT } from '@podyezd/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/shared/design/theme';
import { TONES, type Tone } from '@/shared/design/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Tag({
  label,
  tone,
  icon,
}: {
  label: string;
  tone: Tone;
  icon?: IconName;
}): ReactNode {
  const { foreground, background } = TONES[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor: usePalette()[background] }}
    >
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="tinyStrong" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

export function formatCount(count: number): string {
  return count >= MAX_INBOX_COUNT ? `${MAX_INBOX_COUNT - 1}+` : String(count);
}

export function CountBadge({
  count,
  className,
}: {
  count?: number;
  className?: string;
}): ReactNode {
  if (!count) return null;
  return (
    <View
      className={clsx(
        'h-5 min-w-5 items-center justify-center rounded-full bg-badge px-1.5',
        className,
      )}
    >
      <Text variant="chartStrong" color="white">
        {formatCount(count)}
      </Text>
    </View>
  );
}
