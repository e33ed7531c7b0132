import { addMonths } from '@podyezd/domain';
import { enterBankPayment, listPeriods, payByCard, publishBill } from '@test/support/actions';
import {
  createApartment,
  createCompany,
  createHousehold,
  createResident,
} from '@test/support/factories';
import { startTestServer } from '@test/support/testServer';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const server = await startTestServer();

test("the amount due is the newest period's remainder, not a sum over periods", async () => {
  const household = await createHousehold(server);
  await publishBill(household, '2027-01', 345000);
  await publishBill(household, '2027-02', 360000);
  expect(
    (await household.resident.get(`/apartments/${household.apartment.id}/home`)).amountDue,
  ).toBe(705000);
});

test('revising a month derives the later months again', async () => {
  const household = await createHousehold(server);
  await publishBill(household, '2027-01', 345000);
  await publishBill(household, '2027-02', 360000);
  await publishBill(household, '2027-01', 300000);
  expect(await listPeriods(household)).toMatchObject([
    { carriedDebt: 300000, total: 660000, revisedAt: null },
    { total: 300000, revisedAt: expect.any(String) },
  ]);
});

test("a withdrawn period's payment moves to the newest remaining period", async () => {
  const household = await createHousehold(server);
  await publishBill(household, '2027-01');
  const february = await publishBill(household, '2027-02');
  await enterBankPayment(household, 100000);
  await household.admin.delete(`/company/periods/${february.id}`);
  expect(await listPeriods(household)).toMatchObject([
    { period: '2027-01', paid: 100000, status: 'partial' },
  ]);
});

test('a payment made before any bill is credited to the first one', async () => {
  const household = await createHousehold(server);
  await enterBankPayment(household, 345000);
  expect((await publishBill(household)).status).toBe('paid');
});

test('periods are paged by twelve, newest first', async () => {
  const household = await createHousehold(server);
  for (let index = 0; index < 13; index++)
    await publishBill(household, addMonths('2026-01', index));
  const path = `/apartments/${household.apartment.id}/periods`;
  const { items, next } = await household.resident.get(path);
  expect([items.length, items[0].period]).toEqual([12, '2027-01']);
  expect(await household.resident.get(`${path}?cursor=${next}`)).toMatchObject({
    items: [{ period: '2026-01' }],
    next: null,
  });
});

test('random operation sequences keep the ledger invariant and the status rule', async () => {
  const company = await createCompany(server);
  const operation = fc.record({
    kind: fc.constantFrom('publish', 'publish', 'withdraw', 'card', 'decline', 'bank', 'void'),
    month: fc.constantFrom('2026-10', '2026-11', '2026-12', '2027-01'),
    amount: fc.integer({ min: 100, max: 900_000 }),
  });

  async function checkSequence(openingBalance: number, operations) {
    const household = { ...company, apartment: await createApartment(company, { openingBalance }) };
    const resident = await createResident(server, household);
    const billedAmounts = new Map();
    const creditedPayments = [];
    let periods = [];

    for (const { kind, month, amount } of operations) {
      const period = periods.find((candidate) => candidate.period === month);
      if (kind === 'publish') {
        await publishBill(household, month, amount - 100_000, amount % 7);
        billedAmounts.set(month, amount - 100_000 + (amount % 7));
      } else if (kind === 'withdraw' && period) {
        await company.admin.delete(`/company/periods/${period.id}`);
        billedAmounts.delete(month);
      } else if (kind === 'card' && period) {
        creditedPayments.push({ id: (await payByCard(resident, period, { amount })).id, amount });
      } else if (kind === 'decline' && period) {
        await payByCard(resident, period, { amount, card: '1111' });
      } else if (kind === 'bank') {
        creditedPayments.push({ id: (await enterBankPayment(household, amount)).id, amount });
      } else if (kind === 'void' && creditedPayments.length > 0) {
        await company.admin.post(`/company/payments/${creditedPayments.shift().id}/void`, {
          reason: 'Refund',
        });
      }

      periods = await listPeriods(household);
      if (periods.length === 0) continue;
      const billed = [...billedAmounts.values()].reduce((sum, value) => sum + value, 0);
      const credited = creditedPayments.reduce((sum, payment) => sum + payment.amount, 0);
      expect(periods[0].total - periods[0].paid).toBe(openingBalance + billed - credited);
      for (const { total, paid, status } of periods) {
        expect(status === 'paid').toBe(paid >= total);
        expect(status === 'partial').toBe(paid > 0 && paid < total);
      }
    }
  }

  const sequences = fc.array(operation, { minLength: 10, maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: -50_000, max: 50_000 }), sequences, checkSequence),
    { seed: 3, numRuns: 20 },
  );
});
