import {
  MAX_ADDRESS_LENGTH,
  MAX_APARTMENT_NUMBER_LENGTH,
  MONEY_DECIMALS,
  normalizeSearchText,
  scaleToDecimal,
  type ImportProblem,
} from '@podyezd/domain';
import { and, sql } from 'drizzle-orm';
import { bindColumn, equalsAny } from '../../../db/columns';
import { createHeadedTableParser } from '../../../spreadsheets/headedTableParser';
import { parseMoneyCell } from '../../../spreadsheets/numberCells';
import { createProblem } from '../../../spreadsheets/problems';
import type { TableRow } from '../../../spreadsheets/tableRow';
import {
  parseAccountCell,
  parseIdentifierCell,
  parseTextCell,
} from '../../../spreadsheets/textCells';
import { chargePeriods } from '../../bills/tables';
import { payments } from '../../payments/tables';
import { buildApartmentSearchText } from '../../register/apartmentSearchText';
import { apartments, buildings } from '../../register/tables';
import { lookUpAccounts } from '../accountLookup';
import {
  createEmptyTotals,
  type Importer,
  type ImportReview,
  type ImportRun,
  type RowGroup,
} from '../importer';
import { checkRepeatedRows } from '../repeatedRows';

interface ApartmentRow {
  account: string;
  addressText: string;
  number: string;
  /** Null keeps the stored balance. */
  openingBalance: number | null;
}

const hasLedgerEntries = sql`(
  exists (select from ${chargePeriods} where apartment_id = ${apartments.id})
  or exists (select from ${payments} where apartment_id = ${apartments.id}))`;

function readRow(row: TableRow): ApartmentRow | null {
  row.account = row.readRequired('account', parseAccountCell);
  const addressText = row.readRequired('address', (text) =>
    parseTextCell(text, MAX_ADDRESS_LENGTH),
  );
  const number = row.readRequired('apartment', (text) =>
    parseIdentifierCell(text, MAX_APARTMENT_NUMBER_LENGTH),
  );
  const openingBalance = row.readOptional('opening_balance', parseMoneyCell);
  return row.account && addressText && number
    ? { account: row.account, addressText, number, openingBalance }
    : null;
}

function createReview(run: ImportRun): ImportReview<ApartmentRow> {
  const totals = { ...createEmptyTotals(), amount: 0 };
  return {
    async reviewGroups(groups) {
      const lookup = await lookUpAccounts(
        run,
        groups.map(([{ data }]) => data.account),
      );
      const fixedBalances = await run.tx
        .select({ account: apartments.accountNumber, balance: apartments.openingBalance })
        .from(apartments)
        .where(and(equalsAny(apartments.id, [...lookup.apartmentIds.values()]), hasLedgerEntries));
      const fixedBalanceByAccount = new Map(
        fixedBalances.map(({ account, balance }) => [account, balance]),
      );

      totals.accountCount += groups.length;
      totals.existingRecordCount += lookup.apartmentIds.size;
      totals.newRecordCount += groups.length - lookup.apartmentIds.size;
      const problems: ImportProblem[] = [];
      for (const group of groups) {
        const [
          {
            row,
            data: { account, openingBalance },
          },
        ] = group;
        const fixedBalance = fixedBalanceByAccount.get(account);
        const similarAccount = lookup.findSimilarAccount(account);
        totals.amount += openingBalance ?? 0;
        problems.push(...checkRepeatedRows(group, 'account', account));
        if (similarAccount)
          problems.push(
            createProblem(row, 'similar_exists', {
              field: 'account',
              account,
              value: account,
              hint: similarAccount,
            }),
          );
        if (
          fixedBalance !== undefined &&
          openingBalance !== null &&
          openingBalance !== fixedBalance
        ) {
          const [value, hint] = [openingBalance, fixedBalance].map((amount) =>
            scaleToDecimal(amount, MONEY_DECIMALS),
          );
          problems.push(
            createProblem(row, 'kept_unchanged', {
              field: 'opening_balance',
              account,
              value,
              hint,
            }),
          );
        }
      }
      return problems;
    },
    getTotals: async () => totals,
  };
}

async function publishGroups(
  { tx, company }: ImportRun,
  groups: RowGroup<ApartmentRow>[],
): Promise<number> {
  const rows = groups.map(([{ data }]) => ({
    ...data,
    buildingKey: normalizeSearchText(data.addressText),
    searchText: buildApartmentSearchText({ ...data, accountNumber: data.account }),
  }));
  await tx.execute(sql`
    insert into ${buildings} (company_id, address_text, search_text)
    select ${company.id}::uuid, * from unnest(
      ${bindColumn(rows, 'addressText')}::text[], ${bindColumn(rows, 'buildingKey')}::text[])
    on conflict do nothing`);

  const { rowCount } = await tx.execute(sql`
    insert into ${apartments} as stored (company_id, account_number, number, search_text, building_id, opening_balance)
    select ${company.id}::uuid, listed.account, listed.number, listed.search_text,
      (select id from ${buildings} where company_id = ${company.id} and search_text = listed.building_key),
      coalesce(
        (select opening_balance from ${apartments}
         where company_id = ${company.id} and account_number = listed.account
           and (listed.balance is null or ${hasLedgerEntries})),
        listed.balance, 0)
    from unnest(
      ${bindColumn(rows, 'account')}::text[],
      ${bindColumn(rows, 'number')}::text[],
      ${bindColumn(rows, 'searchText')}::text[],
      ${bindColumn(rows, 'buildingKey')}::text[],
      ${bindColumn(rows, 'openingBalance')}::bigint[]
    ) as listed(account, number, search_text, building_key, balance)
    on conflict (company_id, account_number) do update
      set (number, search_text, building_id, opening_balance)
        = (excluded.number, excluded.search_text, excluded.building_id, excluded.opening_balance)
      where (stored.number, stored.building_id, stored.opening_balance)
        <> (excluded.number, excluded.building_id, excluded.opening_balance)`);
  return rowCount ?? 0;
}

export const apartmentsImporter: Importer<ApartmentRow> = {
  template: {
    ru: [
      ['Адрес дома', 'Квартира', 'Лицевой счёт', 'Входящее сальдо'],
      ['ул. Садовая, 14', '57', '0070140057', '218,29'],
    ],
    en: [
      ['Address', 'Apartment', 'Account', 'Opening balance'],
      ['14 Sadovaya Street', '57', '0070140057', '218.29'],
    ],
  },
  createParser: () =>
    createHeadedTableParser({
      required: ['address', 'apartment', 'account'],
      optional: ['opening_balance'],
      readRow,
    }),
  getGroupKey: (data) => data.account,
  createReview,
  publishGroups,
};
