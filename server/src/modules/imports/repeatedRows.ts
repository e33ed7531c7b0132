import { isDeepStrictEqual } from 'node:util';
import type { ImportField, ImportProblem } from '@podyezd/domain';
import { createProblem } from '../../spreadsheets/problems';
import type { RowGroup } from './importer';

/** For files with one row per key: an identical repeat is a warning, and a differing one an error. */
export function checkRepeatedRows(
  [first, ...repeats]: RowGroup<{ account: string | null }>,
  field: ImportField,
  value: string,
): ImportProblem[] {
  return repeats.map(({ row, data }) => {
    const details = { account: data.account, value, hint: String(first.row) };
    return isDeepStrictEqual(data, first.data)
      ? createProblem(row, 'row_repeated', details)
      : createProblem(row, 'conflict', { ...details, field });
  });
}
