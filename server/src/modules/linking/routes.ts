import {
  apartmentLinkSchema,
  createPageSchema,
  idParamsSchema,
  linkDecisionSchema,
  linkedApartmentSchema,
  linkInputSchema,
  pageQuerySchema,
} from '@podyezd/domain';
import { defineRoute } from '../../http/route';
import { requireApartmentAccess } from '../access/apartmentAccess';
import { decideLink } from './decideLink';
import { deleteLink } from './deleteLink';
import {
  listLinkedApartments,
  listPendingLinks,
  listResidentLinks,
  listUserLinks,
} from './listLinks';
import { requestLink } from './requestLink';

const linkPageSchema = createPageSchema(apartmentLinkSchema);

export const linkRoutes = [
  defineRoute({
    method: 'get',
    path: '/apartments',
    summary: "List the caller's approved apartments",
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(linkedApartmentSchema),
    handle: ({ context, caller, query }) => listLinkedApartments(context, caller.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/links',
    summary: "List the caller's apartment links",
    access: 'user',
    query: pageQuerySchema,
    response: linkPageSchema,
    handle: ({ context, caller, query }) => listUserLinks(context.db, caller.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/links',
    summary: 'Request a link to an apartment',
    access: 'user',
    body: linkInputSchema,
    response: apartmentLinkSchema,
    handle: ({ context, caller, body }) => requestLink(context, caller.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/links/{id}',
    summary: 'Leave an apartment or cancel a link request',
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, caller, params }) => deleteLink(context.db, caller.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/company/links',
    summary: 'List pending link requests, oldest first',
    access: 'staff',
    query: pageQuerySchema,
    response: linkPageSchema,
    handle: ({ context, caller, query }) => listPendingLinks(context.db, caller.companyId, query),
  }),
  defineRoute({
    method: 'put',
    path: '/company/links/{id}',
    summary: 'Approve, reject or revoke a link',
    access: 'staff',
    params: idParamsSchema,
    body: linkDecisionSchema,
    handle: ({ context, caller, params, body }) => decideLink(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/company/apartments/{id}/links',
    summary: "List an apartment's residents",
    access: 'staff',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: linkPageSchema,
    async handle({ context, caller, params, query }) {
      const apartment = await requireApartmentAccess(context.db, caller, params.id, 'staff');
      return listResidentLinks(context.db, apartment.id, query);
    },
  }),
];
