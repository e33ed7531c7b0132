import { parseArgs } from 'node:util';
import { buildServer } from '../support/serverProcess';
import { runPaymentFaults } from './paymentFaults';

const { values } = parseArgs({
  options: {
    payments: { type: 'string', default: '2000' },
    seed: { type: 'string', default: '1' },
  },
});

await buildServer();
const report = await runPaymentFaults({
  paymentCount: Number(values.payments),
  seed: Number(values.seed),
});
console.table(report);

const discrepancies = [
  report.creditedWithoutChargeCount,
  report.lostCount,
  report.unresolvedCount,
  report.ledgerDifference,
];
process.exitCode = discrepancies.some(Boolean) ? 1 : 0;
