import type { ImportProblem } from '@podyezd/domain';
import { and, eq } from 'drizzle-orm';
import { equalsAny } from '../../db/columns';
import { createProblem } from '../../spreadsheets/problems';
import { apartments } from '../register/tables';
import type { ImportRun } from './importer';

const MAX_MISSING_ZEROS = 10;

export async function findApartmentIds(
  { tx, company }: ImportRun,
  accountNumbers: string[],
): Promise<Map<string, string>> {
  if (accountNumbers.length === 0) return new Map();
  const rows = await tx
    .select({ id: apartments.id, accountNumber: apartments.accountNumber })
    .from(apartments)
    .where(
      and(
        eq(apartments.companyId, company.id),
        equalsAny(apartments.accountNumber, accountNumbers),
      ),
    );
  return new Map(rows.map((row) => [row.accountNumber, row.id]));
}

/** The spellings that `accountNumber` had if it lost leading zeros or has a letter O for a zero. */
function listLikelySpellings(accountNumber: string): string[] {
  const digits = accountNumber.replace(/[OО]/g, '0');
  return Array.from(
    { length: MAX_MISSING_ZEROS + 1 },
    (_, zeroCount) => `${'0'.repeat(zeroCount)}${digits}`,
  );
}

export interface AccountLookup {
  apartmentIds: Map<string, string>;
  /** The registered account that an unknown account number most likely means. */
  findSimilarAccount(accountNumber: string): string | undefined;
  createUnknownAccountProblem(row: number, accountNumber: string): ImportProblem;
}

export async function lookUpAccounts(
  run: ImportRun,
  accountNumbers: string[],
): Promise<AccountLookup> {
  const apartmentIds = await findApartmentIds(run, accountNumbers);
  const unknownNumbers = accountNumbers.filter((accountNumber) => !apartmentIds.has(accountNumber));
  const similarIds = await findApartmentIds(run, unknownNumbers.flatMap(listLikelySpellings));
  const findSimilarAccount = (account: string): string | undefined =>
    listLikelySpellings(account).find((spelling) => similarIds.has(spelling));
  return {
    apartmentIds,
    findSimilarAccount,
    createUnknownAccountProblem: (row, account) =>
      createProblem(row, 'unknown', {
        field: 'account',
        account,
        value: account,
        hint: findSimilarAccount(account),
      }),
  };
}
