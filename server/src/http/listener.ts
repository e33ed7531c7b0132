import { once } from 'node:events';
import type { Server, ServerResponse } from 'node:http';
import { Server as NetServer, type AddressInfo } from 'node:net';
import { createAdaptorServer } from '@hono/node-server';
import { SECOND_MS } from '@podyezd/domain';
import { WebSocketServer } from 'ws';
import { getErrorCode } from '../db/errors';
import { StartupError } from '../lifecycle';
import type { Api } from './route';

const MAX_SOCKET_FRAME_BYTES = 64 * 1024;

/** Longer than the 60 s idle timeout of common reverse proxies, so the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;
const DRAIN_PERIOD_MS = 500;
const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;

export interface HttpListener {
  port: number;
  /** Resolves after the requests in flight have been answered. */
  close(): Promise<void>;
}

async function closeGracefully(server: Server): Promise<void> {
  server.prependListener('request', (_request, response: ServerResponse) => {
    response.setHeader('connection', 'close');
  });
  const idleTimer = setInterval(() => server.closeIdleConnections(), DRAIN_PERIOD_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  // http.Server#close destroys idle keep-alive sockets at once, which resets a request that is
  // already on the wire. net.Server#close only stops accepting, so busy clients get one more answer.
  await new Promise((resolve) => NetServer.prototype.close.call(server, resolve));
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

export async function startListener(api: Api, port: number): Promise<HttpListener> {
  const socketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_SOCKET_FRAME_BYTES });
  const server = createAdaptorServer({
    fetch: api.fetch,
    websocket: { server: socketServer },
  }) as Server;
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  try {
    await once(server.listen(port), 'listening');
  } catch (error) {
    if (getErrorCode(error) !== 'EADDRINUSE') throw error;
    throw new StartupError(
      `Port ${port} is in use. Stop the process that holds it, or set PORT to another.`,
    );
  }
  return { port: (server.address() as AddressInfo).port, close: () => closeGracefully(server) };
}
