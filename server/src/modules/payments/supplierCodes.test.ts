import { randomUUID } from 'node:crypto';
import {
  getSupplierPayload,
  listPeriods,
  publishBill,
  submitCard,
  waitForFinalStatus,
} from '@test/support/actions';
import { createHousehold } from '@test/support/factories';
import { startTestServer } from '@test/support/testServer';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
const plainPayload = getSupplierPayload('plain');

let household;
beforeEach(async () => {
  household = await createHousehold(server);
});

function startSupplierPayment(supplierPayload: string, values = {}) {
  return household.resident.post('/payments', {
    supplierPayload,
    amount: 15000,
    idempotencyKey: randomUUID(),
    ...values,
  });
}

async function paySupplier() {
  const payment = await startSupplierPayment(plainPayload);
  await submitCard(payment);
  return waitForFinalStatus(household.resident, payment);
}

test('a supplier payment does not touch the bill', async () => {
  await publishBill(household);
  expect(await paySupplier()).toMatchObject({
    status: 'succeeded',
    periodId: null,
    payeeAccount: '40702810358540034334',
  });
  expect(await listPeriods(household)).toMatchObject([{ paid: 0 }]);
});

test('staff do not see a supplier payment', async () => {
  await paySupplier();
  expect(await household.admin.listAll('/company/payments')).toEqual([]);
});

test('a paid code is recognized when pasted with line breaks', async () => {
  const { id } = await paySupplier();
  const status = await household.resident.post('/supplier-codes/check', {
    payload: plainPayload.replaceAll('|', '|\r\n'),
  });
  expect(status.previousPayment.id).toBe(id);
});

test("a code with the resident's own company and account leads to their bill", async () => {
  const period = await publishBill(household);
  const payload = `${getSupplierPayload('required-only')}|PersAcc=${household.apartment.accountNumber}`;
  await expect(startSupplierPayment(payload)).rejects.toMatchObject({
    code: 'supplier_code_is_own_bill',
    params: { periodId: period.id },
  });
});

test.each([
  ['plain', { amount: 1150001 }, 'amount_out_of_range'],
  ['sum-zero', { amount: 50000001 }, 'amount_out_of_range'],
  ['bad-check-digit', {}, 'supplier_code_invalid'],
  ['cp1251-lost', {}, 'payee_name_required'],
])('code %s with %j is refused as %s', async (id, values, code) => {
  await expect(startSupplierPayment(getSupplierPayload(id), values)).rejects.toMatchObject({
    status: 422,
    code,
  });
});

test('an unsupported payee fails before a card sheet exists', async () => {
  expect(await startSupplierPayment(getSupplierPayload('other-order'))).toMatchObject({
    failureReason: 'payee_unsupported',
    sheetUrl: null,
  });
});

test("the sheet escapes the payee's name", async () => {
  const payment = await startSupplierPayment(`${plainPayload}|Name=<b>Water</b>`);
  expect(await (await fetch(payment.sheetUrl)).text()).toContain('&lt;b&gt;Water&lt;/b&gt;');
});
