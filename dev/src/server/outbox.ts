import type { Mailer } from '@podyezd/server/gateways/mailer';
import type { SmsSender } from '@podyezd/server/gateways/smsSender';

const MAX_MESSAGE_COUNT = 1000;

export interface OutboxMessage {
  to: string;
  text: string;
}

export interface Outbox extends Mailer, SmsSender {
  /** Newest first. */
  messages: OutboxMessage[];
}

/** Records e-mail and SMS instead of sending them. */
export function createOutbox(onMessage?: (message: OutboxMessage) => void): Outbox {
  const messages: OutboxMessage[] = [];
  async function recordMessage({ to, text }: OutboxMessage): Promise<void> {
    messages.unshift({ to, text });
    messages.splice(MAX_MESSAGE_COUNT);
    onMessage?.({ to, text });
  }
  return { messages, sendMail: recordMessage, sendSms: recordMessage };
}
