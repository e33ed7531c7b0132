import { HOUR_MS, MINUTE_MS } from '@podyezd/domain';
import {
  listPeriods,
  payByCard,
  publishBill,
  startPayment,
  submitCard,
  waitForFinalStatus,
} from '@test/support/actions';
import { createApiClient } from '@test/support/apiClient';
import { createHousehold } from '@test/support/factories';
import { startTestServer } from '@test/support/testServer';
import { extractText } from 'unpdf';
import { beforeEach, expect, test } from 'vitest';
import { TEST_BANK_KEY } from '../../../../dev/src/server/testBank/testBank';
import { createHttpCardProvider } from '../../gateways/cardProvider';
import { toOrderId } from './orderId';
import { reconcilePaymentsJob } from './reconcilePayments';

const server = await startTestServer();

let household, resident, period;
beforeEach(async () => {
  household = await createHousehold(server);
  resident = household.resident;
  period = await publishBill(household);
});

test('a declined card leaves the period unpaid', async () => {
  expect(await payByCard(resident, period, { card: '4000000000000002' })).toMatchObject({
    status: 'failed',
    failureReason: 'declined',
  });
  expect(await listPeriods(household)).toMatchObject([{ status: 'unpaid' }]);
});

test('repeated callbacks and concurrent polls credit a payment once', async () => {
  server.bank.setFaults({ callbackDelaysMs: [0, 0, 0] });
  const payment = await startPayment(resident, period);
  await submitCard(payment);
  await Promise.all(Array.from({ length: 10 }, () => waitForFinalStatus(resident, payment)));
  expect(await listPeriods(household)).toMatchObject([{ paid: 345000, status: 'paid' }]);
});

test('a callback alone does not settle a payment', async () => {
  const payment = await startPayment(resident, period);
  await resident.post('/payment-callbacks', { orderId: toOrderId(payment.id), status: 'paid' });
  await server.waitForJobs();
  expect((await resident.get(`/payments/${payment.id}`)).status).toBe('created');
});

test('reconciliation settles a payment whose callback was lost', async () => {
  server.bank.setFaults({ callbackDelaysMs: [] });
  await submitCard(await startPayment(resident, period));
  await reconcilePaymentsJob.run(server.context);
  await expect.poll(() => listPeriods(household)).toMatchObject([{ status: 'paid' }]);
});

test('a payment is credited to a period published while its sheet was open', async () => {
  const payment = await startPayment(resident, period);
  await publishBill(household, '2027-01', 360000);
  await submitCard(payment);
  expect((await waitForFinalStatus(resident, payment)).period).toBe('2027-01');
});

test('a provider timeout leaves the payment processing', async () => {
  const replica = await server.startReplica({
    cardProvider: createHttpCardProvider(server.bank.url, TEST_BANK_KEY, 50),
  });
  await server.waitForJobs();
  const payment = await startPayment(resident, period);
  server.bank.setFaults({ responseDelayMs: 2000 });
  expect(
    (await createApiClient(replica.url, resident.token).get(`/payments/${payment.id}`)).status,
  ).toBe('processing');
});

test('staff see a payment that has been unconfirmed for an hour', async () => {
  await startPayment(resident, period);
  server.bank.setFaults({ isDown: true });
  server.advanceClock(HOUR_MS);
  expect(await household.admin.listAll('/company/payments?filter=problems')).toMatchObject([
    { problem: 'unconfirmed' },
  ]);
});

test('an order expires after 20 minutes', async () => {
  const payment = await startPayment(resident, period);
  server.advanceClock(20 * MINUTE_MS);
  expect(await resident.get(`/payments/${payment.id}`)).toMatchObject({
    status: 'failed',
    failureReason: 'expired',
  });
});

test('cancelling after the card was charged settles the payment', async () => {
  server.bank.setFaults({ callbackDelaysMs: [] });
  const payment = await startPayment(resident, period);
  await submitCard(payment);
  await resident.post(`/payments/${payment.id}/cancel`);
  expect((await waitForFinalStatus(resident, payment)).status).toBe('succeeded');
});

test('the sheet address answers 404 after the payment ends', async () => {
  const payment = await startPayment(resident, period);
  await resident.post(`/payments/${payment.id}/cancel`);
  expect((await fetch(payment.sheetUrl)).status).toBe(404);
});

test("a wrong amount is credited only when an administrator settles it at the provider's figure", async () => {
  server.bank.setFaults({ amountError: -45000 });
  const payment = await startPayment(resident, period);
  await submitCard(payment);
  expect((await resident.get(`/payments/${payment.id}`)).status).toBe('processing');
  expect(await listPeriods(household)).toMatchObject([{ paid: 0 }]);

  await household.admin.post(`/company/payments/${payment.id}/settle`);
  expect(await listPeriods(household)).toMatchObject([{ paid: 300000 }]);
});

test('the PDF receipt has Cyrillic text, the amount and the last card digits', async () => {
  await resident.patch('/me', { language: 'ru' });
  const payment = await payByCard(resident, period, { card: '4242 4242 4242 4242' });
  const { text } = await extractText(
    new Uint8Array(await resident.get(`/payments/${payment.id}/receipt`)),
    { mergePages: true },
  );
  expect(text).toMatch(/Квитанция об оплате\s3\s450,00\s₽.*ТСЖ «Условный дом».*•••• 4242/s);
});
