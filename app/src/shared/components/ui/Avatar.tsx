import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/shared/design/theme';
import { TONES } from '@/shared/design/tokens';
import { Text } from './Text';

const AVATAR_TONES = ['cyan', 'violet', 'amber', 'green'] as const;

export function getInitials(name: string): string {
  return (
    name
      .split(/\s+/, 2)
      .map(([firstLetter]) => firstLetter)
      .join('')
      .toUpperCase() || '?'
  );
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const { foreground, background } =
    TONES[AVATAR_TONES[name.length % AVATAR_TONES.length] ?? 'cyan'];
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: usePalette()[background] }}
    >
      <Text
        variant={size > 44 ? 'heading' : 'smallStrong'}
        color={foreground}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
