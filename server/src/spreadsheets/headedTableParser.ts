import { parseHeader, scoreHeader, type ColumnSet, type Header } from './header';
import type { RowParser } from './rowParser';
import { TableRow } from './tableRow';

const TOTAL_LABEL_PATTERN =
  /^(итого?|всего|общий итог|(sub|grand )?totals?)(:|$| (по|за|к|на|для|начислено|for|of|by)( |:|$))|\d (итог|total)$/i;

/** A sentence, such as a signature line, as opposed to a lone value. */
const NOTE_PATTERN = /\p{L}{2}.*\s|\s.*\p{L}{2}/u;

interface TableLayout<Data> extends ColumnSet {
  readRow(row: TableRow): Data | null;
  /** Called for total and note rows, which end a group of rows. */
  onGroupEnd?(): void;
}

function isTotalRow(row: TableRow): boolean {
  const isOwnAccountRow = /^\S*\d\S*$/.test(row.getText('account'));
  // Beside an account number only the service cell can be the label; a remark column must not be.
  const labelCells = isOwnAccountRow ? [row.getText('service')] : row.cells;
  return labelCells.some((cell) => TOTAL_LABEL_PATTERN.test(cell));
}

function isNoteRow({ cells }: TableRow): boolean {
  const filledCells = cells.filter(Boolean);
  return filledCells.length === 1 && NOTE_PATTERN.test(filledCells[0] ?? '');
}

/** Parses a table with a header, skipping total rows, notes and repeated headers. */
export function createHeadedTableParser<Data>(layout: TableLayout<Data>): RowParser<Data> {
  let header: Header | undefined;
  let sampleCells: string[] | undefined;

  function readDataRow(row: TableRow, headerCells: string[]): Data | null {
    if (headerCells.every((cell, index) => cell === row.cells[index])) return null;

    const isTotal = isTotalRow(row);
    if (isTotal || isNoteRow(row)) {
      if (!isTotal) row.reportProblem(null, 'row_skipped');
      layout.onGroupEnd?.();
      return null;
    }
    if (row.cells.slice(headerCells.length).some(Boolean)) {
      row.reportProblem(null, 'more_cells_than_header');
      return null;
    }
    return layout.readRow(row);
  }

  return {
    scoreFirstRow: (cells) => scoreHeader(cells, layout),

    parseRow(cells, rowNumber) {
      header ??= parseHeader(cells, rowNumber, layout);
      const row = new TableRow(rowNumber, cells, header.indexByField);
      const data = readDataRow(row, header.cells);
      if (data) sampleCells ??= cells;
      return { data: row.hasErrors ? null : data, problems: row.problems };
    },

    describeColumns() {
      const headerCells = header?.cells ?? [];
      const entries = [...(header?.indexByField ?? [])];
      const usedIndexes = entries.map(([, index]) => index);
      return {
        columns: entries.map(([field, index]) => ({
          field,
          header: headerCells[index] ?? '',
          sample: sampleCells?.[index] ?? '',
        })),
        ignoredHeaders: headerCells.filter(
          (cell, index) => cell !== '' && !usedIndexes.includes(index),
        ),
      };
    },
  };
}
