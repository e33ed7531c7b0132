import {
  createPageSchema,
  idParamsSchema,
  noticeAudienceSchema,
  noticeInputSchema,
  noticeReachSchema,
  noticeSchema,
  pageQuerySchema,
} from '@podyezd/domain';
import { defineRoute } from '../../http/route';
import { requireApartmentAccess } from '../access/apartmentAccess';
import { getNoticeReach } from './noticeAudience';
import { correctNotice, publishNotice, withdrawNotice } from './publishNotice';
import { getNotice, listBuildingNotices, listCompanyNotices } from './readNotices';

export const noticeRoutes = [
  defineRoute({
    method: 'get',
    path: '/apartments/{id}/notices',
    summary: "List the notices for an apartment's building",
    access: 'user',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(noticeSchema),
    async handle({ context, caller, params, query }) {
      const { buildingId } = await requireApartmentAccess(context.db, caller, params.id);
      return listBuildingNotices(context.db, buildingId, query);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/notices/{id}',
    summary: 'Get a notice',
    access: 'user',
    params: idParamsSchema,
    response: noticeSchema,
    handle: ({ context, caller, params }) => getNotice(context.db, caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/company/notices',
    summary: "List the company's notices",
    access: 'staff',
    query: pageQuerySchema,
    response: createPageSchema(noticeSchema),
    handle: ({ context, caller, query }) => listCompanyNotices(context.db, caller.companyId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/company/notices',
    summary: 'Publish a notice and alert its residents',
    access: 'staff',
    body: noticeInputSchema,
    response: noticeSchema,
    handle: ({ context, caller, body }) => publishNotice(context, caller, body),
  }),
  defineRoute({
    method: 'post',
    path: '/company/notice-reach',
    summary: 'Count the residents that a notice would reach',
    access: 'staff',
    body: noticeAudienceSchema,
    response: noticeReachSchema,
    handle: ({ context, caller, body }) => getNoticeReach(context.db, caller.companyId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/company/notices/{id}',
    summary: 'Correct a notice',
    access: 'staff',
    params: idParamsSchema,
    body: noticeInputSchema,
    response: noticeSchema,
    handle: ({ context, caller, params, body }) => correctNotice(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/company/notices/{id}',
    summary: 'Withdraw a notice',
    access: 'staff',
    params: idParamsSchema,
    handle: ({ context, caller, params }) => withdrawNotice(context, caller, params.id),
  }),
];
