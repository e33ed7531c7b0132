import { PRODUCT_NAMES } from '@podyezd/domain';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { usePalette } from '@/shared/design/theme';
import { useLanguage } from '@/shared/i18n/useTranslation';
import { subscribeToNotificationTaps } from '@/shared/platform/notifications';
import { LINKING, navigationRef, openPath } from './linking';

export function AppNavigationContainer({ children }: PropsWithChildren): ReactNode {
  const { background } = usePalette();
  const language = useLanguage();
  const [isReady, setIsReady] = useState(false);
  useEffect(() => (isReady ? subscribeToNotificationTaps(openPath) : undefined), [isReady]);
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={LINKING}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ formatter: () => PRODUCT_NAMES[language] }}
      onReady={() => setIsReady(true)}
    >
      {children}
    </NavigationContainer>
  );
}
