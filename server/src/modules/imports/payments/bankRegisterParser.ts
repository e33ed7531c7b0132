import {
  MONEY_DECIMALS,
  parseMoney,
  scaleToDecimal,
  type ImportField,
  type ImportProblem,
  type IsoDate,
} from '@podyezd/domain';
import { createProblem } from '../../../spreadsheets/problems';
import type { RowParser } from '../../../spreadsheets/rowParser';
import { TableRow } from '../../../spreadsheets/tableRow';
import { readPaymentRow, type PaymentFileRow } from './paymentRow';

// A bank's daily register has no header. Every row starts with date, time, branch, cashier,
// operation code and account, and ends with three sums: paid, transferred and fee. The trailer is
// "=count;paid;transferred;fee;…".

const LEADING_FIELD_COUNT = 6;
const SUM_COUNT = 3;
const SUM_PATTERN = /^\d+[.,]\d\d$/;
const FIELDS: ImportField[] = ['date', 'reference', 'account', 'amount'];
const INDEX_BY_FIELD = new Map(FIELDS.map((field, index) => [field, index]));

/** Some contracts append one more field after the sums. */
function findSums(cells: string[]): string[] | undefined {
  const tail = cells.slice(LEADING_FIELD_COUNT, cells.findLastIndex(Boolean) + 1);
  return [tail.slice(-SUM_COUNT), tail.slice(-SUM_COUNT - 1, -1)].find(
    (sums) => sums.length === SUM_COUNT && sums.every((sum) => SUM_PATTERN.test(sum)),
  );
}

function scoreFirstRow(cells: string[]): number {
  const isRegisterRow = /^\d\d-\d\d-\d{4};\d\d-\d\d-\d\d;/.test(cells.join(';'));
  return isRegisterRow && cells.length >= LEADING_FIELD_COUNT + SUM_COUNT ? cells.length : 0;
}

export function createBankRegisterParser(today: IsoDate): RowParser<PaymentFileRow> {
  /** The sums of the rows since the last trailer; several days may be concatenated in one file. */
  let pendingSums: string[][] = [];
  let lastRowNumber = 0;
  let sampleCells: string[] | undefined;

  function checkTrailer([countText = '', ...trailerSums]: string[]): ImportProblem[] {
    const totals = Array.from({ length: SUM_COUNT }, (_, index) =>
      pendingSums.reduce((total, sums) => total + (parseMoney(sums[index] ?? '') ?? 0), 0),
    );
    const expectedCountText = `=${pendingSums.length}`;
    pendingSums = [];
    if (
      countText === expectedCountText &&
      totals.every((total, index) => total === parseMoney(trailerSums[index] ?? ''))
    )
      return [];

    const value = [countText, ...trailerSums.slice(0, SUM_COUNT)].join('; ');
    const hint = [
      expectedCountText,
      ...totals.map((total) => scaleToDecimal(total, MONEY_DECIMALS)),
    ].join('; ');
    return [createProblem(lastRowNumber, 'trailer_mismatch', { value, hint })];
  }

  return {
    scoreFirstRow,

    parseRow(cells, rowNumber) {
      lastRowNumber = rowNumber;
      if (cells[0]?.startsWith('=')) return { data: null, problems: checkTrailer(cells) };

      const sums = findSums(cells);
      if (!sums)
        return { data: null, problems: [createProblem(rowNumber, 'register_row_invalid')] };
      pendingSums.push(sums);

      const [date, time, , , reference = '', account = ''] = cells;
      const row = new TableRow(
        rowNumber,
        [`${date} ${time}`, reference, account, sums[0] ?? ''],
        INDEX_BY_FIELD,
      );
      sampleCells ??= row.cells;
      const data = readPaymentRow(row, today);
      return { data: row.hasErrors ? null : data, problems: row.problems };
    },

    checkCompleteness: () =>
      pendingSums.length > 0 ? [createProblem(lastRowNumber, 'trailer_missing')] : [],

    describeColumns: () => ({
      columns: FIELDS.map((field, index) => ({
        field,
        header: '',
        sample: sampleCells?.[index] ?? '',
      })),
      ignoredHeaders: [],
    }),
  };
}
