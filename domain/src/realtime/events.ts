import type { Alert } from '../alerts';
import type { ErrorBody } from '../errors';

/** Record changes carry ids only; clients refetch the records. */
export type RecordEvent =
  | {
      type: 'message.new';
      threadId: string;
      messageId: string;
      sequence: number;
      clientKey: string;
    }
  | { type: 'message.read'; threadId: string }
  | { type: 'request.updated'; requestId: string }
  | { type: 'notice.new'; noticeId: string }
  | { type: 'notice.updated'; noticeId: string }
  | { type: 'bills.updated' }
  | { type: 'payments.updated' }
  | { type: 'readings.updated' }
  | { type: 'links.updated' };

/** `actorId` identifies the user who caused the alert; that user is not alerted. */
export type AlertEvent = RecordEvent & { alert: Alert; actorId: string | null };

/** Frames that the server sends over `/ws`. */
export type ServerEvent =
  /** The socket's subscriptions were (re)loaded; events before this one may have been missed. */
  | { type: 'ready' }
  | { type: 'heartbeat' }
  | ({ type: 'error'; clientKey?: string } & ErrorBody)
  | RecordEvent
  | AlertEvent;

export const HEARTBEAT_INTERVAL_MS = 30_000;

/** WebSocket close code sent when the session of an open socket has ended. */
export const SOCKET_CLOSE_UNAUTHORIZED = 4401;
