import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { getProblemCause } from '@podyezd/domain';
import expected from '@test/fixtures/charges/expected.json';
import { getFixturePath, readFixture } from '@test/support/actions';
import { afterAll, expect, test } from 'vitest';
import { encodeTable } from '../../../spreadsheets/encodeTable';
import { parseFile } from '../../../spreadsheets/parseFile';
import { createChargesParser } from './chargesParser';

const directory = mkdtempSync(join(tmpdir(), 'podyezd-parser-'));
afterAll(() => rmSync(directory, { recursive: true }));

async function parseCharges(path: string, encoding = 'utf-8') {
  const [rows, problems] = [[], []];
  for await (const batch of parseFile(path, encoding, createChargesParser())) {
    rows.push(...batch.rows.map(({ data }) => ({ account: data.account, ...data.line })));
    problems.push(
      ...batch.problems.map((problem) => ({ row: problem.row, cause: getProblemCause(problem) })),
    );
  }
  return { rows, problems };
}

function parseContent(content: string | Buffer) {
  writeFileSync(join(directory, 'file'), content);
  return parseCharges(join(directory, 'file'));
}

const parseFixture = (name: string) =>
  parseCharges(getFixturePath(`charges/${name}`), expected.encodings[name]);
const fixtures = Object.entries(expected.files);

test.each(fixtures.filter(([, result]) => result === 'same'))(
  '%s has the lines of clean.csv',
  async (name) => {
    const { rows, problems } = await parseFixture(name);
    expect(problems).toEqual([]);
    expect(new Set(rows)).toEqual(new Set((await parseFixture('clean.csv')).rows));
  },
);

test.each(fixtures.filter(([, result]) => result !== 'same'))(
  '%s has exactly its expected problem',
  async (name, problem) => {
    expect((await parseFixture(name)).problems).toEqual([problem]);
  },
);

test('the five basic columns are enough', async () => {
  const { rows } = await parseContent(
    'account,service,tariff,volume,amount\n007,Gas,8.47312,2,16.95',
  );
  expect(rows).toEqual([
    { account: '007', service: 'Gas', tariff: 847312, volume: '2', unit: null, amount: 1695 },
  ]);
});

test.each([
  ['1,234.56', 123456],
  ['1.234,56', 123456],
  ["1'234.56", 123456],
  ['1,234,567', 123456700],
  ['1 234,5 ₽', 123450],
  ['(1 103,10)', -110310],
  ['1103,10-', -110310],
  ['−5', -500],
  ['+5', 500],
  ['12,5000', 1250],
])('amount %j is %i kopecks', async (text, amount) => {
  expect((await parseContent(`account;service;amount\n1;Gas;${text}`)).rows).toMatchObject([
    { amount },
  ]);
});

test.each([
  ['account;service;amount\n1;Gas;1,200', 2, 'amount_ambiguous'],
  ['account;service;volume;amount\n1;Gas;1,200;5.50', 2, 'volume_ambiguous'],
  ['account;service;amount\n1;Gas;1,2345', 2, 'amount_too_many_decimals'],
  ['account;service;amount\n1;Gas;', 2, 'amount_missing'],
  ['account;service;amount\n1;Gas;5\n;Total;5\n;Water;7', 4, 'account_missing'],
  ['account,service,amount,unit\n1,Gas,451,44,', 2, 'unit_invalid'],
  ['account;service;amount\n1;"Gas;5\n2;Water";7', 2, 'quote_not_closed'],
  ['account;service;amount\n1;"Gas;5\n2;Water;7', 2, 'quote_not_closed'],
  ['ЛС;Услуга;Сумма;Начислено\n1;Газ;5;6', 1, 'amount_column_repeated'],
  ['account;service;amount\n', 0, 'no_data_rows'],
  ['Dear colleagues, see the attachment.', 1, 'header_not_found'],
])('%j has a problem on row %i: %s', async (content, row, cause) => {
  expect((await parseContent(content)).problems).toEqual([{ row, cause }]);
});

test('a remark that starts like a total does not drop its row', async () => {
  expect(
    (await parseContent('account;service;amount;note\n1;Gas;5;Total for two rooms')).rows,
  ).toHaveLength(1);
});

test('a windows-1251 file read as UTF-8 reports the encoding', async () => {
  const { problems } = await parseContent(readFixture('charges/windows-1251-russian-headers.csv'));
  expect(problems).toEqual([{ row: 0, cause: 'encoding_mismatch' }]);
});

test('an .xlsx that unpacks beyond the limit is refused', async () => {
  const workbook = await buffer(encodeTable('xlsx', [['account']]));
  const centralDirectoryOffset = workbook.indexOf('PK\x01\x02');
  workbook.writeUInt32LE(2 ** 31, centralDirectoryOffset + 24);
  expect((await parseContent(workbook)).problems).toEqual([{ row: 0, cause: 'file_too_large' }]);
});
