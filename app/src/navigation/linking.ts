import { IMPORT_KINDS } from '@podyezd/domain';
import {
  createNavigationContainerRef,
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { StackParamList, TabParamList } from './routes';

const TAB_PATHS: Record<keyof TabParamList, string> = {
  Home: 'home',
  Bills: 'bills',
  Meters: 'meters',
  Inbox: 'inbox',
  Requests: 'requests',
  Chat: 'chat',
  CompanyNotices: 'office/notices',
};

const STACK_PATHS: Record<Exclude<keyof StackParamList, 'Main'>, string> = {
  Profile: 'profile',
  NotificationSettings: 'profile/notifications',
  Support: 'profile/support',
  Request: 'requests/:requestId',
  Notice: 'notices/:noticeId',
  Bill: 'apartments/:apartmentId/bills/:periodId',
  Reading: 'apartments/:apartmentId/meters/:meterId',
  MeterHistory: 'apartments/:apartmentId/meters/:meterId/history',
  LinkApartment: 'link',
  Notices: 'notices',
  NewRequest: 'new-request',
  BillPayment: 'pay',
  ScanQr: 'qr',
  SupplierCode: 'qr/confirm',
  SupplierPayment: 'qr/pay',
  PaymentProgress: 'pay/progress',
  PaymentHistory: 'payments',
  Receipt: 'payments/:paymentId',
  Office: 'office',
  PendingLinks: 'office/links',
  Thread: 'office/chat/:apartmentId',
  NoticeEditor: 'office/notice-editor/:noticeId?',
  Register: 'office/register',
  Account: 'office/register/:apartmentId',
  Buildings: 'office/buildings',
  ApartmentEditor: 'office/apartment-editor/:apartmentId?',
  MeterEditor: 'office/register/:apartmentId/meter/:meterId?',
  BillEditor: 'office/register/:apartmentId/bill/:periodId?',
  BankPaymentEditor: 'office/register/:apartmentId/payment',
  Readings: 'office/readings',
  ReadingReview: 'office/readings/:readingId',
  ReadingProgress: 'office/progress',
  UnreportedMeters: 'office/progress/:buildingId',
  Payments: 'office/payments',
  CompanyPayment: 'office/payments/:paymentId',
  Imports: `office/import/:kind(${IMPORT_KINDS.join('|')})`,
  Import: 'office/imports/:importId',
  Exports: 'office/exports',
  Team: 'office/team',
  CompanySettings: 'office/settings',
};

export const LINKING: LinkingOptions<StackParamList> = {
  prefixes: [createURL('/')],
  config: {
    path: 'app',
    initialRouteName: 'Main',
    screens: { Main: { path: '', screens: TAB_PATHS }, ...STACK_PATHS },
  },
};

export const navigationRef = createNavigationContainerRef<StackParamList>();

export function openPath(path: string): void {
  const state = getStateFromPath(path, LINKING.config);
  const action = state && getActionFromState(state, LINKING.config);
  if (action && navigationRef.isReady()) navigationRef.dispatch(action);
}
