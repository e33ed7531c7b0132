import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  monthSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common';
import { BYTES_PER_MEGABYTE } from '../uploads';
import { IMPORT_FIELDS } from './problems';

export const MAX_CSV_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MAX_XLSX_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_XLSX_UNPACKED_BYTES = 80 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_ROWS = 2_000_000;

export function getImportSizeLimit(fileName: string): number {
  return /\.xlsx$/i.test(fileName) ? MAX_XLSX_BYTES : MAX_CSV_BYTES;
}

export const IMPORT_KINDS = ['charges', 'apartments', 'meters', 'payments'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const TEXT_ENCODINGS = ['utf-8', 'windows-1251', 'utf-16'] as const;
export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

export const IMPORT_STATUSES = [
  'checking',
  'checked',
  'publishing',
  'published',
  'withdrawing',
  'withdrawn',
  'expired',
  'failed',
] as const;
export type ImportStatus = (typeof IMPORT_STATUSES)[number];

export const RUNNING_IMPORT_STATUSES: readonly ImportStatus[] = [
  'checking',
  'publishing',
  'withdrawing',
];

export const IMPORT_CONFIRMATIONS = ['unexpected_month', 'removed_services'] as const;
export type ImportConfirmation = (typeof IMPORT_CONFIRMATIONS)[number];

export const importOptionsSchema = z
  .object({
    kind: z.enum(IMPORT_KINDS),
    fileName: createTextSchema(1, 255),
    encoding: z.enum(TEXT_ENCODINGS).default('utf-8'),
    month: monthSchema.optional(),
  })
  .refine((options) => (options.kind === 'charges') === (options.month !== undefined), {
    path: ['month'],
    error: 'month is required for kind "charges" and not allowed for other kinds',
  });
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const importQuerySchema = pageQuerySchema.extend({ kind: z.enum(IMPORT_KINDS) });
export type ImportQuery = z.infer<typeof importQuerySchema>;

export const recognizedColumnSchema = z.object({
  field: z.enum(IMPORT_FIELDS),
  header: z.string(),
  sample: z.string(),
});
export type RecognizedColumn = z.infer<typeof recognizedColumnSchema>;

const chargesPreviewSchema = z.object({
  /** The same accounts' lines and penalties in the preceding month. */
  previousAmount: z.int().nullable(),
  largestServices: z.array(z.object({ service: z.string(), amount: z.int() })),
  largestAccounts: z.array(z.object({ account: z.string(), lineCount: z.int(), amount: z.int() })),
  expectedMonth: monthSchema.nullable(),
  removedServices: z.array(z.object({ service: z.string(), accountCount: z.int() })),
});
export type ChargesPreview = z.infer<typeof chargesPreviewSchema>;

const importTotalsSchema = z.object({
  accountCount: z.int(),
  /** Kopecks; null for a file that carries no money. */
  amount: z.int().nullable(),
  /** Records that publishing will create, as opposed to update or skip. */
  newRecordCount: z.int(),
  existingRecordCount: z.int(),
  requiredConfirmations: z.array(z.enum(IMPORT_CONFIRMATIONS)),
  charges: chargesPreviewSchema.optional(),
});
export type ImportTotals = z.infer<typeof importTotalsSchema>;

export const importPreviewSchema = importTotalsSchema.extend({
  columns: z.array(recognizedColumnSchema),
  ignoredHeaders: z.array(z.string()),
  validRowCount: z.int(),
  errorCount: z.int(),
  warningCount: z.int(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const fileImportSchema = z
  .object({
    id: idSchema,
    kind: z.enum(IMPORT_KINDS),
    fileName: z.string(),
    encoding: z.enum(TEXT_ENCODINGS),
    month: monthSchema.nullable(),
    status: z.enum(IMPORT_STATUSES),
    progressPercent: z.int(),
    preview: importPreviewSchema.nullable(),
    /** The number of records that publishing created or changed. */
    changedCount: z.int().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Import' });
export type FileImport = z.infer<typeof fileImportSchema>;
