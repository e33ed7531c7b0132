import {
  createMeter,
  createRequest,
  payByCard,
  publishBill,
  publishNotice,
  submitReading,
  uploadPhoto,
} from '@test/support/actions';
import {
  createCompany,
  createHousehold,
  createResident,
  createUser,
  requestLink,
} from '@test/support/factories';
import { openSocket } from '@test/support/socketClient';
import { startTestServer } from '@test/support/testServer';
import { beforeAll, describe, expect, test } from 'vitest';

const server = await startTestServer();

test.each(['БЕРЕЗОВАЯ 14', '14а берёзовая', 'улица Берез'])(
  'query %j finds the building',
  async (query) => {
    const { admin, buildingId } = await createCompany(server);
    const buildings = await admin.listAll(`/buildings?query=${encodeURIComponent(query)}`);
    expect(buildings.map(({ id }) => id)).toContain(buildingId);
  },
);

test('a wrong apartment number and a wrong account number get the same answer', async () => {
  const { apartment } = await createHousehold(server);
  const user = await createUser(server);
  const wrongNumber = await user.send('POST', '/links', { ...apartment, number: '58' });
  const wrongAccount = await user.send('POST', '/links', { ...apartment, accountNumber: '999' });
  expect(wrongNumber).toEqual({
    status: 422,
    body: { code: 'apartment_details_mismatch', params: {} },
  });
  expect(wrongAccount).toEqual(wrongNumber);
});

test('details are accepted as printed on a bill', async () => {
  const { apartment } = await createHousehold(server);
  const typed = {
    ...apartment,
    number: 'кв. 57',
    accountNumber: apartment.accountNumber.replace(/\d{4}/, '$& '),
  };
  expect((await requestLink(await createUser(server), typed)).status).toBe('pending');
});

test('the eleventh link attempt within an hour is refused', async () => {
  const { apartment } = await createHousehold(server);
  const user = await createUser(server);
  for (let attempt = 0; attempt < 10; attempt++)
    await user.send('POST', '/links', { ...apartment, number: '1' });
  await expect(requestLink(user, apartment)).rejects.toMatchObject({ status: 429 });
});

test('a second decision on one link is a conflict', async () => {
  const { admin, resident } = await createHousehold(server);
  await expect(
    admin.put(`/company/links/${resident.linkId}`, { status: 'rejected' }),
  ).rejects.toMatchObject({ status: 409 });
});

test('revoking a link stops events on an open socket', async () => {
  const household = await createHousehold(server);
  const socket = await openSocket(household.resident);
  await household.admin.put(`/company/links/${household.resident.linkId}`, { status: 'revoked' });
  await publishNotice(household);
  expect((await socket.flushEvents(server)).map(({ type }) => type)).not.toContain('notice.new');
});

describe('after a change of occupants', () => {
  let household, newcomer, payment, meter, request, photoUrl, thread;
  beforeAll(async () => {
    household = await createHousehold(server);
    const { resident, apartment } = household;
    payment = await payByCard(resident, await publishBill(household));
    meter = await createMeter(household);
    photoUrl = await uploadPhoto(resident);
    await submitReading(resident, meter, '125', { photoUrl });
    request = await createRequest(household);
    thread = await resident.get(`/apartments/${apartment.id}/thread`);
    await (await openSocket(resident)).sendMessage(thread.id, 'Private');
    newcomer = await createResident(server, household, {}, { isOccupantChange: true });
  });

  test('the previous resident has no apartment', async () => {
    expect(await household.resident.listAll('/apartments')).toEqual([]);
  });

  test('the previous resident keeps their own payment', async () => {
    expect(await household.resident.listAll('/payments')).toMatchObject([{ id: payment.id }]);
  });

  test('the newcomer sees earlier bills', async () => {
    expect(await newcomer.listAll(`/apartments/${household.apartment.id}/periods`)).toMatchObject([
      { paid: 345000 },
    ]);
  });

  test('the newcomer sees earlier reading values without names or photos', async () => {
    const [reading] = await newcomer.listAll(`/meters/${meter.id}/readings`);
    expect(reading).toMatchObject({
      value: '125',
      submittedBy: null,
      submitterName: null,
      photoUrl: null,
    });
  });

  test("the newcomer's lists omit earlier personal records", async () => {
    const apartmentPath = `/apartments/${household.apartment.id}`;
    for (const path of [
      '/payments',
      `${apartmentPath}/payments`,
      `${apartmentPath}/requests`,
      `/threads/${thread.id}/messages`,
    ]) {
      expect(await newcomer.listAll(path), path).toEqual([]);
    }
  });

  test('earlier personal records answer 404 to the newcomer', async () => {
    for (const path of [photoUrl, `/requests/${request.id}`, `/payments/${payment.id}/receipt`]) {
      expect((await newcomer.send('GET', path)).status, path).toBe(404);
    }
  });
});
