import { DEFAULT_NOTIFICATION_SETTINGS } from '@podyezd/domain';
import { publishNotice } from '@test/support/actions';
import { createCompany, createHousehold, createResident } from '@test/support/factories';
import { openSocket } from '@test/support/socketClient';
import { startTestServer } from '@test/support/testServer';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
const schedule = { startsAt: '2027-01-20T06:00:00Z', endsAt: '2027-01-20T14:00:00Z' };

let household;
beforeEach(async () => {
  household = await createHousehold(server);
});

async function listNoticeTexts({ authId }) {
  return (await server.listDeliveredTexts(authId)).filter((text) => text.includes('your building'));
}

test("another building's notice reaches neither the socket nor the mailbox", async () => {
  const socket = await openSocket(household.resident);
  const otherBuilding = await household.admin.post('/company/buildings', {
    addressText: 'Липовая, 3',
  });
  await publishNotice({ ...household, buildingId: otherBuilding.id });
  expect((await socket.flushEvents(server)).filter(({ noticeId }) => noticeId)).toEqual([]);
  expect(await listNoticeTexts(household.resident)).toEqual([]);
});

test('a resident with a phone gets an SMS for an outage but not for news', async () => {
  const resident = await createResident(server, household, { authId: '+79120000001' });
  await publishNotice(household, schedule);
  await publishNotice(household, { kind: 'news' });
  expect(await listNoticeTexts(resident)).toEqual([
    'Outage in your building: No hot water, 20.01 09:00 – 17:00',
  ]);
});

test.each(['email', 'notices'])('no mail is sent when the %s setting is off', async (setting) => {
  await household.resident.patch('/me', {
    notificationSettings: { ...DEFAULT_NOTIFICATION_SETTINGS, [setting]: false },
  });
  await publishNotice(household);
  expect(await listNoticeTexts(household.resident)).toEqual([]);
});

test('an outage in force is first on Home', async () => {
  await publishNotice(household, { title: 'In force', ...schedule });
  await publishNotice(household, { title: 'Ended', endsAt: '2027-01-19T14:00:00Z' });
  for (const title of ['Older news', 'Newer news'])
    await publishNotice(household, { kind: 'news', title });
  const { notices } = await household.resident.get(`/apartments/${household.apartment.id}/home`);
  expect(notices.map(({ title }) => title)).toEqual(['In force', 'Newer news', 'Older news']);
});

test.each([
  ['a new end time alerts again', { endsAt: '2027-01-20T16:00:00Z' }, 2],
  ['a new body does not alert again', { body: 'Corrected' }, 1],
])('a correction with %s', async (_description, changes, expectedCount) => {
  const notice = await publishNotice(household, schedule);
  await household.admin.put(`/company/notices/${notice.id}`, { ...notice, ...changes });
  expect(await listNoticeTexts(household.resident)).toHaveLength(expectedCount);
});

test("a withdrawn notice leaves the resident's list", async () => {
  await household.admin.delete(`/company/notices/${(await publishNotice(household)).id}`);
  expect(await household.resident.listAll(`/apartments/${household.apartment.id}/notices`)).toEqual(
    [],
  );
});

test('the staff list includes the buildings of each notice', async () => {
  await publishNotice(household, { buildingIds: null });
  expect(await household.admin.listAll('/company/notices')).toMatchObject([
    { buildingIds: [household.buildingId] },
  ]);
});

test('the reach counts approved residents', async () => {
  await createResident(server, household);
  expect(await household.admin.post('/company/notice-reach', { buildingIds: null })).toEqual({
    residentCount: 2,
  });
});

test("a notice cannot address another company's building", async () => {
  const { buildingId } = await createCompany(server);
  await expect(
    publishNotice(household, { buildingIds: [household.buildingId, buildingId] }),
  ).rejects.toMatchObject({ status: 404 });
});
