import { randomBytes } from 'node:crypto';
import { systemClock } from '@podyezd/server/context';
import { createHttpCardProvider } from '@podyezd/server/gateways/cardProvider';
import { afterAll, expect, test } from 'vitest';
import {
  startTestBank,
  TEST_BANK_KEY,
  UNSUPPORTED_BIC,
} from '../../dev/src/server/testBank/testBank';
import { BANK_DETAILS } from '../support/factories';

// Runs against the test bank, or against the bridge that the CONTRACT_* variables describe (see
// docs/card-provider.md). It opens and cancels orders and never submits a card.
const bank = await startTestBank(systemClock);
afterAll(bank.stop);

const { CONTRACT_URL = bank.url, CONTRACT_KEY = TEST_BANK_KEY, CONTRACT_PAYEE } = process.env;
const provider = createHttpCardProvider(CONTRACT_URL, CONTRACT_KEY);

function buildOrderRequest() {
  return {
    orderId: randomBytes(16).toString('hex'),
    amount: 100,
    currency: 'RUB',
    purpose: 'Проверка подключения',
    payee: CONTRACT_PAYEE ? JSON.parse(CONTRACT_PAYEE) : BANK_DETAILS,
    payer: { contact: 'payer@example.org', accountNumber: '0010000101' },
    language: 'ru',
    returnUrl: 'https://podyezd.example/payment-return',
    callbackUrl: 'https://podyezd.example/payment-callbacks',
  };
}

test('a new order is open, with the requested amount', async () => {
  expect(await provider.openOrder(buildOrderRequest())).toMatchObject({
    status: 'open',
    amount: 100,
  });
});

test('opening one order id concurrently yields one order', async () => {
  const request = buildOrderRequest();
  const [first, second] = await Promise.all([
    provider.openOrder(request),
    provider.openOrder(request),
  ]);
  expect(second).toEqual(first);
});

test('a status query returns the opened order', async () => {
  const request = buildOrderRequest();
  const order = await provider.openOrder(request);
  expect(await provider.getOrder(request.orderId)).toEqual(order);
});

test('cancelling is idempotent', async () => {
  const request = buildOrderRequest();
  await provider.openOrder(request);
  expect((await provider.cancelOrder(request.orderId)).status).toBe('cancelled');
  expect((await provider.cancelOrder(request.orderId)).status).toBe('cancelled');
});

test('opening a cancelled order does not reopen it', async () => {
  const request = buildOrderRequest();
  await provider.openOrder(request);
  await provider.cancelOrder(request.orderId);
  expect((await provider.openOrder(request)).status).toBe('cancelled');
});

test('a payee that the provider cannot pay is refused', async () => {
  const request = { ...buildOrderRequest(), payee: { ...BANK_DETAILS, bic: UNSUPPORTED_BIC } };
  expect(await provider.openOrder(request)).toBe('payee_unsupported');
});

test('an unknown order answers 404', async () => {
  await expect(provider.getOrder(buildOrderRequest().orderId)).rejects.toThrow('status 404');
});

test('a wrong key answers 401', async () => {
  const unauthorized = createHttpCardProvider(CONTRACT_URL, 'wrong-key');
  await expect(unauthorized.openOrder(buildOrderRequest())).rejects.toThrow('status 401');
});
