import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { serve } from '@hono/node-server';
import type { Clock } from '@podyezd/server/context';
import { orderRequestSchema, type Order } from '@podyezd/server/gateways/cardProvider';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { HTTPException } from 'hono/http-exception';
import type { DevState } from '../devState';
import { renderCardForm } from './cardFormPage';
import { OrderBook, type BankOrder } from './orderBook';

export const TEST_BANK_KEY = 'test-bank-key';

/** The test bank refuses to pay any payee that has this BIC. */
export const UNSUPPORTED_BIC = '040912741';

const NO_FAULTS = {
  /** API calls fail before they take effect. */
  isDown: false,
  /** API calls take effect, but their responses are replaced by an error. */
  losesResponses: false,
  responseDelayMs: 0,
  /** How long a submitted card stays `processing`, as during 3-D Secure. */
  processingMs: 0,
  /** One callback is sent per entry, after that delay: none loses it, and several repeat or reorder it. */
  callbackDelaysMs: [0],
  /** Kopecks added to the amount that is charged. */
  amountError: 0,
};

export interface TestBank {
  url: string;
  orderBook: OrderBook;
  /** Replaces the active faults. */
  setFaults(faults: Partial<typeof NO_FAULTS>): void;
  stop(): Promise<void>;
}

async function sendCallback({ request }: BankOrder, delayMs: number): Promise<void> {
  await sleep(delayMs, undefined, { ref: false });
  const options = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ orderId: request.orderId }),
  };
  // A callback that cannot be delivered is lost.
  await fetch(request.callbackUrl, options).catch(() => undefined);
}

/** Implements the card provider contract on its own port, so card numbers never reach the server. */
export async function startTestBank(clock: Clock, port = 0, state?: DevState): Promise<TestBank> {
  const orderBook = new OrderBook(clock, (await state?.loadValue<BankOrder[]>('bankOrders')) ?? []);
  const app = new Hono();
  const server = serve({ fetch: app.fetch, port }) as Server;
  await once(server, 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  let faults = NO_FAULTS;

  function requireOrder(orderId: string): BankOrder {
    const order = orderBook.findOrder(orderId);
    if (!order) throw new HTTPException(404);
    return order;
  }

  /** The form uses the host of the return URL, which is the host that the payer's device reaches. */
  function toOrder({ request, expiresAt, ...order }: BankOrder): Order {
    return {
      ...order,
      formUrl: `http://${new URL(request.returnUrl).hostname}:${boundPort}/form/${request.orderId}`,
    };
  }

  app.post('*', async (_http, next) => {
    await next();
    await state?.saveValue('bankOrders', orderBook.listOrders());
  });
  app.use('/orders/*', bearerAuth({ token: TEST_BANK_KEY }), async (_http, next) => {
    const { isDown, losesResponses, responseDelayMs } = faults;
    if (isDown) throw new HTTPException(503);
    await next();
    await sleep(responseDelayMs);
    if (losesResponses) throw new HTTPException(502);
  });

  app.post('/orders', async (http) => {
    const request = orderRequestSchema.parse(await http.req.json());
    if (request.payee.bic === UNSUPPORTED_BIC) return http.json({ code: 'payee_unsupported' }, 422);
    return http.json(toOrder(orderBook.openOrder(request)));
  });
  app.get('/orders/:id', (http) => http.json(toOrder(requireOrder(http.req.param('id')))));
  app.post('/orders/:id/cancel', (http) => {
    const order = requireOrder(http.req.param('id'));
    orderBook.cancelOrder(order);
    return http.json(toOrder(order));
  });

  app.get('/form/:id', (http) => {
    const order = requireOrder(http.req.param('id'));
    return order.status === 'open'
      ? http.html(renderCardForm(order))
      : http.redirect(order.request.returnUrl);
  });
  app.post('/form/:id', async (http) => {
    const { card } = await http.req.parseBody();
    const { processingMs, amountError, callbackDelaysMs } = faults;
    const order = requireOrder(http.req.param('id'));
    if (orderBook.startProcessing(order)) {
      await sleep(processingMs, undefined, { ref: false });
      orderBook.finishProcessing(order, String(card), amountError);
      for (const delayMs of callbackDelaysMs) void sendCallback(order, delayMs);
    }
    return http.redirect(order.request.returnUrl, 303);
  });

  return {
    url: `http://127.0.0.1:${boundPort}`,
    orderBook,
    setFaults(overrides) {
      faults = { ...NO_FAULTS, ...overrides };
    },
    async stop() {
      server.close().closeAllConnections();
    },
  };
}
