import {
  createPageSchema,
  EXPORT_MIME_TYPES,
  fileImportSchema,
  idParamsSchema,
  IMPORT_CONFIRMATIONS,
  IMPORT_KINDS,
  importOptionsSchema,
  importProblemSchema,
  importQuerySchema,
  pageQuerySchema,
  TEXT_ENCODINGS,
} from '@podyezd/domain';
import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import { createDownloadResponse } from '../../http/download';
import { defineRoute } from '../../http/route';
import { encodeTable } from '../../spreadsheets/encodeTable';
import { createImport } from './createImport';
import { schedulePublication, scheduleRecheck, scheduleWithdrawal } from './importCommands';
import { IMPORTERS } from './importers';
import { getImport, listImportProblems, listImports } from './readImports';

export const importRoutes = [
  defineRoute({
    method: 'post',
    path: '/company/imports',
    summary: 'Upload a CSV or .xlsx file as the request body and start checking it',
    access: 'staff',
    query: importOptionsSchema,
    consumes: 'application/octet-stream',
    response: fileImportSchema,
    async handle({ context, caller, query, http }) {
      const file = {
        chunks: http.req.raw.body ?? [],
        declaredByteCount: Number(http.req.header('content-length') ?? 0),
      };
      return getImport(
        context.db,
        caller.companyId,
        await createImport(context, caller, query, file),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/company/imports',
    summary: 'List imports of one kind, newest first',
    access: 'staff',
    query: importQuerySchema,
    response: createPageSchema(fileImportSchema),
    handle: ({ context, caller, query }) => listImports(context.db, caller.companyId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/company/imports/{id}',
    summary: "Get an import's status, progress and preview",
    access: 'staff',
    params: idParamsSchema,
    response: fileImportSchema,
    handle: ({ context, caller, params }) => getImport(context.db, caller.companyId, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/company/imports/{id}/problems',
    summary: "List an import's errors and warnings",
    access: 'staff',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(importProblemSchema),
    async handle({ context, caller, params, query }) {
      const fileImport = await getImport(context.db, caller.companyId, params.id);
      return listImportProblems(context.db, fileImport.id, query);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/company/imports/{id}/check',
    summary: 'Check the uploaded file again, in the given encoding',
    access: 'staff',
    params: idParamsSchema,
    body: z.object({ encoding: z.enum(TEXT_ENCODINGS) }),
    handle: ({ context, caller, params, body }) =>
      scheduleRecheck(context.db, caller, params.id, body.encoding),
  }),
  defineRoute({
    method: 'post',
    path: '/company/imports/{id}/publish',
    summary: 'Start publishing a checked import',
    access: 'staff',
    params: idParamsSchema,
    body: z.object({ confirmations: z.array(z.enum(IMPORT_CONFIRMATIONS)).default([]) }),
    handle: ({ context, caller, params, body }) =>
      schedulePublication(context.db, caller, params.id, body.confirmations),
  }),
  defineRoute({
    method: 'post',
    path: '/company/imports/{id}/withdraw',
    summary: 'Start withdrawing the bills that an import created',
    access: 'staff',
    params: idParamsSchema,
    handle: ({ context, caller, params }) => scheduleWithdrawal(context.db, caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/company/import-templates/{kind}',
    summary: 'Download a template file',
    access: 'staff',
    params: z.object({ kind: z.enum(IMPORT_KINDS) }),
    produces: EXPORT_MIME_TYPES.xlsx,
    async handle({ caller, params: { kind } }) {
      const file = await buffer(encodeTable('xlsx', IMPORTERS[kind].template[caller.language]));
      return createDownloadResponse(file, EXPORT_MIME_TYPES.xlsx, `${kind}-template.xlsx`);
    },
  }),
];
