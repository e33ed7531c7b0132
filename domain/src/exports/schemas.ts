import { z } from 'zod';
import { monthSchema } from '../common';

export const EXPORT_KINDS = ['readings', 'payments', 'balances'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const EXPORT_FORMATS = ['xlsx', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_MIME_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const exportQuerySchema = z.object({
  kind: z.enum(EXPORT_KINDS),
  month: monthSchema,
  format: z.enum(EXPORT_FORMATS),
});
export type ExportQuery = z.infer<typeof exportQuerySchema>;

export function getExportFileName({ kind, month, format }: ExportQuery): string {
  return `${kind}-${month}.${format}`;
}
