import { createHousehold } from '@test/support/factories';
import { openSocket } from '@test/support/socketClient';
import { startTestServer } from '@test/support/testServer';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();

let admin, resident, apartment, thread, socket;
beforeEach(async () => {
  ({ admin, resident, apartment } = await createHousehold(server));
  thread = await resident.get(`/apartments/${apartment.id}/thread`);
  socket = await openSocket(resident);
});

test('a frame without a client key is accepted', async () => {
  socket.socket.send(JSON.stringify({ type: 'message', threadId: thread.id, text: 'Hello' }));
  expect(await socket.waitForEvent(({ type }) => type === 'message.new')).toMatchObject({
    threadId: thread.id,
    sequence: 1,
  });
});

test('a repeated client key is acknowledged and stored once', async () => {
  const first = await socket.sendMessage(thread.id, 'Hello', { clientKey: 'key' });
  expect(await socket.sendMessage(thread.id, 'Hello', { clientKey: 'key' })).toEqual(first);
  expect(await admin.listAll(`/threads/${thread.id}/messages`)).toHaveLength(1);
});

test('a thread is unread for staff until they mark it read', async () => {
  await socket.sendMessage(thread.id, 'Hello');
  expect((await admin.get('/company/inbox')).unreadThreadCount).toBe(1);
  await admin.post(`/threads/${thread.id}/read`, { sequence: 1 });
  await socket.waitForEvent(({ type }) => type === 'message.read');
  expect((await admin.get('/company/inbox')).unreadThreadCount).toBe(0);
});

test("staff messages count as unread on the resident's Home", async () => {
  await (await openSocket(admin)).sendMessage(thread.id, 'Hello');
  expect((await resident.get(`/apartments/${apartment.id}/home`)).unreadMessageCount).toBe(1);
});

test('a resident cannot send as staff', async () => {
  expect(await socket.sendMessage(thread.id, 'Hello', { side: 'staff' })).toMatchObject({
    type: 'error',
    code: 'not_found',
  });
});
