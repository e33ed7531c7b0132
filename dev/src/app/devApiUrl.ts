import Constants from 'expo-constants';

/** The dev server runs on the host from which Expo Go loaded the bundle. */
export function getDevApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}
