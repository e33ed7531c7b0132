import {
  calculateCost,
  KOPECKS_PER_ROUBLE,
  MAX_SERVICE_LENGTH,
  MAX_UNIT_LENGTH,
  MONEY_DECIMALS,
  scaleToDecimal,
  TARIFF_DECIMALS,
  VOLUME_DECIMALS,
  type ChargeLineInput,
} from '@podyezd/domain';
import { createHeadedTableParser } from '../../../spreadsheets/headedTableParser';
import {
  getDecimalSeparator,
  parseDecimalCell,
  parseMoneyCell,
  parseScaledCell,
} from '../../../spreadsheets/numberCells';
import type { RowParser } from '../../../spreadsheets/rowParser';
import type { TableRow } from '../../../spreadsheets/tableRow';
import { parseAccountCell, parseTextCell } from '../../../spreadsheets/textCells';

export interface ChargeRow {
  account: string;
  line: ChargeLineInput;
  /** Null when the file has no penalties column. */
  penalties: number | null;
}

const PRODUCT_TOLERANCE_RATIO = 0.01;

function checkProduct(
  row: TableRow,
  { tariff, volume, amount }: ChargeLineInput,
  recalculation: number,
): void {
  if (tariff === null || volume === null) return;
  const product = calculateCost(tariff, volume);
  const tolerance = Math.max(KOPECKS_PER_ROUBLE, Math.abs(product) * PRODUCT_TOLERANCE_RATIO);
  const isExplained = [amount, amount - recalculation].some(
    (candidate) => Math.abs(candidate - product) <= tolerance,
  );
  if (!isExplained)
    row.reportProblem('amount', 'differs_from_product', scaleToDecimal(product, MONEY_DECIMALS));
}

function readLine(row: TableRow): ChargeLineInput | null {
  // The amount's separator shows whether "1,234" in the same row has three decimals.
  const isDecimalSeparator = (separator: string): boolean =>
    separator === (getDecimalSeparator(row.getText('amount')) ?? separator);

  const service = row.readRequired('service', (text) => parseTextCell(text, MAX_SERVICE_LENGTH));
  const tariff = row.readOptional('tariff', (text) =>
    parseScaledCell(text, TARIFF_DECIMALS, isDecimalSeparator),
  );
  const volume = row.readOptional('volume', (text) =>
    parseDecimalCell(text, VOLUME_DECIMALS, isDecimalSeparator),
  );
  const unit = row.readOptional('unit', (text) => parseTextCell(text, MAX_UNIT_LENGTH));
  const recalculation = row.readOptional('recalculation', parseMoneyCell) ?? 0;
  const charged =
    recalculation !== 0
      ? row.readOptional('amount', parseMoneyCell)
      : row.readRequired('amount', parseMoneyCell);
  // An unquoted decimal comma moves the kopecks into an otherwise empty unit cell.
  if (unit !== null && /^\d+$/.test(unit)) row.reportProblem('unit', 'invalid');
  if (service === null || row.hasErrors) return null;

  const line = { service, tariff, volume, unit, amount: (charged ?? 0) + recalculation };
  checkProduct(row, line, recalculation);
  return line;
}

export function createChargesParser(): RowParser<ChargeRow> {
  /** Reports often state the account on its first row only. Null after a faulty account cell. */
  let groupAccount: string | null | undefined;
  let firstPeriod = '';

  return createHeadedTableParser({
    required: ['account', 'service', 'amount'],
    optional: ['tariff', 'volume', 'unit', 'recalculation', 'penalties', 'period'],
    onGroupEnd() {
      groupAccount = undefined;
    },
    readRow(row) {
      const hasAccountCell = row.getText('account') !== '';
      if (hasAccountCell || groupAccount === undefined)
        groupAccount = row.readRequired('account', parseAccountCell);
      row.account = groupAccount;
      const isGroupHeading = hasAccountCell && row.cells.filter(Boolean).length === 1;
      if (isGroupHeading) return null;

      const period = row.getText('period');
      firstPeriod ||= period;
      if (period !== '' && period !== firstPeriod)
        row.reportProblem('period', 'differs_from_first_row', firstPeriod);

      const line = readLine(row);
      const penalties = row.hasColumn('penalties')
        ? (row.readOptional('penalties', parseMoneyCell) ?? 0)
        : null;
      return line && groupAccount !== null ? { account: groupAccount, line, penalties } : null;
    },
  });
}
