import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@podyezd/domain';
import type { Clock } from '@podyezd/server/context';
import type { Order, OrderRequest } from '@podyezd/server/gateways/cardProvider';

const ORDER_LIFETIME_MS = 20 * MINUTE_MS;
const SUCCESSFUL_CARD_PATTERN = /^(4242|(4242){4})$/;

export interface BankOrder extends Omit<Order, 'formUrl'> {
  request: OrderRequest;
  expiresAt: number;
}

/** The test bank's own records and the order state machine. */
export class OrderBook {
  private readonly orderById: Map<string, BankOrder>;
  private readonly clock: Clock;

  constructor(clock: Clock, orders: BankOrder[]) {
    this.clock = clock;
    this.orderById = new Map(orders.map((order) => [order.request.orderId, order]));
  }

  listOrders(): BankOrder[] {
    return [...this.orderById.values()];
  }

  findOrder(orderId: string): BankOrder | undefined {
    const order = this.orderById.get(orderId);
    if (order?.status === 'open' && this.clock.now().getTime() >= order.expiresAt)
      order.status = 'expired';
    return order;
  }

  openOrder(request: OrderRequest): BankOrder {
    const order = this.findOrder(request.orderId) ?? {
      request,
      reference: randomUUID().slice(0, 13).toUpperCase(),
      status: 'open',
      amount: request.amount,
      cardLast4: null,
      declineReason: null,
      expiresAt: this.clock.now().getTime() + ORDER_LIFETIME_MS,
    };
    this.orderById.set(request.orderId, order);
    return order;
  }

  cancelOrder(order: BankOrder): void {
    if (order.status === 'open') order.status = 'cancelled';
  }

  /** Returns false when the order can no longer be paid. */
  startProcessing(order: BankOrder): boolean {
    if (order.status !== 'open') return false;
    order.status = 'processing';
    return true;
  }

  finishProcessing(order: BankOrder, cardNumber: string, amountError: number): void {
    const digits = cardNumber.replace(/\D/g, '');
    order.cardLast4 = digits.slice(-4);
    if (SUCCESSFUL_CARD_PATTERN.test(digits)) {
      order.status = 'paid';
      order.amount += amountError;
    } else {
      order.status = 'declined';
      order.declineReason = 'declined';
    }
  }
}
