import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { BillEditorScreen } from '@/features/staff/charges/BillEditorScreen';
import { ThreadScreen } from '@/features/staff/chat/ThreadScreen';
import { ThreadsScreen } from '@/features/staff/chat/ThreadsScreen';
import { CompanySettingsScreen } from '@/features/staff/company/CompanySettingsScreen';
import { ExportsScreen } from '@/features/staff/company/ExportsScreen';
import { TeamScreen } from '@/features/staff/company/TeamScreen';
import { ImportScreen } from '@/features/staff/imports/ImportScreen';
import { ImportsScreen } from '@/features/staff/imports/ImportsScreen';
import { InboxScreen } from '@/features/staff/inbox/InboxScreen';
import { PendingLinksScreen } from '@/features/staff/inbox/PendingLinksScreen';
import { CompanyNoticesScreen } from '@/features/staff/notices/CompanyNoticesScreen';
import { NoticeEditorScreen } from '@/features/staff/notices/NoticeEditorScreen';
import { OfficeScreen } from '@/features/staff/office/OfficeScreen';
import { useStaffBadgeCounts } from '@/features/staff/office/sections';
import { BankPaymentEditorScreen } from '@/features/staff/payments/BankPaymentEditorScreen';
import { CompanyPaymentScreen } from '@/features/staff/payments/CompanyPaymentScreen';
import { PaymentsScreen } from '@/features/staff/payments/PaymentsScreen';
import { ReadingProgressScreen } from '@/features/staff/readings/ReadingProgressScreen';
import { ReadingReviewScreen } from '@/features/staff/readings/ReadingReviewScreen';
import { ReadingsScreen } from '@/features/staff/readings/ReadingsScreen';
import { UnreportedMetersScreen } from '@/features/staff/readings/UnreportedMetersScreen';
import { AccountScreen } from '@/features/staff/register/AccountScreen';
import { ApartmentEditorScreen } from '@/features/staff/register/ApartmentEditorScreen';
import { BuildingsScreen } from '@/features/staff/register/BuildingsScreen';
import { MeterEditorScreen } from '@/features/staff/register/MeterEditorScreen';
import { RegisterScreen } from '@/features/staff/register/RegisterScreen';
import { StaffRequestsScreen } from '@/features/staff/requests/StaffRequestsScreen';
import { DESKTOP_LAYOUT, LayoutContext, PHONE_LAYOUT, useLayout } from '@/shared/design/layout';
import { ThemeScope } from '@/shared/design/theme';
import { DESKTOP_MIN_WIDTH } from '@/shared/design/tokens';
import { AppNavigationContainer } from './AppNavigationContainer';
import { SCREEN_OPTIONS, Stack, Tabs } from './routes';
import { APARTMENT_SCREENS, PROFILE_SCREENS } from './sharedScreens';
import { SideRail } from './SideRail';
import { TabBar } from './TabBar';

function StaffTabs(): ReactNode {
  const { isDesktop } = useLayout();
  const badgeCounts = useStaffBadgeCounts();
  return (
    <Tabs.Navigator
      screenOptions={SCREEN_OPTIONS}
      tabBar={(props) => !isDesktop && <TabBar {...props} badgeCounts={badgeCounts} />}
    >
      <Tabs.Screen name="Inbox" component={InboxScreen} />
      <Tabs.Screen name="Requests" component={StaffRequestsScreen} />
      <Tabs.Screen name="Chat" component={ThreadsScreen} />
      <Tabs.Screen name="CompanyNotices" component={CompanyNoticesScreen} />
    </Tabs.Navigator>
  );
}

export function StaffNavigator(): ReactNode {
  const isDesktop = useWindowDimensions().width >= DESKTOP_MIN_WIDTH;
  return (
    <AppNavigationContainer>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        layout={({ children, state }) => (
          <View className="flex-1 flex-row bg-background">
            {isDesktop && <SideRail state={state} />}
            <LayoutContext value={isDesktop ? DESKTOP_LAYOUT : PHONE_LAYOUT}>
              <ThemeScope>{children}</ThemeScope>
            </LayoutContext>
          </View>
        )}
      >
        <Stack.Screen name="Main" component={StaffTabs} />
        <Stack.Screen name="Office" component={OfficeScreen} />
        <Stack.Screen name="PendingLinks" component={PendingLinksScreen} />
        <Stack.Screen name="Thread" component={ThreadScreen} />
        <Stack.Screen name="NoticeEditor" component={NoticeEditorScreen} />
        <Stack.Screen name="Register" component={RegisterScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Buildings" component={BuildingsScreen} />
        <Stack.Screen name="ApartmentEditor" component={ApartmentEditorScreen} />
        <Stack.Screen name="MeterEditor" component={MeterEditorScreen} />
        <Stack.Screen name="BillEditor" component={BillEditorScreen} />
        <Stack.Screen name="Readings" component={ReadingsScreen} />
        <Stack.Screen name="ReadingReview" component={ReadingReviewScreen} />
        <Stack.Screen name="ReadingProgress" component={ReadingProgressScreen} />
        <Stack.Screen name="UnreportedMeters" component={UnreportedMetersScreen} />
        <Stack.Screen name="Payments" component={PaymentsScreen} />
        <Stack.Screen name="CompanyPayment" component={CompanyPaymentScreen} />
        <Stack.Screen name="BankPaymentEditor" component={BankPaymentEditorScreen} />
        <Stack.Screen name="Imports" component={ImportsScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Exports" component={ExportsScreen} />
        <Stack.Screen name="Team" component={TeamScreen} />
        <Stack.Screen name="CompanySettings" component={CompanySettingsScreen} />
        {APARTMENT_SCREENS}
        {PROFILE_SCREENS}
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
