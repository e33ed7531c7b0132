import {
  buildingProgressSchema,
  companyReadingSchema,
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  readingApprovalSchema,
  readingInputSchema,
  readingSchema,
  reasonInputSchema,
  searchQuerySchema,
  unreportedMeterSchema,
} from '@podyezd/domain';
import { defineRoute } from '../../http/route';
import { getCompanyReading, listCompanyReadings } from './companyReadings';
import { listBuildingProgress, listUnreportedMeters } from './readingProgress';
import { acceptReading, rejectReading } from './reviewReading';
import { submitReading } from './submitReading';

export const staffMeterRoutes = [
  defineRoute({
    method: 'get',
    path: '/company/readings',
    summary: "List residents' readings, those that need review first",
    access: 'staff',
    query: pageQuerySchema,
    response: createPageSchema(companyReadingSchema),
    handle: ({ context, caller, query }) =>
      listCompanyReadings(context.db, caller.companyId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/company/readings/{id}',
    summary: 'Get a reading with its meter and apartment',
    access: 'staff',
    params: idParamsSchema,
    response: companyReadingSchema,
    handle: ({ context, caller, params }) =>
      getCompanyReading(context.db, caller.companyId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/company/readings/{id}/accept',
    summary: "Accept or correct a meter's newest reading",
    access: 'staff',
    params: idParamsSchema,
    body: readingApprovalSchema,
    handle: ({ context, caller, params, body }) =>
      acceptReading(context.db, caller, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/company/readings/{id}/reject',
    summary: "Reject a meter's newest reading",
    access: 'staff',
    params: idParamsSchema,
    body: reasonInputSchema,
    handle: ({ context, caller, params, body }) =>
      rejectReading(context.db, caller, params.id, body.reason),
  }),
  defineRoute({
    method: 'post',
    path: '/company/meters/{id}/readings',
    summary: 'Enter a phoned-in reading on any day',
    access: 'staff',
    params: idParamsSchema,
    body: readingInputSchema,
    response: readingSchema,
    handle: ({ context, caller, params, body }) =>
      submitReading(context, caller, params.id, body, 'staff'),
  }),
  defineRoute({
    method: 'get',
    path: '/company/reading-progress',
    summary: 'Count the reported meters of each building',
    access: 'staff',
    query: searchQuerySchema,
    response: createPageSchema(buildingProgressSchema),
    handle: ({ context, caller, query }) => listBuildingProgress(context, caller.companyId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/company/buildings/{id}/unreported-meters',
    summary: "List a building's meters that have not reported",
    access: 'staff',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(unreportedMeterSchema),
    handle: ({ context, caller, params, query }) =>
      listUnreportedMeters(context, caller.companyId, params.id, query),
  }),
];
