import { randomUUID } from 'node:crypto';
import { findOrCreateUser } from '@podyezd/server/modules/accounts/profile';
import { createSession } from '@podyezd/server/modules/auth/sessions';
import { companies } from '@podyezd/server/modules/companies/tables';
import { createApiClient } from './apiClient';

export const BANK_DETAILS = {
  name: 'ТСЖ «Условный дом»',
  account: '40703810565880068251',
  bankName: 'Макетбанк',
  bic: '041634652',
  correspondentAccount: '30101810800000000652',
  taxId: '0010194095',
};

let accountCounter = 500_000;

/** Returns the user's fields together with an API client that is signed in as that user. */
export async function createUser(server, values = {}) {
  const { db, clock } = server.context;
  const defaults = {
    authId: `${randomUUID()}@example.org`,
    name: 'Test User',
    language: 'en',
    createdAt: clock.now(),
  };
  const user = await findOrCreateUser(db, { ...defaults, ...values });
  return { ...user, ...createApiClient(server.url, await createSession(server.context, user.id)) };
}

export async function createCompany(server, values = {}) {
  const [{ id: companyId }] = await server.context.db
    .insert(companies)
    .values({
      name: 'Test Company',
      supportEmail: 'support@example.org',
      bankDetails: BANK_DETAILS,
      ...values,
    })
    .returning();
  const admin = await createUser(server, {
    companyId,
    role: 'staff',
    isAdmin: true,
    name: 'Olga Admin',
  });
  const building = await admin.post('/company/buildings', { addressText: 'ул. Берёзовая, д. 14А' });
  return { companyId, admin, buildingId: building.id };
}

export function createApartment({ admin, buildingId }, values = {}) {
  const defaults = {
    buildingId,
    number: '57',
    accountNumber: `00${accountCounter++}`,
    openingBalance: 0,
  };
  return admin.post('/company/apartments', { ...defaults, ...values });
}

export function requestLink(user, { buildingId, number, accountNumber }) {
  return user.post('/links', { buildingId, number, accountNumber });
}

export async function createResident(server, { admin, apartment }, values = {}, decision = {}) {
  const resident = await createUser(server, values);
  const link = await requestLink(resident, apartment);
  await admin.put(`/company/links/${link.id}`, { status: 'approved', ...decision });
  return { ...resident, linkId: link.id };
}

/** A company with one apartment and its approved resident. */
export async function createHousehold(server, companyValues = {}) {
  const company = await createCompany(server, companyValues);
  const apartment = await createApartment(company);
  return {
    ...company,
    apartment,
    resident: await createResident(server, { ...company, apartment }),
  };
}

export function createTradesperson(server, { companyId }) {
  return createUser(server, { companyId, role: 'tradesperson', name: 'Igor Plumber' });
}
