import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { DateTime } from 'luxon';
import { BANK_DETAILS } from '../support/factories';
import { createProductionStack } from '../support/productionStack';
import { runAdminCommand } from '../support/serverProcess';
import { DESKTOP, expect, test as base } from './support/fixtures';
import { getButton, getField, getTab, getText } from './support/locators';
import {
  chooseFiles,
  createCsvFile,
  enterCard,
  enterReading,
  openCardSheet,
  openReadingForm,
  requestLink,
  signUp,
} from './support/steps';

// Production runs on the system clock, so the company gets a zone where midnight is not near.
const TIME_ZONE =
  DateTime.now().setZone('Europe/Moscow').hour === 23 ? 'Asia/Omsk' : 'Europe/Moscow';
const TODAY = DateTime.now().setZone(TIME_ZONE);
const JANUARY = 1;
const FEBRUARY = 2;

const APARTMENTS = [
  'Адрес;Квартира;Лицевой счёт;Входящее сальдо',
  'ул. Берёзовая, 5;1;0001;500,00',
  'ул. Берёзовая, 5;2;0002;-100,00',
];
const METERS = [
  'account,meter type,serial,reading',
  '0001,cold water,CW-1,100.5',
  '0001,electricity,EL-1,2000',
];
const JANUARY_CHARGES = [
  'account,service,amount',
  '0001,Maintenance,2000.00',
  '0001,Cold water,450.50',
  '0002,Maintenance,3000.00',
];
const FEBRUARY_CHARGES = [
  'account,service,amount,penalties',
  '0001,Maintenance,2100.00,',
  '0002,Maintenance,3100.00,12.34',
];
const BANK_PAYMENTS = ['date,account,amount,reference', `${TODAY.toISODate()},0002,1000.00,B-1`];

const test = base.extend({
  async server({}, use) {
    const stack = await createProductionStack();
    const options = [
      '--name=Birch House',
      '--support-email=help@example.org',
      '--admin=admin@example.org',
      `--time-zone=${TIME_ZONE}`,
    ];
    expect(await runAdminCommand(['create-company', ...options], stack.storage)).toMatchObject({
      code: 0,
    });
    const getSignInCode = (contact: string) =>
      stack.smtp.messages.find(({ to }) => to.text === contact)?.text.match(/^\d{6}/)?.[0];
    await use({ ...(await stack.startServer()), getSignInCode });
    await stack.stop();
  },
});

/** Month steppers start at the current month. */
async function selectMonth(staff, month: number) {
  for (let step = 0; step < Math.abs(month - TODAY.month); step++)
    await getButton(staff, month > TODAY.month ? 'Next month' : 'Previous month').click();
}

async function publishFile(staff, lines: string[]) {
  await chooseFiles(getButton(staff, 'Choose a file'), createCsvFile('file.csv', lines));
  await getButton(staff, 'Publish').click();
  await expect(getText(staff, 'Finished.')).toBeVisible();
}

async function importRegister(staff, menuItem: string, lines: string[]) {
  await getTab(staff, 'Register').click();
  await getButton(staff, 'Add').click();
  await getButton(staff.getByRole('dialog'), menuItem).click();
  await publishFile(staff, lines);
}

async function importCharges(staff, month: number, lines: string[]) {
  await getTab(staff, 'Charges').click();
  await selectMonth(staff, month);
  await publishFile(staff, lines);
}

async function configureCompany(staff) {
  await getButton(staff, 'Enter your bank details').click();
  await staff.getByRole('checkbox', { name: 'Bank details' }).click();
  const valuesByLabel = {
    'Readings from day': '1',
    'To day': '31',
    Payee: BANK_DETAILS.name,
    'Tax number': BANK_DETAILS.taxId,
    'Bank account': BANK_DETAILS.account,
    'Bank name': BANK_DETAILS.bankName,
    BIC: BANK_DETAILS.bic,
    'Corr. account': BANK_DETAILS.correspondentAccount,
  };
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(staff, label).fill(value);
  await getButton(staff, 'Save').click();
  await expect(getText(staff, 'Saved')).toBeVisible();
}

async function exportColumns(staff, report: string, month: number, columns: string[]) {
  await getTab(staff, 'Exports').click();
  await selectMonth(staff, month);
  const download = staff.waitForEvent('download');
  await getButton(staff, `${report}: CSV`).click();
  const records = parse(await readFile(await (await download).path()), {
    bom: true,
    delimiter: ';',
    columns: true,
  });
  return records.map((record) => columns.map((column) => record[column]));
}

test('a company runs its first months on the production build from an empty database', async ({
  server,
  openPage,
}) => {
  test.slow();
  const staff = await openPage(server.url, DESKTOP);
  await signUp(staff, server, 'admin@example.org', 'Olga Admin');
  await configureCompany(staff);
  await importRegister(staff, 'Import apartments', APARTMENTS);
  await importRegister(staff, 'Import meters', METERS);
  await importCharges(staff, JANUARY, JANUARY_CHARGES);

  const resident = await openPage(server.url);
  await signUp(resident, server, 'nina@example.org', 'Nina Belova');
  await requestLink(resident, {
    search: '5 березовая',
    address: 'Берёзовая',
    number: '1',
    account: '0001',
  });
  await getTab(staff, 'Inbox').click();
  await getButton(staff, /^Approve/).click();

  await expect(getText(resident, '2,950.50')).toBeVisible();
  await openCardSheet(resident);
  await enterCard(resident);
  await getButton(resident, 'Done').click();
  await openReadingForm(resident);
  await enterReading(resident, '104,75');
  await getText(resident, 'Electricity, kWh').waitFor();
  await enterReading(resident, '2130');
  await expect(getText(resident, '2 of 2 sent')).toBeVisible();

  await getTab(staff, 'Payments').click();
  await getButton(staff, 'Import a file').click();
  await publishFile(staff, BANK_PAYMENTS);
  await importCharges(staff, FEBRUARY, FEBRUARY_CHARGES);

  const balanceColumns = ['Account', 'Carried over', 'Charged', 'Penalties', 'Paid', 'Balance'];
  expect(await exportColumns(staff, 'Balances', JANUARY, balanceColumns)).toEqual([
    ['="0001"', '500', '2450,5', '0', '2950,5', '0'],
    ['="0002"', '-100', '3000', '0', '1000', '1900'],
  ]);
  expect(await exportColumns(staff, 'Balances', FEBRUARY, balanceColumns)).toEqual([
    ['="0001"', '0', '2100', '0', '0', '2100'],
    ['="0002"', '1900', '3100', '12,34', '0', '5012,34'],
  ]);
  expect(
    await exportColumns(staff, 'Readings', TODAY.month, [
      'Serial',
      'Previous reading',
      'Reading',
      'Consumption',
    ]),
  ).toEqual([
    ['CW-1', '100,5', '104,75', '4,25'],
    ['EL-1', '2000', '2130', '130'],
  ]);
  expect(
    (await exportColumns(staff, 'Payments', TODAY.month, ['Account', 'Amount'])).sort(),
  ).toEqual([
    ['="0001"', '2950,5'],
    ['="0002"', '1000'],
  ]);
});
