import {
  assigneeSchema,
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  requestCommentSchema,
  requestEventSchema,
  requestInputSchema,
  requestQuerySchema,
  requestTransitionSchema,
  serviceRequestSchema,
} from '@podyezd/domain';
import { defineRoute } from '../../http/route';
import { requireApartmentAccess } from '../access/apartmentAccess';
import { createRequest } from './createRequest';
import { listAssignees } from './listAssignees';
import {
  getRequest,
  listApartmentRequests,
  listAssignedRequests,
  listCompanyRequests,
} from './readRequests';
import { requireRequestAccess } from './requestAccess';
import { addComment, listTimelineEvents } from './timeline';
import { transitionRequest } from './transitionRequest';

const requestPageSchema = createPageSchema(serviceRequestSchema);

export const requestRoutes = [
  defineRoute({
    method: 'post',
    path: '/requests',
    summary: 'Create a request; repeating a client key returns the stored request',
    access: 'user',
    body: requestInputSchema,
    response: serviceRequestSchema,
    handle: ({ context, caller, body }) => createRequest(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/apartments/{id}/requests',
    summary: "List an apartment's requests",
    access: 'user',
    params: idParamsSchema,
    query: requestQuerySchema,
    response: requestPageSchema,
    handle: async ({ context: { db }, caller, params, query }) =>
      listApartmentRequests(db, await requireApartmentAccess(db, caller, params.id), query),
  }),
  defineRoute({
    method: 'get',
    path: '/requests/{id}',
    summary: 'Get a request',
    access: 'user',
    params: idParamsSchema,
    response: serviceRequestSchema,
    async handle({ context, caller, params }) {
      const { request } = await requireRequestAccess(context.db, caller, params.id);
      return getRequest(context.db, request.id);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/requests/{id}/events',
    summary: "List a request's timeline, oldest first",
    access: 'user',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(requestEventSchema),
    async handle({ context, caller, params, query }) {
      const { request } = await requireRequestAccess(context.db, caller, params.id);
      return listTimelineEvents(context.db, request.id, query);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/requests/{id}/comments',
    summary: 'Comment on a request',
    access: 'user',
    params: idParamsSchema,
    body: requestCommentSchema,
    handle: ({ context, caller, params, body }) =>
      addComment(context, caller, params.id, body.text),
  }),
  defineRoute({
    method: 'post',
    path: '/requests/{id}/transitions',
    summary: 'Assign, start, complete, rate, close or cancel a request',
    access: 'user',
    params: idParamsSchema,
    body: requestTransitionSchema,
    response: serviceRequestSchema,
    handle: ({ context, caller, params, body }) =>
      transitionRequest(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/assigned-requests',
    summary: 'List the requests assigned to the caller',
    access: 'team',
    query: requestQuerySchema,
    response: requestPageSchema,
    handle: ({ context, caller, query }) => listAssignedRequests(context.db, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: '/company/requests',
    summary: "Search the company's requests",
    access: 'staff',
    query: requestQuerySchema,
    response: requestPageSchema,
    handle: ({ context, caller, query }) => listCompanyRequests(context.db, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: '/company/assignees',
    summary: 'List team members with their workload and rating',
    access: 'staff',
    query: pageQuerySchema,
    response: createPageSchema(assigneeSchema),
    handle: ({ context, caller, query }) => listAssignees(context.db, caller.companyId, query),
  }),
];
