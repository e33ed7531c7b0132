import {
  ApiError,
  HEARTBEAT_INTERVAL_MS,
  SECOND_MS,
  SOCKET_CLOSE_UNAUTHORIZED,
  type MessageInput,
  type ServerEvent,
} from '@podyezd/domain';
import { clearSession } from '@/store/sessionStore';
import { getAppServices, type SocketTransport } from './appServices';
import { getBackoffDelay } from './backoff';
import { subscribeToResume } from './connectivity';
import { NetworkError } from './requestErrors';

const IDLE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 10 * SECOND_MS;

const listeners = new Set<(event: ServerEvent) => void>();
let readySocket: SocketTransport | null = null;

export function subscribeToServerEvents(listener: (event: ServerEvent) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Keeps a socket open, reconnecting with backoff. Returns a function that closes it. */
export function maintainSocket(token: string): () => void {
  const { apiUrl, openSocket = (url) => new WebSocket(url) } = getAppServices();
  let socket: SocketTransport | null = null;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function closeSocket(): void {
    clearTimeout(reconnectTimer);
    readySocket = null;
    if (!socket) return;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = null;
  }

  function scheduleReconnect(delayMs: number): void {
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(reconnectSocket, delayMs);
  }

  function reconnectSocket(): void {
    closeSocket();
    scheduleReconnect(IDLE_TIMEOUT_MS);
    socket = openSocket(`${apiUrl.replace(/^http/, 'ws')}/ws?token=${token}`);
    socket.onmessage = ({ data }) => {
      const event: ServerEvent = JSON.parse(data);
      scheduleReconnect(IDLE_TIMEOUT_MS);
      if (event.type === 'ready') [readySocket, failureCount] = [socket, 0];
      for (const listener of listeners) listener(event);
    };
    socket.onclose = ({ code }) => {
      closeSocket();
      if (code === SOCKET_CLOSE_UNAUTHORIZED) void clearSession();
      else scheduleReconnect(getBackoffDelay(failureCount++));
    };
  }

  reconnectSocket();
  // A socket that was suspended or offline can be dead without having reported it.
  const unsubscribe = subscribeToResume(reconnectSocket);
  return () => {
    unsubscribe();
    closeSocket();
  };
}

/** Resolves when the server has stored the message. It is sent again after a reconnect. */
export function sendChatMessage(message: MessageInput & { clientKey: string }): Promise<void> {
  return new Promise((resolve, reject) => {
    const sendFrame = (): void => readySocket?.send(JSON.stringify(message));
    const timer = setTimeout(
      () => finishSending(new NetworkError('Message was not acknowledged')),
      ACKNOWLEDGEMENT_TIMEOUT_MS,
    );
    const unsubscribe = subscribeToServerEvents((event) => {
      if (event.type === 'ready') sendFrame();
      if (!('clientKey' in event) || event.clientKey !== message.clientKey) return;
      finishSending(event.type === 'error' ? new ApiError(event.code, event.params) : null);
    });

    function finishSending(error: Error | null): void {
      clearTimeout(timer);
      unsubscribe();
      if (error) reject(error);
      else resolve();
    }

    sendFrame();
  });
}
