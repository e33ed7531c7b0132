import { Readable } from 'node:stream';
import { EXPORT_MIME_TYPES, exportQuerySchema, getExportFileName } from '@podyezd/domain';
import { createDownloadResponse } from '../../http/download';
import { defineRoute } from '../../http/route';
import { exportReport } from './exportReport';

export const exportRoutes = [
  defineRoute({
    method: 'get',
    path: '/company/exports',
    summary: "Download a month's readings, payments or balances",
    access: 'staff',
    query: exportQuerySchema,
    produces: 'application/octet-stream',
    async handle({ context, caller, query }) {
      const file = await exportReport(context.db, caller, query);
      return createDownloadResponse(
        Readable.toWeb(file),
        EXPORT_MIME_TYPES[query.format],
        getExportFileName(query),
      );
    },
  }),
];
