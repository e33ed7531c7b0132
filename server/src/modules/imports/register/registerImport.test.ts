import { checkFile, createMeter, getMeter, importFile, publishBill } from '@test/support/actions';
import { createCompany, createHousehold } from '@test/support/factories';
import { startTestServer } from '@test/support/testServer';
import { expect, test } from 'vitest';

const server = await startTestServer();
const APARTMENT_HEADER = 'Адрес;Кв.;Лицевой счёт;Сальдо';
const METER_HEADER = 'ЛС;Тип;Заводской №;Поверка до;Показание';

test.each(['ru', 'en'])('the %s templates import without problems', async (language) => {
  const { admin } = await createCompany(server);
  await admin.patch('/me', { language });
  for (const options of [
    { kind: 'apartments' },
    { kind: 'meters' },
    { kind: 'charges', month: '2026-10' },
    { kind: 'payments' },
  ]) {
    const template = await admin.get(`/company/import-templates/${options.kind}`);
    expect(await importFile(admin, template, options)).toMatchObject({
      status: 'published',
      changedCount: 1,
      problems: [],
    });
  }
});

test('importing again updates an apartment and reuses its building', async () => {
  const { admin } = await createCompany(server);
  await importFile(admin, `${APARTMENT_HEADER}\nЛиповая, 3;1;0042;10`, { kind: 'apartments' });
  await importFile(admin, `${APARTMENT_HEADER}\nЛИПОВАЯ 3;1а;0042;-20,50`, { kind: 'apartments' });
  expect(await admin.listAll('/company/apartments')).toMatchObject([
    { addressText: 'Липовая, 3', number: '1а', balance: -2050 },
  ]);
});

test('the opening balance of a billed account is kept, with a warning', async () => {
  const household = await createHousehold(server);
  await publishBill(household);
  const { problems } = await importFile(
    household.admin,
    `${APARTMENT_HEADER}\nЛиповая, 3;1;${household.apartment.accountNumber};99`,
    { kind: 'apartments' },
  );
  expect(problems).toMatchObject([{ field: 'opening_balance', fault: 'kept_unchanged' }]);
  expect(await household.admin.listAll('/company/apartments')).toMatchObject([
    { openingBalance: 0, number: '1' },
  ]);
});

test('two different rows for one account are an error', async () => {
  const { admin } = await createCompany(server);
  const { problems } = await checkFile(
    admin,
    `${APARTMENT_HEADER}\nЛиповая, 3;1;0042;\nЛиповая, 3;2;0042;`,
    { kind: 'apartments' },
  );
  expect(problems).toMatchObject([{ row: 3, fault: 'conflict', hint: '2' }]);
});

test("an existing meter's reading is kept while its verification date is updated", async () => {
  const household = await createHousehold(server);
  await createMeter(household);
  const { problems } = await importFile(
    household.admin,
    `${METER_HEADER}\n${household.apartment.accountNumber};ХВС;OLD-1;01.02.2031;5`,
    { kind: 'meters' },
  );
  expect(problems).toMatchObject([{ field: 'reading', fault: 'kept_unchanged' }]);
  expect(await getMeter(household)).toMatchObject({
    verifiedUntil: '2031-02-01',
    lastReading: { value: '120.5' },
  });
});

test('the serial of a replaced device does not create a second meter', async () => {
  const household = await createHousehold(server);
  const meter = await createMeter(household);
  await household.admin.post(`/company/meters/${meter.id}/readings`, {
    value: '1',
    clientKey: 'key',
    dialChange: { kind: 'replacement', serial: 'NEW-2' },
  });
  await importFile(
    household.admin,
    `${METER_HEADER}\n${household.apartment.accountNumber};ХВС;OLD-1;;`,
    { kind: 'meters' },
  );
  expect(
    await household.admin.listAll(`/apartments/${household.apartment.id}/meters`),
  ).toMatchObject([{ serial: 'NEW-2' }]);
});

test.each(['липовая 3 кв 12', '7014 0057', '0070140057', '701400'])(
  'register search %j finds the account',
  async (query) => {
    const { admin } = await createCompany(server);
    await importFile(
      admin,
      `${APARTMENT_HEADER}\nЛиповая, 3;12;0070140057;\nЛиповая, 3;120;0080000001;`,
      { kind: 'apartments' },
    );
    expect(
      await admin.listAll(`/company/apartments?query=${encodeURIComponent(query)}`),
    ).toMatchObject([{ number: '12' }]);
  },
);
