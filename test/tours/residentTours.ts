import { SAMPLE_SUPPLIER_PAYLOAD } from '../../dev/src/demoValues';
import { loadDemoRecords } from '../e2e/support/demoRecords';
import { getButton, getRadio, getTab } from '../e2e/support/locators';
import { enterCard, getCardField } from '../e2e/support/steps';
import { waitUntil } from '../support/actions';

export async function tourSignUp({
  page,
  demo,
  t,
  inspect,
  inspectPaths,
  pressButton,
  fillField,
  waitForText,
}) {
  const staff = await demo.createClient('staff');
  const [building] = await staff.listAll('/company/buildings');
  await staff.post('/company/apartments', {
    buildingId: building.id,
    number: '200',
    accountNumber: '0010000999',
    openingBalance: 0,
  });

  await inspect('sign-in');
  await fillField('auth.contact', '8 (912) 345-67-89');
  await pressButton('auth.getCode');
  await waitForText('auth.codeTitle');
  await inspect('code');
  await fillField('auth.code', await waitUntil(() => demo.getSignInCode('+79123456789')));
  await fillField('profile.name', 'Александра Константинопольская');
  await inspect('name');
  await pressButton('common.continue');
  await page.getByLabel(t('linking.search')).fill(building.addressText);
  await getButton(page, new RegExp(building.addressText)).waitFor();
  await inspect('link-search');
  await getButton(page, new RegExp(building.addressText)).click();
  await fillField('linking.apartmentNumber', '200');
  await fillField('common.accountNumber', '0010000999');
  await inspect('link-form');
  await pressButton('linking.submit');
  await waitForText('linking.status_pending');
  await inspect('link-waiting');

  const link = (await staff.listAll('/company/links')).at(-1);
  await staff.put(`/company/links/${link.id}`, { status: 'approved' });
  await waitForText('bills.empty');
  await inspectPaths({
    'empty-home': 'home',
    'empty-bills': 'bills',
    'empty-meters': 'meters',
    'empty-requests': 'requests',
    'empty-chat': 'chat',
    'empty-payments': 'payments',
  });
}

export async function tourBills({
  page,
  demo,
  t,
  openPath,
  inspect,
  inspectPaths,
  pressButton,
  waitForText,
}) {
  const { apartmentPath, periods } = await loadDemoRecords(demo);
  const pressPay = () => getButton(page, new RegExp(`^${t('payment.pay')} \\d`)).click();
  await inspect('home');
  await getButton(page, /Sadovaya/).click();
  await inspect('apartment-switcher');
  await inspectPaths({
    bills: 'bills',
    bill: `${apartmentPath}/bills/${periods[0].id}`,
    'bill-paid': `${apartmentPath}/bills/${periods[1].id}`,
    'payment-history': 'payments',
    'qr-scanner': 'qr',
    'qr-confirmation': `qr/confirm?payload=${encodeURIComponent(SAMPLE_SUPPLIER_PAYLOAD)}`,
  });

  await openPath('pay');
  await inspect('payment');
  await pressPay();
  await getCardField(page).waitFor();
  await inspect('card-sheet');
  await enterCard(page, '1111');
  await waitForText('payment.failed');
  await inspect('payment-declined');

  await pressButton('common.retry');
  await pressPay();
  await getCardField(page).waitFor();
  demo.bank.setFaults({ isDown: true });
  await enterCard(page);
  await waitForText('payment.processing');
  await inspect('payment-processing');
  demo.bank.setFaults({});
  await waitForText('payment.succeeded');
  await inspect('payment-succeeded');
}

export async function tourMeters({
  page,
  demo,
  t,
  inspect,
  inspectPaths,
  pressButton,
  fillField,
  waitForText,
}) {
  const { getMeterPath } = await loadDemoRecords(demo);
  await inspectPaths({
    meters: 'meters',
    'history-cold-water': `${getMeterPath('cold_water')}/history`,
    'history-hot-water': `${getMeterPath('hot_water')}/history`,
    'reading-blank': getMeterPath('cold_water'),
  });
  await fillField('meters.reading', '124,8');
  await inspect('reading');
  await fillField('meters.reading', '999');
  await pressButton('meters.submitReading');
  await inspect('reading-spike');
  await page.keyboard.press('Escape');
  await fillField('meters.reading', '118');
  await waitForText('meters.previousIsWrong');
  await inspect('reading-lower');
  await page.getByRole('checkbox', { name: t('meters.replaced') }).click();
  await inspect('reading-replacement');
  await getRadio(page, t('meters.change_rollover')).click();
  await inspect('reading-rollover');
  await demo.clock.advanceToDay(5);
  await inspectPaths({ 'meters-closed': 'meters', 'reading-closed': getMeterPath('cold_water') });
}

export async function tourServices({ demo, inspect, inspectPaths, pressButton }) {
  const { requests, notices } = await loadDemoRecords(demo);
  await inspectPaths({
    requests: 'requests',
    ...Object.fromEntries(
      requests.map(({ id, status }) => [`request-${status}`, `requests/${id}`]),
    ),
    chat: 'chat',
    notices: 'notices',
    notice: `notices/${notices.find(({ kind }) => kind === 'water_outage').id}`,
    'link-another': 'link',
    'notification-settings': 'profile/notifications',
    support: 'profile/support',
    profile: 'profile',
  });
  await pressButton('profile.delete');
  await inspect('delete-account');
  await inspectPaths({ 'new-request': 'new-request' });
  await pressButton('requests.submit');
  await inspect('new-request-errors');
}

export async function tourNetworkStates({
  page,
  demo,
  t,
  openPath,
  inspect,
  inspectImmediately,
  pressButton,
  fillField,
  waitForText,
}) {
  await inspect('online');
  await page.context().setOffline(true);
  await waitForText('common.offline');
  await inspect('offline-home');
  await getTab(page, t('chat.title')).click();
  await inspect('offline-chat');
  await getTab(page, t('meters.title')).click();
  await getButton(page, `${t('meters.submit')}: ${t('meters.type_cold_water')}`).click();
  await fillField('meters.reading', '124');
  await pressButton('meters.submitReading');
  await pressButton('common.dismiss');
  await pressButton('common.back');
  await inspect('offline-queued');
  await page.context().setOffline(false);

  const paymentsUrl = `${demo.url}/payments`;
  await page.route(paymentsUrl, () => undefined);
  await openPath('payments');
  await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
  await inspectImmediately('loading');
  await page.route(paymentsUrl, (route) => route.fulfill({ status: 500 }));
  await openPath('payments');
  await waitForText('common.retry');
  await inspect('error');
}
