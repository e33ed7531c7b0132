import { BillScreen } from '@/features/bills/BillScreen';
import { MeterHistoryScreen } from '@/features/meters/MeterHistoryScreen';
import { ReadingScreen } from '@/features/meters/ReadingScreen';
import { NoticeScreen } from '@/features/notices/NoticeScreen';
import { NotificationSettingsScreen } from '@/features/profile/NotificationSettingsScreen';
import { ProfileScreen } from '@/features/profile/ProfileScreen';
import { SupportScreen } from '@/features/profile/SupportScreen';
import { RequestScreen } from '@/features/requests/RequestScreen';
import { Stack } from './routes';

export const PROFILE_SCREENS = (
  <>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="Support" component={SupportScreen} />
  </>
);

/** An apartment's records, which both its residents and staff open. */
export const APARTMENT_SCREENS = (
  <>
    <Stack.Screen name="Request" component={RequestScreen} />
    <Stack.Screen name="Notice" component={NoticeScreen} />
    <Stack.Screen name="Bill" component={BillScreen} />
    <Stack.Screen name="Reading" component={ReadingScreen} />
    <Stack.Screen name="MeterHistory" component={MeterHistoryScreen} />
  </>
);
