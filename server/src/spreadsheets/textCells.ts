import { ACCOUNT_NUMBER_PATTERN, normalizeAccountNumber } from '@podyezd/domain';
import { CellFault } from './problems';

/** Exporters write `="0012"` or `'0012` to make a spreadsheet keep leading zeros. */
const TEXT_WRAPPER_PATTERN = /^="(.*)"$|^'(\d.*)$/s;
/** Soft hyphens, zero-width spaces, direction marks and byte-order marks. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SCIENTIFIC_NOTATION_PATTERN = /^\d+([.,]\d+)?[EЕ][+-]\d+$|^\d[.,]\d+[EЕ]\d+$/i;
const EMPTY_MARKS = new Set(['-', '–', '—']);

/** Printable ASCII and Cyrillic that starts with a letter or digit, which nearly every cell is. */
const PLAIN_CELL_PATTERN = /^[\wА-я][ -~А-я]*$/;

export function cleanCell(cell: string): string {
  if (PLAIN_CELL_PATTERN.test(cell)) return cell.trimEnd();
  const text = cell
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .trim()
    .replace(TEXT_WRAPPER_PATTERN, '$1$2');
  return EMPTY_MARKS.has(text) ? '' : text;
}

export function parseTextCell(text: string, maxLength: number): string | CellFault {
  const singleLineText = text.normalize('NFC').replace(/\s{2,}|[^\S ]/g, ' ');
  return singleLineText.length > maxLength ? new CellFault('too_long') : singleLineText;
}

/** For serial numbers and references, whose digits a spreadsheet may have rounded away. */
export function parseIdentifierCell(text: string, maxLength: number): string | CellFault {
  return SCIENTIFIC_NOTATION_PATTERN.test(text)
    ? new CellFault('in_scientific_notation')
    : parseTextCell(text, maxLength);
}

export function parseAccountCell(text: string): string | CellFault {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) return new CellFault('in_scientific_notation');
  const accountNumber = normalizeAccountNumber(text).replace(/^(\d+)[.,]0+$/, '$1');
  return ACCOUNT_NUMBER_PATTERN.test(accountNumber) ? accountNumber : new CellFault('invalid');
}
