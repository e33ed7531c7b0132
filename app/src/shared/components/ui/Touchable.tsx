import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useAsyncPress, type PressHandler } from '@/shared/hooks/useAsyncPress';

export interface TouchableProps
  extends Omit<PressableProps, 'onPress' | 'style'>, Pick<ViewProps, 'style'> {
  onPress?: PressHandler;
}

const PRESSED_STYLE = { opacity: 0.8, transform: [{ scale: 0.97 }] };

export function Touchable({ onPress, style, ...props }: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const { isBusy, handlePress } = useAsyncPress(onPress);
  const pressedStyle = isMotionReduced ? { opacity: PRESSED_STYLE.opacity } : PRESSED_STYLE;
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      {...props}
      style={[style, isPressed && pressedStyle]}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
    />
  );
}
