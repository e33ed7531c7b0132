import { SECOND_MS } from '@podyezd/domain';

export interface SmsSender {
  sendSms(message: { to: string; text: string }): Promise<void>;
}

const KANNEL_TIMEOUT_MS = 10 * SECOND_MS;
const KANNEL_UCS2_CODING = '2';

/** `sendSmsUrl` is Kannel's `sendsms` address, including its `username` and `password` parameters. */
export function createKannelSmsSender(sendSmsUrl: string): SmsSender {
  return {
    async sendSms({ to, text }) {
      const url = new URL(sendSmsUrl);
      url.searchParams.set('to', to);
      url.searchParams.set('text', text);
      url.searchParams.set('charset', 'UTF-8');
      url.searchParams.set('coding', KANNEL_UCS2_CODING);
      const response = await fetch(url, { signal: AbortSignal.timeout(KANNEL_TIMEOUT_MS) });
      const body = await response.text();
      if (!response.ok) throw new Error(`Kannel responded with status ${response.status}: ${body}`);
    },
  };
}
