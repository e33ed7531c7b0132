import { lazy, Suspense, type ReactNode } from 'react';
import { StartupScreen } from '@/features/auth/StartupScreen';
import { BillsScreen } from '@/features/resident/bills/BillsScreen';
import { ResidentChatScreen } from '@/features/resident/chat/ResidentChatScreen';
import { HomeScreen } from '@/features/resident/home/HomeScreen';
import { useReminders } from '@/features/resident/home/useReminders';
import { FirstLinkScreen, LinkApartmentScreen } from '@/features/resident/linking/LinkScreens';
import { MetersScreen } from '@/features/resident/meters/MetersScreen';
import { NoticesScreen } from '@/features/resident/notices/NoticesScreen';
import { BillPaymentScreen } from '@/features/resident/payment/BillPaymentScreen';
import { useResumePayment } from '@/features/resident/payment/OpenPayments';
import { PaymentHistoryScreen } from '@/features/resident/payment/PaymentHistoryScreen';
import { PaymentProgressScreen } from '@/features/resident/payment/PaymentProgressScreen';
import { ReceiptScreen } from '@/features/resident/payment/ReceiptScreen';
import { NewRequestScreen } from '@/features/resident/requests/NewRequestScreen';
import { ResidentRequestsScreen } from '@/features/resident/requests/ResidentRequestsScreen';
import { SupplierCodeScreen } from '@/features/resident/supplierQr/SupplierCodeScreen';
import { SupplierPaymentScreen } from '@/features/resident/supplierQr/SupplierPaymentScreen';
import { useHome, usePeriods } from '@/shared/hooks/useBills';
import { useApartments } from '@/shared/hooks/useLinks';
import { useMeters } from '@/shared/hooks/useMeters';
import { useApartmentNotices } from '@/shared/hooks/useNotices';
import { useApartmentPayments } from '@/shared/hooks/usePayments';
import { ApartmentContext, CompanyContext, useCurrentApartment } from '@/shared/hooks/useScope';
import { useSessionStore } from '@/store/sessionStore';
import { AppNavigationContainer } from './AppNavigationContainer';
import { SCREEN_OPTIONS, Stack, Tabs } from './routes';
import { APARTMENT_SCREENS, PROFILE_SCREENS } from './sharedScreens';
import { TabBar } from './TabBar';

// Split from the web bundle together with the camera and the QR decoder.
const LazyScanQrScreen = lazy(async () => ({
  default: (await import('@/features/resident/supplierQr/ScanQrScreen')).ScanQrScreen,
}));

function ResidentTabs(): ReactNode {
  const { id } = useCurrentApartment();
  const unreadCount = useHome(id).data?.unreadMessageCount;
  useResumePayment();
  return (
    <Tabs.Navigator
      screenOptions={SCREEN_OPTIONS}
      tabBar={(props) => <TabBar {...props} badgeCounts={{ Chat: unreadCount }} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Bills" component={BillsScreen} />
      <Tabs.Screen name="Meters" component={MetersScreen} />
      <Tabs.Screen name="Requests" component={ResidentRequestsScreen} />
      <Tabs.Screen name="Chat" component={ResidentChatScreen} />
    </Tabs.Navigator>
  );
}

/** Keeps an apartment's data cached and current even if its screens were never opened. */
function OfflineDataLoader({ apartmentId }: { apartmentId: string }): ReactNode {
  usePeriods(apartmentId);
  useApartmentPayments(apartmentId);
  useMeters(apartmentId);
  useApartmentNotices(apartmentId);
  return null;
}

export function ResidentNavigator(): ReactNode {
  const query = useApartments();
  const apartments = query.data;
  const selectedId = useSessionStore((state) => state.selectedApartmentId);
  useReminders(apartments);
  if (!apartments) return <StartupScreen query={query} />;

  const apartment = apartments.find(({ id }) => id === selectedId) ?? apartments[0];
  if (!apartment) {
    return (
      <AppNavigationContainer>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Main" component={FirstLinkScreen} />
          {PROFILE_SCREENS}
        </Stack.Navigator>
      </AppNavigationContainer>
    );
  }

  return (
    <ApartmentContext value={apartment}>
      <CompanyContext value={apartment.company}>
        {apartments.map(({ id }) => (
          <OfflineDataLoader key={id} apartmentId={id} />
        ))}
        <AppNavigationContainer>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            <Stack.Screen name="Main" component={ResidentTabs} />
            <Stack.Screen
              name="ScanQr"
              component={LazyScanQrScreen}
              layout={({ children }) => <Suspense>{children}</Suspense>}
            />
            <Stack.Screen name="LinkApartment" component={LinkApartmentScreen} />
            <Stack.Screen name="Notices" component={NoticesScreen} />
            <Stack.Screen name="NewRequest" component={NewRequestScreen} />
            <Stack.Screen name="BillPayment" component={BillPaymentScreen} />
            <Stack.Screen name="SupplierCode" component={SupplierCodeScreen} />
            <Stack.Screen name="SupplierPayment" component={SupplierPaymentScreen} />
            <Stack.Screen name="PaymentProgress" component={PaymentProgressScreen} />
            <Stack.Screen name="PaymentHistory" component={PaymentHistoryScreen} />
            <Stack.Screen name="Receipt" component={ReceiptScreen} />
            {APARTMENT_SCREENS}
            {PROFILE_SCREENS}
          </Stack.Navigator>
        </AppNavigationContainer>
      </CompanyContext>
    </ApartmentContext>
  );
}
