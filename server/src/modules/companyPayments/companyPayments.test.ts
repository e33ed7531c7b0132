import { enterBankPayment, listPeriods, publishBill } from '@test/support/actions';
import { createApartment, createHousehold } from '@test/support/factories';
import { startTestServer } from '@test/support/testServer';
import { expect, test } from 'vitest';

const server = await startTestServer();

test('a bank reference is unique in the company', async () => {
  const household = await createHousehold(server);
  await enterBankPayment(household, 100, 'A-1');
  await expect(enterBankPayment(household, 200, 'A-1')).rejects.toMatchObject({ status: 409 });
});

test('moving a payment updates both ledgers', async () => {
  const source = await createHousehold(server);
  const target = { ...source, apartment: await createApartment(source) };
  await Promise.all([publishBill(source), publishBill(target)]);
  const payment = await enterBankPayment(source, 100000);
  await source.admin.post(`/company/payments/${payment.id}/assign`, {
    apartmentId: target.apartment.id,
  });
  expect([await listPeriods(source), await listPeriods(target)]).toMatchObject([
    [{ paid: 0 }],
    [{ paid: 100000 }],
  ]);
});

test('each staff action is recorded with its actor', async () => {
  const household = await createHousehold(server);
  const path = `/company/payments/${(await enterBankPayment(household, 100)).id}`;
  await household.admin.post(`${path}/void`, { reason: 'Entered twice' });
  expect(await household.admin.listAll(`${path}/events`)).toMatchObject([
    { action: 'entered', actorName: 'Olga Admin' },
    { action: 'voided', actorName: 'Olga Admin' },
  ]);
});
