import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { publishBill, submitCard, waitUntil } from '../support/actions';
import { createApiClient } from '../support/apiClient';
import { createApartment, createCompany, createResident } from '../support/factories';
import { createProductionStack } from '../support/productionStack';
import { createRandom } from '../support/random';

const CONCURRENT_PAYER_COUNT = 12;
const PAYMENTS_PER_APARTMENT = 8;
const BILL_AMOUNT = 100_000_000;

const BANK_FAULTS = [
  {},
  {},
  {},
  {},
  { isDown: true },
  { losesResponses: true },
  { responseDelayMs: 150 },
  { processingMs: 150 },
  { callbackDelaysMs: [] },
  { callbackDelaysMs: [400, 0, 0, 100] },
];

async function createPayers(server, apartmentCount: number) {
  const company = await createCompany(server);
  const payers = [];
  for (let index = 0; index < apartmentCount; index++) {
    const household = { ...company, apartment: await createApartment(company) };
    const period = await publishBill(household, '2026-12', BILL_AMOUNT);
    for (let member = 0; member < 2; member++) {
      payers.push({ token: (await createResident(server, household)).token, periodId: period.id });
    }
  }
  return payers;
}

/** Behaves like the app: repeats the request with one key, then pays, cancels or abandons it. */
async function attemptPayment(random, servers, { token, periodId }) {
  const pickClient = () => createApiClient(random.pickItem(servers).url, token);
  const input = {
    periodId,
    amount: 100 + random.pickInteger(100_000),
    idempotencyKey: randomUUID(),
  };
  const { status, body: payment } = await waitUntil(async () => {
    const response = await pickClient()
      .send('POST', '/payments', input)
      .catch(() => null);
    return response && response.status < 500 && response;
  });
  if (status !== 200) return false;

  const pay = () => submitCard(payment, random.pickItem(['4242', '4242', '4242', '1111']));
  const cancel = () => pickClient().post(`/payments/${payment.id}/cancel`);
  const poll = () => pickClient().get(`/payments/${payment.id}`);
  const steps = random.pickItem([
    [pay],
    [pay],
    [pay, poll],
    [pay, pay],
    [pay, cancel],
    [cancel],
    [],
  ]);
  await Promise.allSettled(steps.map((step) => step()));
  await Promise.allSettled(random.pickItem([[], [poll], [poll, poll]]).map((step) => step()));
  return true;
}

async function compareWithBank(stack) {
  const payments = await stack.queryRows(`
    select replace(id::text, '-', '') as "orderId", status, amount::int, provider_amount::int as "providerAmount" from payments`);
  const [{ ledgerTotal }] = await stack.queryRows(
    'select sum(paid)::float as "ledgerTotal" from charge_periods',
  );
  const paidOrders = stack.bank.orderBook.listOrders().filter((order) => order.status === 'paid');
  const chargedAmounts = new Map(paidOrders.map((order) => [order.request.orderId, order.amount]));

  const open = payments.filter(({ status }) => ['created', 'processing'].includes(status));
  const mismatched = open.filter(
    ({ orderId, providerAmount }) => providerAmount === chargedAmounts.get(orderId),
  );
  const succeeded = payments.filter(({ status }) => status === 'succeeded');
  const matched = succeeded.filter(({ orderId, amount }) => amount === chargedAmounts.get(orderId));
  const sumCharged = (rows) =>
    rows.reduce((sum, { orderId }) => sum + chargedAmounts.get(orderId), 0);
  return {
    paymentCount: payments.length,
    succeededCount: succeeded.length,
    amountMismatchCount: mismatched.length,
    creditedWithoutChargeCount: succeeded.length - matched.length,
    lostCount: paidOrders.length - matched.length - mismatched.length,
    unresolvedCount: open.length - mismatched.length,
    ledgerDifference: ledgerTotal - sumCharged(matched),
  };
}

/** Runs payments through two servers while killing them, cutting connections and faulting the bank. */
export async function runPaymentFaults({ paymentCount, seed }) {
  const random = createRandom(seed);
  const stack = await createProductionStack();
  try {
    const servers = [await stack.startServer(), await stack.startServer()];
    const payers = await createPayers(servers[0], Math.ceil(paymentCount / PAYMENTS_PER_APARTMENT));
    let [createdCount, killCount, connectionCutCount] = [0, 0, 0];
    const isRunning = () => createdCount < paymentCount;

    async function restartServer(index: number) {
      await servers[index].stop('SIGKILL');
      servers[index] = await stack.startServer();
    }

    async function runPayer() {
      while (isRunning()) {
        if (await attemptPayment(random, servers, random.pickItem(payers))) createdCount++;
        else await sleep(50);
      }
    }

    async function injectServerFaults() {
      while (isRunning()) {
        await sleep(100 + random.pickInteger(400));
        await stack.queryRows(`
          select pg_terminate_backend(pid) from pg_stat_activity
          where datname = current_database() and backend_type = 'client backend' and application_name <> 'test_driver'`);
        connectionCutCount++;
        await sleep(100 + random.pickInteger(400));
        await restartServer(killCount++ % servers.length);
      }
    }

    async function injectBankFaults() {
      while (isRunning()) {
        // A wrong amount blocks its apartment until an administrator acts, so it must stay rare.
        const mismatchCount = stack.bank.orderBook
          .listOrders()
          .filter((order) => order.amount !== order.request.amount).length;
        const faults =
          mismatchCount < payers.length / 20 ? [...BANK_FAULTS, { amountError: 1 }] : BANK_FAULTS;
        stack.bank.setFaults(random.pickItem(faults));
        await sleep(60);
      }
    }

    await Promise.all([
      injectServerFaults(),
      injectBankFaults(),
      ...Array.from({ length: CONCURRENT_PAYER_COUNT }, runPayer),
    ]);

    // Abandoned orders expire at the bank, and a restart triggers the reconciliation job.
    stack.bank.setFaults({});
    for (const order of stack.bank.orderBook.listOrders()) order.expiresAt = 0;
    await restartServer(0);
    await waitUntil(async () => (await compareWithBank(stack)).unresolvedCount === 0, 90_000).catch(
      () => null,
    );
    return { ...(await compareWithBank(stack)), killCount, connectionCutCount };
  } finally {
    await stack.stop();
  }
}
