import { addMonths } from '@podyezd/domain';
import { loadDemoRecords } from '../e2e/support/demoRecords';
import { getButton } from '../e2e/support/locators';
import { checkFile, readFixture } from '../support/actions';

export async function tourDispatch({
  page,
  demo,
  t,
  openPath,
  inspect,
  inspectPaths,
  pressButton,
}) {
  const { apartment, notices, getMeterPath } = await loadDemoRecords(demo);
  const staff = await demo.createClient('staff');
  const [request] = await staff.listAll('/company/requests?filter=new');
  const [reading] = await staff.listAll('/company/readings');
  await inspectPaths({
    inbox: 'inbox',
    links: 'office/links',
    requests: `requests?selectedId=${request.id}`,
    threads: `chat?selectedId=${apartment.id}`,
    thread: `office/chat/${apartment.id}`,
    notices: `office/notices?selectedId=${notices[0].id}`,
    'notice-editor': `office/notice-editor/${notices[0].id}`,
    readings: `office/readings?selectedId=${reading.id}`,
    'reading-review': `office/readings/${reading.id}`,
    'reading-progress': 'office/progress',
    'unreported-meters': `office/progress/${apartment.buildingId}`,
    'phoned-in-reading': getMeterPath('cold_water'),
    request: `requests/${request.id}`,
  });
  await pressButton('requests.assignTradesperson');
  await inspect('assignment');
  await openPath('office/notice-editor');
  await getButton(page, new RegExp(t('common.openCalendar')))
    .first()
    .click();
  await inspect('calendar');
}

export async function tourOffice({ demo, inspectPaths }) {
  const { apartment, periods, meters, payments } = await loadDemoRecords(demo);
  const staff = await demo.createClient('staff');
  const checkCharges = (fileName: string) =>
    checkFile(staff, readFixture(`charges/${fileName}`), {
      kind: 'charges',
      fileName,
      month: addMonths(periods[0].period, 1),
    });
  const getImportPath = async (fileName: string) =>
    `office/imports/${(await checkCharges(fileName)).id}`;
  const accountPath = `office/register/${apartment.id}`;
  await inspectPaths({
    office: 'office',
    register: `office/register?selectedId=${apartment.id}`,
    account: accountPath,
    buildings: 'office/buildings',
    'apartment-editor': `office/apartment-editor/${apartment.id}`,
    'meter-editor': `${accountPath}/meter/${meters[0].id}`,
    'bill-editor': `${accountPath}/bill/${periods[0].id}`,
    'payment-editor': `${accountPath}/payment`,
    payments: `office/payments?selectedId=${payments[0].id}`,
    payment: `office/payments/${payments[0].id}`,
    'import-preview': await getImportPath('clean.csv'),
    'import-problems': await getImportPath('refused-amount-formula-error.csv'),
    'import-encoding': await getImportPath('windows-1251-russian-headers.csv'),
    imports: 'office/import/charges',
    'imports-empty': 'office/import/meters',
    exports: 'office/exports',
    team: 'office/team',
    settings: 'office/settings',
    profile: 'profile',
  });
}

export async function tourJobs({ inspect, pressButton }) {
  await inspect('jobs');
  await pressButton('requests.start');
  await pressButton('requests.complete');
  await inspect('job');
}
