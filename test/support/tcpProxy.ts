import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards to the host and port of `targetUrl`, so that a test can make that service unreachable. */
export async function startTcpProxy(targetUrl: string, defaultPort: number) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || defaultPort) };
  const sockets = new Set();
  let isReachable = true;

  const server = createServer((socket) => {
    if (!isReachable) return socket.resetAndDestroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  server.unref();
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    url: url.href,
    setReachable(value: boolean) {
      isReachable = value;
      if (!value) for (const socket of sockets) socket.destroy();
    },
  };
}
