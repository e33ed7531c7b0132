import {
  chatMessageSchema,
  chatThreadSchema,
  createPageSchema,
  idParamsSchema,
  messageQuerySchema,
  pageQuerySchema,
  readMarkSchema,
  threadPreviewSchema,
} from '@podyezd/domain';
import { defineRoute } from '../../http/route';
import { requireApartmentAccess } from '../access/apartmentAccess';
import { listMessages } from './listMessages';
import { markThreadRead } from './markThreadRead';
import { getOrCreateThread, listCompanyThreads } from './threads';

export const chatRoutes = [
  defineRoute({
    method: 'get',
    path: '/apartments/{id}/thread',
    summary: "Get an apartment's chat thread",
    access: 'user',
    params: idParamsSchema,
    response: chatThreadSchema,
    handle: async ({ context, caller, params }) =>
      getOrCreateThread(context, await requireApartmentAccess(context.db, caller, params.id)),
  }),
  defineRoute({
    method: 'get',
    path: '/threads/{id}/messages',
    summary: "List a thread's messages",
    access: 'user',
    params: idParamsSchema,
    query: messageQuerySchema,
    response: createPageSchema(chatMessageSchema),
    handle: ({ context, caller, params, query }) =>
      listMessages(context.db, caller, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/threads/{id}/read',
    summary: 'Mark a thread as read up to a sequence',
    access: 'user',
    params: idParamsSchema,
    body: readMarkSchema,
    handle: ({ context, caller, params, body }) =>
      markThreadRead(context.db, caller, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/company/threads',
    summary: "List the company's threads, unread first",
    access: 'staff',
    query: pageQuerySchema,
    response: createPageSchema(threadPreviewSchema),
    handle: ({ context, caller, query }) => listCompanyThreads(context.db, caller.companyId, query),
  }),
];
