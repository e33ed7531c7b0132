import { SECOND_MS } from '@podyezd/domain';
import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_OPTIONS } from '../db/database';
import { NOTIFY_CHANNEL } from './publish';
import type { SocketRegistry } from './socketRegistry';

const RECONNECT_DELAY_MS = SECOND_MS;

/** Forwards NOTIFY payloads to `registry`, reconnecting as needed. Returns a stop function. */
export async function startBroadcastListener(
  connectionString: string,
  registry: SocketRegistry,
  logger: Logger,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    if (!isStopped) reconnectTimer = setTimeout(connectListener, RECONNECT_DELAY_MS);
  }

  async function connectListener(): Promise<void> {
    client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString });
    client.on('error', (error) => logger.warn({ error }, 'LISTEN connection lost'));
    client.on('end', scheduleReconnect);
    client.on('notification', ({ payload }) => payload && registry.deliver(JSON.parse(payload)));
    try {
      await client.connect();
      await client.query(`listen ${NOTIFY_CHANNEL}`);
      // Broadcasts sent while disconnected are lost, including revocations.
      registry.reloadAll();
    } catch (error) {
      logger.warn({ error }, 'LISTEN connection failed');
      await client.end();
      scheduleReconnect();
    }
  }

  await connectListener();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
