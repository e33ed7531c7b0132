import { pipeline, Readable, type Transform } from 'node:stream';
import type { ExportFormat } from '@podyezd/domain';
import { stringify } from 'csv-stringify';
import XlsxWriteStream from 'xlsx-write-stream';

/** Strings are written as text, whatever they look like; numbers as numbers. */
export type TableCell = string | number | null;

const FORMULA_START_PATTERN = /^[=+\-@\t\r＝＋－＠]/;

/** Excel would drop the leading zeros of such text, round it, or turn it into a date. */
const NUMBER_LIKE_PATTERN = /^\d[\d.,/eE-]*$/;
const SHORT_INTEGER_PATTERN = /^[1-9]\d{0,9}$/;

function protectCsvText(text: string): string {
  if (FORMULA_START_PATTERN.test(text)) return `'${text}`;
  return NUMBER_LIKE_PATTERN.test(text) && !SHORT_INTEGER_PATTERN.test(text) ? `="${text}"` : text;
}

/** Russian Excel needs a byte-order mark to read UTF-8, semicolons and decimal commas. */
function createCsvEncoder(): Transform {
  return stringify({
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    cast: { string: protectCsvText, number: (value) => String(value).replace('.', ',') },
  });
}

export function encodeTable(
  format: ExportFormat,
  rows: Iterable<TableCell[]> | AsyncIterable<TableCell[]>,
): Readable {
  const encoder = format === 'csv' ? createCsvEncoder() : new XlsxWriteStream();
  // An error in `rows` destroys the encoder, and so reaches its consumer.
  return pipeline(Readable.from(rows), encoder, () => undefined);
}
