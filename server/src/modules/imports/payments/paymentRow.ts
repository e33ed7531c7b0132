import { MAX_BANK_REFERENCE_LENGTH, normalizeBankReference, type IsoDate } from '@podyezd/domain';
import { parseDateTimeCell } from '../../../spreadsheets/dateCells';
import { parseMoneyCell } from '../../../spreadsheets/numberCells';
import { CellFault } from '../../../spreadsheets/problems';
import type { TableRow } from '../../../spreadsheets/tableRow';
import { parseAccountCell, parseIdentifierCell } from '../../../spreadsheets/textCells';

export interface PaymentFileRow {
  account: string | null;
  amount: number;
  reference: string;
  paidAt: string;
}

const MAX_STATED_ACCOUNT_LENGTH = 100;

/** Payers type anything into a bank's account field; such a payment waits for staff to assign it. */
function parseStatedAccountCell(text: string): string | CellFault {
  const account = parseAccountCell(text);
  return account instanceof CellFault
    ? parseIdentifierCell(text, MAX_STATED_ACCOUNT_LENGTH)
    : account;
}

export function readPaymentRow(row: TableRow, today: IsoDate): PaymentFileRow | null {
  row.account = row.readOptional('account', parseStatedAccountCell);
  const amount = row.readRequired('amount', parseMoneyCell);
  const reference = row.readRequired('reference', (text) =>
    parseIdentifierCell(normalizeBankReference(text), MAX_BANK_REFERENCE_LENGTH),
  );
  const paidAt = row.readRequired('date', parseDateTimeCell);
  if (amount !== null && amount <= 0) row.reportProblem('amount', 'out_of_range');
  if (paidAt && paidAt.slice(0, today.length) > today) row.reportProblem('date', 'in_future');
  return amount && reference && paidAt ? { account: row.account, amount, reference, paidAt } : null;
}
