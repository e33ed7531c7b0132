import type { ImportKind, RequestCategory } from '@podyezd/domain';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** On desktop, the id of the record that is open beside its list. */
type ListParams = { selectedId?: string } | undefined;
type ApartmentParams = { apartmentId: string };
type MeterParams = ApartmentParams & { meterId: string };

export type TabParamList = {
  Home: undefined;
  Bills: undefined;
  Meters: undefined;
  Inbox: undefined;
  Requests: ListParams;
  Chat: ListParams;
  CompanyNotices: ListParams;
};

export type StackParamList = {
  Main: NavigatorScreenParams<TabParamList> | undefined;
  Profile: undefined;
  NotificationSettings: undefined;
  Support: undefined;
  Request: { requestId: string };
  Notice: { noticeId: string };
  Bill: ApartmentParams & { periodId: string };
  Reading: MeterParams;
  MeterHistory: MeterParams;

  LinkApartment: undefined;
  Notices: undefined;
  NewRequest: { category?: RequestCategory; description?: string } | undefined;
  BillPayment: undefined;
  ScanQr: undefined;
  SupplierCode: { payload: string };
  SupplierPayment: { payload: string; payeeName: string };
  PaymentProgress: { target: string };
  PaymentHistory: undefined;
  Receipt: { paymentId: string };

  Office: undefined;
  PendingLinks: undefined;
  Thread: ApartmentParams;
  NoticeEditor: { noticeId?: string } | undefined;
  Register: ListParams;
  Account: ApartmentParams;
  Buildings: undefined;
  ApartmentEditor: Partial<ApartmentParams> | undefined;
  MeterEditor: ApartmentParams & { meterId?: string };
  BillEditor: ApartmentParams & { periodId?: string };
  Readings: ListParams;
  ReadingReview: { readingId: string };
  ReadingProgress: undefined;
  UnreportedMeters: { buildingId: string };
  Payments: ListParams;
  CompanyPayment: { paymentId: string };
  BankPaymentEditor: ApartmentParams;
  Imports: { kind: ImportKind };
  Import: { importId: string };
  Exports: undefined;
  Team: undefined;
  CompanySettings: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export const Stack = createNativeStackNavigator<StackParamList>();
export const Tabs = createBottomTabNavigator<TabParamList>();

export const SCREEN_OPTIONS = { headerShown: false };

export function useAppNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation();
}
