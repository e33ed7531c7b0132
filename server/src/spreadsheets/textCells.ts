import { ACCOUNT_NUMBER_PATTERN, normalizeAccountNumber } from '@podyezd/domain';
import { CellFault } from './problems';

/** Exporters write `="0012"` or `'0012` to make a spreadsheet keep leading zeros. */
const TEXT_WRAPPER_PATTERN = /^="(.*)"$|^'(\d.*)$/s;
const INVISIBLE_CHARACTER_PATTERN = /\p{Cf}/gu;
const SCIENTIFIC_NOTATION_PATTERN = /^\d+([.,]\d+)?[EЕ][+-]\d+$|^\d[.,]\d+[EЕ]\d+$/i;
const EMPTY_MARKS = new Set(['-', '–', '—']);

export function cleanCell(cell: string): string {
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
