import { Agent, get } from 'node:http';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { checkFile, importFile, publishNotice, waitForImport, waitUntil } from '../support/actions';
import { createApiClient } from '../support/apiClient';
import { createCompany, createHousehold } from '../support/factories';
import { createProductionStack } from '../support/productionStack';
import { openSocket } from '../support/socketClient';
import { startTcpProxy } from '../support/tcpProxy';

let stack;
beforeEach(async () => {
  stack = await createProductionStack();
});
afterEach(() => stack.stop());

test('requests answer 503 during a database outage and succeed after it', async () => {
  const proxy = await startTcpProxy(stack.storage.databaseUrl, 5432);
  const client = createApiClient((await stack.startServer({ DATABASE_URL: proxy.url })).url);

  proxy.setReachable(false);
  expect(await client.send('GET', '/health')).toMatchObject({
    status: 503,
    body: { code: 'database_unavailable' },
  });

  proxy.setReachable(true);
  await expect.poll(async () => (await client.send('GET', '/health')).status).toBe(200);
});

test('live events and jobs resume after a database outage', async () => {
  const proxy = await startTcpProxy(stack.storage.databaseUrl, 5432);
  const household = await createHousehold(await stack.startServer({ DATABASE_URL: proxy.url }));
  const { events, waitForEvent } = await openSocket(household.resident);

  proxy.setReachable(false);
  await household.admin.send('GET', '/health');
  events.length = 0;
  proxy.setReachable(true);
  await waitForEvent((event) => event.type === 'ready');
  await publishNotice(household);

  expect(await waitForEvent((event) => event.type === 'notice.new')).toBeDefined();
  await expect
    .poll(() => stack.smtp.messages.map((message) => message.subject).join())
    .toContain('No hot water');
});

test('sign-in reports an SMTP outage and works after it', async () => {
  const proxy = await startTcpProxy(stack.smtp.url, 25);
  const client = createApiClient((await stack.startServer({ SMTP_URL: proxy.url })).url);
  const startSignIn = () => client.post('/auth/start', { contact: 'anna@example.org' });

  proxy.setReachable(false);
  await expect(startSignIn()).rejects.toMatchObject({ status: 503, code: 'code_delivery_failed' });

  proxy.setReachable(true);
  await startSignIn();
  expect(stack.smtp.messages[0].text).toMatch(/^\d{6} — код для входа в Подъезд/);
});

test('SIGTERM answers every request on an accepted connection', async () => {
  const server = await stack.startServer();
  const outcomes = [];
  const activeClients = new Set();
  async function requestUntilRefused() {
    const agent = new Agent({ keepAlive: true });
    for (let outcome = 200; outcome === 200; activeClients.add(agent)) {
      outcome = await new Promise((resolve) => {
        get(`${server.url}/health`, { agent }, (response) =>
          response.resume().on('end', () => resolve(response.statusCode)),
        ).on('error', (error) => resolve(error.code));
      });
      outcomes.push(outcome);
    }
  }
  const clients = Array.from({ length: 16 }, requestUntilRefused);
  await waitUntil(() => activeClients.size === clients.length);

  const exitCode = await server.stop('SIGTERM');
  await Promise.all(clients);

  expect(exitCode).toBe(0);
  expect(new Set(outcomes)).toEqual(new Set([200, 'ECONNREFUSED']));
});

test('a month is absent after SIGKILL during publishing, and whole after a restart', async () => {
  const server = await stack.startServer();
  const { admin } = await createCompany(server);
  const accounts = Array.from({ length: 1000 }, (_, index) => 100_000 + index);
  await importFile(
    admin,
    ['address,apartment,account', ...accounts.map((account) => `Main St 1,1,${account}`)].join(
      '\n',
    ),
    { kind: 'apartments' },
  );
  const charges = [
    'account,service,amount',
    ...accounts.map((account) => `${account},Heating,10.00`),
  ].join('\n');
  const fileImport = await checkFile(admin, charges, { kind: 'charges', month: '2027-01' });
  const countBills = async () => (await stack.queryRows('select from charge_periods')).length;

  // The trigger blocks the publisher when half of the bills are written.
  const blocker = await stack.context.db.$client.connect();
  await blocker.query(`
    select pg_advisory_lock(1);
    create function wait_for_lock() returns trigger language plpgsql as 'begin
      perform pg_advisory_xact_lock(1) where (select count(*) from charge_periods) >= 500;
      return null;
    end';
    create trigger block_publisher before insert on charge_periods execute function wait_for_lock()`);
  await admin.post(`/company/imports/${fileImport.id}/publish`, {});
  const blockedQuery =
    "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'";
  await waitUntil(async () => (await stack.queryRows(blockedQuery)).length > 0);
  await server.stop('SIGKILL');
  blocker.release(true);
  expect(await countBills()).toBe(0);

  const restarted = await stack.startServer();
  await waitForImport(createApiClient(restarted.url, admin.token), fileImport);
  expect(await countBills()).toBe(accounts.length);
});
