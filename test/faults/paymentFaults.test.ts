import { expect, test } from 'vitest';
import { runPaymentFaults } from './paymentFaults';

test(
  "the ledger matches the bank's records after kills, connection cuts and bank faults",
  { timeout: 180_000 },
  async () => {
    const report = await runPaymentFaults({ paymentCount: 200, seed: 7 });

    expect(report.succeededCount).toBeGreaterThan(0);
    expect(report).toMatchObject({
      creditedWithoutChargeCount: 0,
      lostCount: 0,
      unresolvedCount: 0,
      ledgerDifference: 0,
    });
  },
);
