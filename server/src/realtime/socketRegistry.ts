import {
  HEARTBEAT_INTERVAL_MS,
  SECOND_MS,
  SOCKET_CLOSE_UNAUTHORIZED,
  type ServerEvent,
} from '@podyezd/domain';
import type { WebSocket } from 'ws';
import type { Channel } from './channels';
import type { Broadcast } from './publish';

const MAX_BUFFERED_BYTES = 1024 * 1024;
const CLOSE_GOING_AWAY = 1001;
const CLOSE_TRY_AGAIN_LATER = 1013;
const CLOSE_HANDSHAKE_TIMEOUT_MS = SECOND_MS;

/** Resolves to null when the socket's session has ended. */
type ChannelLoader = () => Promise<Channel[] | null>;

interface Connection {
  socket: WebSocket;
  loadChannels: ChannelLoader;
  /** Stays subscribed during a reload, so that a further `access.changed` is not missed. */
  userChannel: Channel;
  channels: Channel[];
  reloadCount: number;
  hasAnsweredPing: boolean;
}

function sendFrame(socket: WebSocket, frame: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frame);
}

export function sendEvent(socket: WebSocket, event: ServerEvent): void {
  sendFrame(socket, JSON.stringify(event));
}

/** Tracks this process's open sockets and their channel subscriptions. */
export class SocketRegistry {
  private readonly connections = new Set<Connection>();
  private readonly connectionsByChannel = new Map<Channel, Set<Connection>>();
  private readonly heartbeatTimer: NodeJS.Timeout;
  private isClosed = false;

  constructor(heartbeatIntervalMs = HEARTBEAT_INTERVAL_MS) {
    this.heartbeatTimer = setInterval(() => this.checkHeartbeats(), heartbeatIntervalMs);
  }

  add(socket: WebSocket, userId: string, loadChannels: ChannelLoader): void {
    // ws closes the socket after a protocol error, but an unhandled 'error' event would throw.
    socket.on('error', () => undefined);
    if (this.isClosed) return socket.terminate();

    const connection: Connection = {
      socket,
      loadChannels,
      userChannel: `user:${userId}`,
      channels: [],
      reloadCount: 0,
      hasAnsweredPing: true,
    };
    socket.on('pong', () => (connection.hasAnsweredPing = true));
    socket.on('close', () => {
      this.setChannels(connection, []);
      this.connections.delete(connection);
    });
    this.connections.add(connection);
    void this.reload(connection);
  }

  deliver({ channels, event }: Broadcast): void {
    const recipients = new Set(
      channels.flatMap((channel) => [...(this.connectionsByChannel.get(channel) ?? [])]),
    );
    const frame = JSON.stringify(event);
    for (const connection of recipients) {
      if (event.type === 'access.changed') void this.reload(connection);
      else sendFrame(connection.socket, frame);
    }
  }

  reloadAll(): void {
    for (const connection of this.connections) void this.reload(connection);
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.heartbeatTimer);
    for (const { socket } of this.connections) {
      socket.close(CLOSE_GOING_AWAY);
      setTimeout(() => socket.terminate(), CLOSE_HANDSHAKE_TIMEOUT_MS).unref();
    }
  }

  /** Unsubscribes before querying, so that a revoked user receives nothing in between. */
  private async reload(connection: Connection): Promise<void> {
    const { socket, userChannel } = connection;
    const reloadCount = ++connection.reloadCount;
    this.setChannels(connection, [userChannel]);
    try {
      const channels = await connection.loadChannels();
      if (reloadCount !== connection.reloadCount || !this.connections.has(connection)) return;
      if (channels === null) return socket.close(SOCKET_CLOSE_UNAUTHORIZED);
      this.setChannels(connection, [userChannel, ...channels]);
      sendEvent(socket, { type: 'ready' });
    } catch {
      socket.close(CLOSE_TRY_AGAIN_LATER);
    }
  }

  private setChannels(connection: Connection, channels: Channel[]): void {
    for (const channel of connection.channels) {
      const subscribers = this.connectionsByChannel.get(channel);
      subscribers?.delete(connection);
      if (subscribers?.size === 0) this.connectionsByChannel.delete(channel);
    }
    connection.channels = channels;
    for (const channel of channels) {
      const subscribers = this.connectionsByChannel.get(channel) ?? new Set();
      this.connectionsByChannel.set(channel, subscribers.add(connection));
    }
  }

  private checkHeartbeats(): void {
    for (const connection of this.connections) {
      if (!connection.hasAnsweredPing) {
        connection.socket.terminate();
        continue;
      }
      connection.hasAnsweredPing = false;
      connection.socket.ping();
      // Ping frames are invisible to JavaScript clients, which need this to detect a dead link.
      sendEvent(connection.socket, { type: 'heartbeat' });
    }
  }
}
