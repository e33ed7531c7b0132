import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { readFile } from 'node:fs/promises';
import { extractText } from 'unpdf';
import { payByCard, startPayment } from '../support/actions';
import { dumpDatabase } from '../support/storage';
import { loadDemoRecords } from './support/demoRecords';
import { expect, test } from './support/fixtures';
import { getButton, getField, getTab, getText } from './support/locators';
import { enterCard, getCardField, openCardSheet } from './support/steps';

/** The payments that a test made, newest first. */
async function listNewPayments(demo) {
  const { rows } = await demo.context.db.$client.query(
    `select status, amount::int from payments where created_at > $1::timestamptz - interval '1 hour' order by id desc`,
    [demo.clock.now()],
  );
  return rows;
}

async function getNewestBill(demo) {
  return (await loadDemoRecords(demo)).periods[0];
}

test('acceptance 2: paying 3,450.00 in full shows a receipt and marks the bill paid', async ({
  demo,
  openAs,
}) => {
  const page = await openAs('resident');
  await getTab(page, 'Bills').click();
  await getButton(page, 'Details').click();
  await getButton(page, 'Pay 3,450.00 ₽').click();
  await getField(page, 'Amount, ₽').waitFor();

  await getButton(page, 'Pay 3,450.00 ₽').click();
  await enterCard(page);

  await expect(getText(page, 'Payment successful')).toBeVisible();
  await expect(getText(page, '•••• 4242')).toBeVisible();
  await expect(getText(page, /^Paid$/)).toBeVisible();
  expect(await getNewestBill(demo)).toMatchObject({ status: 'paid', paid: 345000 });
});

test('acceptance 3: a declined card shows the reason, leaves the bill unpaid and makes one payment', async ({
  demo,
  openAs,
}) => {
  const page = await openAs('resident');
  await getButton(page, 'Pay').click();

  await getButton(page, 'Pay 3,450.00 ₽').dblclick();
  await enterCard(page, '4000 0000 0000 0002');

  await expect(getText(page, 'The card was declined')).toBeVisible();
  await expect(getButton(page, 'Try again')).toBeVisible();
  expect(await getNewestBill(demo)).toMatchObject({ status: 'unpaid', paid: 0 });
  expect(await listNewPayments(demo)).toEqual([{ status: 'failed', amount: 345000 }]);
});

test('a part payment after a decline leaves the bill partly paid', async ({ demo, openAs }) => {
  const page = await openAs('resident');
  await openCardSheet(page);
  await enterCard(page, '1111');

  await getButton(page, 'Try again').click();
  await getField(page, 'Amount, ₽').fill('1 000,5');
  await getButton(page, 'Pay 1,000.50 ₽').click();
  await enterCard(page);

  await expect(getText(page, '2,449.50 ₽')).toBeVisible();
  expect(await getNewestBill(demo)).toMatchObject({ status: 'partial', paid: 100050 });
});

test('closing the card sheet cancels the payment', async ({ demo, openAs }) => {
  const page = await openAs('resident');
  await openCardSheet(page);
  await getCardField(page).waitFor();

  await getButton(page, 'Close').click();

  await expect(getText(page, 'Payment cancelled')).toBeVisible();
  expect(await listNewPayments(demo)).toEqual([{ status: 'failed', amount: 345000 }]);
});

test('an app killed at the card sheet reopens on the same payment', async ({ demo, openAs }) => {
  const page = await openAs('resident');
  await openCardSheet(page);
  await getCardField(page).waitFor();

  await page.goto(demo.url);
  await enterCard(page);

  await expect(getText(page, 'Payment successful')).toBeVisible();
  expect(await listNewPayments(demo)).toEqual([{ status: 'succeeded', amount: 345000 }]);
});

test('an app killed while the bank is silent reopens on the result', async ({ demo, openAs }) => {
  const page = await openAs('resident');
  await openCardSheet(page);
  await getCardField(page).waitFor();
  demo.bank.setFaults({ isDown: true });
  await enterCard(page);
  await expect(getButton(page, 'Processing')).toBeDisabled();

  await page.goto('about:blank');
  demo.bank.setFaults({});
  await page.goto(demo.url);

  await expect(getText(page, 'Payment successful')).toBeVisible();
});

test('a payment without an answer is shown as unconfirmed, not as failed', async ({
  demo,
  openAs,
}) => {
  const page = await openAs('resident');
  await page.clock.install();
  await page.reload();
  await openCardSheet(page);
  await getCardField(page).waitFor();
  demo.bank.setFaults({ isDown: true });
  await enterCard(page);
  await getButton(page, 'Processing').waitFor();

  await page.clock.fastForward('00:25');

  await expect(getText(page, 'The bank has not confirmed it yet')).toBeVisible();
});

test('a second payer is told that the bill is being paid', async ({ demo, openAs }) => {
  const page = await openAs('resident');
  await getButton(page, 'Pay').click();
  await startPayment(await demo.createClient('resident'), await getNewestBill(demo));
  const { orderBook } = demo.bank;
  orderBook.startProcessing(orderBook.listOrders()[0]);

  await getButton(page, 'Pay 3,450.00 ₽').click();

  await expect(getText(page, 'This bill is being paid')).toBeVisible();
  expect(await listNewPayments(demo)).toHaveLength(1);
});

test('a stale screen cannot pay a bill that was just paid', async ({ demo, openAs }) => {
  const page = await openAs('resident');
  await page.routeWebSocket(/\/ws/, () => undefined);
  await page.reload({ waitUntil: 'networkidle' });
  await getButton(page, 'Pay').click();
  await payByCard(await demo.createClient('resident'), await getNewestBill(demo));

  await getButton(page, 'Pay 3,450.00 ₽').click();

  await expect(getText(page, 'The amount due is now')).toBeVisible();
  expect(await listNewPayments(demo)).toHaveLength(1);
});

test('payment is blocked offline', async ({ openAs }) => {
  const page = await openAs('resident');
  await getButton(page, 'Pay').click();
  await getButton(page, 'Pay 3,450.00 ₽').waitFor();

  await page.context().setOffline(true);

  await expect(getText(page, 'Payment needs a connection.')).toBeVisible();
  await expect(getButton(page, 'Pay 3,450.00 ₽')).toBeDisabled();
});

test('the receipt is saved as a PDF', async ({ openAs }) => {
  const page = await openAs('resident');
  await openCardSheet(page);
  await enterCard(page);

  const download = page.waitForEvent('download');
  await getButton(page, 'Save or share as PDF').click();

  const pdf = await readFile(await (await download).path());
  expect((await extractText(new Uint8Array(pdf))).text.join()).toContain('3,450.00');
});

test('the card number reaches neither the server’s sockets, its logs nor its database', async ({
  demo,
  openAs,
}) => {
  const receivedChunks: Buffer[] = [];
  function recordSocket({ socket }) {
    if (socket.localPort === demo.port) socket.on('data', (chunk) => receivedChunks.push(chunk));
  }
  subscribe('net.server.socket', recordSocket);
  const page = await openAs('resident');

  await openCardSheet(page);
  await enterCard(page, '4242424242424242');
  await expect(getText(page, 'Payment successful')).toBeVisible();
  unsubscribe('net.server.socket', recordSocket);

  const receivedText = Buffer.concat(receivedChunks).toString();
  expect(receivedText).toContain('idempotencyKey');
  for (const text of [
    receivedText,
    demo.logLines.join(),
    await dumpDatabase(demo.context.db.$client),
  ])
    expect(text).not.toContain('424242424242');
});
