import { openScreen, renderSignedInApp } from '@test/app/renderApp';
import { recording } from '@test/app/standInBackend';
import { screen } from '@testing-library/react-native';
import { LINKING } from './linking';

const { ids, supplierPayload } = recording;
const PARAMS = {
  apartmentId: ids.apartments,
  buildingId: ids.buildings,
  importId: ids.imports,
  meterId: ids.meters,
  noticeId: ids.notices,
  paymentId: ids.payments,
  periodId: ids.periods,
  readingId: ids.readings,
  requestId: ids.requests,
  kind: 'charges',
  payload: supplierPayload,
  payeeName: 'Water Utility',
};

/** For each account and screen, a text that appears once the screen has loaded. */
const EXPECTED_TEXTS = {
  resident: {
    Home: 'Hot water shut-off',
    Bills: 'Earlier bills',
    Meters: 'Electricity, night',
    Requests: 'The entrance door slams',
    Chat: 'Glad to help',
    Profile: 'My apartments',
    NotificationSettings: 'Tell me about',
    Support: 'Topic',
    Request: 'How was the work?',
    Notice: 'We are replacing valves',
    Bill: 'Building maintenance',
    Reading: 'Photo of the meter',
    MeterHistory: 'Monthly average',
    LinkApartment: '3 Lipovaya Ave',
    Notices: 'The lift will be stopped',
    NewRequest: 'Carpentry',
    BillPayment: 'Whole bill',
    ScanQr: 'Point at the code',
    SupplierCode: 'Corr. account',
    SupplierPayment: 'Bank card',
    PaymentProgress: 'Payment history',
    PaymentHistory: 'Completed',
    Receipt: 'Save or share as PDF',
  },
  staff: {
    Inbox: 'Dmitry Volkov',
    Requests: 'The pump in the basement',
    Chat: 'a second key',
    CompanyNotices: 'Lift repair',
    Office: 'Files for accounting',
    PendingLinks: 'Change of occupants',
    Thread: 'Glad to help',
    NoticeEditor: 'What residents will see',
    Register: '0010000202',
    Account: 'Residents',
    Buildings: '3 Lipovaya Ave',
    ApartmentEditor: 'Opening balance',
    MeterEditor: 'Retired',
    BillEditor: 'Add a line',
    BankPaymentEditor: 'Bank’s reference',
    Readings: 'Vera Lebedeva',
    ReadingReview: 'Old meter’s final value',
    ReadingProgress: '0 of 2 sent',
    UnreportedMeters: '20481101',
    Payments: 'Completed',
    CompanyPayment: 'Staff actions',
    Imports: 'file.csv',
    Import: 'Recognised columns',
    Exports: 'Balances',
    Team: 'Igor Kuznetsov',
    CompanySettings: 'Emergency phone',
  },
  plumber: { Main: 'The bathroom towel rail', Request: 'Replaced the gasket' },
};

const { screens: STACK_SCREENS } = LINKING.config;
const TAB_SCREENS = STACK_SCREENS.Main.screens;

test('every screen has an expected text', () => {
  const coveredNames = new Set(Object.values(EXPECTED_TEXTS).flatMap(Object.keys));

  expect(coveredNames).toEqual(new Set(Object.keys({ ...STACK_SCREENS, ...TAB_SCREENS })));
});

describe.each(Object.entries(EXPECTED_TEXTS))('%s', (account, textsByScreen) => {
  test.each(Object.entries(textsByScreen))('%s renders', async (name, expectedText) => {
    await renderSignedInApp(account);

    await (name in TAB_SCREENS ? openScreen('Main', { screen: name }) : openScreen(name, PARAMS));

    expect(await screen.findAllByText(expectedText, { exact: false })).not.toEqual([]);
  });
});
