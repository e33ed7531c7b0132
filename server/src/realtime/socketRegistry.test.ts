import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import WebSocket, { WebSocketServer } from 'ws';
import { SocketRegistry } from './socketRegistry';

async function connectClient(heartbeatIntervalMs: number, clientOptions = {}) {
  const registry = new SocketRegistry(heartbeatIntervalMs);
  const server = new WebSocketServer({ port: 0, host: '127.0.0.1' });
  server.on('connection', (socket) => registry.add(socket, 'id', async () => []));
  await once(server, 'listening');
  const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`, clientOptions);
  await once(client, 'message');
  onTestFinished(() => {
    client.terminate();
    registry.close();
    server.close();
  });
  return { registry, server, client };
}

test('a socket that does not answer pings is dropped', async () => {
  const { server } = await connectClient(20, { autoPong: false });
  await expect.poll(() => server.clients.size).toBe(0);
});

test('a socket that does not read its events is dropped', async () => {
  const { registry, server, client } = await connectClient(60_000);
  client.pause();
  const event = { type: 'message.read', threadId: 'x'.repeat(100_000) };
  for (let index = 0; index < 500; index++) registry.deliver({ channels: ['user:id'], event });
  await expect.poll(() => server.clients.size).toBe(0);
});
