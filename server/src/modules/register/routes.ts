import {
  apartmentAccountSchema,
  apartmentInputSchema,
  buildingInputSchema,
  buildingSchema,
  createPageSchema,
  idParamsSchema,
  meterInputSchema,
  meterUpdateSchema,
  searchQuerySchema,
} from '@podyezd/domain';
import { defineRoute } from '../../http/route';
import { requireApartmentAccess } from '../access/apartmentAccess';
import { getApartmentAccount, searchApartmentAccounts } from './apartmentAccounts';
import { createBuilding, renameBuilding, searchBuildings } from './buildings';
import { createApartment, updateApartment } from './saveApartment';
import { createMeter, updateMeter } from './saveMeter';

export const registerRoutes = [
  defineRoute({
    method: 'get',
    path: '/buildings',
    summary: 'Search all buildings by address',
    access: 'user',
    query: searchQuerySchema,
    response: createPageSchema(buildingSchema),
    handle: ({ context, query }) => searchBuildings(context.db, query),
  }),
  defineRoute({
    method: 'get',
    path: '/company/buildings',
    summary: "Search the company's buildings",
    access: 'staff',
    query: searchQuerySchema,
    response: createPageSchema(buildingSchema),
    handle: ({ context, caller, query }) => searchBuildings(context.db, query, caller.companyId),
  }),
  defineRoute({
    method: 'post',
    path: '/company/buildings',
    summary: 'Add a building',
    access: 'staff',
    body: buildingInputSchema,
    response: buildingSchema.pick({ id: true }),
    handle: ({ context, caller, body }) => createBuilding(context.db, caller.companyId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/company/buildings/{id}',
    summary: "Change a building's address",
    access: 'staff',
    params: idParamsSchema,
    body: buildingInputSchema,
    handle: ({ context, caller, params, body }) =>
      renameBuilding(context.db, caller.companyId, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/company/apartments',
    summary: 'Search the register by address, apartment or account number',
    access: 'staff',
    query: searchQuerySchema,
    response: createPageSchema(apartmentAccountSchema),
    handle: ({ context, caller, query }) =>
      searchApartmentAccounts(context.db, caller.companyId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/company/apartments',
    summary: 'Add an apartment',
    access: 'staff',
    body: apartmentInputSchema,
    response: apartmentAccountSchema,
    handle: ({ context, caller, body }) => createApartment(context.db, caller.companyId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/company/apartments/{id}',
    summary: 'Get an apartment with its balance',
    access: 'staff',
    params: idParamsSchema,
    response: apartmentAccountSchema,
    handle: ({ context, caller, params }) =>
      getApartmentAccount(context.db, caller.companyId, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/company/apartments/{id}',
    summary: 'Update an apartment or its opening balance',
    access: 'staff',
    params: idParamsSchema,
    body: apartmentInputSchema,
    response: apartmentAccountSchema,
    handle: ({ context, caller, params, body }) =>
      updateApartment(context.db, caller.companyId, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/company/apartments/{id}/meters',
    summary: 'Add a meter',
    access: 'staff',
    params: idParamsSchema,
    body: meterInputSchema,
    async handle({ context, caller, params, body }) {
      const apartment = await requireApartmentAccess(context.db, caller, params.id, 'staff');
      await createMeter(context, apartment, body);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/company/meters/{id}',
    summary: 'Update or retire a meter',
    access: 'staff',
    params: idParamsSchema,
    body: meterUpdateSchema,
    handle: ({ context, caller, params, body }) => updateMeter(context, caller, params.id, body),
  }),
];
