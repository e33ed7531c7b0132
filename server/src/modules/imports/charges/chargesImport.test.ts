import { DAY_MS, MAX_CSV_BYTES } from '@podyezd/domain';
import {
  checkFile,
  createImage,
  enterBankPayment,
  importFile,
  listPeriods,
  publishBill,
  waitForImport,
} from '@test/support/actions';
import { createApartment, createHousehold } from '@test/support/factories';
import { startTestServer } from '@test/support/testServer';
import { beforeEach, expect, test } from 'vitest';
import { purgeImportFilesJob } from '../purgeImportFiles';

const server = await startTestServer();
const january = { kind: 'charges', month: '2027-01' };

let household, admin, account, gasFile;
beforeEach(async () => {
  household = await createHousehold(server);
  admin = household.admin;
  account = household.apartment.accountNumber;
  gasFile = `account;service;amount\n${account};Gas;100`;
});

const publishUnconfirmed = ({ id }) => admin.post(`/company/imports/${id}/publish`, {});

test('the same lines in another order change nothing and alert no one', async () => {
  const lines = [`${account};Gas;100`, `${account};Water \\ "cold";50`];
  await importFile(admin, ['account;service;amount', ...lines].join('\n'), january);
  const second = await importFile(
    admin,
    ['account;service;amount', ...lines.toReversed()].join('\n'),
    january,
  );
  expect(second).toMatchObject({ status: 'published', changedCount: 0 });
  const texts = await server.listDeliveredTexts(household.resident.authId);
  expect(texts.filter((text) => text.includes('January'))).toEqual([
    'New bill: Charges for January 2027',
  ]);
});

test('a revision without a penalties column keeps penalties and payments', async () => {
  await importFile(
    admin,
    `account;service;amount;penalties\n${account};Gas;60;1,40\n;Gas;30;0,02`,
    january,
  );
  await enterBankPayment(household, 5000);
  await importFile(admin, gasFile, january);
  expect(await listPeriods(household)).toMatchObject([
    { charged: 10000, penalties: 142, paid: 5000 },
  ]);
});

test('an account that lost its leading zeros is an error with a hint', async () => {
  const { problems } = await checkFile(
    admin,
    `account;service;amount\n${Number(account)};Gas;100`,
    january,
  );
  expect(problems).toMatchObject([{ row: 2, field: 'account', fault: 'unknown', hint: account }]);
});

test('one error blocks the whole file', async () => {
  const checked = await checkFile(admin, `${gasFile}\n999;Gas;5`, january);
  await expect(publishUnconfirmed(checked)).rejects.toMatchObject({ code: 'import_has_errors' });
});

test('warnings do not block publishing', async () => {
  await publishBill({ admin, apartment: await createApartment(household) });
  const row = `${account};Gas;10;2;500`;
  const { status, problems } = await importFile(
    admin,
    `account;service;tariff;volume;amount\n${row}\n${row}`,
    january,
  );
  expect(status).toBe('published');
  expect(new Set(problems.map(({ fault }) => fault))).toEqual(
    new Set(['absent_from_file', 'differs_from_product', 'row_repeated']),
  );
});

test("the preview compares the sum with the preceding month's", async () => {
  await publishBill(household, '2026-12', 8000);
  expect((await checkFile(admin, gasFile, january)).preview).toMatchObject({
    amount: 10000,
    requiredConfirmations: [],
    charges: { previousAmount: 8000 },
  });
});

test('a month other than the next one needs a confirmation', async () => {
  await publishBill(household, '2026-11');
  await expect(publishUnconfirmed(await checkFile(admin, gasFile, january))).rejects.toMatchObject({
    params: { confirmation: 'unexpected_month' },
  });
});

test('a service added after the preview is not removed without a confirmation', async () => {
  const checked = await checkFile(admin, gasFile, january);
  await publishBill(household, '2027-01');
  await publishUnconfirmed(checked);
  expect(await waitForImport(admin, checked)).toMatchObject({
    status: 'checked',
    preview: { charges: { removedServices: [{ service: 'Maintenance', accountCount: 1 }] } },
  });
});

test('another encoding is applied without a second upload', async () => {
  const checked = await checkFile(admin, Buffer.from(`\ufeff${gasFile}`, 'utf16le'), january);
  expect(checked.problems).toMatchObject([{ fault: 'encoding_mismatch' }]);
  await admin.post(`/company/imports/${checked.id}/check`, { encoding: 'utf-16' });
  expect((await waitForImport(admin, checked)).preview).toMatchObject({
    errorCount: 0,
    amount: 10000,
  });
});

test('withdrawing an import removes the bills that it created but not those that it revised', async () => {
  const revised = { admin, apartment: await createApartment(household) };
  await publishBill(revised, '2027-01');
  const published = await importFile(
    admin,
    `${gasFile}\n${revised.apartment.accountNumber};Gas;5`,
    january,
  );
  await admin.post(`/company/imports/${published.id}/withdraw`);
  await waitForImport(admin, published);
  expect([await listPeriods(household), await listPeriods(revised)]).toMatchObject([
    [],
    [{ total: 500 }],
  ]);
});

test('an unpublished import expires after seven days', async () => {
  const checked = await checkFile(admin, gasFile, january);
  server.advanceClock(7 * DAY_MS);
  await purgeImportFilesJob.run(server.context);
  await expect(publishUnconfirmed(checked)).rejects.toMatchObject({
    status: 409,
    params: { status: 'expired' },
  });
});

test('a file that is not a table is refused on upload', async () => {
  await expect(checkFile(admin, await createImage().toBuffer(), january)).rejects.toMatchObject({
    code: 'file_not_a_table',
  });
});

test.each([
  ['a.csv', 200],
  ['a.xlsx', 10],
])('%s over %i MB is refused from its declared size', async (fileName, maxMegabytes) => {
  const answer = await admin.declareUpload(
    `/company/imports?${new URLSearchParams({ ...january, fileName })}`,
    MAX_CSV_BYTES + 1,
  );
  expect(answer).toEqual({ code: 'payload_too_large', params: { maxMegabytes } });
});
