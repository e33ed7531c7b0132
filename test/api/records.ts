import {
  checkFile,
  createMeter,
  createPhotoForm,
  createRequest,
  getSupplierPayload,
  payByCard,
  publishBill,
  publishNotice,
  submitReading,
  transitionRequest,
  uploadPhoto,
} from '../support/actions';
import { createApiClient } from '../support/apiClient';
import {
  createApartment,
  createCompany,
  createHousehold,
  createResident,
  createTradesperson,
  createUser,
  requestLink,
} from '../support/factories';

/** One household with a record of every kind. */
export async function createRecords(server) {
  const household = await createHousehold(server);
  const { admin, resident, apartment } = household;
  const assignee = await createTradesperson(server, household);
  const period = await publishBill(household);
  const meter = await createMeter(household);
  const photoUrl = await uploadPhoto(resident);
  const request = await createRequest(household, { photoUrls: [photoUrl] });
  await transitionRequest(admin, request, 'assign', { assigneeId: assignee.id });
  await admin.post('/company/invitations', { contact: resident.authId, teamRole: 'staff' });
  return {
    ...household,
    assignee,
    period,
    meter,
    photoUrl,
    request,
    company: await admin.get('/company'),
    payment: await payByCard(resident, period, { amount: 100 }),
    reading: await submitReading(resident, meter, '125', { photoUrl: await uploadPhoto(resident) }),
    notice: await publishNotice(household),
    thread: await resident.get(`/apartments/${apartment.id}/thread`),
    invitation: (await resident.listAll('/invitations'))[0],
    fileImport: await checkFile(admin, 'address;apartment;account\nMain St 1;1;1', {
      kind: 'apartments',
    }),
    photoForm: await createPhotoForm(),
    supplierPayload: getSupplierPayload('plain'),
  };
}

/** Callers who must not reach the household's records. */
export async function createOutsiders(server, records) {
  const { admin, apartment } = records;
  const pending = await createUser(server);
  await requestLink(pending, apartment);
  const revoked = await createResident(server, records);
  await admin.put(`/company/links/${revoked.linkId}`, { status: 'revoked' });
  const otherBuilding = await admin.post('/company/buildings', { addressText: 'Other St 2' });
  return {
    anonymous: createApiClient(server.url),
    pending,
    revoked,
    rejected: await createResident(server, records, {}, { status: 'rejected' }),
    otherResident: await createResident(server, {
      admin,
      apartment: await createApartment({ admin, buildingId: otherBuilding.id }),
    }),
    unassignedTradesperson: await createTradesperson(server, records),
    otherCompanyAdmin: (await createCompany(server)).admin,
  };
}
