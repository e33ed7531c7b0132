import { BackHandler } from 'react-native';

/** Handles Android's back button outside a navigator. Returns an unsubscribe function. */
export function subscribeToBackButton(onBack: () => void): (() => void) | undefined {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
