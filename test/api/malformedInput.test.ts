import { once } from 'node:events';
import { randomUUID } from 'node:crypto';
import { ERROR_STATUSES } from '@podyezd/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkFile, readFixture } from '../support/actions';
import { openSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';
import { createRecords } from './records';
import { listRouteSamples, sendSample } from './routeSamples';

const server = await startTestServer();
const sharedRecords = await createRecords(server);

const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');
const ODD_TEXTS = [
  '',
  ' ',
  'a\0b',
  "'; --",
  '%_\\',
  '😀'.repeat(60),
  'x'.repeat(3000),
  '1e400',
  '9'.repeat(40),
  '-1',
  '0000-00',
  '0000-01-01',
  '2027-02-30',
  '2027-01-21T06:00:00+23:59',
  '00000000-0000-0000-0000-000000000000',
  encodeCursor(['\0', 1e30, null]),
  encodeCursor(['2027-01-21T06:00:00+23:59', randomUUID()]),
  encodeCursor({}),
];
const oddText = fc.constantFrom(...ODD_TEXTS);
const oddValue = fc.oneof(
  oddText,
  fc.constantFrom('\ud800', null, true, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, [], [[]], {}),
);

function listLeafPaths(value, path = []) {
  if (value === null || typeof value !== 'object') return [path];
  return [path, ...Object.keys(value).flatMap((key) => listLeafPaths(value[key], [...path, key]))];
}

function replaceAtPath(target, [key, ...rest], value) {
  if (key === undefined) return value;
  return Object.assign(structuredClone(target), { [key]: replaceAtPath(target[key], rest, value) });
}

function mutateJson(body) {
  return fc
    .tuple(fc.constantFrom(...listLeafPaths(body)), oddValue)
    .map(([path, value]) => replaceAtPath(body, path, value));
}

function mutateSample(sample) {
  const queryKey = fc.constantFrom('cursor', ...Object.keys(sample.query ?? {}));
  const mutations = [
    fc
      .tuple(queryKey, oddText)
      .map(([key, value]) => ({ query: { ...sample.query, [key]: value } })),
  ];
  if (sample.id) mutations.push(oddText.map((text) => ({ id: encodeURIComponent(text) })));
  if (sample.body) mutations.push(fc.uint8Array().map((body) => ({ body })));
  if (sample.body?.constructor === Object)
    mutations.push({ weight: 8, arbitrary: mutateJson(sample.body).map((body) => ({ body })) });
  return fc.oneof(...mutations).map((mutation) => ({ ...sample, ...mutation }));
}

test.each(listRouteSamples(sharedRecords))(
  '$route answers malformed input with a named cause',
  async ({ route }) => {
    const records = route.startsWith('GET') ? sharedRecords : await createRecords(server);
    const sample = listRouteSamples(records).find((candidate) => candidate.route === route);
    const caller = route.includes('/company') ? records.admin : records.resident;
    await fc.assert(
      fc.asyncProperty(mutateSample(sample), async (request) => {
        const { status, body } = await sendSample(caller, request);
        expect(status).toBeLessThan(500);
        if (status >= 400 && sample.policy !== 'secretUrl')
          expect(ERROR_STATUSES[body.code]).toBe(status);
      }),
      { seed: 6, numRuns: sample.body ? 120 : 30 },
    );
  },
);

test('the socket answers every malformed frame without an internal error', async () => {
  const { socket } = await openSocket(sharedRecords.resident);
  const frame = {
    type: 'message',
    threadId: sharedRecords.thread.id,
    text: 'Hello',
    clientKey: undefined,
    photoUrl: undefined,
  };
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(
        mutateJson(frame).map((value) => JSON.stringify(value)),
        fc.uint8Array(),
      ),
      async (data) => {
        socket.send(data);
        const { type, code } = JSON.parse((await once(socket, 'message'))[0]);
        expect(['message.new', 'invalid_input', 'malformed_request', 'not_found']).toContain(
          code ?? type,
        );
      },
    ),
    { seed: 6, numRuns: 200 },
  );
});

test('an oversized frame closes the socket with code 1009', async () => {
  const { socket } = await openSocket(sharedRecords.resident);
  socket.send('x'.repeat(100_000));
  expect((await once(socket, 'close'))[0]).toBe(1009);
});

test('an oversized JSON body is refused', async () => {
  expect(await sharedRecords.resident.declareUpload('/requests', 1_000_000)).toMatchObject({
    code: 'payload_too_large',
  });
});

test.each(['charges/clean.csv', 'charges/plain-sheet.xlsx'])(
  'a corrupted %s is refused or checked, and never fails',
  async (name) => {
    const original = readFixture(name);
    await fc.assert(
      fc.asyncProperty(
        fc.nat(original.length - 8),
        fc.uint8Array({ maxLength: 8 }),
        async (offset, bytes) => {
          const content = Buffer.from(original);
          content.set(bytes, offset);
          const result = await checkFile(sharedRecords.admin, content, {
            kind: 'charges',
            month: '2027-01',
          }).catch((error) => error);
          expect(['checked', 'file_not_a_table']).toContain(result.code ?? result.status);
        },
      ),
      { seed: 6, numRuns: 25 },
    );
  },
);
