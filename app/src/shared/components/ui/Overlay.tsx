import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { ThemeScope } from '@/shared/design/theme';
import { DURATIONS_MS } from '@/shared/design/tokens';

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** Also called by Android's back button and the Escape key. */
  onClose(): void;
}

export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  return (
    // The modal itself is not animated: iOS cannot present a picker while a modal is animating out.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      onRequestClose={onClose}
    >
      <Animated.View entering={FadeIn.duration(DURATIONS_MS.fade)} style={StyleSheet.absoluteFill}>
        <ThemeScope>{children}</ThemeScope>
      </Animated.View>
    </Modal>
  );
}
