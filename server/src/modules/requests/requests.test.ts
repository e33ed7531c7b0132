import { DAY_MS } from '@podyezd/domain';
import { createRequest, transitionRequest } from '@test/support/actions';
import { createHousehold, createTradesperson } from '@test/support/factories';
import { startTestServer } from '@test/support/testServer';
import { beforeEach, expect, test } from 'vitest';
import { closeUnratedRequestsJob } from './automaticTransitions';

const server = await startTestServer();

let household, admin, resident, plumber, request;
beforeEach(async () => {
  household = await createHousehold(server);
  ({ admin, resident } = household);
  plumber = await createTradesperson(server, household);
  request = await createRequest(household, { clientKey: 'key' });
});

const assignRequest = () => transitionRequest(admin, request, 'assign', { assigneeId: plumber.id });

async function completeRequest() {
  await assignRequest();
  await transitionRequest(plumber, request, 'start');
  await transitionRequest(plumber, request, 'complete', { text: 'Fixed' });
}

test('a known client key returns the stored request', async () => {
  expect(await createRequest(household, { clientKey: 'key' })).toEqual(request);
});

test('every step is a timeline event', async () => {
  await completeRequest();
  await transitionRequest(resident, request, 'rate', { rating: 4 });
  const events = await resident.listAll(`/requests/${request.id}/events`);
  expect(events.map(({ toStatus }) => toStatus)).toEqual([
    'new',
    'assigned',
    'in_progress',
    'done',
    'closed',
  ]);
});

test('a request is rated only once', async () => {
  await completeRequest();
  await transitionRequest(resident, request, 'rate', { rating: 4 });
  await expect(transitionRequest(resident, request, 'rate', { rating: 1 })).rejects.toMatchObject({
    status: 409,
  });
});

test('an assigned request cannot be cancelled', async () => {
  await assignRequest();
  await expect(transitionRequest(resident, request, 'cancel')).rejects.toMatchObject({
    status: 409,
  });
});

test('a resident cannot start the work', async () => {
  await assignRequest();
  await expect(transitionRequest(resident, request, 'start')).rejects.toMatchObject({
    status: 403,
  });
});

test('of two concurrent steps, one wins and the other gets a conflict', async () => {
  const results = await Promise.allSettled([
    assignRequest(),
    transitionRequest(resident, request, 'cancel'),
  ]);
  expect(results.map((result) => result.reason?.code ?? 'ok').sort()).toEqual([
    'ok',
    'request_changed',
  ]);
});

test.each([
  [6, 'done'],
  [7, 'closed'],
])('after %i days an unrated request is %s', async (dayCount, expected) => {
  await completeRequest();
  server.advanceClock(dayCount * DAY_MS);
  await closeUnratedRequestsJob.run(server.context);
  expect((await resident.get(`/requests/${request.id}`)).status).toBe(expected);
});

test("the resident is mailed about others' steps but not their own", async () => {
  await assignRequest();
  const texts = await server.listDeliveredTexts(resident.authId);
  expect(texts.filter((text) => text.startsWith('Request'))).toEqual([
    `Request No. ${request.number}: A tradesperson has been assigned`,
  ]);
});

test('staff find a request by number, description or address', async () => {
  await createRequest(household, { description: 'Не горит лампа в лифте' });
  for (const query of [request.number, 'ТЕЧЕТ', 'березовая 57 сифон']) {
    expect(
      await admin.listAll(`/company/requests?query=${encodeURIComponent(query)}`),
    ).toMatchObject([{ id: request.id }]);
  }
});

test('search results are paged with the newest first', async () => {
  const expectedIds = [];
  for (let index = 0; index < 32; index++)
    expectedIds.unshift((await createRequest(household, { description: 'Не горит лампа' })).id);
  const results = await admin.listAll(`/company/requests?query=${encodeURIComponent('лампа')}`);
  expect(results.map(({ id }) => id)).toEqual(expectedIds);
});

test('active requests are paged with the longest waiting first', async () => {
  const expectedIds = [request.id];
  for (let index = 0; index < 31; index++) expectedIds.push((await createRequest(household)).id);
  expect((await admin.listAll('/company/requests?filter=active')).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});

test('assignees are listed with their workload and rating', async () => {
  await completeRequest();
  await transitionRequest(resident, request, 'rate', { rating: 4 });
  await transitionRequest(admin, await createRequest(household), 'assign', {
    assigneeId: plumber.id,
  });
  expect((await admin.listAll('/company/assignees'))[0]).toMatchObject({
    id: plumber.id,
    activeRequestCount: 1,
    averageRating: 4,
  });
});
