import {
  createPageSchema,
  idParamsSchema,
  meterSchema,
  pageQuerySchema,
  readingInputSchema,
  readingSchema,
} from '@podyezd/domain';
import { defineRoute } from '../../http/route';
import { requireApartmentAccess } from '../access/apartmentAccess';
import { listMeters } from './listMeters';
import { listReadings } from './listReadings';
import { requireMeterAccess } from './meterAccess';
import { submitReading } from './submitReading';
import { withdrawReading } from './withdrawReading';

export const meterRoutes = [
  defineRoute({
    method: 'get',
    path: '/apartments/{id}/meters',
    summary: "List an apartment's meters with their last reading and monthly history",
    access: 'user',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(meterSchema),
    handle: async ({ context: { db }, caller, params, query }) =>
      listMeters(db, await requireApartmentAccess(db, caller, params.id), query),
  }),
  defineRoute({
    method: 'get',
    path: '/meters/{id}/readings',
    summary: "List a meter's readings, newest first",
    access: 'user',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(readingSchema),
    handle: async ({ context: { db }, caller, params, query }) =>
      listReadings(db, await requireMeterAccess(db, caller, params.id), query),
  }),
  defineRoute({
    method: 'post',
    path: '/meters/{id}/readings',
    summary: 'Submit a reading; repeating a client key returns the stored reading',
    access: 'user',
    params: idParamsSchema,
    body: readingInputSchema,
    response: readingSchema,
    handle: ({ context, caller, params, body }) =>
      submitReading(context, caller, params.id, body, 'resident'),
  }),
  defineRoute({
    method: 'post',
    path: '/readings/{id}/withdraw',
    summary: "Withdraw a meter's newest reading",
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, caller, params }) => withdrawReading(context, caller, params.id),
  }),
];
