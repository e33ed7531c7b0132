import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import type { TextEncoding } from '@podyezd/domain';
import { CsvError, parse } from 'csv-parse';
import { getErrorCode } from '../db/errors';
import { createProblem, FileError } from './problems';

const DELIMITERS = [';', '\t', ',', '|'];

/** Parsing is synchronous per chunk; small chunks let requests run in between. */
const CHUNK_BYTES = 16 * 1024;
const MAX_RECORD_LENGTH = 64 * 1024;
const SAMPLE_LENGTH = 16 * 1024;

export interface CsvOptions {
  encoding: TextEncoding;
  /** Rates how well a row matches the expected header; the best-rated delimiter is used. */
  scoreRow(cells: string[]): number;
  onBytesRead(byteCount: number): void;
}

async function* readText(
  path: string,
  encoding: TextEncoding,
  onBytesRead?: CsvOptions['onBytesRead'],
): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  const encodingError = new FileError(createProblem(0, 'encoding_mismatch', { value: encoding }));
  try {
    for await (const chunk of createReadStream(path, { highWaterMark: CHUNK_BYTES })) {
      const text = decoder.decode(chunk, { stream: true });
      // PostgreSQL cannot store NUL, and no table contains it when read in its own encoding.
      if (text.includes('\0')) throw encodingError;
      onBytesRead?.(chunk.length);
      yield text;
    }
    yield decoder.decode();
  } catch (error) {
    throw getErrorCode(error) === 'ERR_ENCODING_INVALID_ENCODED_DATA' ? encodingError : error;
  }
}

async function detectDelimiter(path: string, { encoding, scoreRow }: CsvOptions): Promise<string> {
  let sample = '';
  for await (const text of readText(path, encoding)) {
    sample += text;
    if (sample.length >= SAMPLE_LENGTH) break;
  }
  const lines = sample.split(/\r\n|\n|\r/);
  const scoreDelimiter = (delimiter: string): number =>
    Math.max(...lines.map((line) => scoreRow(line.split(delimiter))));
  return DELIMITERS.reduce((best, delimiter) =>
    scoreDelimiter(delimiter) > scoreDelimiter(best) ? delimiter : best,
  );
}

/** A stray opening quote makes one cell absorb the following rows, up to the next quote. */
function hasAbsorbedRows(cells: string[], delimiter: string): boolean {
  return cells.some(
    (cell) => cell.includes('\n') && cell.split(delimiter).length >= Math.max(3, cells.length),
  );
}

/** Yields every row, including empty ones, so that row numbers match a spreadsheet's. */
export async function* readCsvRows(path: string, options: CsvOptions): AsyncGenerator<string[]> {
  const delimiter = await detectDelimiter(path, options);
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: delimiter !== '\t',
    relax_quotes: true,
    relax_column_count: true,
    max_record_size: MAX_RECORD_LENGTH,
  });
  // Errors of the source reach the loop below through the parser.
  pipeline(readText(path, options.encoding, options.onBytesRead), parser, () => undefined);

  let rowNumber = 0;
  try {
    for await (const cells of parser) {
      rowNumber++;
      if (hasAbsorbedRows(cells, delimiter))
        throw new FileError(createProblem(rowNumber, 'quote_not_closed'));
      yield cells;
    }
  } catch (error) {
    throw error instanceof CsvError
      ? new FileError(createProblem(parser.info.records + 1, 'quote_not_closed'))
      : error;
  }
}
