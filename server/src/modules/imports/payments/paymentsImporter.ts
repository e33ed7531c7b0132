import { MONEY_DECIMALS, scaleToDecimal, type ImportProblem, type IsoDate } from '@podyezd/domain';
import { and, eq } from 'drizzle-orm';
import { equalsAny } from '../../../db/columns';
import { createHeadedTableParser } from '../../../spreadsheets/headedTableParser';
import { createProblem } from '../../../spreadsheets/problems';
import type { RowParser } from '../../../spreadsheets/rowParser';
import { recordBankPayments } from '../../companyPayments/recordBankPayments';
import { payments } from '../../payments/tables';
import { findApartmentIds, lookUpAccounts } from '../accountLookup';
import {
  createEmptyTotals,
  type Importer,
  type ImportReview,
  type ImportRun,
  type RowGroup,
} from '../importer';
import { checkRepeatedRows } from '../repeatedRows';
import { createBankRegisterParser } from './bankRegisterParser';
import { readPaymentRow, type PaymentFileRow } from './paymentRow';

/** Reads a table with a header or a bank's register, whichever the first row starts. */
function createParser(today: IsoDate): RowParser<PaymentFileRow> {
  const registerParser = createBankRegisterParser(today);
  const tableParser = createHeadedTableParser({
    required: ['date', 'account', 'amount', 'reference'],
    optional: [],
    readRow: (row) => readPaymentRow(row, today),
  });
  let parser: RowParser<PaymentFileRow> | undefined;
  return {
    scoreFirstRow: (cells) =>
      registerParser.scoreFirstRow(cells) || tableParser.scoreFirstRow(cells),
    parseRow(cells, rowNumber) {
      parser ??= registerParser.scoreFirstRow(cells) > 0 ? registerParser : tableParser;
      return parser.parseRow(cells, rowNumber);
    },
    checkCompleteness: () => parser?.checkCompleteness?.() ?? [],
    describeColumns: () => (parser ?? tableParser).describeColumns(),
  };
}

function listAccounts(groups: RowGroup<PaymentFileRow>[]): string[] {
  return groups.flatMap(([{ data }]) => data.account ?? []);
}

function createReview(run: ImportRun): ImportReview<PaymentFileRow> {
  const totals = { ...createEmptyTotals(), amount: 0 };
  const accounts = new Set<string | null>();
  return {
    async reviewGroups(groups) {
      const lookup = await lookUpAccounts(run, listAccounts(groups));
      const knownPayments = await run.tx
        .select({ reference: payments.bankReference, amount: payments.amount })
        .from(payments)
        .where(
          and(
            eq(payments.companyId, run.company.id),
            equalsAny(
              payments.bankReference,
              groups.map(([{ data }]) => data.reference),
            ),
          ),
        );
      const amountByKnownReference = new Map(
        knownPayments.map(({ reference, amount }) => [reference, amount]),
      );

      const problems: ImportProblem[] = [];
      for (const group of groups) {
        const [
          {
            row,
            data: { account, amount, reference },
          },
        ] = group;
        const knownAmount = amountByKnownReference.get(reference);
        accounts.add(account);
        problems.push(...checkRepeatedRows(group, 'reference', reference));
        if (knownAmount !== undefined) {
          totals.existingRecordCount++;
          const hint = scaleToDecimal(knownAmount, MONEY_DECIMALS);
          problems.push(
            createProblem(row, 'already_imported', {
              field: 'reference',
              account,
              value: reference,
              hint,
            }),
          );
          continue;
        }
        totals.newRecordCount++;
        totals.amount += amount;
        if (!account || !lookup.apartmentIds.has(account)) {
          problems.push({
            ...lookup.createUnknownAccountProblem(row, account ?? ''),
            fault: 'unassigned',
          });
        }
      }
      return problems;
    },
    getTotals: async () => ({ ...totals, accountCount: accounts.size }),
  };
}

export const paymentsImporter: Importer<PaymentFileRow> = {
  template: {
    ru: [
      ['Дата', 'Лицевой счёт', 'Сумма', 'Номер операции'],
      ['09.11.2026', '0070140057', '3450,00', '410017'],
    ],
    en: [
      ['Date', 'Account', 'Amount', 'Reference'],
      ['2026-11-09', '0070140057', '3450.00', '410017'],
    ],
  },
  createParser,
  getGroupKey: (data) => data.reference,
  createReview,

  async publishGroups(run, groups) {
    const { tx, company, fileImport, now } = run;
    const apartmentIds = await findApartmentIds(run, listAccounts(groups));
    const rows = groups.map(([{ data }]) => ({
      ...data,
      accountNumber: data.account,
      apartmentId: apartmentIds.get(data.account ?? '') ?? null,
    }));
    return recordBankPayments(tx, rows, {
      company,
      actorId: fileImport.actorId,
      action: 'imported',
      now,
    });
  },
};
