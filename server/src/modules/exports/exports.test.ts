import { createMeter, enterBankPayment, publishBill, submitReading } from '@test/support/actions';
import { createApartment, createCompany, createHousehold } from '@test/support/factories';
import { startTestServer } from '@test/support/testServer';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';

const server = await startTestServer();

async function exportRecords({ admin }, kind: string, month: string) {
  const [header, ...rows] = await readSheet(
    await admin.get(`/company/exports?kind=${kind}&month=${month}&format=xlsx`),
  );
  return rows.map((row) => Object.fromEntries(header.map((name, index) => [name, row[index]])));
}

test('readings after missed months are exported whole, with the months covered', async () => {
  const household = await createHousehold(server);
  const meter = await createMeter(household, null);
  await submitReading(household.resident, meter, '100');
  server.clock.setTime(new Date('2027-04-20T09:00:00Z'));
  await submitReading(household.resident, meter, '130');
  expect(await exportRecords(household, 'readings', '2027-04')).toMatchObject([
    { 'Previous reading': 100, Reading: 130, Consumption: 30, 'Months covered': 3 },
  ]);
});

test('a voided payment does not count in the amount column', async () => {
  const household = await createHousehold(server);
  const payment = await enterBankPayment(household, 12345);
  await household.admin.post(`/company/payments/${payment.id}/void`, { reason: '=Refund' });
  expect(await exportRecords(household, 'payments', '2027-01')).toMatchObject([
    { Date: '05.01.2027 00:00', Amount: 0, Voided: 123.45, 'Void reason': '=Refund' },
  ]);
});

test('an account without a bill for the month carries its balance', async () => {
  const household = await createHousehold(server);
  await publishBill(household, '2026-12', 345000);
  expect(await exportRecords(household, 'balances', '2027-01')).toMatchObject([
    { 'Carried over': 3450, Charged: 0, Balance: 3450 },
  ]);
});

test('a CSV keeps leading zeros and formulas as text, and negative amounts as numbers', async () => {
  const company = await createCompany(server);
  await createApartment(company, { accountNumber: '0042', number: '=1+1', openingBalance: -550 });
  const csv = (
    await company.admin.get('/company/exports?kind=balances&month=2027-01&format=csv')
  ).toString();
  expect(csv).toBe(
    '\ufeffAccount;Address;Apartment;Carried over;Charged;Penalties;Paid;Balance\r\n' +
      '"=""0042""";ул. Берёзовая, д. 14А;\'=1+1;-5,5;0;0;0;-5,5\r\n',
  );
});
