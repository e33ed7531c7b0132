import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/shared/design/theme';
import { TONES } from '@/shared/design/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const DEFAULT_ICONS = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  neutral: 'time-outline',
} as const;

interface CalloutProps extends PropsWithChildren {
  tone: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  title?: string;
  message: string;
}

export function Callout({
  tone,
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  children,
}: CalloutProps): ReactNode {
  const { foreground, background } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className="flex-row gap-2.5 rounded-field p-3"
      style={{ backgroundColor: usePalette()[background] }}
    >
      <Icon name={icon} size={18} color={foreground} />
      <View className="flex-1 gap-0.5">
        {title && (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="small" color={foreground}>
          {message}
        </Text>
        {Boolean(children) && (
          <View className="-mb-2.5 -ml-1 -mt-1.5 flex-row flex-wrap gap-x-3">{children}</View>
        )}
      </View>
    </View>
  );
}
