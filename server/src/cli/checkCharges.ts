import {
  getProblemCause,
  isWarningFault,
  type ImportProblem,
  type TextEncoding,
} from '@podyezd/domain';
import { createChargesParser } from '../modules/imports/charges/chargesParser';
import { parseFile } from '../spreadsheets/parseFile';

interface AccountTotal {
  account: string;
  lines: number;
  /** Lines and penalties, in kopecks. */
  total: number;
}

interface ChargesCheck {
  accounts: AccountTotal[];
  problems: { row: number; cause: string }[];
}

/** Prints the details of a problem to standard error, which keeps standard output parseable. */
export function printProblem(problem: ImportProblem): void {
  const { row, fault, account, value, hint } = problem;
  const details = Object.entries({ account, value, hint }).flatMap(([name, text]) =>
    text ? `${name}=${JSON.stringify(text)}` : [],
  );
  console.error(
    [
      `${isWarningFault(fault) ? 'warning' : 'error'}: row ${row}: ${getProblemCause(problem)}`,
      ...details,
    ].join(' '),
  );
}

/** A file with problems imports nothing, so it has no accounts. */
export async function checkCharges(
  path: string,
  encoding: TextEncoding,
  onProblem?: (problem: ImportProblem) => void,
): Promise<ChargesCheck> {
  const totalByAccount = new Map<string, AccountTotal>();
  const problems: ChargesCheck['problems'] = [];
  for await (const batch of parseFile(path, encoding, createChargesParser())) {
    for (const {
      data: { account, line, penalties },
    } of batch.rows) {
      const { lines = 0, total = 0 } = totalByAccount.get(account) ?? {};
      totalByAccount.set(account, {
        account,
        lines: lines + 1,
        total: total + line.amount + (penalties ?? 0),
      });
    }
    for (const problem of batch.problems) {
      onProblem?.(problem);
      if (!isWarningFault(problem.fault))
        problems.push({ row: problem.row, cause: getProblemCause(problem) });
    }
  }
  const accounts = [...totalByAccount.values()].sort((left, right) =>
    left.account.localeCompare(right.account),
  );
  return { accounts: problems.length > 0 ? [] : accounts, problems };
}
