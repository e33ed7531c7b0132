import { recording } from './standInBackend';

/** An in-memory socket that echoes messages into the stand-in backend and emits scripted events. */
export function createEchoSocket(backend) {
  const route = `GET /threads/${recording.ids.threads}/messages`;
  const history = backend.responses[route]?.items ?? [];
  const echoedMessages = [];
  backend.handleRoute(route, ({ params: { after } }) => {
    const items =
      after === undefined ? history : echoedMessages.filter(({ sequence }) => sequence > after);
    return { data: { items, next: null } };
  });

  const socket = {
    onmessage: null,
    onclose: null,
    close: () => undefined,
    emitEvent: (event) => socket.onmessage?.({ data: JSON.stringify(event) }),

    open() {
      setTimeout(() => socket.emitEvent({ type: 'ready' }));
      return socket;
    },

    send(frame: string) {
      const { type, ...content } = JSON.parse(frame);
      const { threadId, clientKey } = content;
      const sequence = history.length + echoedMessages.length + 1;
      echoedMessages.push({ ...history[0], ...content, id: clientKey, sequence });
      socket.emitEvent({
        type: 'message.new',
        threadId,
        messageId: clientKey,
        sequence,
        clientKey,
      });
    },
  };
  return socket;
}
