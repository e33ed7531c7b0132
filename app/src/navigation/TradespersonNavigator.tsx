import type { ReactNode } from 'react';
import { RequestScreen } from '@/features/requests/RequestScreen';
import { JobsScreen } from '@/features/tradesperson/JobsScreen';
import { AppNavigationContainer } from './AppNavigationContainer';
import { SCREEN_OPTIONS, Stack } from './routes';
import { PROFILE_SCREENS } from './sharedScreens';

export function TradespersonNavigator(): ReactNode {
  return (
    <AppNavigationContainer>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Main" component={JobsScreen} />
        <Stack.Screen name="Request" component={RequestScreen} />
        {PROFILE_SCREENS}
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
