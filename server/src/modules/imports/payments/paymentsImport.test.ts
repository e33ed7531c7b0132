import expected from '@test/fixtures/bank-payments/expected.json';
import { checkFile, importFile, listPeriods, readFixture } from '@test/support/actions';
import { createApartment, createCompany } from '@test/support/factories';
import { startTestServer } from '@test/support/testServer';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
const register = readFixture('bank-payments/daily-register.txt');
const registerText = new TextDecoder('windows-1251').decode(register);

let admin, apartments;
beforeEach(async () => {
  const company = await createCompany(server, { timeZone: 'UTC' });
  admin = company.admin;
  apartments = await Promise.all(
    Object.keys(expected.accounts).map((accountNumber) =>
      createApartment(company, { accountNumber }),
    ),
  );
});

const importRegister = () =>
  importFile(admin, register, { kind: 'payments', encoding: 'windows-1251' });

test("a bank's register yields its expected payments", async () => {
  await importRegister();
  const payments = (await admin.listAll('/company/payments')).map((payment) => [
    payment.bankReference,
    payment.apartment.accountNumber,
    payment.amount,
    payment.paidAt,
  ]);
  expect(payments.sort()).toEqual(
    expected.payments.map(({ operation, account, paid, paidAt }) => [
      operation,
      account,
      paid,
      `${paidAt}.000Z`,
    ]),
  );
});

test("a bank's register yields its expected balances", async () => {
  await importFile(admin, readFixture('charges/clean.csv'), { kind: 'charges', month: '2026-10' });
  await importRegister();
  for (const apartment of apartments) {
    const { paid, charged, status } = expected.accounts[apartment.accountNumber];
    expect(await listPeriods({ admin, apartment })).toMatchObject([
      { paid, total: charged, status },
    ]);
  }
});

test('a second import adds no payments', async () => {
  await importRegister();
  expect((await importRegister()).changedCount).toBe(expected.newPaymentsOnSecondImport);
});

test.each([
  ['meter readings in the middle', registerText.replaceAll(';1026;', ';102026;ХВС;12,50;[!];')],
  ['a field after the sums', registerText.replace(/^(09-.*?)(\r?)$/gm, '$1;7$2')],
])('a register with %s has the same sum', async (_description, content) => {
  expect((await checkFile(admin, content, { kind: 'payments' })).preview).toMatchObject({
    errorCount: 0,
    amount: expected.trailer.paid,
  });
});

test.each([
  ['trailer_mismatch', registerText.replace('12000,00', '12000,01')],
  ['trailer_missing', registerText.replace(/=4.*/, '')],
])('a damaged register reports %s', async (fault, content) => {
  expect((await checkFile(admin, content, { kind: 'payments' })).problems).toMatchObject([
    { fault },
  ]);
});

test('a payment with an unknown account waits until staff assign it', async () => {
  await importFile(
    admin,
    'date;account;amount;reference\n09.11.2026;кв 5;10;A\n09.11.2026;0010000101;20;B',
    { kind: 'payments' },
  );
  const [payment, ...others] = await admin.listAll('/company/payments?filter=problems');
  expect([payment, others]).toMatchObject([{ problem: 'unassigned', amount: 1000 }, []]);

  await admin.post(`/company/payments/${payment.id}/assign`, { apartmentId: apartments[0].id });
  expect((await admin.get(`/company/apartments/${apartments[0].id}`)).balance).toBe(-3000);
});

test.each(['900 000 410 017', '900,000,410,017', '900.000.410.017,00', '900000410017.0'])(
  'a known reference that a spreadsheet formatted as %s is not credited again',
  async (reference) => {
    await importRegister();
    const content = `date;account;amount;reference\n09.11.2026;0010000101;9155,93;${reference}`;
    expect(await importFile(admin, content, { kind: 'payments' })).toMatchObject({
      changedCount: 0,
    });
  },
);
