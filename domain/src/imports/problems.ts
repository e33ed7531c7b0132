import { z } from 'zod';

export const IMPORT_FIELDS = [
  'account',
  'service',
  'tariff',
  'volume',
  'unit',
  'amount',
  'recalculation',
  'penalties',
  'period',
  'address',
  'apartment',
  'opening_balance',
  'meter_type',
  'serial',
  'verified_until',
  'reading',
  'reading_date',
  'date',
  'reference',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** Faults that block publishing. */
const ERROR_FAULTS = [
  'encoding_mismatch',
  'file_not_a_table',
  'file_too_large',
  'too_many_rows',
  'no_data_rows',
  'header_not_found',
  'several_sheets',
  'quote_not_closed',
  'more_cells_than_header',
  'column_missing',
  'column_repeated',
  'missing',
  'invalid',
  'too_long',
  'not_a_number',
  'not_a_date',
  'ambiguous',
  'too_many_decimals',
  'out_of_range',
  'in_future',
  'in_scientific_notation',
  'unknown',
  'conflict',
  'too_many_lines',
  'register_row_invalid',
  'trailer_missing',
  'trailer_mismatch',
] as const;

const WARNING_FAULTS = [
  'row_repeated',
  'row_skipped',
  'differs_from_product',
  'differs_from_first_row',
  'absent_from_file',
  'unassigned',
  'already_imported',
  'kept_unchanged',
  'similar_exists',
] as const;

export const IMPORT_FAULTS = [...ERROR_FAULTS, ...WARNING_FAULTS] as const;
export type ImportFault = (typeof IMPORT_FAULTS)[number];

export function isWarningFault(fault: ImportFault): boolean {
  return WARNING_FAULTS.some((warning) => warning === fault);
}

export const importProblemSchema = z.object({
  /** 1-based, as a spreadsheet shows it; 0 when the problem has no row in the file. */
  row: z.int(),
  field: z.enum(IMPORT_FIELDS).nullable(),
  fault: z.enum(IMPORT_FAULTS),
  account: z.string().nullable(),
  /** The content of the faulty cell. */
  value: z.string().nullable(),
  /** The expected value, or the number of a related row. */
  hint: z.string().nullable(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

/** The stable identifier that the command line prints, such as `amount_not_a_number`. */
export function getProblemCause({ field, fault }: ImportProblem): string {
  return field ? `${field}_${fault}` : fault;
}
