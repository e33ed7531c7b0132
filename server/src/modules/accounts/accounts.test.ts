import {
  createMeter,
  createRequest,
  getSupplierPayload,
  listPeriods,
  payByCard,
  publishBill,
  startPayment,
  submitCard,
  submitReading,
} from '@test/support/actions';
import { createHousehold, createResident, createUser } from '@test/support/factories';
import { openSocket } from '@test/support/socketClient';
import { startTestServer } from '@test/support/testServer';
import { expect, test } from 'vitest';

const server = await startTestServer();

test("a deleted user's name and contact are nowhere in the database", async () => {
  const household = await createHousehold(server);
  const resident = await createResident(server, household, {
    name: 'Фёкла Зюзина',
    authId: '+79217654321',
  });
  const text = 'Это ФЁКЛА ЗЮЗИНА, звоните 8 (921) 765-43-21 или +79217654321';
  const thread = await resident.get(`/apartments/${household.apartment.id}/thread`);
  await (await openSocket(resident)).sendMessage(thread.id, text);
  const request = await createRequest({ ...household, resident }, { description: text });
  await household.admin.post(`/requests/${request.id}/comments`, { text });
  await household.admin.post('/company/invitations', {
    contact: resident.authId,
    teamRole: 'staff',
  });
  await resident.post('/support-messages', { topic: 'question', message: text });
  await resident.post('/auth/start', { contact: resident.authId });
  await resident.post('/payments', {
    amount: 100,
    idempotencyKey: 'k',
    supplierPayload: `${getSupplierPayload('plain')}|Purpose=${text}`,
  });
  await submitReading(resident, await createMeter(household), '125');

  await resident.delete('/me');

  expect(await server.dumpDatabase()).not.toMatch(/зюзина|921\D{0,2}765\D?43\D?21/i);
});

test('deleting an account leaves the ledger unchanged', async () => {
  const household = await createHousehold(server);
  await payByCard(household.resident, await publishBill(household), { amount: 100000 });
  const expected = await listPeriods(household);
  await household.resident.delete('/me');
  expect(await listPeriods(household)).toEqual(expected);
  expect(await household.admin.listAll('/company/payments')).toMatchObject([
    { amount: 100000, userId: null },
  ]);
});

test("a deleted user's open payment still settles", async () => {
  const household = await createHousehold(server);
  const payment = await startPayment(household.resident, await publishBill(household));
  await household.resident.delete('/me');
  await submitCard(payment);
  await expect.poll(() => listPeriods(household)).toMatchObject([{ status: 'paid' }]);
});

test("a deleted user's token is invalid", async () => {
  const user = await createUser(server);
  await user.delete('/me');
  await expect(user.get('/me')).rejects.toMatchObject({ status: 401 });
});

test("a support message is mailed to the company's support address", async () => {
  const { resident } = await createHousehold(server, { supportEmail: 'help@example.org' });
  await resident.post('/support-messages', {
    topic: 'suggestion',
    message: 'Please add a bicycle rack',
  });
  expect(await server.listDeliveredTexts('help@example.org')).toEqual([
    expect.stringContaining('bicycle rack'),
  ]);
});

test('a push token is stored once', async () => {
  const user = await createUser(server);
  for (const token of ['a', 'b', 'a']) await user.post('/me/push-tokens', { token });
  expect((await user.get('/me')).pushTokens).toEqual(['a', 'b']);
});
