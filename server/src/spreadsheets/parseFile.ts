import {
  isWarningFault,
  MAX_IMPORT_ROWS,
  type ImportProblem,
  type TextEncoding,
} from '@podyezd/domain';
import { inspectFile } from './fileFormat';
import { createProblem, FileError } from './problems';
import { readCsvRows } from './readCsv';
import { readXlsxSheets } from './readXlsx';
import type { RowParser } from './rowParser';
import { cleanCell } from './textCells';

const ROWS_PER_BATCH = 2000;
const MAX_TITLE_ROWS = 50;

export interface NumberedRow<Data> {
  row: number;
  data: Data;
}

export interface ParsedBatch<Data> {
  rows: NumberedRow<Data>[];
  problems: ImportProblem[];
  /** The fraction of the file that has been read. */
  progress: number;
}

interface RowSource {
  rows: Iterable<string[]> | AsyncIterable<string[]>;
  getProgress(rowNumber: number): number;
}

async function openRowSource(
  path: string,
  encoding: TextEncoding,
  parser: RowParser<unknown>,
): Promise<RowSource> {
  const scoreRow = (cells: string[]): number => parser.scoreFirstRow(cells.map(cleanCell));
  const { format, byteCount } = await inspectFile(path);
  if (format === 'text') {
    let readByteCount = 0;
    const rows = readCsvRows(path, {
      encoding,
      scoreRow,
      onBytesRead: (count) => (readByteCount += count),
    });
    return { rows, getProgress: () => readByteCount / byteCount };
  }

  const sheets = await readXlsxSheets(path);
  const tables = sheets.filter((sheet) => sheet.slice(0, MAX_TITLE_ROWS).some(scoreRow));
  if (tables.length > 1) throw new FileError(createProblem(0, 'several_sheets'));
  const [rows = []] = tables;
  return { rows, getProgress: (rowNumber) => rowNumber / rows.length };
}

/** Streams a CSV or .xlsx file through `parser`. Every fault is yielded as a problem. */
export async function* parseFile<Data>(
  path: string,
  encoding: TextEncoding,
  parser: RowParser<Data>,
): AsyncGenerator<ParsedBatch<Data>> {
  let rows: NumberedRow<Data>[] = [];
  let problems: ImportProblem[] = [];
  let rowNumber = 0;
  let hasStarted = false;
  let hasContent = false;

  try {
    const source = await openRowSource(path, encoding, parser);
    for await (const rawCells of source.rows) {
      if (++rowNumber > MAX_IMPORT_ROWS)
        throw new FileError(createProblem(0, 'too_many_rows', { hint: String(MAX_IMPORT_ROWS) }));
      if (rowNumber % ROWS_PER_BATCH === 0) {
        yield { rows, problems, progress: source.getProgress(rowNumber) };
        [rows, problems] = [[], []];
      }

      const cells = rawCells.map(cleanCell);
      hasStarted ||= parser.scoreFirstRow(cells) > 0;
      if (!hasStarted && rowNumber >= MAX_TITLE_ROWS) break;
      if (!hasStarted || !cells.some(Boolean)) continue;

      const parsedRow = parser.parseRow(cells, rowNumber);
      if (parsedRow.data) rows.push({ row: rowNumber, data: parsedRow.data });
      problems.push(...parsedRow.problems);
      hasContent ||=
        parsedRow.data !== null || parsedRow.problems.some(({ fault }) => !isWarningFault(fault));
    }

    if (!hasStarted) problems.push(createProblem(1, 'header_not_found'));
    else if (!hasContent) problems.push(createProblem(0, 'no_data_rows'));
    else problems.push(...(parser.checkCompleteness?.() ?? []));
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    problems.push(...error.problems);
  }
  yield { rows, problems, progress: 1 };
}
