import { homeSchema, idParamsSchema } from '@podyezd/domain';
import { defineRoute } from '../../http/route';
import { requireApartmentAccess } from '../access/apartmentAccess';
import { getHome } from './getHome';

export const homeRoutes = [
  defineRoute({
    method: 'get',
    path: '/apartments/{id}/home',
    summary: 'Get everything that the Home screen shows',
    access: 'user',
    params: idParamsSchema,
    response: homeSchema,
    handle: async ({ context, caller, params }) =>
      getHome(context, await requireApartmentAccess(context.db, caller, params.id)),
  }),
];
