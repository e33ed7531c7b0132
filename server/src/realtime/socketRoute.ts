import { upgradeWebSocket } from '@hono/node-server';
import { ApiError, clientKeySchema, messageInputSchema } from '@podyezd/domain';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { createValidationError, toErrorBody } from '../http/errors';
import type { Api } from '../http/route';
import { findCaller, requireCaller } from '../modules/access/caller';
import { listCallerChannels } from '../modules/access/callerChannels';
import { sendMessage } from '../modules/chat/sendMessage';
import { sendEvent, type SocketRegistry } from './socketRegistry';

const keyedFrameSchema = z.object({ clientKey: clientKeySchema });

function parseFrame(data: unknown): unknown {
  try {
    return JSON.parse(String(data));
  } catch {
    throw new ApiError('malformed_request', { issue: 'The frame is not valid JSON' });
  }
}

async function handleFrame(
  context: ServerContext,
  socket: WebSocket,
  token: string,
  data: unknown,
): Promise<void> {
  let frame: unknown;
  try {
    frame = parseFrame(data);
    const input = messageInputSchema.safeParse(frame);
    if (!input.success) throw createValidationError(input.error);
    await sendMessage(context, await requireCaller(context, token), input.data);
  } catch (error) {
    const clientKey = keyedFrameSchema.safeParse(frame).data?.clientKey;
    sendEvent(socket, { type: 'error', clientKey, ...toErrorBody(error, context.logger) });
  }
}

/** Handles frames one at a time to preserve their order, pausing the socket for backpressure. */
function receiveFrames(context: ServerContext, socket: WebSocket, token: string): void {
  let lastFrame = Promise.resolve();
  let pendingCount = 0;
  socket.on('message', (data) => {
    pendingCount++;
    socket.pause();
    lastFrame = lastFrame.then(async () => {
      await handleFrame(context, socket, token, data);
      if (--pendingCount === 0) socket.resume();
    });
  });
}

export function registerSocketRoute(
  api: Api,
  context: ServerContext,
  registry: SocketRegistry,
): void {
  api.get(
    '/ws',
    upgradeWebSocket(async (http) => {
      const token = http.req.query('token') ?? '';
      const { id: userId } = await requireCaller(context, token);
      return {
        onOpen(_event, { raw }) {
          const socket = raw as WebSocket;
          registry.add(socket, userId, async () => {
            const caller = await findCaller(context, token);
            return caller && listCallerChannels(context.db, caller);
          });
          receiveFrames(context, socket, token);
        },
      };
    }),
  );
}
