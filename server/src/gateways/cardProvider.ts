import { DECLINE_REASONS, languageSchema, MAX_AMOUNT, SECOND_MS } from '@podyezd/domain';
import { z } from 'zod';

// The contract is documented in docs/card-provider.md.

export const payeeSchema = z.object({
  name: z.string(),
  account: z.string(),
  bankName: z.string().nullable(),
  bic: z.string(),
  correspondentAccount: z.string(),
  taxId: z.string().nullable(),
});
export type Payee = z.infer<typeof payeeSchema>;

export const orderRequestSchema = z.object({
  orderId: z.string().min(1).max(32),
  amount: z.int().positive(),
  currency: z.literal('RUB'),
  purpose: z.string(),
  payee: payeeSchema,
  payer: z.object({ contact: z.string(), accountNumber: z.string().nullable() }),
  language: languageSchema,
  returnUrl: z.url(),
  callbackUrl: z.url(),
});
export type OrderRequest = z.infer<typeof orderRequestSchema>;

export const orderSchema = z.object({
  reference: z.string().min(1),
  formUrl: z.url({ protocol: /^https?$/ }),
  status: z.enum(['open', 'processing', 'paid', 'declined', 'cancelled', 'expired']),
  amount: z.int().positive().max(MAX_AMOUNT),
  // An unexpected optional value must not prevent settlement, and a full card number is dropped.
  cardLast4: z
    .string()
    .regex(/^\d{4}$/)
    .nullable()
    .catch(null),
  declineReason: z.enum(DECLINE_REASONS).nullable().catch(null),
});
export type Order = z.infer<typeof orderSchema>;

/** Every method rejects when the outcome is unknown: a timeout, or a response outside the contract. */
export interface CardProvider {
  /** Idempotent by `orderId`. */
  openOrder(request: OrderRequest): Promise<Order | 'payee_unsupported'>;
  getOrder(orderId: string): Promise<Order>;
  /** Cancels an `open` order; an order in any other status is returned unchanged. */
  cancelOrder(orderId: string): Promise<Order>;
}

const DEFAULT_TIMEOUT_MS = 5 * SECOND_MS;
const PAYEE_UNSUPPORTED_STATUS = 422;

async function parseOrder(response: Response): Promise<Order> {
  const body = await response.text();
  if (!response.ok) throw new Error(`Card provider responded with status ${response.status}`);
  return orderSchema.parse(JSON.parse(body));
}

export function createHttpCardProvider(
  baseUrl: string,
  apiKey: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): CardProvider {
  function sendRequest(method: 'GET' | 'POST', path: string, body?: object): Promise<Response> {
    return fetch(`${baseUrl.replace(/\/$/, '')}${path}`, {
      method,
      headers: { authorization: `Bearer ${apiKey}`, 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    });
  }

  return {
    async openOrder(request) {
      const response = await sendRequest('POST', '/orders', request);
      return response.status === PAYEE_UNSUPPORTED_STATUS
        ? 'payee_unsupported'
        : parseOrder(response);
    },
    async getOrder(orderId) {
      return parseOrder(await sendRequest('GET', `/orders/${orderId}`));
    },
    async cancelOrder(orderId) {
      return parseOrder(await sendRequest('POST', `/orders/${orderId}/cancel`, {}));
    },
  };
}
