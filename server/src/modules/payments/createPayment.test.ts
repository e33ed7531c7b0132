import { payByCard, publishBill, startPayment, submitCard, waitUntil } from '@test/support/actions';
import { createApiClient } from '@test/support/apiClient';
import { createHousehold, createResident } from '@test/support/factories';
import { startTestServer } from '@test/support/testServer';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();

let household, resident, period;
beforeEach(async () => {
  household = await createHousehold(server);
  resident = household.resident;
  period = await publishBill(household);
});

function listBankStatuses() {
  const orders = server.bank.orderBook.listOrders();
  return orders
    .filter(({ request }) => request.payer.accountNumber === household.apartment.accountNumber)
    .map(({ status }) => status);
}

test.each([
  [99, 422],
  [100, 200],
  [1345000, 200],
  [1345001, 422],
])('amount %i answers %i', async (amount, expected) => {
  const { status } = await resident.send('POST', '/payments', {
    amount,
    periodId: period.id,
    idempotencyKey: 'key',
  });
  expect(status).toBe(expected);
});

test('an overpaid resident can pay 10,000.00 ahead', async () => {
  await payByCard(resident, period, { amount: 500000 });
  expect((await payByCard(resident, period, { amount: 1000000 })).status).toBe('succeeded');
});

test('50 concurrent requests with one key make one payment and one order', async () => {
  const payments = await Promise.all(
    Array.from({ length: 50 }, () => startPayment(resident, period, { idempotencyKey: 'key' })),
  );
  expect(new Set(payments.map(({ id, sheetUrl }) => `${id} ${sheetUrl}`)).size).toBe(1);
  expect(await resident.listAll('/payments')).toHaveLength(1);
  expect(listBankStatuses()).toEqual(['open']);
});

test('a known key returns the settled payment', async () => {
  const input = { idempotencyKey: 'key', shownOutstanding: period.total };
  const payment = await payByCard(resident, period, input);
  expect(await startPayment(resident, period, input)).toEqual(payment);
});

test('a known key with another amount is a conflict', async () => {
  await startPayment(resident, period, { idempotencyKey: 'key' });
  await expect(
    startPayment(resident, period, { idempotencyKey: 'key', amount: 100 }),
  ).rejects.toMatchObject({ status: 409, code: 'idempotency_key_reused' });
});

test('a new attempt cancels an order whose card was never submitted', async () => {
  await startPayment(resident, period);
  await startPayment(await createResident(server, household), period);
  expect(listBankStatuses()).toEqual(['cancelled', 'open']);
});

test('a second payer is refused while the first card is processing', async () => {
  server.bank.setFaults({ processingMs: 600_000 });
  submitCard(await startPayment(resident, period)).catch(() => null);
  await waitUntil(() => listBankStatuses().includes('processing'));
  await expect(startPayment(await createResident(server, household), period)).rejects.toMatchObject(
    { status: 409, code: 'payment_in_progress' },
  );
});

test('two concurrent payers are charged once', async () => {
  const payers = [resident, await createResident(server, household)];
  const attempts = await Promise.allSettled(
    payers.map((payer) => startPayment(payer, period, { shownOutstanding: period.total })),
  );
  await Promise.allSettled(attempts.map(async ({ value }) => submitCard(value)));
  expect(listBankStatuses().filter((status) => status === 'paid')).toHaveLength(1);
});

test('a payer with a stale outstanding amount gets the new one', async () => {
  await payByCard(resident, period, { amount: 100000 });
  await expect(
    startPayment(resident, period, { shownOutstanding: period.total }),
  ).rejects.toMatchObject({
    status: 409,
    code: 'outstanding_changed',
    params: { outstanding: 245000 },
  });
});

test('a new attempt that discovers a paid order opens no second order', async () => {
  server.bank.setFaults({ callbackDelaysMs: [] });
  await submitCard(await startPayment(resident, period));
  await expect(
    startPayment(resident, period, { shownOutstanding: period.total }),
  ).rejects.toMatchObject({ status: 409 });
  expect(listBankStatuses()).toEqual(['paid']);
});

test('a payment fails without a sheet when the provider cannot open the order', async () => {
  server.bank.setFaults({ losesResponses: true });
  expect(await startPayment(resident, period)).toMatchObject({
    status: 'failed',
    failureReason: 'provider_unavailable',
    sheetUrl: null,
  });
});

test('a payment is refused when no provider is configured', async () => {
  const replica = await server.startReplica({ cardProvider: null });
  await expect(
    startPayment(createApiClient(replica.url, resident.token), period),
  ).rejects.toMatchObject({ code: 'card_payment_not_configured' });
});
