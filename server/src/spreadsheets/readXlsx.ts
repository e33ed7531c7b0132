import { finished } from 'node:stream/promises';
import { MAX_XLSX_UNPACKED_BYTES, SECOND_MS, VOLUME_DECIMALS } from '@podyezd/domain';
import Big from 'big.js';
import readExcelFile from 'read-excel-file/node';
import yauzl from 'yauzl';
import { createSizeError } from './fileFormat';
import { createProblem, FileError } from './problems';

const EXCEL_SIGNIFICANT_DIGITS = 15;

/** yauzl fails a stream that exceeds its declared size, so the declared total can be trusted. */
async function assertUnpackedSize(path: string): Promise<void> {
  const archive = await yauzl.openPromise(path);
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_XLSX_UNPACKED_BYTES) throw createSizeError(MAX_XLSX_UNPACKED_BYTES);
    await finished((await archive.openReadStreamPromise(entry)).resume());
  }
}

/** Recovers the number that Excel displays: it stores 2103.58 as "2103.5799999999999". */
function formatStoredNumber(text: string): string {
  const number = new Big(text).prec(EXCEL_SIGNIFICANT_DIGITS);
  // Longer numbers have lost digits; the exponent makes the cell parsers reject them.
  return number.e >= EXCEL_SIGNIFICANT_DIGITS
    ? number.toExponential()
    : number.round(VOLUME_DECIMALS).toFixed();
}

function formatCell(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? '');
  return new Date(Math.round(cell.getTime() / SECOND_MS) * SECOND_MS).toISOString().slice(0, 19);
}

/** Returns the rows of every sheet as text. */
export async function readXlsxSheets(path: string): Promise<string[][][]> {
  try {
    await assertUnpackedSize(path);
    const sheets = await readExcelFile(path, { parseNumber: formatStoredNumber });
    return sheets.map((sheet) => sheet.data.map((row) => row.map(formatCell)));
  } catch (error) {
    throw error instanceof FileError ? error : new FileError(createProblem(0, 'file_not_a_table'));
  }
}
