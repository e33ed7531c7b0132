import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/shared/design/theme';
import { TONES, type ColorName, type Tone } from '@/shared/design/tokens';

export type IconName = ComponentProps<typeof Ionicons>['name'];

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

export function Icon({
  name,
  size = 20,
  color = 'textMuted',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactNode {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}

export function IconTile({ icon, tone, size = 40 }: Appearance & { size?: number }): ReactNode {
  const { foreground, background } = TONES[tone];
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.32,
        backgroundColor: usePalette()[background],
      }}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}
