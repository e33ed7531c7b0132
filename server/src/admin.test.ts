import expected from '@test/fixtures/charges/expected.json';
import { getFixturePath } from '@test/support/actions';
import { createApartment, createCompany } from '@test/support/factories';
import { runAdminCommand } from '@test/support/serverProcess';
import { startTestServer } from '@test/support/testServer';
import { expect, test } from 'vitest';

const server = await startTestServer();

test('check-charges prints the totals without a database', async () => {
  const { code, stdout } = await runAdminCommand([
    'check-charges',
    getFixturePath('charges/tabs-utf16.txt'),
    '--encoding',
    'utf-16',
  ]);
  const accounts = Object.entries(expected.accounts).map(([account, totals]) => ({
    account,
    ...totals,
  }));
  expect([code, JSON.parse(stdout)]).toEqual([0, { accounts, problems: [] }]);
});

test('check-charges exits with 1 when there are problems', async () => {
  const { code, stdout } = await runAdminCommand([
    'check-charges',
    getFixturePath('charges/refused-amount-formula-error.csv'),
  ]);
  expect([code, JSON.parse(stdout).problems]).toEqual([
    1,
    [{ row: 19, cause: 'amount_not_a_number' }],
  ]);
});

test('import publishes a charges file', async () => {
  const company = await createCompany(server);
  for (const accountNumber of Object.keys(expected.accounts))
    await createApartment(company, { accountNumber });
  const args = [
    'import',
    'charges',
    getFixturePath('charges/clean.csv'),
    '--company',
    company.companyId,
    '--month',
    '2027-01',
  ];
  const { code, stdout } = await runAdminCommand(args, server.storage);
  expect([code, JSON.parse(stdout)]).toMatchObject([0, { status: 'published', changedCount: 3 }]);
});
