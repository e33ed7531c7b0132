import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { openPath } from '@/navigation/linking';
import { SessionGate } from '@/navigation/SessionGate';
import { setAppServices, type AppServices } from '@/shared/api/appServices';
import { trackConnectivity } from '@/shared/api/connectivity';
import { DialogHost } from '@/shared/components/DialogHost';
import { ErrorBoundary } from '@/shared/components/ErrorBoundary';
import { ToastHost } from '@/shared/components/ToastHost';
import { FONTS } from '@/shared/design/fonts';
import { ColorSchemeProvider } from '@/shared/design/theme';
import { restoreStores } from '@/store/restoreStores';
import '../global.css';

function App(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [areStoresRestored, setAreStoresRestored] = useState(false);
  const isReady = areStoresRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreStores().then(() => setAreStoresRestored(true));
  }, []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ColorSchemeProvider>
          <StatusBar style="light" />
          <ErrorBoundary>
            <SessionGate />
          </ErrorBoundary>
          <ToastHost onOpenPath={openPath} />
          <DialogHost />
        </ColorSchemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function createApp(services: AppServices): ComponentType {
  setAppServices(services);
  trackConnectivity(services.apiUrl);
  void SplashScreen.preventAutoHideAsync();
  return App;
}
