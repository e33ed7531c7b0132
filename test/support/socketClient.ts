import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { publishEvent } from '@podyezd/server/realtime/publish';
import WebSocket from 'ws';
import { waitUntil } from './actions';

export async function openSocket(user, baseUrl: string = user.baseUrl) {
  const socket = new WebSocket(`${baseUrl}/ws?token=${user.token}`);
  const events = [];
  socket.on('message', (data) => events.push(JSON.parse(String(data))));
  await once(socket, 'message');
  socket.on('error', () => undefined);
  const waitForEvent = (predicate) => waitUntil(() => events.find(predicate));

  return {
    socket,
    events,
    waitForEvent,

    /** Resolves to the `message.new` or `error` event that answers the message. */
    sendMessage(threadId: string, text: string, values = {}) {
      const frame = { type: 'message', threadId, text, clientKey: randomUUID(), ...values };
      const eventCount = events.length;
      socket.send(JSON.stringify(frame));
      return waitForEvent(
        (event, index) => index >= eventCount && event.clientKey === frame.clientKey,
      );
    },

    /** Returns every event published so far: a marker event is delivered after all earlier ones. */
    async flushEvents(server) {
      const marker = { type: 'message.read', threadId: randomUUID() };
      await publishEvent(server.context.db, [`user:${user.id}`], marker);
      await waitForEvent((event) => event.threadId === marker.threadId);
      return events
        .splice(0)
        .filter(
          ({ type, threadId }) =>
            !['ready', 'heartbeat'].includes(type) && threadId !== marker.threadId,
        );
    },
  };
}
