import {
  billInputSchema,
  chargePeriodSchema,
  createPageSchema,
  idParamsSchema,
  monthSchema,
} from '@podyezd/domain';
import { z } from 'zod';
import { runTransaction } from '../../db/database';
import { defineRoute } from '../../http/route';
import { requireApartmentAccess } from '../access/apartmentAccess';
import { publishBills } from './publishBills';
import { listPeriods, requirePeriodAccess } from './readPeriods';
import { withdrawBills } from './withdrawBills';

export const billRoutes = [
  defineRoute({
    method: 'get',
    path: '/apartments/{id}/periods',
    summary: "List an apartment's bills with their lines, newest first",
    access: 'user',
    params: idParamsSchema,
    query: z.object({ cursor: monthSchema.optional() }),
    response: createPageSchema(chargePeriodSchema),
    async handle({ context, caller, params, query }) {
      const apartment = await requireApartmentAccess(context.db, caller, params.id);
      return listPeriods(context.db, apartment, query.cursor);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/periods/{id}',
    summary: 'Get a bill with its lines',
    access: 'user',
    params: idParamsSchema,
    response: chargePeriodSchema,
    handle: async ({ context, caller, params }) =>
      (await requirePeriodAccess(context.db, caller, params.id, 'any')).period,
  }),
  defineRoute({
    method: 'put',
    path: '/company/apartments/{id}/periods/{month}',
    summary: "Publish or revise one apartment's bill",
    access: 'staff',
    params: idParamsSchema.extend({ month: monthSchema }),
    body: billInputSchema,
    async handle({ context: { db, clock }, caller, params, body }) {
      const apartment = await requireApartmentAccess(db, caller, params.id, 'staff');
      const publication = { month: params.month, importId: null, now: clock.now() };
      await runTransaction(db, (tx) =>
        publishBills(tx, [{ ...body, apartmentId: apartment.id }], publication),
      );
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/company/periods/{id}',
    summary: 'Withdraw a bill',
    access: 'staff',
    params: idParamsSchema,
    async handle({ context: { db }, caller, params }) {
      const { period } = await requirePeriodAccess(db, caller, params.id, 'staff');
      await runTransaction(db, (tx) => withdrawBills(tx, [period]));
    },
  }),
];
