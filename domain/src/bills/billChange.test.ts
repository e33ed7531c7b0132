import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumAmounts } from '../common';
import { explainBillChange } from './billChange';

const water = { service: 'Cold water', tariff: 5000000, volume: '4', unit: 'm3', amount: 20000 };

test('the tariff part uses the new volume and the consumption part uses the old tariff', () => {
  const current = { ...water, tariff: 5500000, volume: '6', amount: 33000 };
  expect(explainBillChange([water], [current])).toMatchObject({
    amount: 13000,
    tariff: 3000,
    consumption: 10000,
    recalculation: 0,
  });
});

test('an amount that differs from tariff × volume is a recalculation', () => {
  expect(explainBillChange([water], [{ ...water, amount: 15000 }]).recalculation).toBe(-5000);
});

test('a rounding remainder is not reported as a recalculation', () => {
  const change = explainBillChange([water], [{ ...water, volume: '5', amount: 25001 }]);
  expect(change).toMatchObject({ consumption: 5001, recalculation: 0 });
});

test('added and removed services are reported separately', () => {
  const intercom = { service: 'Intercom', tariff: null, volume: null, unit: null, amount: 8500 };
  expect(explainBillChange([water], [intercom]).services).toMatchObject([
    { service: 'Cold water', presence: 'removed', recalculation: -20000 },
    { service: 'Intercom', presence: 'added', recalculation: 8500 },
  ]);
});

test('the causes sum to the difference between the bills', () => {
  const lines = fc.array(
    fc.record({
      service: fc.constantFrom('Cold water', 'COLD WATER', 'Heating', 'Gas', 'Recalculation'),
      tariff: fc.option(fc.nat(500_000_000)),
      volume: fc.option(fc.integer({ min: -9999, max: 999_999 }).map((n) => String(n / 1000))),
      unit: fc.constant(null),
      amount: fc.integer({ min: -1_000_000, max: 1_000_000 }),
    }),
    { maxLength: 5 },
  );
  fc.assert(
    fc.property(lines, lines, (previous, current) => {
      const { tariff, consumption, recalculation } = explainBillChange(previous, current);
      expect(tariff + consumption + recalculation).toBe(sumAmounts(current) - sumAmounts(previous));
    }),
    { seed: 1, numRuns: 500 },
  );
});
