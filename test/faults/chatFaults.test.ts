import { afterAll, expect, test } from 'vitest';
import { createHousehold } from '../support/factories';
import { createProductionStack } from '../support/productionStack';
import { createRandom } from '../support/random';
import { openSocket } from '../support/socketClient';

const stack = await createProductionStack();
afterAll(stack.stop);
const servers = [await stack.startServer(), await stack.startServer()];

async function createConversation() {
  const { resident, admin, apartment } = await createHousehold(servers[0]);
  return {
    resident,
    admin,
    threadId: (await resident.get(`/apartments/${apartment.id}/thread`)).id,
  };
}

test('a message sent through one server process arrives through the other', async () => {
  const { resident, admin, threadId } = await createConversation();
  const receiver = await openSocket(admin, servers[1].url);
  const sent = await (await openSocket(resident, servers[0].url)).sendMessage(threadId, 'Hello');
  expect(await receiver.waitForEvent(({ type }) => type === 'message.new')).toEqual(sent);
});

test(
  'cutting sockets during 1,000 messages loses and repeats none',
  { timeout: 120_000 },
  async () => {
    const { resident, admin, threadId } = await createConversation();
    const random = createRandom(5);
    const expectedTexts = Array.from({ length: 1000 }, (_, index) => `message-${index}`);
    const received = [];
    let unacknowledged = expectedTexts;

    while (unacknowledged.length > 0) {
      const sender = await openSocket(resident, random.pickItem(servers).url);
      const batch = unacknowledged.slice(0, 60);
      for (const text of batch)
        sender.socket.send(JSON.stringify({ type: 'message', threadId, text, clientKey: text }));
      const cutAfterKey = random.pickItem(batch);
      await sender.waitForEvent(({ clientKey }) => clientKey === cutAfterKey);
      sender.socket.terminate();

      const acknowledged = new Set(
        sender.events
          .filter(({ type }) => type === 'message.new')
          .map(({ clientKey }) => clientKey),
      );
      unacknowledged = unacknowledged.filter((text) => !acknowledged.has(text));
      received.push(
        ...(await admin.listAll(
          `/threads/${threadId}/messages?after=${received.at(-1)?.sequence ?? 0}`,
        )),
      );
    }

    expect(received.map(({ text }) => text)).toEqual(expectedTexts);
  },
);
