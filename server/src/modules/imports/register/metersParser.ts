import {
  getServiceKind,
  MAX_SERIAL_LENGTH,
  METER_TYPES,
  READING_DECIMALS,
  readingValueSchema,
  type IsoDate,
  type MeterType,
} from '@podyezd/domain';
import { parseDateCell } from '../../../spreadsheets/dateCells';
import { createHeadedTableParser } from '../../../spreadsheets/headedTableParser';
import { parseDecimalCell } from '../../../spreadsheets/numberCells';
import { CellFault } from '../../../spreadsheets/problems';
import type { RowParser } from '../../../spreadsheets/rowParser';
import { parseAccountCell, parseIdentifierCell } from '../../../spreadsheets/textCells';

export interface MeterFileRow {
  account: string;
  type: MeterType;
  serial: string;
  verifiedUntil: IsoDate | null;
  reading: string | null;
  readingDate: IsoDate | null;
}

function parseMeterTypeCell(text: string): MeterType | CellFault {
  const serviceKind = getServiceKind(text);
  return METER_TYPES.find((type) => type === serviceKind) ?? new CellFault('invalid');
}

export function createMetersParser(today: IsoDate): RowParser<MeterFileRow> {
  /** Water meters have three decimals, so "8,412" is one only while the file uses no other separator. */
  let decimalSeparator: string | undefined;

  function parseReadingCell(text: string): string | CellFault {
    const separator = /([.,])\d*$/.exec(text)?.[1];
    decimalSeparator ??= separator;
    if (separator && separator !== decimalSeparator) return new CellFault('ambiguous');
    const value = parseDecimalCell(text, READING_DECIMALS, () => true);
    return value instanceof CellFault || readingValueSchema.safeParse(value).success
      ? value
      : new CellFault('out_of_range');
  }

  return createHeadedTableParser({
    required: ['account', 'meter_type', 'serial'],
    optional: ['verified_until', 'reading', 'reading_date'],
    readRow(row) {
      row.account = row.readRequired('account', parseAccountCell);
      const type = row.readRequired('meter_type', parseMeterTypeCell);
      const serial = row.readRequired('serial', (text) =>
        parseIdentifierCell(text, MAX_SERIAL_LENGTH),
      );
      const verifiedUntil = row.readOptional('verified_until', parseDateCell);
      const reading = row.readOptional('reading', parseReadingCell);
      const readingDate = row.readOptional('reading_date', parseDateCell);
      if (readingDate && readingDate > today) row.reportProblem('reading_date', 'in_future');
      return row.account && type && serial
        ? { account: row.account, type, serial, verifiedUntil, reading, readingDate }
        : null;
    },
  });
}
