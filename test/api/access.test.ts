import { expect, test } from 'vitest';
import {
  createRequest,
  enterBankPayment,
  publishBill,
  publishNotice,
  submitReading,
  uploadPhoto,
} from '../support/actions';
import { createUser } from '../support/factories';
import { openSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';
import { createOutsiders, createRecords } from './records';
import { listRouteSamples, sendSample } from './routeSamples';

const server = await startTestServer();
const records = await createRecords(server);
const outsiders = await createOutsiders(server, records);
const samples = listRouteSamples(records);
const { anonymous, ...signedInOutsiders } = outsiders;

const { paths } = await anonymous.get('/openapi.json');
const documentedRoutes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
);

const DENIAL_STATUSES = [401, 403, 404];
const ALLOWED = 'allowed';

/** The expected outcome for each outsider; `others` covers those not named. */
const POLICIES = {
  public: { others: ALLOWED },
  secretUrl: { others: 404 },
  self: { anonymous: 401, others: ALLOWED },
  endsSession: { anonymous: 401, others: ALLOWED },
  addresses: { anonymous: 401, others: ALLOWED },
  record: { anonymous: 401, others: 404 },
  team: {
    anonymous: 401,
    unassignedTradesperson: ALLOWED,
    otherCompanyAdmin: ALLOWED,
    others: 403,
  },
  staff: { anonymous: 401, otherCompanyAdmin: ALLOWED, others: 403 },
  admin: { anonymous: 401, otherCompanyAdmin: ALLOWED, others: 403 },
  staffRecord: { anonymous: 401, otherCompanyAdmin: 404, others: 403 },
  adminRecord: { anonymous: 401, otherCompanyAdmin: 404, others: 403 },
};

const privateIds = [
  'resident',
  'assignee',
  'period',
  'meter',
  'payment',
  'request',
  'notice',
  'thread',
  'invitation',
  'fileImport',
].map((name) => records[name].id);

function findSample(candidates, route: string) {
  const sample = candidates.find((candidate) => candidate.route === route);
  if (!sample) throw new Error(`Route ${route} has no access policy in routeSamples.ts`);
  return sample;
}

test.each(documentedRoutes)('%s applies its policy to every outsider', async (route) => {
  const sample = findSample(samples, route);
  const policy = POLICIES[sample.policy];
  const callers =
    sample.policy === 'endsSession'
      ? await createOutsiders(server, await createRecords(server))
      : outsiders;
  // An applicant's own link request repeats the account number that they typed.
  const secrets =
    sample.policy === 'addresses' ? privateIds : [...privateIds, records.apartment.accountNumber];

  for (const [name, caller] of Object.entries(callers)) {
    const { status, body } = await sendSample(caller, sample);
    const isAllowed = status < 500 && !DENIAL_STATUSES.includes(status);
    expect(isAllowed ? ALLOWED : status, name).toBe(policy[name] ?? policy.others);
    const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    expect(
      secrets.filter((secret) => text.includes(secret)),
      name,
    ).toEqual([]);
  }
});

test.each(samples.filter(({ policy }) => /record$/i.test(policy)))(
  '$route reaches the record for its owner',
  async ({ route, policy }) => {
    const ownRecords = route.startsWith('GET') ? records : await createRecords(server);
    const owner = policy === 'record' ? ownRecords.resident : ownRecords.admin;
    const { status } = await sendSample(owner, findSample(listRouteSamples(ownRecords), route));
    expect([200, 204, 409]).toContain(status);
  },
);

test.each(samples.filter(({ policy }) => policy.startsWith('admin')))(
  '$route is forbidden to staff who are not administrators',
  async (sample) => {
    const dispatcher = await createUser(server, { companyId: records.companyId, role: 'staff' });
    expect((await sendSample(dispatcher, sample)).status).toBe(403);
  },
);

test("a reading's photo is hidden from outsiders and from a request's assignee", async () => {
  for (const caller of [...Object.values(signedInOutsiders), records.assignee]) {
    expect((await caller.send('GET', records.reading.photoUrl)).status).toBe(404);
  }
});

test('an unattached photo is hidden even from staff', async () => {
  expect((await records.admin.send('GET', await uploadPhoto(records.resident))).status).toBe(404);
});

test('a socket without a valid token is refused', async () => {
  await expect(openSocket(anonymous)).rejects.toThrow('401');
});

test("outsiders cannot send to the household's thread", async () => {
  for (const caller of Object.values(signedInOutsiders)) {
    expect(await (await openSocket(caller)).sendMessage(records.thread.id, 'Hello')).toMatchObject({
      code: 'not_found',
    });
  }
});

test("outsiders' sockets receive none of the household's events", async () => {
  const { resident, admin, meter, thread } = records;
  const residentSocket = await openSocket(resident);
  const outsiderSockets = await Promise.all(
    Object.values(signedInOutsiders).map((caller) => openSocket(caller)),
  );

  await residentSocket.sendMessage(thread.id, 'Hello');
  await admin.post(`/threads/${thread.id}/read`, { sequence: 1 });
  await createRequest(records);
  await admin.delete(`/company/notices/${(await publishNotice(records)).id}`);
  await publishBill(records, '2027-01');
  await enterBankPayment(records, 100);
  await submitReading(resident, meter, '1', { dialChange: { kind: 'rollover', digitCount: 3 } });

  expect(new Set((await residentSocket.flushEvents(server)).map(({ type }) => type))).toEqual(
    new Set([
      'message.new',
      'message.read',
      'request.updated',
      'notice.new',
      'notice.updated',
      'bills.updated',
      'payments.updated',
      'readings.updated',
    ]),
  );
  for (const socket of outsiderSockets) expect(await socket.flushEvents(server)).toEqual([]);
});
