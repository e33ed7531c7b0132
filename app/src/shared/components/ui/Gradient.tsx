import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/shared/design/theme';
import type { ColorName } from '@/shared/design/tokens';

interface GradientProps {
  from: ColorName;
  to: ColorName;
  isVertical?: boolean;
}

/** Fills its parent, which sets the shape with `overflow-hidden`. */
export function Gradient({ from, to, isVertical }: GradientProps): ReactNode {
  const palette = usePalette();
  return (
    <LinearGradient
      colors={[palette[from], palette[to]]}
      start={[0, 0]}
      end={isVertical ? [0, 1] : [1, 0]}
      style={StyleSheet.absoluteFill}
    />
  );
}
