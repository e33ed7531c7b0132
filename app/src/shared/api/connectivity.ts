import { SECOND_MS } from '@podyezd/domain';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Defines "online" as this server being reachable, and "focused" as the app being in the foreground. */
export function trackConnectivity(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
    reachabilityShortTimeout: 3 * SECOND_MS,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Null means that a probe is still running.
      if (isConnected === false) setOnline(false);
      else if (isInternetReachable !== null) setOnline(isInternetReachable !== false);
    }),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

/** Calls `listener` when the connection returns or the app comes to the foreground. */
export function subscribeToResume(listener: () => void): () => void {
  const unsubscribeFunctions = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isActive) => isActive && listener()),
  );
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
