import { expect, test } from 'vitest';
import { deriveLedger, getDueDate, getOutstandingAmount, getPeriodStatus } from './ledger';

const february = { charged: 360000, penalties: 0, paid: 0 };

test('an unpaid period is carried into the next one once', () => {
  const ledger = deriveLedger(0, [{ charged: 345000, penalties: 0, paid: 0 }, february]);
  expect(getOutstandingAmount(ledger[1])).toBe(705000);
});

test('an overpayment reduces the next total', () => {
  const ledger = deriveLedger(0, [{ charged: 345000, penalties: 0, paid: 500000 }, february]);
  expect(ledger[1]).toMatchObject({ carriedDebt: -155000, total: 205000 });
});

test('the first total includes the opening balance and penalties', () => {
  expect(deriveLedger(1000, [{ ...february, penalties: 42 }])[0].total).toBe(361042);
});

test.each([
  [100, 0, 'unpaid'],
  [100, 99, 'partial'],
  [100, 100, 'paid'],
  [100, 101, 'paid'],
  [-50, 0, 'paid'],
])('total %i with %i paid is %s', (total, paid, expected) => {
  expect(getPeriodStatus(total, paid)).toBe(expected);
});

test('the outstanding amount is never negative', () => {
  expect(getOutstandingAmount({ total: 100, paid: 300 })).toBe(0);
});

test('a bill is due in the following month', () => {
  expect(getDueDate('2027-01', 31)).toBe('2027-02-28');
});
